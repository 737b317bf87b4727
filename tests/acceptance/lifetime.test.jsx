import { PERIODS } from '@relief/domain/limits';
import { screen } from '@testing-library/react-native';

import { device } from './support/device';
import { expectToLeave, launchApp, PASSWORD, press, server, signIn, type } from './support/phone';

test('check 11: after 72 h untouched, a request shows as expired and leaves the map', async () => {
  const citizen = await server.user('citizen');
  await citizen.askForHelp();
  await server.settle();
  launchApp({ as: citizen });
  await press(/^Water · 4 people/);
  await press('Details');
  await screen.findByText('Nobody has claimed this yet');

  await server.advance(PERIODS.requestExpiry);
  expect(await screen.findByText('This request has expired')).toBeOnTheScreen();

  // A newer request shows that the map is on screen and up to date.
  await citizen.askForHelp({ category: 'food' });
  await press('Back');
  await screen.findByRole('button', { name: /^Food · 4 people/ });
  await expectToLeave(() => screen.queryByRole('button', { name: /^Water/ }));
});

test('check 12: a deleted account cannot sign in, and its posts show "Former user"', async () => {
  const citizen = await server.user('citizen', { name: 'Ana Ruiz' });
  await citizen.postStatus();
  launchApp({ as: citizen });
  await press('Menu', 'tab');
  await press('Delete account');
  expect(await screen.findByText('This cannot be undone')).toBeOnTheScreen();
  await type('Your password, to confirm', PASSWORD);
  await press('Delete my account');

  await signIn(citizen);
  expect(await screen.findByText('That name and password do not match.')).toBeOnTheScreen();
  expect(device.keychain.size).toBe(0);

  await press('Back');
  await press('Continue as viewer');
  await press('List', 'tab');
  await press(/^Safe/);
  expect(await screen.findByText(/Former user/)).toBeOnTheScreen();
  expect(screen.queryByText(/Ana/)).toBeNull();
});
