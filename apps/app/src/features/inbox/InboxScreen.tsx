import { useFocusEffect } from '@react-navigation/native';
import { markNotificationsReadRoute } from '@relief/domain/inbox/routes';
import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { useRouteAction } from '../../data/useRouteAction';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { AlertsNotice } from './AlertsNotice';
import { describeNearby, describeNotification } from './entries';
import { EntryRow } from './EntryRow';
import { useNearbyNews } from './useNearbyNews';
import { useNotificationsPage } from './useNotificationsPage';
import { useUnreadCount } from './useUnreadCount';

export default function InboxScreen() {
  const t = useT();
  useMarkReadOnLeaving();
  return (
    <Screen title={t('nav.inbox')} padded={false}>
      <Stack padded>
        <AlertsNotice />
      </Stack>
      <InboxPage page={0} />
    </Screen>
  );
}

/** One page of entries, followed by the next once it is asked for. */
function InboxPage({ page }: { page: number }) {
  const t = useT();
  const format = useFormat();
  const query = useNotificationsPage(page);
  const [nearby] = useNearbyNews();
  const [showsNext, setShowsNext] = useState(false);
  const entries = [
    ...(query.data?.notifications ?? []).map((item) => describeNotification(item, t)),
    ...(page === 0 ? nearby : []).map((request) => describeNearby(request, t, format)),
  ].sort((one, other) => Date.parse(other.at) - Date.parse(one.at));

  if (entries.length === 0) {
    if (!query.data) return <QueryState query={query} />;
    return <EmptyState title={t('inbox.emptyTitle')} message={t('inbox.emptyMessage')} />;
  }
  return (
    <View>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {showsNext && <InboxPage page={page + 1} />}
      {query.data?.more && !showsNext && (
        <Stack padded>
          <Button label={t('ui.showMore')} variant="secondary" onPress={() => setShowsNext(true)} />
        </Stack>
      )}
    </View>
  );
}

/** On leaving and not on arriving, so that "New" stays in sight while the user reads. */
function useMarkReadOnLeaving() {
  const unread = useUnreadCount();
  const [nearby, keepNearby] = useNearbyNews();
  const markRead = useRouteAction(markNotificationsReadRoute);
  const onLeave = useRef(() => {});
  useEffect(() => {
    onLeave.current = () => {
      if (unread === 0) return;
      keepNearby(nearby.map((request) => ({ ...request, read: true })));
      void markRead.run({});
    };
  });
  useFocusEffect(useCallback(() => () => onLeave.current(), []));
}
