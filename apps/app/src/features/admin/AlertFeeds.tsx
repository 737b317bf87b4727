import {
  addAlertFeedRoute,
  listAlertFeedsRoute,
  removeAlertFeedRoute,
  type AlertFeed,
} from '@relief/domain/alerts/routes';
import { ALERTS_CHANNEL } from '@relief/domain/live/channels';
import Rss from 'lucide-react-native/icons/rss';

import { useRouteAction } from '../../data/useRouteAction';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { newId } from '../../platform/ids';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useConfirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/EmptyState';
import { FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { joinFacts } from '../../ui/joinFacts';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const feedForm = addAlertFeedRoute.body.pick({ url: true });

function AddFeed() {
  const t = useT();
  const adding = useRouteAction(addAlertFeedRoute);
  const { control, handleSubmit, reset } = useZodForm(feedForm, { url: '' });
  const add = handleSubmit(async ({ url }) => {
    if ((await adding.run({ body: { id: newId(), url } })).ok) reset();
  });
  return (
    <>
      <FormText
        control={control}
        name="url"
        label={t('alerts.feeds.url')}
        hint={t('alerts.feeds.about')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => void add()}
      />
      {adding.failure && <Notice tone="danger" message={adding.failure.message} />}
      <Button label={t('alerts.feeds.add')} busy={adding.isRunning} onPress={add} />
    </>
  );
}

function FeedCard({ feed }: { feed: AlertFeed }) {
  const { id, url, checkedAt, entries, loaded, problem } = feed;
  const t = useT();
  const format = useFormat();
  const confirm = useConfirm();
  const removing = useRouteAction(removeAlertFeedRoute);
  async function remove() {
    const isSure = await confirm({
      title: t('alerts.feeds.removeTitle'),
      message: t('alerts.feeds.removeMessage'),
      confirmLabel: t('alerts.feeds.remove'),
      danger: true,
    });
    if (isSure) await removing.run({ params: { id } });
  }
  const lastResult = checkedAt
    ? joinFacts(
        t('alerts.feeds.checked', { ago: format.ago(checkedAt) }),
        (entries > 0 || !problem) && t('alerts.feeds.loaded', { loaded, entries }),
      )
    : t('alerts.feeds.waiting');
  return (
    <Card>
      <Text variant="strong" selectable>
        {url}
      </Text>
      <Row spread wrap>
        <Text variant="small" muted>
          {lastResult}
        </Text>
        <Button
          variant="secondary"
          label={t('alerts.feeds.remove')}
          accessibilityLabel={t('alerts.feeds.removeNamed', { name: url })}
          busy={removing.isRunning}
          onPress={remove}
        />
      </Row>
      {problem && <Notice tone="warning" message={t(`alerts.problem.${problem}`)} />}
      {removing.failure && <Notice tone="danger" message={removing.failure.message} />}
    </Card>
  );
}

export function AlertFeeds() {
  const t = useT();
  const query = useRouteQuery(listAlertFeedsRoute, {}, { live: { channel: ALERTS_CHANNEL } });
  if (!query.data) return <QueryState query={query} />;
  const { feeds } = query.data;
  return (
    <Stack padded>
      <AddFeed />
      {feeds.map((feed) => (
        <FeedCard key={feed.id} feed={feed} />
      ))}
      {feeds.length === 0 && (
        <EmptyState
          icon={Rss}
          title={t('alerts.feeds.emptyTitle')}
          message={t('alerts.feeds.emptyMessage')}
        />
      )}
    </Stack>
  );
}
