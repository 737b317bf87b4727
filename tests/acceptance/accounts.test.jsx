import { screen, waitFor } from '@testing-library/react-native';

import { device } from './support/device';
import { launchApp, PASSWORD, press, server, signIn, type } from './support/phone';

test('a new account leads to the location question, and its token to the keychain', async () => {
  launchApp();
  await press('Create account');
  await type('Name', 'Ana Ruiz');
  await type('Password', PASSWORD);
  await press('Responder', 'radio');
  await press('Create account');
  await press('Use my location');

  expect(await screen.findByRole('tab', { name: 'Respond' })).toBeOnTheScreen();
  expect(JSON.parse(device.keychain.get('session')).state.user.name).toBe('Ana Ruiz');
});

test('on a shared phone the token is never written down', async () => {
  const { name } = await server.user('citizen');
  launchApp();
  await press('Sign in');
  await type('Name', name);
  await type('Password', PASSWORD);
  await press('This is a shared device', 'switch');
  await press('Sign in');
  await press('Not now');
  await press('Menu', 'tab');

  expect(device.keychain.size).toBe(0);
  await press('Sign out');
  expect(await screen.findByRole('button', { name: 'Continue as viewer' })).toBeOnTheScreen();
});

test('with no connection, signing in says that it is unavailable', async () => {
  launchApp({ airplaneMode: true });
  await signIn(await server.user('citizen'));
  expect(await screen.findByText('Sign-in unavailable, try again')).toBeOnTheScreen();
});

test('a link to another server changes nothing until the user agrees', async () => {
  const shelter = await globalThis.startTestServer();
  await (await shelter.user('citizen')).askForHelp({ category: 'shelter' });
  launchApp({
    as: await server.user('citizen'),
    path: `server?url=${encodeURIComponent(shelter.url)}`,
  });

  await press('Use this server');
  expect(await screen.findByText(`Switch to ${shelter.url}?`)).toBeOnTheScreen();
  expect(device.keychain.size).toBe(1);
  await press('Switch server');

  await waitFor(() => expect(device.keychain.size).toBe(0));
  await press('Continue as viewer');
  await press('List', 'tab');
  expect(await screen.findByText('Shelter · 4 people')).toBeOnTheScreen();
  await shelter.close();
});
