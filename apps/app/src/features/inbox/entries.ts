import type { Notification, NotificationKind } from '@relief/domain/inbox/routes';
import type { Marker } from '@relief/domain/live/change';
import type { Format } from '@relief/domain/messages/format';
import type { Translate } from '@relief/domain/messages/translator';

import type { Destination } from '../../navigation/screenParams';
import { joinFacts } from '../../ui/joinFacts';
import { requestTitle } from '../../ui/RequestRow';

/** A request that appeared near this responder. The device notices it, and the device keeps it. */
export interface NearbyRequest extends Pick<Marker, 'id' | 'category' | 'urgency' | 'headcount'> {
  distanceKm: number;
  at: string;
  read: boolean;
}

/** One line of the inbox, and the notification that announced it. */
export interface Entry {
  id: string;
  kind: NotificationKind | 'nearby';
  title: string;
  body: string;
  at: string;
  read: boolean;
  destination: Destination;
}

function destinationOf({ kind, subjectId: id }: Notification): Destination {
  switch (kind) {
    case 'assignment_new':
      return ['Respond'];
    case 'message':
    case 'offer_admitted':
      return ['Messages', { id }];
    case 'status_hidden':
    case 'status_unhidden':
      return ['Status', { id }];
    case 'calls_expiring':
    case 'calls_expired':
      return ['Dashboard'];
    case 'followed_status':
      return ['Family', { tab: 'find' }];
    case 'account_approved':
      return ['Profile'];
    case 'approval_needed':
      return ['Admin', { tab: 'pending' }];
    case 'report_received':
      return ['Reports'];
    default:
      return ['Request', { id }];
  }
}

export function describeNotification(notification: Notification, t: Translate): Entry {
  const { id, kind, reference, at, read } = notification;
  const body = reference ? t('inbox.reference', { reference }) : '';
  const destination = destinationOf(notification);
  return { id, kind, title: t(`inbox.kind.${kind}`), body, at, read, destination };
}

export function describeNearby(request: NearbyRequest, t: Translate, format: Format): Entry {
  const { id, urgency, distanceKm, at, read } = request;
  const body = joinFacts(
    requestTitle(request, t),
    urgency && t(`urgency.${urgency}`),
    format.km(distanceKm),
  );
  const destination: Destination = ['Request', { id }];
  return { id, kind: 'nearby', title: t('inbox.kind.nearby'), body, at, read, destination };
}
