import { MINUTE } from '@relief/domain/limits';

import { expect, saveScreenshots, screenOf, SPRINGFIELD, test } from './support/fixtures';
import { goOffline, goOnline, readStore, waitUntilInstalled } from './support/offline';
import { fillRequest, submitRequest } from './support/request-form';
import { button, choice, DESCRIPTION, field, requestsOf } from './support/requests';

const NOTICE = 'Not monitored by emergency services; call your local emergency number';

test('check 2: "Safe" takes two taps, and its marker says Citizen', async ({ server, open }) => {
  const page = await open('/map', { as: await server.user('citizen', { name: 'Maria Lopez' }) });

  await button(page, 'Post status').click();
  await expect(screenOf(page)).toContainText('Your location');
  await saveScreenshots(page, 'post-status');
  await button(page, 'Post: Safe').click();

  const markers = page.getByRole('button', { name: 'Safe', exact: true });
  await expect(markers).toHaveCount(1);
  await markers.click();
  await expect(page.getByTestId('info-window')).toContainText('Safe');
  await expect(page.getByTestId('info-window')).toContainText('Citizen');
  await button(page, 'Details').click();
  await expect(screenOf(page)).toContainText('Maria · Citizen');
  await saveScreenshots(page, 'status');

  await button(page, 'Back').click();
  await saveScreenshots(page, 'tell-family');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Tell family').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await expect(button(page, 'Tell family')).toBeHidden();
  const relative = await open(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(screenOf(relative)).toContainText(/Maria.*Safe/);
});

test('check 3: a headcount of 0 shows an error and saves nothing', async ({ server, open }) => {
  const citizen = await server.user('citizen');
  const page = await open('/requests/new', { as: citizen });
  await fillRequest(page, DESCRIPTION);
  await choice(page, 'Food').click();
  await field(page, 'How many people?').fill('0');

  await button(page, 'Send request').click();

  await expect(page.getByRole('alert').filter({ hasText: 'Enter 1 or more.' })).toBeInViewport();
  await expect(field(page, 'What is happening?')).toHaveValue(DESCRIPTION);
  await saveScreenshots(page, 'new-request-error');
  await page.goto('/my-posts');
  await expect(screenOf(page)).toContainText('You have not posted anything');
  expect(await requestsOf(citizen)).toEqual([]);
});

test('check 8: a request written offline waits, and is sent once back online', async ({
  server,
  open,
}) => {
  const citizen = await server.user('citizen');
  const page = await open('/requests/new', { as: citizen, serviceWorkers: 'allow' });
  await expect(screenOf(page)).toContainText('Your location');
  await waitUntilInstalled(page);
  await goOffline(page.context(), server);
  await fillRequest(page, DESCRIPTION);

  await button(page, 'Save and send when online').click();

  await expect(page.getByText('Offline – 1 item waiting')).toBeVisible();
  await expect(screenOf(page)).toContainText('Not sent yet, so nobody can see it');
  await saveScreenshots(page, 'request-unsent');

  await goOnline(page.context(), server);
  await expect(screenOf(page)).toContainText('Nobody has claimed this yet');
  await expect(page.getByText(/items? waiting/)).toBeHidden();
  expect(await requestsOf(citizen)).toMatchObject([{ description: DESCRIPTION, ...SPRINGFIELD }]);
});

test('check 9: with location refused, an unknown address leads to a pin that can be dragged', async ({
  server,
  open,
}) => {
  const citizen = await server.user('citizen');
  const page = await open('/requests/new', { as: citizen, position: null });
  await fillRequest(page, DESCRIPTION);

  await field(page, 'Address').fill('zzqx behind the old mill');
  await expect(screenOf(page)).toContainText('Address not found; drag the pin');
  await button(page, 'Send request').click();
  await expect(screenOf(page)).toContainText('The place is not known yet.');
  await page.getByTestId('map-pin').hover();
  await saveScreenshots(page, 'new-request-pin');
  const { x, y } = await page.getByTestId('map-pin').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x - 30, y - 10, { steps: 5 });
  await page.mouse.up();
  await expect(screenOf(page)).toContainText('Pin placed');
  await button(page, 'Send request').click();

  await expect(screenOf(page)).toContainText('Nobody has claimed this yet');
  expect(await requestsOf(citizen)).toMatchObject([{ address: 'zzqx behind the old mill' }]);
});

