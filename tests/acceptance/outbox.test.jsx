import { screen, waitFor } from '@testing-library/react-native';

import { stores } from '../../apps/app/src/data/stores';
import { setAirplaneMode } from './support/device';
import { launchApp, PASSWORD, press, server, signIn, type } from './support/phone';

/** The app is left open, offline, with one message waiting. */
async function writeMessageOffline(user) {
  const { id } = await user.askForHelp();
  launchApp({ as: user, path: `requests/${id}/messages` });
  await screen.findByText('No messages yet');
  setAirplaneMode(true);
  await type('Write a message', 'Key under the mat');
  await press('Send');
  await screen.findByText('Offline – 1 item waiting');
  return `/api/requests/${id}/messages`;
}

test('a message outlives a restart, a cleared cache and a refused token', async () => {
  const ana = await server.user('citizen');
  const thread = await writeMessageOffline(ana);
  const coordinator = await server.user('coordinator');
  await coordinator.must('POST', thread.replace('messages', 'join'));
  screen.unmount();
  await stores.cache.clear();
  await ana.must('DELETE', '/api/sessions/current');
  setAirplaneMode(false);

  launchApp();
  await screen.findByText('Sign in to send 1 item');
  await type('Name', ana.name);
  await type('Password', PASSWORD);
  await press('Sign in');
  await waitFor(async () => expect(await stores.outbox.readAll()).toEqual([]));

  const { messages } = await coordinator.must('GET', thread);
  expect(messages).toMatchObject([{ body: 'Key under the mat' }]);
});

test('signing out with a waiting message warns, and the next user never sees it', async () => {
  const [ana, ben] = [await server.user('citizen'), await server.user('citizen')];
  await writeMessageOffline(ana);
  screen.unmount();
  launchApp({ path: 'menu' });
  await press(/^Sign out/);
  await press('Sign out anyway');
  await screen.findByRole('button', { name: 'Sign in' });
  setAirplaneMode(false);
  await signIn(ben);
  await screen.findByRole('button', { name: 'Ask for help' });

  screen.unmount();
  launchApp({ path: 'outbox' });
  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  expect(await stores.outbox.readAll()).toEqual([expect.stringContaining(ana.id)]);
  expect((await stores.cache.readAll()).join()).not.toContain(ana.id);
});
