import { distanceKm, type Point } from '@relief/domain/geo/point';
import type { Marker } from '@relief/domain/live/change';
import type { Translate } from '@relief/domain/messages/translator';
import type { RequestState } from '@relief/domain/requests/vocabulary';

import type { Destination } from '../../navigation/screenParams';
import { joinFacts } from '../../ui/joinFacts';
import { lookOf, type MapItem } from '../../ui/map/mapItem';
import { requestTitle } from '../../ui/RequestRow';

export function titleOf(marker: Marker, t: Translate): string {
  const look = lookOf(marker);
  switch (look.type) {
    case 'request':
      return requestTitle(marker, t);
    case 'status':
      return t(`preset.${look.preset}`);
    case 'responder':
      return joinFacts(t('userType.responder'), t(`responderStatus.${look.status}`));
    case 'place':
      return marker.name ?? t(`placeKind.${look.kind}`);
  }
}

/** What kind of place it is, or else who posted it. */
export function sourceOf(marker: Marker, t: Translate): string {
  const look = lookOf(marker);
  return look.type === 'place' ? t(`placeKind.${look.kind}`) : t(`userType.${marker.userType}`);
}

export function stateOf(request: Marker, t: Translate): string {
  return t(`requestState.${request.state as RequestState}`);
}

/** A request is as old as the wait, not as its last change. */
export function timeOf(marker: Marker): string {
  return marker.since ?? marker.at;
}

export function distanceTo(marker: Marker, position: Point | null): number | undefined {
  return position ? distanceKm(position, marker) : undefined;
}

function toMapItem(marker: Marker, t: Translate): MapItem {
  const { id, lat, lng, type, urgency } = marker;
  const facts = type === 'request' && urgency ? [t(`urgency.${urgency}`), stateOf(marker, t)] : [];
  return { id, lat, lng, look: lookOf(marker), label: joinFacts(titleOf(marker, t), ...facts) };
}

/** Remembers each marker's item, so that one change does not word 500 labels again. */
export function mapItemMaker(t: Translate): (marker: Marker) => MapItem {
  const items = new WeakMap<Marker, MapItem>();
  return (marker) => {
    const item = items.get(marker) ?? toMapItem(marker, t);
    items.set(marker, item);
    return item;
  };
}

const DETAIL_SCREENS = {
  request: 'Request',
  status: 'Status',
  responder: 'Responder',
  place: 'Place',
} as const;

export function detailOf({ type, id }: Marker): Destination {
  return [DETAIL_SCREENS[type], { id }];
}
