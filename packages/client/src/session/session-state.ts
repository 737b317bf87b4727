import { userSchema, type User } from '@relief/domain/accounts/user';
import * as z from 'zod';

const account = { user: userSchema, sharedDevice: z.boolean() };

/** `expired` remembers whose token was refused, so that their outbox and drafts wait for them. */
export const sessionStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('viewer') }),
  z.object({ status: z.literal('signed_in'), token: z.string(), ...account }),
  z.object({ status: z.literal('expired'), ...account }),
]);
export type SessionState = z.output<typeof sessionStateSchema>;

export type SessionAction =
  | { type: 'signed_in'; token: string; user: User; sharedDevice: boolean }
  | { type: 'user_changed'; user: User }
  | { type: 'token_refused'; token: string }
  | { type: 'signed_out' };

export const VIEWER: SessionState = { status: 'viewer' };

/** A late reply about an earlier token or another account changes nothing. */
export function reduceSession(state: SessionState, action: SessionAction): SessionState {
  switch (action.type) {
    case 'signed_in': {
      const { token, user, sharedDevice } = action;
      return { status: 'signed_in', token, user, sharedDevice };
    }
    case 'user_changed':
      if (state.status !== 'signed_in' || state.user.id !== action.user.id) return state;
      return { ...state, user: action.user };
    case 'token_refused':
      if (state.status !== 'signed_in' || state.token !== action.token) return state;
      return { status: 'expired', user: state.user, sharedDevice: state.sharedDevice };
    case 'signed_out':
      return VIEWER;
  }
}

export function tokenOf(state: SessionState): string | undefined {
  return state.status === 'signed_in' ? state.token : undefined;
}

/** Whose data the device shows, even while their token is refused. */
export function accountIdOf(state: SessionState): string | null {
  return state.status === 'viewer' ? null : state.user.id;
}
