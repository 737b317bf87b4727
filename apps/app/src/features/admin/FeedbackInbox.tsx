import { listFeedbackRoute } from '@relief/domain/feedback/routes';
import { useState } from 'react';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { joinFacts } from '../../ui/joinFacts';
import { Pager } from '../../ui/Pager';
import { QueryState } from '../../ui/QueryState';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function FeedbackInbox() {
  const t = useT();
  const format = useFormat();
  const [page, turnTo] = useState(0);
  const query = useRouteQuery(listFeedbackRoute, { query: { page } });
  if (!query.data) return <QueryState query={query} />;

  const { feedback, more } = query.data;
  if (feedback.length === 0) {
    return <EmptyState title={t('admin.noFeedbackTitle')} message={t('admin.noFeedbackMessage')} />;
  }
  return (
    <>
      <Stack padded>
        {feedback.map(({ id, kind, body, sender, createdAt }) => (
          <Card key={id}>
            <Text variant="small" muted>
              {joinFacts(
                t(`feedback.kind.${kind}`),
                sender?.name ?? t('admin.viewer'),
                format.ago(createdAt),
              )}
            </Text>
            <Text selectable>{body}</Text>
          </Card>
        ))}
      </Stack>
      <Pager paging={{ page, turnTo, more }} />
    </>
  );
}
