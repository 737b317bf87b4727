import { fireEvent, screen, within } from '@testing-library/react-native';

import { stores } from '../../apps/app/src/data/stores';
import { getFix } from '../../apps/app/src/platform/location';
import { device, setAirplaneMode } from './support/device';
import {
  expectToLeave,
  launchApp,
  press,
  server,
  signIn,
  SPRINGFIELD,
  type,
} from './support/phone';

async function writeFoodRequest() {
  await press('Ask for help');
  await press('Food', 'radio');
  await press('High', 'radio');
  await type('What is happening?', 'No food since the water rose.');
}

const requestsOf = async (user) => (await user.must('GET', '/api/me/requests')).requests;

test('check 1: a viewer sees markers and no Post buttons', async () => {
  await (await server.user('citizen')).askForHelp();
  await server.settle();
  launchApp();
  expect(await screen.findByText(/^Not monitored by emergency services/)).toBeOnTheScreen();
  await press('Continue as viewer');

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Water · 4 people/ })).toBeOnTheScreen();
  // An iPhone shows no marker that is given as an image.
  expect(screen.queryByTestId('marker-sitter')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Post status' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Ask for help' })).toBeNull();
});

test('check 2: posting "Safe" makes one marker, whose info window says "Citizen"', async () => {
  const citizen = await server.user('citizen');
  launchApp();
  await signIn(citizen);
  await press('Use my location');
  await press('Post status');
  await screen.findByText('Your location');
  await press('Post: Safe');

  await press('Safe');
  expect(
    screen
      .getAllByTestId('map-marker')
      .filter(({ props }) => props.accessibilityLabel !== 'You are here'),
  ).toHaveLength(1);
  expect(within(await screen.findByTestId('info-window')).getByText(/^Citizen/)).toBeOnTheScreen();
});

test('check 3: a headcount of 0 shows an error and saves nothing', async () => {
  const citizen = await server.user('citizen');
  launchApp({ as: citizen });
  await writeFoodRequest();
  await screen.findByText('Your location');
  await type('How many people?', '0');
  await press('Send request');

  expect(await screen.findByText('Enter 1 or more.')).toBeOnTheScreen();
  expect(await stores.outbox.readAll()).toEqual([]);
  expect(await requestsOf(citizen)).toEqual([]);
});

test('check 8: a request made in airplane mode waits, and is sent once back online', async () => {
  const citizen = await server.user('citizen');
  launchApp({ as: citizen });
  await screen.findByRole('button', { name: 'Ask for help' });
  setAirplaneMode(true);
  await writeFoodRequest();
  await screen.findByText('Your location');
  await press('Save and send when online');

  expect(await screen.findByText('Offline – 1 item waiting')).toBeOnTheScreen();
  expect(await stores.outbox.readAll()).toHaveLength(1);
  expect(await requestsOf(citizen)).toEqual([]);

  setAirplaneMode(false);
  expect(await screen.findByText('Nobody has claimed this yet')).toBeOnTheScreen();
  await expectToLeave(() => screen.queryByText(/^Offline|^Sending \d/));
  expect(await requestsOf(citizen)).toMatchObject([{ category: 'food', ...SPRINGFIELD }]);
});

test('check 9: with location refused, an unknown address leads to dragging the pin', async () => {
  const citizen = await server.user('citizen');
  launchApp({ allowsLocation: false });
  await signIn(citizen);
  await press('Use my location');
  await press('Continue');
  expect(device.locationStatus).toBe('denied');

  await writeFoodRequest();
  await type('Address', 'behind the old qzxv mill');
  fireEvent(screen.getByLabelText('Address'), 'submitEditing');
  expect(await screen.findByText('Address not found; drag the pin')).toBeOnTheScreen();

  const pin = await screen.findByTestId('map-pin');
  expect(pin).toHaveProp('draggable', true);
  fireEvent(pin, 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 29.76, longitude: -95.37 } },
  });
  await press('Send request');

  await screen.findByText('Nobody has claimed this yet');
  expect(await requestsOf(citizen)).toMatchObject([{ lat: 29.76, lng: -95.37 }]);
});

test('the app asks for the location again once "Only this time" has run out', async () => {
  Object.assign(device, {
    locationStatus: 'denied',
    locationHasLapsed: true,
    position: SPRINGFIELD,
  });
  expect(await getFix()).toMatchObject({ ok: true, fix: SPRINGFIELD });
});
