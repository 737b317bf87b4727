import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, press, server, type } from './support/phone';

// What an Android build without a Google key draws.
jest.mock('../../apps/app/src/platform/map/MapCanvas', () => ({
  MapCanvas: jest.requireActual('../../apps/app/src/platform/map/plain/PlainMap').PlainMap,
}));

function touch(...fingers) {
  const touches = fingers.map(([pageX, pageY]) => ({ pageX, pageY }));
  return { nativeEvent: { touches, locationX: fingers[0][0], locationY: fingers[0][1] } };
}

function gesture(element, from, to) {
  fireEvent(element, 'responderGrant', from);
  fireEvent(element, 'responderMove', to);
  fireEvent(element, 'responderRelease', to);
}

test('on the plain map, pinching pulls a group apart and a marker opens its info window', async () => {
  const citizen = await server.user();
  await citizen.askForHelp({ lat: 39.801, lng: -89.655 });
  await citizen.postStatus({ lat: 39.801, lng: -89.653 });
  await server.settle();
  launchApp({ as: citizen });
  await screen.findByRole('button', { name: 'Group of 2 markers' });

  const ground = screen.getByLabelText(/^Map of requests/);
  gesture(ground, touch([170, 300], [190, 300]), touch([120, 300], [240, 300]));
  await press('Safe');
  expect(await screen.findByTestId('info-window')).toHaveTextContent(/Citizen/);
});

test('on the plain map, a pin is placed by dragging it', async () => {
  launchApp({
    as: await server.user(),
    path: 'statuses/new',
    locationStatus: 'denied',
    allowsLocation: false,
  });
  await type('Address', '39.8, -89.65');
  await screen.findByText('39.80000, -89.65000');
  gesture(screen.getByTestId('map-pin'), touch([100, 100]), touch([150, 100]));
  expect(await screen.findByText('39.80000, -89.64893')).toBeOnTheScreen();
});
