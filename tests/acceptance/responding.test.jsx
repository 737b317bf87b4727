import { screen, waitFor, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { RESPONDER_COLORS } from '../../apps/app/src/ui/palette';
import { device } from './support/device';
import { launchApp, press, server } from './support/phone';

const read = ({ id }) => server.viewer.must('GET', `/api/requests/${id}`);
const claim = (responder, { id }) => responder.post(`/api/requests/${id}/claim`);

async function openRequest() {
  const citizen = await server.user('citizen');
  const request = await citizen.askForHelp();
  await server.settle();
  return { citizen, request };
}

describe('check 4: a claim', () => {
  test('is made by tapping Claim on a request from the map', async () => {
    const { request } = await openRequest();
    launchApp({ as: await server.user('responder') });
    await press(/^Water · 4 people/);
    await press('Details');
    await press('Claim');

    expect(await screen.findByText('You claimed this request')).toBeOnTheScreen();
    expect(await read(request)).toMatchObject({ state: 'claimed' });
  });

  test("reaches the citizen's app within 3 s, with no refresh", async () => {
    const { citizen, request } = await openRequest();
    const responder = await server.user('responder', { name: 'Sam Lee' });
    launchApp({ as: citizen, path: `requests/${request.id}` });
    await screen.findByText('Nobody has claimed this yet');

    await claim(responder, request);
    expect(
      await screen.findByText('Sam claimed this request', {}, { timeout: 3000 }),
    ).toBeOnTheScreen();
  });
});

test('check 5: of two claims at once, one succeeds and the other sees "already claimed"', async () => {
  const { request } = await openRequest();
  const rival = await server.user('responder', { name: 'Kim Ito' });
  launchApp({ as: await server.user('responder'), path: `requests/${request.id}` });
  await screen.findByRole('button', { name: 'Claim' });

  // Both have tapped Claim before either has an answer. This phone's call arrives second.
  const rivalClaim = claim(rival, request);
  device.heldUntil = rivalClaim;
  await press('Claim');

  expect(await rivalClaim).toMatchObject({ status: 200 });
  expect(await screen.findByText(/already claimed/)).toBeOnTheScreen();
  expect(await screen.findByText('Kim claimed this request')).toBeOnTheScreen();
});

describe('check 6: going en route', () => {
  test('is one tap on the responder panel', async () => {
    const responder = await server.user('responder');
    launchApp({ as: responder });
    await press('Respond', 'tab');
    await press('En route', 'radio');

    await screen.findByRole('radio', { name: 'En route', checked: true });
    await waitFor(async () => {
      const { body } = await server.viewer.get(`/api/responders/${responder.id}`);
      expect(body).toMatchObject({ status: 'en_route', lat: 39.801, lng: -89.654 });
    });
  });

  test("turns the responder's icon blue on another device", async () => {
    const fillsOf = async (name) =>
      within(await screen.findByRole('button', { name }))
        .UNSAFE_getAllByType(Path)
        .map(({ props }) => props.fill);
    const responder = await server.user('responder');
    await responder.goOnDuty();
    await server.settle();
    launchApp({ as: await server.user('citizen') });
    expect(await fillsOf('Responder · Available')).toContain(RESPONDER_COLORS.available);

    await responder.goOnDuty({ status: 'en_route' });
    expect(await fillsOf('Responder · En route')).toContain(RESPONDER_COLORS.en_route);
  });
});
