import { randomUUID } from 'node:crypto';

import { MINUTE } from '@relief/domain/limits';
import { askForCrowd } from '@relief/server/features/dashboard/testing/crowd';
import type { TestServer } from '@relief/server/testing/test-server';

import { BOTH_SIZES, button, closeDetail, row } from './support/coordinator';
import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

async function setScene(server: TestServer) {
  const [coordinator, citizen, alex, jo] = await Promise.all([
    server.user('coordinator'),
    server.user('citizen', { name: 'José Núñez' }),
    server.user('responder', { name: 'Alex' }),
    server.user('responder', { name: 'Jo', verified: true }),
  ]);
  await alex.goOnDuty({ lat: 39.803, equipment: ['truck'], seats: 2 });
  await jo.goOnDuty({ lat: 39.83, equipment: ['boat'], seats: 6 });
  const water = await citizen.askForHelp({ lat: 39.79, address: '12 Peña Street' });
  const food = await citizen.askForHelp({ category: 'food', urgency: 'low', lng: -89.67 });
  const rescue = await citizen.askForHelp({
    category: 'transport',
    urgency: 'life_threatening',
    headcount: 5,
    description: 'Water is at the first-floor windows.',
    privateDetails: '<img src=x> One wheelchair user.',
    needs: ['boat'],
  });
  return { coordinator, citizen, alex, jo, water, food, rescue };
}

test('at 900 px the list, the map and the detail are side by side', async ({ server, open }) => {
  const { coordinator } = await setScene(server);
  const page = await open('/dashboard', { as: coordinator, viewport: { width: 900, height: 760 } });
  await row(page, 'Transport').click();
  const map = page.getByRole('region', { name: /^Map/ });
  const panes = [row(page, 'Transport'), map, button(page, 'Assign to Alex')];
  const [list, ground, detail] = await Promise.all(panes.map((pane) => pane.boundingBox()));
  expect(ground.x).toBeGreaterThanOrEqual(list.x + list.width);
  expect(detail.x).toBeGreaterThanOrEqual(ground.x + ground.width);
  expect(ground.width).toBeGreaterThan(250);
  await saveScreenshots(page, 'dashboard');

  await test.step('with no third pane, a list is as wide as on a phone', async () => {
    await page.goto('/map');
    const first = page.getByTestId('marker-row').first();
    await expect.poll(async () => (await first.boundingBox())?.width).toBeGreaterThan(340);
  });
});

for (const size of BOTH_SIZES) {
  test(`check 7: a declined assignment is open again and marked as declined (${size})`, async ({
    server,
    open,
  }) => {
    const { coordinator, alex, rescue } = await setScene(server);
    const page = await open('/dashboard', { as: coordinator, size });
    await expect(row(page, 'Transport')).toBeVisible();
    await saveScreenshots(page, 'dashboard');
    await row(page, 'Transport').click();
    await button(page, 'Assign to Alex').click();
    await expect(screenOf(page)).toContainText('Offered to Alex');
    await saveScreenshots(page, 'offered');

    const panel = await open('/respond', { as: alex });
    await button(panel, /^Decline/).click();
    await expect(screenOf(page)).toContainText('Declined by Alex');
    await expect(button(page, 'Assign to Jo')).toBeVisible();
    await saveScreenshots(page, 'declined');
    await closeDetail(page);
    await expect(row(page, 'Transport')).toContainText('Declined');
    expect((await coordinator.get(`/api/requests/${rescue.id}`)).body.state).toBe('open');
  });

  test(`several requests go to the responder who fits, and onto one sheet (${size})`, async ({
    server,
    open,
  }) => {
    const { coordinator, jo, rescue, water } = await setScene(server);
    const page = await open('/dashboard', { as: coordinator, size });
    await button(page, 'Select several').click();
    await page.getByRole('checkbox', { name: /^Transport/ }).click();
    await page.getByRole('checkbox', { name: /^Water/ }).click();
    if (size === 'phone') await button(page, 'Assign or print').click();

    const suggested = page
      .getByRole('list', { name: 'Available within 50 km' })
      .getByRole('listitem');
    await expect(suggested).toHaveText([/^Jo.*Boat/, /^Alex.*No boat · Too few seats/]);
    await saveScreenshots(page, 'several');
    await button(page, 'Assign to Jo').click();
    await expect(page.getByText('2 requests offered to Jo')).toBeVisible();
    expect((await jo.get('/api/me/assignments')).body.assignments).toHaveLength(2);

    // A headless browser ends printing at once, and the sheet would be gone before it is read.
    await page.evaluate(() => (Element.prototype.remove = () => {}));
    await button(page, 'Print dispatch sheet').click();
    const sheet = page.frameLocator('iframe[srcdoc]').locator('body');
    await expect(sheet).toContainText(`${new Date(server.now()).getFullYear()}`);
    await expect(sheet).toContainText('Crew: Jo');
    await expect(sheet.locator('tbody tr')).toContainText([rescue.reference, water.reference]);
    await expect(sheet).toContainText('<img src=x> One wheelchair user.');
    await expect(sheet.locator('img')).toHaveCount(0);
  });

  test(`the queue is searched and filtered, and follows new requests (${size})`, async ({
    server,
    open,
  }) => {
    const { coordinator, citizen, food } = await setScene(server);
    const page = await open('/dashboard', { as: coordinator, size });
    const search = page.getByRole('textbox', { name: 'Search' });
    await search.fill('pena street');
    await expect(screenOf(page)).toContainText('1 request');
    await expect(row(page, 'Water')).toBeVisible();
    await search.fill(food.reference.toLowerCase().replace('-', ' '));
    await expect(row(page, 'Food')).toBeVisible();
    await search.fill('nobody wrote this');
    await button(page, 'Clear filters').click();

    await button(page, 'Urgency').click();
    await page.getByRole('checkbox', { name: 'Low' }).click();
    await button(page, 'Done').click();
    await expect(row(page, 'Food')).toBeVisible();
    await expect(row(page, 'Water')).toBeHidden();
    await citizen.askForHelp({ category: 'shelter', urgency: 'low' });
    await expect(row(page, 'Shelter')).toBeVisible();

    if (size === 'phone') await button(page, 'Overview').click();
    await expect(page.getByRole('list', { name: 'Open by category' })).toContainText('Shelter1');
    await saveScreenshots(page, 'overview');

    const far = { id: randomUUID(), name: 'Coastal flood', kind: 'flood', bbox: [10, 10, 11, 11] };
    await coordinator.must('POST', '/api/events', far);
    await page.reload();
    await button(page, /^Event/).click();
    await page.getByRole('radio', { name: 'Coastal flood' }).click();
    await expect(screenOf(page)).toContainText('Nobody is waiting');
  });
}

