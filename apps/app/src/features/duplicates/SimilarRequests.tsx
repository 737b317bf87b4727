import { callbackKey } from '@relief/domain/duplicates/callback-key';
import { nearbySimilarRoute, sameCallbackRoute } from '@relief/domain/duplicates/routes';
import { publicPoint, type Point } from '@relief/domain/geo/point';
import type { HelpRequest } from '@relief/domain/requests/request';
import type { Category } from '@relief/domain/requests/vocabulary';
import { excerpt } from '@relief/domain/text';
import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useClient } from '../../data/useClient';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Card } from '../../ui/Card';
import { joinFacts } from '../../ui/joinFacts';
import { RequestRow } from '../../ui/RequestRow';
import { Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';

const TYPING_PAUSE_MS = 400;

/** It suggests and never blocks, so while loading, offline or on an error it shows nothing. */
function Suggestions({ title, requests = [] }: { title: string; requests?: HelpRequest[] }) {
  const t = useT();
  const format = useFormat();
  const navigator = useNavigator();
  if (requests.length === 0) return null;
  return (
    <Card role="group" aria-label={title}>
      <Heading variant="label" aria-live="polite">
        {title}
      </Heading>
      <Stack gap="none">
        {requests.map((request) => (
          <RequestRow
            key={request.id}
            flush
            request={request}
            note={joinFacts(
              request.reference,
              request.onBehalfOf?.name,
              excerpt(request.description),
            )}
            detail={format.age(request.waitingSince)}
            flag={t(`requestState.${request.state}`)}
            onPress={() => navigator.open('Request', { id: request.id })}
          />
        ))}
      </Stack>
      <Text variant="small" muted>
        {t('duplicates.hint')}
      </Text>
    </Card>
  );
}

/** Live requests of the same category close by. Only the public point leaves the device. */
export function SimilarNearby({ category, point }: { category: Category; point: Point }) {
  const t = useT();
  const { data } = useRouteQuery(nearbySimilarRoute, {
    query: { category, ...publicPoint(point) },
  });
  return <Suggestions title={t('duplicates.nearby')} requests={data?.requests} />;
}

/** For coordinators. The reply is kept in no cache, since it is not named by a URL. */
export function SameCallback({ phone }: { phone: string | null | undefined }) {
  const t = useT();
  const { api } = useClient();
  const key = callbackKey(phone);
  const [settledKey] = useDebounce(key, TYPING_PAUSE_MS);
  const [found, setFound] = useState<{ key: string; requests: HelpRequest[] }>();

  useEffect(() => {
    if (!settledKey) return undefined;
    const asking = new AbortController();
    api.call(sameCallbackRoute, { body: { phone: settledKey } }, { signal: asking.signal }).then(
      ({ requests }) => setFound({ key: settledKey, requests }),
      () => undefined,
    );
    return () => asking.abort();
  }, [api, settledKey]);

  const requests = found?.key === key ? found.requests : undefined;
  return <Suggestions title={t('duplicates.sameCallback')} requests={requests} />;
}
