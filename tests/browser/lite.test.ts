import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import {
  postAsTwilio,
  PROVIDER_SETTINGS,
  twilioFields,
} from '@relief/server/features/text-messages/testing/providers';
import { TEST_PASSWORD } from '@relief/server/testing/test-users';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first().click();
const follow = (page: Page, name: string | RegExp) =>
  screenOf(page).getByRole('link', { name }).first().click();

test.use({ settings: PROVIDER_SETTINGS });

test('with JavaScript off a new user posts a request, and a responder sees it live', async ({
  server,
  open,
}) => {
  const responder = await server.user('responder', { name: 'Sam' });
  await responder.goOnDuty();
  const app = await open('/respond', { as: responder });
  await expect(app.getByRole('radio', { name: 'Available' })).toBeChecked();

  const page = await open('/requests/new', { javaScriptEnabled: false });
  await page.getByRole('link', { name: 'Open the text-only version' }).click();
  await expect(screenOf(page)).toContainText('Not monitored by emergency services');
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.resourceType()));
  await follow(page, 'Ask for help');
  await page.getByLabel('Name', { exact: true }).fill('Rosa Núñez');
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await press(page, 'Create account');

  await page.getByRole('radio', { name: 'Baby supplies' }).check();
  await page.getByRole('radio', { name: 'Life-threatening' }).check();
  await page.getByLabel('How many people?').fill('3');
  await page.getByLabel('What is happening?').fill('No formula left.\nTwo infants.');
  await page.getByLabel('Where?').fill('behind the old mill, Springfield IL');
  await press(page, 'Send request');
  await page
    .getByRole('radio', { name: /^Springfield, IL/ })
    .first()
    .check();
  await press(page, 'I understand, post it');
  await expect(screenOf(page)).toContainText('Nobody has claimed this yet');
  await expect(screenOf(app)).toContainText('Baby supplies · 3 people');

  const [request] = (await responder.must('GET', '/api/nearby?lat=39.8&lng=-89.65')).requests;
  const claimed = await responder.must('POST', `/api/requests/${request.id}/claim`);
  expect(claimed.description).toBe('No formula left.\nTwo infants.');
  await follow(page, 'Check for news');
  await expect(screenOf(page)).toContainText('Sam claimed this request');
  expect(new Set(fetched)).toEqual(new Set(['document']));
});

test('the lite pages pass axe in light and dark, and fit 320 px', async ({ server, open }) => {
  const [citizen, responder] = [await server.user(), await server.user('responder')];
  await citizen.askForHelp({
    address: '12 Oak Street',
    privateDetails: 'Upstairs',
    needs: ['boat'],
  });
  await citizen.askForHelp({
    category: 'food',
    urgency: 'low',
    description: 'نحتاج إلى طعام للأطفال',
  });
  const shelter = {
    kind: 'shelter',
    name: 'Lanphier High School',
    pets: true,
    lat: 39.82,
    lng: -89.63,
  };
  await (
    await server.user('aid')
  ).must('POST', '/api/places', { id: crypto.randomUUID(), ...shelter });
  await server.settle();

  // axe itself is a script, so this browser has them on.
  const page = await open('/lite', { viewport: { width: 320, height: 760 } });
  async function check(name: string) {
    await page.waitForLoadState();
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      const axe = new AxeBuilder({ page })
        .setLegacyMode()
        .options({ rules: { 'target-size': { enabled: true } } });
      expect((await axe.analyze()).violations, name).toEqual([]);
      const folder = process.env.SCREENSHOTS;
      if (folder)
        await page.screenshot({
          path: `${folder}/lite-${name}-${colorScheme}.png`,
          fullPage: true,
        });
    }
    expect(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(320);
  }
  await check('home');
  await follow(page, 'Ask for help');
  await check('sign-up');
  await follow(page, /Sign in$/);
  await page.getByLabel('Name', { exact: true }).fill(responder.name);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await press(page, 'Sign in');
  await page.getByLabel('Where?').fill('Springfield');
  await press(page, 'Send request');
  await check('mistakes');
  await page.getByRole('radio', { name: 'Medical' }).check();
  await page.getByRole('radio', { name: 'Life-threatening' }).check();
  await page.getByLabel('What is happening?').fill('Out of insulin, ring 217 555 0142');
  await press(page, 'Send request');
  await check('review');
  await page.goto('/lite?near=Springfield+IL');
  await check('near');
  await follow(page, /^Water/);
  await press(page, 'Claim');
  await page.getByText('Mark fulfilled').click();
  await check('request');
  await follow(page, 'Messages');
  await page.getByLabel('Write a message').fill('Is the street passable?');
  await press(page, 'Send');
  await check('messages');
  await page.goto('/lite/mine');
  await check('mine');
});

test('texts reach the queue live, and one step makes their request', async ({ server, open }) => {
  const coordinator = await server.user('coordinator');
  const page = await open('/needs-location', { as: coordinator, size: 'desktop' });
  await expect(screenOf(page)).toContainText('Nobody is waiting for a location');
  await postAsTwilio(
    server,
    twilioFields('Water in the house, 3 of us at 100 Main St Springfield IL'),
  );
  await press(page, /^Other · 1 person/);
  await postAsTwilio(server, twilioFields('My mother needs oxygen'));
  await expect(screenOf(page)).toContainText('My mother needs oxygen');
  const [{ id, reference }] = (await coordinator.must('GET', '/api/intake')).entries;
  await expect(screenOf(page)).toContainText(reference);
  await saveScreenshots(page, 'texts');

  await press(page, 'Confirm this spot');
  await press(page, 'Put on the map');
  await expect(screenOf(page)).toContainText('Nobody is waiting for a location');
  expect(await coordinator.must('GET', `/api/requests/${id}`)).toMatchObject({
    reference,
    privateDetails: expect.stringContaining('My mother needs oxygen'),
  });
});