test('the queue is worked by keyboard, and an unanswered offer is marked as lapsed', async ({
  server,
  open,
}) => {
  const { coordinator, water } = await setScene(server);
  const page = await open('/dashboard', { as: coordinator, size: 'desktop' });
  await expect(row(page, 'Transport')).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await expect(button(page, 'Assign to Jo')).toBeVisible();
  await page.keyboard.press('Control+Enter');
  // A ring that touches a black button cannot be seen.
  await expect(button(page, 'Assign to Jo')).toHaveCSS('outline-offset', '2px');
  await page.keyboard.press('Enter');
  await expect(row(page, 'Transport')).toContainText('Offered');
  await page.keyboard.press('ArrowDown');
  await expect(page).toHaveURL(`/dashboard?request=${water.id}`);
  await page.keyboard.press('Shift+ArrowDown');
  await expect(page.getByRole('heading', { name: '2 requests selected' })).toBeVisible();
  await page.keyboard.press('Escape');

  await server.advance(30 * MINUTE);
  await expect(row(page, 'Transport')).toContainText('Lapsed');
  await page.keyboard.press('Control+k');
  await page.keyboard.type('first-floor');
  await page.keyboard.press('Enter');
  await expect(screenOf(page)).toContainText('Lapsed: no answer from Jo');
  await page.keyboard.press('Control+k');
  await page.keyboard.type('pena');
  await page.keyboard.press('ArrowDown');
  await expect(page).toHaveURL(`/dashboard?request=${water.id}`);
  await page.getByRole('radio', { name: /^Follow up/ }).click();
  await expect(page).toHaveURL('/dashboard');
});

test('Assign on a request leads to the dashboard, where an offer can be withdrawn', async ({
  server,
  open,
}) => {
  const { coordinator, jo, water } = await setScene(server);
  const page = await open(`/requests/${water.id}`, { as: coordinator });
  await button(page, 'Assign').click();
  await button(page, 'Assign to Jo').click();
  await button(page, 'Withdraw').click();
  await expect(screenOf(page)).toContainText('Withdrawn from Jo');
  expect((await jo.get('/api/me/assignments')).body.assignments).toEqual([]);
});

test('the dashboard works on 50,000 open requests', async ({ server, open }) => {
  test.slow();
  const { coordinator } = await setScene(server);
  await askForCrowd(server, coordinator, 49_997);
  const page = await open('/dashboard', { as: coordinator, size: 'desktop' });
  await expect(screenOf(page)).toContainText('50,000 requests');
  await row(page, 'Transport · 5 people').click();
  await expect(button(page, 'Assign to Jo')).toBeVisible();
  await saveScreenshots(page, 'crowded');
  await button(page, 'Next').click();
  await expect(screenOf(page)).toContainText('Page 2');

  await page.getByRole('textbox', { name: 'Search' }).fill('caller #49001.');
  await page.keyboard.press('Enter');
  await expect(screenOf(page)).toContainText('Caller #49001.');
  await button(page, 'Assign to Alex').click();
  await expect(row(page, 'Water')).toContainText('Offered');
});
