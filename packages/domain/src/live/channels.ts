export const ALL_MAPS_CHANNEL = 'map:all';

/** Posts tagged to this event, or to none; also every responder and place. */
export function mapChannel(eventId: string | null): string {
  return `map:${eventId ?? 'none'}`;
}

/** Says to anyone that the official alerts in force have changed. */
export const ALERTS_CHANNEL = 'alerts';

/** The request's messages and its own changes, for the members of its thread. */
export function requestChannel(requestId: string): string {
  return `request:${requestId}`;
}

/** A user's assignments, notifications, offers and account changes. */
export function userChannel(userId: string): string {
  return `user:${userId}`;
}

/** What all coordinators share: assignments, follow-ups and dismissed duplicates. */
export const COORDINATORS_CHANNEL = 'coordinators:00000000-0000-0000-0000-000000000000';

/** Every organisation's shipments, for companies, aid organisations and coordinators. */
export const SUPPLIERS_CHANNEL = 'suppliers:00000000-0000-0000-0000-000000000000';