test("a request for someone else takes their place and number, not the device's", async ({
  server,
  open,
}) => {
  const citizen = await server.user('citizen');
  const page = await open('/requests/new', {
    as: citizen,
    position: { lat: 25.2, lng: 55.27 },
    size: 'desktop',
  });
  await expect(screenOf(page)).toContainText('Your location');

  await choice(page, 'For someone else').click();
  await field(page, 'Their name').fill('Ammini Joseph');
  await choice(page, 'Transport').click();
  await choice(page, 'Life-threatening').click();
  await field(page, 'What is happening?').fill('My mother is upstairs. +91 98470 12345');
  await saveScreenshots(page, 'new-request-someone-else');
  await button(page, 'Move it to the private field').click();
  await button(page, 'Add: Trapped by water.').click();
  await page.getByRole('checkbox', { name: 'Wheelchair' }).press('Space');
  await field(page, 'Address').fill('9.98, 76.28');
  await button(page, 'Send request').click();

  await expect(page.getByRole('dialog')).toContainText(NOTICE);
  await saveScreenshots(page, 'emergency-notice');
  expect(await requestsOf(citizen)).toEqual([]);
  await button(page, 'I understand, post it').click();
  await expect(screenOf(page)).toContainText('Nobody has claimed this yet');
  await saveScreenshots(page, 'request-someone-else');

  const [request] = await requestsOf(citizen);
  expect(request).toMatchObject({
    lat: 9.98,
    lng: 76.28,
    description: 'My mother is upstairs. Trapped by water.',
    needs: ['wheelchair'],
    onBehalfOf: { name: 'Ammini Joseph' },
  });
  const desk = await open(`/requests/${request.id}`, { as: await server.user('coordinator') });
  await button(desk, 'Show phone number').click();
  await expect(screenOf(desk)).toContainText('+91 98470 12345');

  await server.advance(MINUTE);
  await button(page, 'Edit').click();
  await field(page, 'Their name').fill('Ammini Thomas');
  await field(page, /^Number to call back/).fill('+91 98470 54321');
  await saveScreenshots(page, 'edit-someone-else');
  await button(page, 'Save changes').click();
  await expect(screenOf(desk)).toContainText(/For Ammini Thomas.*\+91 98470 54321/);
});

test('"Injured" shows the notice and offers a request that is ready to send', async ({
  server,
  open,
}) => {
  const citizen = await server.user('citizen');
  const page = await open('/statuses/new', { as: citizen });
  await expect(screenOf(page)).toContainText('Your location');
  await choice(page, 'Injured').click();
  await field(page, /^Note/).fill('Broken leg.');
  await expect(screenOf(page)).toContainText(NOTICE);
  await button(page, 'Post: Injured').click();
  await expect(screenOf(page)).toContainText('A status alone brings nobody');
  await saveScreenshots(page, 'status-distress');

  await button(page, 'Ask for help').click();
  await button(page, 'Send request').click();

  await expect(screenOf(page)).toContainText('Nobody has claimed this yet');
  expect(await requestsOf(citizen)).toMatchObject([
    { category: 'medical', description: 'Someone is injured. Broken leg.', ...SPRINGFIELD },
  ]);
  await page.goto('/my-posts');
  await expect(button(page, /^Injured, Broken leg\..*Current$/)).toBeVisible();
  await saveScreenshots(page, 'my-posts');
});

test('a half-written request survives a restart, and is gone once it is sent', async ({
  server,
  open,
}) => {
  const page = await open('/requests/new', { as: await server.user('citizen') });
  await fillRequest(page, DESCRIPTION);
  await expect(screenOf(page)).toContainText('Your location');
  await expect.poll(() => readStore(page, 'drafts')).toContain(DESCRIPTION);

  await page.reload();

  await expect(field(page, 'What is happening?')).toHaveValue(DESCRIPTION);
  await expect(choice(page, 'Water')).toBeChecked();
  await expect(screenOf(page)).toContainText(/Your location|Chosen location/);
  await button(page, 'Send request').click();
  await expect(screenOf(page)).toContainText('Nobody has claimed this yet');
  await page.goto('/requests/new');
  await expect(field(page, 'What is happening?')).toHaveValue('');
});

test('a form names its event, and takes another or none, also offline', async ({
  server,
  open,
}) => {
  const coordinator = await server.user('coordinator');
  const start = (name: string, bbox: number[]) =>
    coordinator.must('POST', '/api/events', { id: crypto.randomUUID(), name, kind: 'flood', bbox });
  const wide = await start('State flood', [-91, 38, -88, 41]);
  await start('Sangamon flood', [-90, 39.5, -89, 40]);
  const citizen = await server.user('citizen');
  const page = await open('/statuses/new', { as: citizen });
  await expect(screenOf(page)).toContainText('Event: Sangamon flood');
  await button(page, 'Change the event').click();
  await saveScreenshots(page, 'choose-event');
  await choice(page, 'No event').click();
  await expect(screenOf(page)).toContainText('Not part of an event');
  await button(page, 'Post: Safe').click();
  await expect
    .poll(async () => (await citizen.get('/api/me/statuses')).body.statuses)
    .toMatchObject([{ eventId: null }]);

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/requests/new');
  await fillRequest(page, DESCRIPTION);
  await button(page, 'Change the event').click();
  await choice(page, 'State flood').click();
  await submitRequest(page);
  await expect(screenOf(page)).toContainText('Saved on this device');
  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => requestsOf(citizen)).toMatchObject([{ eventId: wide.id }]);
});
