export const CATEGORIES = [
  'food',
  'water',
  'baby_supplies',
  'medical',
  'shelter',
  'animal_rescue',
  'transport',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** From least to most urgent. */
export const URGENCIES = ['low', 'medium', 'high', 'life_threatening'] as const;
export type Urgency = (typeof URGENCIES)[number];

export const LIVE_STATES = ['open', 'claimed', 'en_route'] as const;
export const REQUEST_STATES = [...LIVE_STATES, 'fulfilled', 'cancelled', 'expired'] as const;
export type RequestState = (typeof REQUEST_STATES)[number];

/** The states in which a request has an active responder. */
export const HELD_STATES = ['claimed', 'en_route'] as const;

export const CANCEL_REASONS = [
  'got_help_elsewhere',
  'duplicate',
  'no_longer_needed',
  'cannot_be_reached',
  'not_genuine',
] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

/** Private needs that decide which responder fits. */
export const NEEDS = ['wheelchair', 'oxygen', 'infant', 'boat'] as const;
export type Need = (typeof NEEDS)[number];

/** The owner's answer to "Did help come?". */
export const OUTCOMES = ['helped', 'not_arrived'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const HISTORY_ACTIONS = [
  'created',
  'edited',
  'confirmed',
  'claimed',
  /** Claimed by a coordinator for a crew that has no account. */
  'crew_sent',
  'en_route',
  'checked_in',
  'fulfilled',
  'released',
  /** Back to open after 6 h with no progress. */
  'lapsed',
  /** Back to open because its responder was suspended. */
  'reopened',
  'cancelled',
  'expired',
  'reposted',
  ...OUTCOMES,
] as const;
export type HistoryAction = (typeof HISTORY_ACTIONS)[number];

export function isLive(state: string): boolean {
  return state === 'open' || isHeld(state);
}

export function isHeld(state: string): boolean {
  return state === 'claimed' || state === 'en_route';
}

export function urgencyRank(urgency: Urgency): number {
  return URGENCIES.indexOf(urgency);
}
