import { allowedActions, type RequestAction, type Standing } from '@relief/domain/requests/actions';
import { isHeld, isLive, type RequestState } from '@relief/domain/requests/vocabulary';

/** The state machine's actions that have a button, and those that only lead somewhere. */
export type ScreenAction =
  | Exclude<RequestAction, 'report_outcome' | 'send_to_responder' | 'send_crew'>
  | 'message'
  | 'directions'
  | 'sign_in';

export interface Situation {
  state: RequestState;
  standing: Standing;
  /** The owner let this user into the thread. */
  admitted: boolean;
  hasOffered: boolean;
  expiresSoon: boolean;
  reposted: boolean;
  /** Held by a crew with no phone. */
  byCrew: boolean;
  /** The page itself lists responders to assign. */
  assignsHere: boolean;
}

export interface ActionPlan {
  /** The one next step, if there is one. */
  main: ScreenAction | undefined;
  /** Up to two, under it. */
  beside: ScreenAction[];
  /** The rest, at the foot of the page. */
  more: ScreenAction[];
}

/** From most to least often wanted. */
const ORDER: readonly ScreenAction[] = [
  'sign_in',
  'claim',
  'assign',
  'repost',
  'message',
  'confirm',
  'edit',
  'directions',
  'en_route',
  'fulfil',
  'check_in',
  'offer_help',
  'release',
  'cancel',
];

function possibleActions(situation: Situation): ScreenAction[] {
  const { state, standing } = situation;
  const possible = new Set<string>(allowedActions(state, standing));
  const inThread = standing.owner || standing.activeResponder || standing.coordinator;
  if (inThread || situation.admitted) possible.add('message');
  if (standing.activeResponder && isHeld(state)) possible.add('directions');
  if (!standing.signedIn && isLive(state)) possible.add('sign_in');
  if (situation.hasOffered || standing.coordinator) possible.delete('offer_help');
  if (situation.reposted) possible.delete('repost');
  if (situation.assignsHere) possible.delete('assign');
  return ORDER.filter((action) => possible.has(action));
}

function wishes({
  state,
  standing,
  expiresSoon,
  byCrew,
}: Situation): Record<'main' | 'beside', ScreenAction[]> {
  if (standing.activeResponder)
    return { main: ['en_route', 'fulfil'], beside: ['message', 'directions'] };
  if (!isLive(state)) return { main: state === 'fulfilled' ? [] : ['repost'], beside: [] };
  if (standing.coordinator && byCrew) return { main: ['fulfil'], beside: ['en_route', 'release'] };
  if (standing.coordinator) return { main: ['assign'], beside: ['message', 'cancel'] };
  if (!standing.owner)
    return {
      main: ['sign_in', 'claim', 'message', 'offer_help'],
      beside: ['message', 'offer_help'],
    };
  if (isHeld(state) && !byCrew) return { main: ['message'], beside: ['edit', 'cancel'] };
  return { main: expiresSoon ? ['confirm'] : [], beside: ['edit', 'cancel'] };
}

/** Every allowed action appears exactly once, and the likeliest is under the thumb. */
export function planActions(situation: Situation): ActionPlan {
  const possible = possibleActions(situation);
  const wished = wishes(situation);
  const main = wished.main.find((action) => possible.includes(action));
  const beside = wished.beside.filter((action) => action !== main && possible.includes(action));
  return {
    main,
    beside,
    more: possible.filter((action) => action !== main && !beside.includes(action)),
  };
}
