import { randomUUID } from 'node:crypto';

import { expect, saveScreenshots, screenOf, SPRINGFIELD, test } from './support/fixtures';
import { button, choice, field } from './support/requests';

const north = (km: number) => ({ lat: SPRINGFIELD.lat + km / 111.2, lng: SPRINGFIELD.lng });

test("check 6: a responder's icon turns blue on other devices when they are en route", async ({
  server,
  open,
}) => {
  const responder = await open('/respond', { as: await server.user('responder') });
  const viewer = await open('/map');
  const icon = (status: string, fill: string) =>
    viewer.getByRole('button', { name: `Responder · ${status}` }).locator(`[fill="${fill}"]`);
  await choice(responder, 'Available').click();
  await expect(icon('Available', '#1a7f37')).toBeVisible();

  await choice(responder, 'En route').click();

  await expect(icon('En route', '#1a5fd0')).toBeVisible();
});

for (const size of ['phone', 'desktop'] as const) {
  test(`the panel puts assignments first, then requests by urgency and distance (${size})`, async ({
    server,
    open,
  }) => {
    const [citizen, coordinator, sam] = [
      await server.user('citizen'),
      await server.user('coordinator'),
      await server.user('responder'),
    ];
    await sam.goOnDuty(SPRINGFIELD);
    await citizen.askForHelp({ category: 'food', urgency: 'low', ...north(1) });
    await citizen.askForHelp({ category: 'transport', urgency: 'life_threatening', ...north(6) });
    await citizen.askForHelp({ category: 'medical', urgency: 'life_threatening', ...north(3) });
    const water = await citizen.askForHelp({ category: 'water', urgency: 'medium', ...north(2) });
    const page = await open('/respond', { as: sam, size });
    const rows = page.getByRole('button', { name: /^\w+ · 4 people, / });
    await expect(rows).toHaveText([/^Medical/, /^Transport/, /^Water/, /^Food/]);

    const assign = () =>
      coordinator.must('POST', `/api/requests/${water.id}/assignments`, {
        id: randomUUID(),
        responderId: sam.id,
      });
    await assign();
    await expect(screenOf(page)).toContainText(/Assigned to you · answer within (29|30) min/);
    await saveScreenshots(page, 'respond');
    await button(page, 'Decline').click();
    await expect(screenOf(page)).not.toContainText('Assigned to you');
    await assign();
    await button(page, 'Accept').click();

    await expect(screenOf(page)).toContainText('You claimed this request');
    await saveScreenshots(page, 'respond-accepted');
    const { assignments } = await coordinator.must('GET', `/api/requests/${water.id}/assignments`);
    expect(assignments).toMatchObject([{ state: 'accepted' }, { state: 'declined' }]);
  });
}

test('a responder with no device position gives a place, and lists what they have', async ({
  server,
  open,
}) => {
  const sam = await server.user('responder');
  const page = await open('/respond', { as: sam, position: null });
  await expect(screenOf(page)).toContainText('Your position is not shared');
  await saveScreenshots(page, 'respond-off-duty');

  await choice(page, 'Available').click();
  await field(page, 'Address').fill('39.81, -89.64');
  await saveScreenshots(page, 'respond-where');
  await button(page, 'Use this place').click();
  await expect(choice(page, 'Available')).toBeChecked();
  await button(page, 'What you have').click();
  await page.getByRole('checkbox', { name: 'Boat' }).click();
  await field(page, 'Free seats').fill('4');
  await saveScreenshots(page, 'respond-equipment');
  await button(page, 'Save').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await sam.must('GET', `/api/responders/${sam.id}`)).toMatchObject({
    status: 'available',
    lat: 39.81,
    lng: -89.64,
    equipment: ['boat'],
    seats: 4,
  });
});

test('a position follows a responder on duty, on any screen', async ({ server, open }) => {
  const sam = await server.user('responder');
  await sam.goOnDuty(SPRINGFIELD);
  const page = await open('/menu', { as: sam });
  await page.clock.install();
  await page.reload();

  await page.context().setGeolocation({ latitude: 39.85, longitude: -89.6 });

  await expect(async () => {
    await page.clock.fastForward(20_000);
    expect(await sam.must('GET', `/api/responders/${sam.id}`)).toMatchObject({
      lat: 39.85,
      lng: -89.6,
    });
  }).toPass();
});

test('a responder with no signal works through a job, and the steps arrive later', async ({
  server,
  open,
}) => {
  const [citizen, sam] = [await server.user('citizen'), await server.user('responder')];
  const { id } = await citizen.askForHelp();
  await sam.must('POST', `/api/requests/${id}/claim`);
  const page = await open(`/requests/${id}`, { as: sam });
  await expect(button(page, 'Mark en route')).toBeVisible();
  await page.context().setOffline(true);

  await button(page, 'Mark en route').click();
  await button(page, 'Mark fulfilled').click();
  await button(page, 'Yes, it is fulfilled').click();
  await expect(screenOf(page)).toContainText('Saved on this device, not sent yet: Mark fulfilled');
  await expect(screenOf(page)).toContainText('You claimed this request');
  await saveScreenshots(page, 'request-steps-waiting');
  await page.context().setOffline(false);

  await expect(screenOf(page)).toContainText('Marked as fulfilled');
});

test('a citizen sends their open request to a responder', async ({ server, open }) => {
  const [citizen, sam] = [
    await server.user('citizen'),
    await server.user('responder', { name: 'Sam Reed' }),
  ];
  await sam.goOnDuty({ equipment: ['boat'], seats: 4 });
  await citizen.askForHelp();
  const page = await open(`/responders/${sam.id}`, { as: citizen });
  await expect(screenOf(page)).toContainText('Boat · 4 seats');
  await saveScreenshots(page, 'responder');

  await button(page, 'Send: Water · 4 people').click();

  await expect(screenOf(page)).toContainText('Sent to Sam. Nobody is coming until they claim it.');
  expect(JSON.stringify(await sam.must('GET', '/api/me/notifications'))).toContain(
    'request_sent_to_you',
  );
});
