import { signInRoute, signUpRoute } from '@relief/domain/accounts/routes';
import type { SignedIn, User } from '@relief/domain/accounts/user';
import type { RouteInput } from '@relief/domain/route';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useT } from '../i18n/useT';
import { toResult } from './result';
import { useClient } from './useClient';
import { useServer } from './useServer';

interface SignInOptions {
  /** Forgets the token, and keeps nothing private, when the app or browser closes. */
  shared?: boolean;
}

/** `status` is `expired` when the server has refused the token: the user must sign in again. */
export function useSession() {
  const t = useT();
  const client = useClient();
  const state = useStore(client.session.store);
  const { choose } = useServer();

  const actions = useMemo(() => {
    const { api, session } = client;
    async function adopt({ token, user }: SignedIn, { shared = false }: SignInOptions = {}) {
      await session.dispatch({ type: 'signed_in', token, user, sharedDevice: shared });
      return user;
    }
    const enter = (call: Promise<SignedIn>, options?: SignInOptions) =>
      toResult(
        call.then((signedIn) => adopt(signedIn, options)),
        t,
      );
    return {
      adopt,
      signUp: (body: RouteInput<typeof signUpRoute>['body'], options?: SignInOptions) =>
        enter(api.call(signUpRoute, { body }, { token: null }), options),
      signIn: (body: RouteInput<typeof signInRoute>['body'], options?: SignInOptions) =>
        enter(api.call(signInRoute, { body }, { token: null }), options),
      updateUser: (user: User) => void session.dispatch({ type: 'user_changed', user }),
      signOut: () => client.signOut(),
      forgetAccount: () => client.forgetAccount(),
      /** Signs out. Waiting items stay on the device for the server that they were written for. */
      async changeServer(address: string) {
        await client.signOut();
        await client.cache.clear();
        choose(address);
      },
    };
  }, [client, choose, t]);

  const user = state.status === 'signed_in' ? state.user : null;
  return { user, status: state.status, server: client.server, ...actions };
}
