import type { Page } from '@playwright/test';
import { MINUTE, SECOND } from '@relief/domain/limits';
import type { TestUser } from '@relief/server/testing/test-users';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';
import { button, dragBy, drawnMap } from './support/map';
import { fillRequest } from './support/request-form';

const addressOf = (page: Page) => page.getByRole('textbox', { name: 'Address', exact: true });
const pinOf = (page: Page) => page.getByTestId('map-pin');

async function shownPoint(page: Page) {
  const [lat, lng] = (await page.getByText(/^-?\d+\.\d{5}, -?\d+\.\d{5}$/).innerText())
    .split(', ')
    .map(Number);
  return { lat, lng };
}

async function expectStatusAt(
  user: TestUser,
  { lat, lng }: { lat: number; lng: number },
  address: string | null,
) {
  await expect
    .poll(async () => (await user.get('/api/me/statuses')).body.statuses)
    .toMatchObject([{ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4), address }]);
}

test('check 9: with location refused, an unknown address leads to dragging the pin', async ({
  server,
  open,
}) => {
  const citizen = await server.user();
  await (await server.user()).askForHelp();
  await server.settle();
  const page = await open('/map', { as: citizen, position: null });
  await button(page, /^Water/).waitFor();
  await button(page, 'Ask for help').click();
  await addressOf(page).fill('xqzzy vvkkp');
  await expect(screenOf(page)).toContainText('Address not found; drag the pin');
  await expect(screenOf(page)).toContainText('The pin is not placed yet');
  await drawnMap(page);
  await expect(pinOf(page)).toBeInViewport({ ratio: 1 });
  await dragBy(page, pinOf(page), -40, 30);
  await expect(screenOf(page)).toContainText('Pin placed');
  await expect(screenOf(page)).toContainText('Near Springfield');
  await saveScreenshots(page, 'pin');
  const { lat, lng } = await shownPoint(page);
  expect(lat).toBeLessThan(39.801);
  expect(lng).toBeLessThan(-89.654);
});

test('with no network and no position, the pin is placed by keyboard and the post waits', async ({
  server,
  open,
}) => {
  const citizen = await server.user();
  const page = await open('/statuses/new', { as: citizen, position: null });
  await addressOf(page).waitFor();
  await page.context().setOffline(true);
  await addressOf(page).fill('behind the old mill');
  await expect(screenOf(page)).toContainText('Addresses cannot be looked up now; drag the pin');

  await pinOf(page).press('ArrowUp');
  const first = await shownPoint(page);
  await pinOf(page).press('Shift+ArrowRight');
  await expect.poll(async () => (await shownPoint(page)).lng).toBeGreaterThan(first.lng);
  const placed = await shownPoint(page);
  await button(page, /Safe$/).click();
  await expect(page.getByText('Offline – 1 item waiting')).toBeVisible();

  await page.context().setOffline(false);
  await expectStatusAt(citizen, placed, 'behind the old mill');
});

test('with no network and no position, a request is pinned by hand and waits too', async ({
  server,
  open,
}) => {
  const citizen = await server.user();
  const page = await open('/requests/new', { as: citizen, position: null });
  await fillRequest(page, 'No drinking water since Tuesday.');
  await page.context().setOffline(true);
  await addressOf(page).fill('behind the old mill');
  await pinOf(page).press('ArrowUp');
  await button(page, /^(Send request|Save and send|Save on this)/).click();
  await expect(page.getByText('Offline – 1 item waiting')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await citizen.get('/api/me/requests')).body.requests)
    .toMatchObject([{ address: 'behind the old mill' }]);
});

test('an exact address is taken, and a town must be confirmed on the map', async ({
  server,
  open,
}) => {
  const citizen = await server.user();
  const page = await open('/statuses/new', { as: citizen, position: null, size: 'desktop' });
  await addressOf(page).fill('100 Main St, Springfield');
  await button(page, /^100 MAIN ST.*Exact address/).waitFor();
  await saveScreenshots(page, 'suggestions');
  await addressOf(page).press('Enter');
  await expect(screenOf(page)).toContainText('39.80000, -89.65000');

  await addressOf(page).fill('Lahaina');
  await button(page, /^Lahaina.*Town only/i)
    .first()
    .click();
  await expect(screenOf(page)).toContainText('This is not an exact address');
  await button(page, /Safe$/).click();
  await expect(screenOf(page)).toContainText('The place is not known yet');
  await saveScreenshots(page, 'town');
  await (await drawnMap(page)).click({ position: { x: 350, y: 80 } });
  const placed = await shownPoint(page);
  expect(placed).toEqual({ lat: expect.closeTo(20.88, 1), lng: expect.closeTo(-156.67, 1) });
  await button(page, /Safe$/).click();
  await expectStatusAt(citizen, placed, expect.stringMatching(/^Lahaina/i));
  await expect(page.getByTestId('map-marker').and(button(page, 'Safe'))).toBeVisible();
});

test("a request for someone else drops the device's position, and takes pasted coordinates", async ({
  server,
  open,
}) => {
  const page = await open('/requests/new', {
    as: await server.user(),
    position: { lat: 25.2, lng: 55.27 },
  });
  await expect(screenOf(page)).toContainText('25.20000, 55.27000');
  await page.getByRole('radio', { name: 'For someone else' }).click();
  await expect(screenOf(page)).not.toContainText('25.20000');
  await expect(button(page, 'Use my location')).toHaveCount(0);
  await addressOf(page).fill('9.98, 76.28');
  await expect(screenOf(page)).toContainText('9.98000, 76.28000');
});

test('no fix in 15 s asks for an address, and a fix from hours ago must be confirmed', async ({
  server,
  open,
}) => {
  const page = await open('/menu', { as: await server.user() });
  await page.clock.install();
  await page.addInitScript((age) => {
    navigator.geolocation.getCurrentPosition = (answer) => {
      const coords = { latitude: 39.8, longitude: -89.6, accuracy: 10 };
      if ('answers' in window) answer({ coords, timestamp: Date.now() - age });
    };
  }, 190 * MINUTE);
  await page.goto('/statuses/new');
  await expect(screenOf(page)).toContainText('Finding your location');
  await page.clock.fastForward(15 * SECOND);
  await expect(screenOf(page)).toContainText('Your location was not found in time');

  await page.evaluate(() => Object.assign(window, { answers: true }));
  await button(page, 'Use my location').click();
  await expect(screenOf(page)).toContainText('This position was taken 3 h ago');
  await button(page, 'Confirm this spot').click();
  await expect(screenOf(page)).toContainText('39.80000, -89.60000');
});
