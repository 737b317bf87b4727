import type { Route } from '@playwright/test';
import { HOUR } from '@relief/domain/limits';
import type { TestServer } from '@relief/server/testing/test-server';

import { axeFindings } from './support/audit';
import { expect, saveScreenshots, screenOf, SPRINGFIELD, test } from './support/fixtures';
import { button, drawnMap, markersOf } from './support/map';

const near = (north: number, east: number) => ({
  lat: SPRINGFIELD.lat + north,
  lng: SPRINGFIELD.lng + east,
});

async function setScene(server: TestServer) {
  const citizen = await server.user('citizen');
  await citizen.askForHelp({
    ...near(0.008, 0),
    category: 'medical',
    urgency: 'life_threatening',
    headcount: 2,
  });
  const water = await citizen.askForHelp(near(-0.008, -0.008));
  await citizen.postStatus(near(-0.008, 0.008));
  await (await server.user('responder')).goOnDuty(near(0.008, -0.012));
  await server.settle();
  return { citizen, water };
}

test('check 1: a viewer sees markers and no Post buttons', async ({ server, open }) => {
  await setScene(server);
  const page = await open('/', { position: null });
  await button(page, 'Continue as viewer').click();
  await drawnMap(page);
  await expect(markersOf(page)).toHaveCount(4);
  await expect(screenOf(page)).toContainText('Not monitored by emergency services');
  await expect(button(page, /Post status|Ask for help/)).toHaveCount(0);
});

test('a marker opens its info window, by keyboard too, and leads to the details', async ({
  server,
  open,
}) => {
  const { citizen } = await setScene(server);
  const page = await open('/map', { as: citizen });
  await drawnMap(page);
  await button(page, /^Medical · 2 people/).click();
  const info = page.getByTestId('info-window');
  await expect(info).toContainText(/Citizen · .+ · 0\.9 km/);
  await expect(info).toContainText('Open, nobody has claimed it');
  await saveScreenshots(page, 'map');
  expect(await axeFindings(page, 'light')).toEqual([]);

  const labels = new Set();
  await markersOf(page).first().focus();
  for (let step = 0; step < 4; step += 1) {
    labels.add(await page.locator(':focus').getAttribute('aria-label'));
    await page.keyboard.press('ArrowRight');
  }
  expect(labels.size).toBe(4);

  await test.step('markers keep to the ground, during a drag and after a zoom', async () => {
    const leftOf = async (name: string | RegExp) => (await button(page, name).boundingBox())!.x;
    const gap = async () => (await leftOf('Safe')) - (await leftOf(/^Water/));
    const [left, apart] = [await leftOf('Safe'), await gap()];
    await page.mouse.move(100, 160);
    await page.mouse.down();
    await page.mouse.move(80, 160, { steps: 2 });
    await expect.poll(async () => left - (await leftOf('Safe'))).toBe(20);
    await page.mouse.up();
    await button(page, 'Zoom out').click();
    await expect.poll(gap).toBeLessThan(0.75 * apart);
  });

  await button(page, 'Legend').click();
  await expect(page.getByRole('dialog')).toContainText('With a life-threatening request');
  await saveScreenshots(page, 'legend');
  await page.keyboard.press('Escape');
  await button(page, 'Details').click();
  await expect(page).toHaveURL(/\/requests\//);
});

test("the map's library waits until the request form has arrived", async ({ server, open }) => {
  const { citizen } = await setScene(server);
  const page = await open('/health', { as: citizen });
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));
  const form = new Promise<Route>((hold) => void page.route('**/NewRequestScreen-*', hold));
  await page.goto('/map', { waitUntil: 'commit' });
  await expect(button(page, 'Safe')).toBeVisible();
  expect(asked.join()).not.toContain('BrowserMap');
  await (await form).continue();
  await drawnMap(page);
  expect(asked.join()).toContain('BrowserMap');
});

