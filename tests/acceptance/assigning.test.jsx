import { screen } from '@testing-library/react-native';

import { expectToLeave, launchApp, newId, press, server } from './support/phone';

async function setScene() {
  const responder = await server.user('responder', { name: 'Alex Kim' });
  await responder.goOnDuty();
  const request = await (await server.user('citizen')).askForHelp();
  await server.settle();
  return { responder, request, coordinator: await server.user('coordinator') };
}

const read = (user, { id }) => user.must('GET', `/api/requests/${id}`);

describe('check 7: a declined assignment', () => {
  test('is marked as declined for the coordinator who made it', async () => {
    const { coordinator, responder, request } = await setScene();
    launchApp({ as: coordinator });
    await press('Dashboard', 'tab');
    await press(/^Water · 4 people/);
    await press('Assign to Alex');
    await screen.findByText(/Offered to Alex/);

    const { assignments } = await responder.must('GET', '/api/me/assignments');
    await responder.must('POST', `/api/assignments/${assignments[0].id}/decline`);
    expect(await screen.findByText(/Declined by Alex/)).toBeOnTheScreen();
    expect(await read(coordinator, request)).toMatchObject({ state: 'open' });
  });

  test("leaves the responder's panel, and the request is open for others", async () => {
    const { coordinator, responder, request } = await setScene();
    const assignment = { id: newId(), responderId: responder.id };
    await coordinator.must('POST', `/api/requests/${request.id}/assignments`, assignment);
    launchApp({ as: responder, path: 'respond' });
    await press(/^Decline/);

    await expectToLeave(() => screen.queryByText(/^Assigned to you/));
    expect(await read(coordinator, request)).toMatchObject({ state: 'open' });
    const { assignments } = await coordinator.must(
      'GET',
      `/api/requests/${request.id}/assignments`,
    );
    expect(assignments).toMatchObject([{ state: 'declined' }]);
  });
});
