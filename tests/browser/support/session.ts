import type { SignedIn } from '@relief/domain/accounts/user';

/** A browser's storage as the app leaves it after signing in. */
export function signedInStorage(origin: string, { token, user }: SignedIn) {
  const state = { status: 'signed_in', token, user, sharedDevice: false };
  const value = JSON.stringify({ server: origin, state });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: 'reliefmap.session', value }] }],
  };
}
