import * as z from 'zod';

import type { ErrorCode } from '../errors';
import { HELD_STATES, isHeld, LIVE_STATES, REQUEST_STATES, type RequestState } from './vocabulary';

/** How someone stands to one request. All false for a viewer. */
export const standingSchema = z.object({
  signedIn: z.boolean(),
  /** Posted it. */
  owner: z.boolean(),
  /** Keeps it up to date: the owner, and every coordinator for a call that one of them took. */
  keeper: z.boolean(),
  /** Holds the claim now. */
  activeResponder: z.boolean(),
  responder: z.boolean(),
  coordinator: z.boolean(),
});
export type Standing = z.infer<typeof standingSchema>;

interface ActionRule {
  by: readonly (keyof Standing)[];
  from: readonly RequestState[];
  to?: RequestState;
}

/** The state machine: who may take each action, from which states, and where it leads. */
export const REQUEST_ACTIONS = {
  claim: { by: ['responder'], from: ['open'], to: 'claimed' },
  en_route: { by: ['activeResponder', 'coordinator'], from: ['claimed'], to: 'en_route' },
  fulfil: { by: ['activeResponder', 'coordinator'], from: HELD_STATES, to: 'fulfilled' },
  check_in: { by: ['activeResponder'], from: HELD_STATES },
  release: { by: ['activeResponder', 'owner', 'coordinator'], from: HELD_STATES, to: 'open' },
  cancel: {
    by: ['owner', 'coordinator'],
    from: REQUEST_STATES.filter((state) => state !== 'cancelled'),
    to: 'cancelled',
  },
  edit: { by: ['keeper'], from: LIVE_STATES },
  confirm: { by: ['keeper'], from: LIVE_STATES },
  repost: { by: ['keeper'], from: ['fulfilled', 'cancelled', 'expired'] },
  report_outcome: { by: ['keeper'], from: ['fulfilled'] },
  assign: { by: ['coordinator'], from: ['open'] },
  send_crew: { by: ['coordinator'], from: ['open'], to: 'claimed' },
  offer_help: { by: ['signedIn'], from: LIVE_STATES },
  send_to_responder: { by: ['owner'], from: ['open'] },
} as const satisfies Record<string, ActionRule>;

export type RequestAction = keyof typeof REQUEST_ACTIONS;

/** Why the action is refused, or null when it is allowed. */
export function refusalOf(
  action: RequestAction,
  state: RequestState,
  standing: Standing,
): ErrorCode | null {
  const rule: ActionRule = REQUEST_ACTIONS[action];
  if (!rule.by.some((part) => standing[part])) return 'forbidden';
  if (action === 'claim' && standing.owner) return 'own_request';
  if (action === 'offer_help' && (standing.owner || standing.activeResponder)) return 'forbidden';
  if (rule.from.includes(state)) return null;
  const wasTaken = ['claim', 'assign', 'send_crew'].includes(action) && isHeld(state);
  return wasTaken ? 'already_claimed' : 'wrong_state';
}

export function allowedActions(state: RequestState, standing: Standing): RequestAction[] {
  const actions = Object.keys(REQUEST_ACTIONS) as RequestAction[];
  return actions.filter((action) => refusalOf(action, state, standing) === null);
}

/** Whether the exact point, the address and the private details may be shown. */
export function seesPrivateDetails(standing: Standing): boolean {
  return standing.owner || standing.activeResponder || standing.coordinator;
}
