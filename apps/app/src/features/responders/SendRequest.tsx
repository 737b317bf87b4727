import { refusalOf } from '@relief/domain/requests/actions';
import type { Responder } from '@relief/domain/responders/responder';
import { sendToResponderRoute } from '@relief/domain/threads/routes';
import { useState } from 'react';

import { useMyRequests } from '../../data/useMyPosts';
import { useRouteAction } from '../../data/useRouteAction';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { RequestRow, requestTitle } from '../../ui/RequestRow';
import { Section, Stack } from '../../ui/Stack';

/** Puts one of the user's own open requests in a responder's inbox. */
export function SendRequest({ responder }: { responder: Responder }) {
  const t = useT();
  const navigator = useNavigator();
  const mine = useMyRequests();
  const send = useRouteAction(sendToResponderRoute);
  const [sentIds, setSentIds] = useState<string[]>([]);
  if (responder.status === 'offline') return <Notice message={t('responders.cannotSend')} />;
  if (!mine.data) return <QueryState query={mine} />;

  async function sendOne(id: string) {
    const result = await send.run({ params: { id }, body: { responderId: responder.id } });
    if (result.ok) setSentIds((earlier) => [...earlier, id]);
  }

  const sendable = mine.data.requests.filter(
    ({ state, standing }) => !refusalOf('send_to_responder', state, standing),
  );
  if (sendable.length === 0) {
    return (
      <Notice
        message={t('responders.noOpenRequest')}
        action={{ label: t('responders.askForHelp'), onPress: () => navigator.open('NewRequest') }}
      />
    );
  }
  return (
    <Section title={t('responders.sendTitle')}>
      <Stack gap="none">
        {sendable.map((request) => (
          <RequestRow
            key={request.id}
            flush
            request={request}
            flag={sentIds.includes(request.id) ? t('responders.sentFlag') : undefined}
            trailing={
              !sentIds.includes(request.id) && (
                <Button
                  label={t('responders.sendRequest')}
                  accessibilityLabel={t('responders.sendRequestNamed', {
                    request: requestTitle(request, t),
                  })}
                  disabled={send.isRunning}
                  onPress={() => sendOne(request.id)}
                />
              )
            }
          />
        ))}
      </Stack>
      {send.failure && <Notice tone="danger" message={send.failure.message} />}
      {sentIds.length > 0 && (
        <Notice
          tone="success"
          message={t('responders.requestSent', { name: responder.displayName })}
        />
      )}
    </Section>
  );
}