test('the map and the list obey the same filters', async ({ server, open }) => {
  const { citizen, water } = await setScene(server);
  await citizen.must('POST', `/api/requests/${water.id}/cancel`, { reason: 'duplicate' });
  await server.advance(25 * HOUR);
  await server.settle();
  const page = await open('/list', { position: null });
  const rows = page.getByTestId('marker-row').filter({ visible: true });
  await expect(rows).toHaveText([/Medical/]);

  await button(page, /^Age/).click();
  await page.getByRole('radio', { name: 'Last 3 days' }).click();
  await page.getByRole('switch', { name: 'Show expired and cancelled requests' }).click();
  await saveScreenshots(page, 'filter');
  await button(page, 'Done').click();
  await expect(rows).toHaveCount(4);
  await saveScreenshots(page, 'list');

  await button(page, 'Category').click();
  await page.getByRole('checkbox', { name: 'Water' }).click();
  await button(page, 'Done').click();
  await expect(rows).toHaveText([/Water.*Cancelled/]);

  await page.getByRole('navigation').getByText('Map', { exact: true }).click();
  await expect(markersOf(page)).toHaveAccessibleName('Water · 4 people · High · Cancelled');
});

test('each of twelve requests on one point can be opened', async ({ server, open }) => {
  const citizens = [await server.user(), await server.user()];
  for (let headcount = 2; headcount < 14; headcount += 1)
    await citizens[headcount % 2].askForHelp({ headcount });
  await server.settle();
  const page = await open('/map', { position: null });
  await drawnMap(page);
  for (let headcount = 2; headcount < 14; headcount += 1) {
    await button(page, 'Group of 12 markers').click();
    if (headcount === 3) await saveScreenshots(page, 'spot');
    await page
      .getByRole('dialog', { name: '12 on this spot' })
      .getByRole('button', { name: `· ${headcount} people` })
      .click();
    await expect(page.getByTestId('info-window')).toContainText(`Water · ${headcount} people`);
  }
});

test('a wide screen has list, map and detail side by side, all live', async ({ server, open }) => {
  const { citizen, water } = await setScene(server);
  const page = await open('/map', { as: citizen, size: 'desktop' });
  await drawnMap(page);
  const row = page.getByTestId('marker-row').filter({ hasText: 'Water' });
  await row.click();
  await expect(screenOf(page)).toContainText('No drinking water since Tuesday.');
  await saveScreenshots(page, 'map');

  await (await server.user('responder')).must('POST', `/api/requests/${water.id}/claim`);
  await expect(row).toContainText('Claimed');
  const marker = button(page, 'Water · 4 people · High · Claimed');
  await marker.focus();
  await page.keyboard.press('Escape');
  await expect(screenOf(page)).not.toContainText('No drinking water since Tuesday.');

  await test.step('the map takes the focus from a marker that goes', async () => {
    await citizen.must('POST', `/api/requests/${water.id}/cancel`, { reason: 'duplicate' });
    await expect(marker).toHaveCount(0);
    await expect(screenOf(page).locator('canvas')).toBeFocused();
  });
});

test('with the server gone, the map keeps its markers and says how old they are', async ({
  server,
  open,
}) => {
  await setScene(server);
  const page = await open('/map', { position: null });
  await drawnMap(page);
  await expect(markersOf(page)).toHaveCount(4);
  await server.stop();
  await button(page, 'Zoom out').click();
  await expect(screenOf(page)).toContainText('Last updated');
  await expect(markersOf(page)).toHaveCount(4);
  await saveScreenshots(page, 'map-offline');
});

test('without WebGL the markers are on a plain map that pans', async ({ server, open }) => {
  await setScene(server);
  const page = await open('/list', { position: null });
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto('/map', { waitUntil: 'networkidle' });
  await expect(page.getByTestId('plain-map')).toBeVisible();
  const safe = button(page, 'Safe');
  await safe.click();
  await expect(page.getByTestId('info-window')).toContainText('Citizen');
  await saveScreenshots(page, 'plain');

  const before = (await safe.boundingBox())!;
  await page.mouse.move(100, 160);
  await page.mouse.down();
  await page.mouse.move(40, 160, { steps: 3 });
  await page.mouse.up();
  await expect.poll(async () => Math.round(before.x - (await safe.boundingBox())!.x)).toBe(60);
});
