import { hasRole } from '@relief/domain/accounts/roles';
import type { User } from '@relief/domain/accounts/user';
import { boxAround } from '@relief/domain/geo/box';
import { publicPoint } from '@relief/domain/geo/point';
import { DISTANCES_KM, MINUTE } from '@relief/domain/limits';
import { ALL_MAPS_CHANNEL } from '@relief/domain/live/channels';
import { getResponderRoute } from '@relief/domain/responders/routes';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useChanges } from '../../data/useChanges';
import { useClient } from '../../data/useClient';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { notifier } from '../../platform/notifier';
import { showToast } from '../../platform/toast';
import { useAlertPermission } from './alertPermission';
import { describeNearby, describeNotification, type Entry } from './entries';
import { findNewNearby } from './findNewNearby';
import { useNearbyNews } from './useNearbyNews';
import { useNotificationsPage } from './useNotificationsPage';

/** After hours offline the rest are left to the inbox, so that the phone does not buzz for minutes. */
const MOST_AT_ONCE = 3;
/** In a city-wide flood, requests nearby arrive faster than anyone could read them. */
const NEARBY_QUIET_PERIOD = MINUTE;
const NEARBY_KEPT = 30;

/** Turns what arrives by socket or by polling into notifications, for as long as it is mounted. */
export function Notifications({ user }: { user: User }) {
  useListeningWhileHidden();
  useInboxNotifications();
  useNearbyNotifications(user);
  return null;
}

/** An alert matters most when the user is looking at something else. */
function useListeningWhileHidden() {
  const client = useClient();
  const isAllowed = useAlertPermission() === 'granted';
  useEffect(() => {
    client.listenWhileHidden(isAllowed);
    return () => client.listenWhileHidden(false);
  }, [client, isAllowed]);
}

function useNotify() {
  const { open } = useNavigator();
  return async ({ id, title, body, destination }: Entry) => {
    const shown = await notifier.show({ id, title, body, onOpen: () => open(...destination) });
    if (!shown) showToast(title, 'none');
  };
}

function useInboxNotifications() {
  const t = useT();
  const notify = useNotify();
  const notifications = useNotificationsPage(0).data?.notifications;
  const known = useRef<Set<string>>(null);

  const announceNew = useEffectEvent((latest: NonNullable<typeof notifications>) => {
    // What was there when the app opened is not news.
    const news = latest.filter(({ id, read }) => !read && known.current?.has(id) === false);
    known.current = new Set(latest.map(({ id }) => id));
    for (const item of news.slice(0, MOST_AT_ONCE)) void notify(describeNotification(item, t));
  });
  useEffect(() => {
    if (notifications) announceNew(notifications);
  }, [notifications]);
}

function useNearbyNotifications(user: User) {
  const t = useT();
  const format = useFormat();
  const notify = useNotify();
  const [kept, keep] = useNearbyNews();
  const quietUntil = useRef(0);
  const position = usePositionWhileAvailable(user);

  useChanges(
    position && ALL_MAPS_CHANNEL,
    (changes) => {
      if (!position) return;
      const news = findNewNearby(changes, position).filter(
        ({ id }) => !kept.some((known) => known.id === id),
      );
      const inDanger = news.find(({ urgency }) => urgency === 'life_threatening');
      const first = inDanger ?? news[0];
      if (!first) return;
      keep([...news, ...kept].slice(0, NEARBY_KEPT));
      if (!inDanger && Date.now() < quietUntil.current) return;
      quietUntil.current = Date.now() + NEARBY_QUIET_PERIOD;
      void notify(describeNearby(first, t, format));
    },
    { box: position ? boxAround(position, DISTANCES_KM.newRequestNotice) : undefined },
  );
}

function usePositionWhileAvailable(user: User) {
  const enabled = hasRole(user, 'responder');
  const { data } = useRouteQuery(getResponderRoute, { params: { id: user.id } }, { enabled });
  if (!enabled || data?.status !== 'available' || data.lat === null || data.lng === null)
    return null;
  return publicPoint({ lat: data.lat, lng: data.lng });
}
