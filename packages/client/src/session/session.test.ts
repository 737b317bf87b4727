import type { User } from '@relief/domain/accounts/user';
import { describe, expect, it } from 'vitest';

import { createTestDevice } from '../testing/test-device';
import { Session } from './session';
import { reduceSession, VIEWER } from './session-state';

function signIn(id: string, token = `token-${id}`) {
  const user: User = {
    id,
    name: id,
    displayName: id,
    userType: 'citizen',
    approved: true,
    admin: false,
    verified: false,
    phone: null,
    hasRecoveryCode: false,
    createdAt: '2027-03-01T00:00:00Z',
  };
  return { type: 'signed_in', token, user, sharedDevice: false } as const;
}

describe('sign-in state', () => {
  const ana = reduceSession(VIEWER, signIn('ana'));

  it('drops a refused token and remembers whose it was', () => {
    const state = reduceSession(ana, { type: 'token_refused', token: 'token-ana' });
    expect(state).toEqual({ status: 'expired', user: signIn('ana').user, sharedDevice: false });
  });

  it('ignores late news of an earlier token or another account', () => {
    expect(reduceSession(ana, { type: 'token_refused', token: 'older' })).toBe(ana);
    expect(reduceSession(ana, { type: 'user_changed', user: signIn('ben').user })).toBe(ana);
    expect(reduceSession(VIEWER, { type: 'user_changed', user: signIn('ana').user })).toBe(VIEWER);
  });
});

describe('a stored session', () => {
  function openTabs() {
    const { tokenStore } = createTestDevice({ fetch, openSocket: () => expect.unreachable() });
    return async (server = 'https://relief.example') => {
      const session = new Session(server, tokenStore);
      await session.load();
      return session;
    };
  }

  it('survives a restart, and is never offered to another server', async () => {
    const open = openTabs();
    await (await open()).dispatch(signIn('ana'));
    expect((await open()).state).toMatchObject({ token: 'token-ana' });
    expect((await open('https://other.example')).state).toBe(VIEWER);
  });

  it('is not overwritten by an older tab whose token is refused', async () => {
    const open = openTabs();
    const older = await open();
    await older.dispatch(signIn('ana'));
    await (await open()).dispatch(signIn('ben'));
    await older.dispatch({ type: 'token_refused', token: 'token-ana' });
    expect((await open()).state).toMatchObject({ token: 'token-ben' });
  });

  it('is gone after signing out, also from a refused token', async () => {
    const open = openTabs();
    const session = await open();
    await session.dispatch(signIn('ana'));
    await session.dispatch({ type: 'token_refused', token: 'token-ana' });
    await session.dispatch({ type: 'signed_out' });
    expect((await open()).state).toBe(VIEWER);
  });
});
