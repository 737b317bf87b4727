import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { App } from '../../../apps/app/src/App';
import { stores } from '../../../apps/app/src/data/stores';
import { screens } from '../../../apps/app/src/navigation/screens';
import { device, resetDevice } from './device';

export { randomUUID as newId } from 'node:crypto';

export const PASSWORD = 'high ground 42';

/** Where the server's test posts are, unless they say otherwise. */
export const SPRINGFIELD = { lat: 39.801234, lng: -89.654321 };

/** The real server, empty for each test, with a clock that `server.advance` moves. */
export let server;

const SIZE = { width: 360, height: 760, scale: 2, fontScale: 1 };
Dimensions.set({ window: SIZE, screen: SIZE });
Linking.getInitialURL = async () => device.launchUrl;

// Compiling a screen takes seconds the first time, which should not count as waiting for it.
beforeAll(() => Promise.all(screens.map(({ load }) => load())));

beforeEach(async () => {
  server = await globalThis.startTestServer();
  resetDevice();
  Object.assign(device, { server: server.url, position: SPRINGFIELD });
  await Promise.all(Object.values(stores).map((store) => store.clear()));
});

afterEach(() => server.close());

/**
 * Starts the app. `as` is an account from `server.user(role)` that signed in earlier and allowed
 * the location; `path` is that of a `reliefmap://` link; the rest sets the device.
 */
export function launchApp({ as, path, ...settings } = {}) {
  if (as) {
    const state = { status: 'signed_in', token: as.token, user: as.user, sharedDevice: false };
    device.keychain.set('session', JSON.stringify({ server: server.url, state }));
    device.locationStatus = 'granted';
  }
  Object.assign(device, { launchUrl: path ? `reliefmap://${path}` : null }, settings);
  render(<App />);
}

/** Searching by role is slow, and searching without pause would leave the app no time to work. */
const UNHURRIED = { interval: 250 };

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }, UNHURRIED));
}

/** Compares a boolean, because a failing matcher takes seconds to print a whole element. */
export async function expectToLeave(query) {
  await waitFor(() => expect(query() === null).toBe(true), UNHURRIED);
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** From Welcome, as far as the server's answer. */
export async function signIn({ name }) {
  await press('Sign in');
  await type('Name', name);
  await type('Password', PASSWORD);
  await press('Sign in');
}
