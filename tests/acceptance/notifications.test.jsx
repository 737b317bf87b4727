import { screen, waitFor } from '@testing-library/react-native';

import { device } from './support/device';
import { launchApp, newId, press, server } from './support/phone';

const titles = () => device.notifications.map(({ title }) => title);

async function openEmptyInbox(as) {
  launchApp({ as, path: 'inbox' });
  await screen.findByText('Nothing yet');
}

test('a claim and a message are notified, kept in the inbox, and read on leaving it', async () => {
  const [citizen, responder] = [await server.user('citizen'), await server.user('responder')];
  const { id } = await citizen.askForHelp();
  await openEmptyInbox(citizen);

  await responder.must('POST', `/api/requests/${id}/claim`);
  await waitFor(() => expect(titles()).toEqual(['A responder claimed your request']));
  await responder.must('POST', `/api/requests/${id}/messages`, {
    id: newId(),
    body: 'Ten minutes away',
  });
  await waitFor(() =>
    expect(titles()).toEqual(['A responder claimed your request', 'New message']),
  );
  expect(screen.getByRole('tab', { name: 'Inbox, 2 unread' })).toBeOnTheScreen();

  await press(/^New message/);
  expect(await screen.findByText('Ten minutes away')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
});

test('an available responder hears of an assignment, and of requests within 10 km only', async () => {
  const [citizen, responder] = [await server.user('citizen'), await server.user('responder')];
  await responder.goOnDuty();
  const { id } = await citizen.askForHelp({ lat: 40.1 });
  await openEmptyInbox(responder);

  const coordinator = await server.user('coordinator');
  await coordinator.must('POST', `/api/requests/${id}/assignments`, {
    id: newId(),
    responderId: responder.id,
  });
  await waitFor(() => expect(titles()).toEqual(['You have a new assignment']));

  // The first is 12 km away, in a corner of the box that the phone listens to.
  await citizen.askForHelp({ category: 'shelter', lat: 39.89, lng: -89.545 });
  await citizen.askForHelp({ category: 'food' });
  await screen.findByText('New request near you');
  await waitFor(() =>
    expect(device.notifications.slice(1)).toMatchObject([
      { title: 'New request near you', body: 'Food · 4 people · High · 1.4 km' },
    ]),
  );
});
