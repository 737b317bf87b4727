import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

for (const size of ['phone', 'desktop'] as const) {
  test(`an aid organisation ships water, and others see it coming (${size})`, async ({
    server,
    open,
  }) => {
    const citizen = await server.user();
    const request = await citizen.askForHelp();
    await citizen.askForHelp({ category: 'food', headcount: 2 });
    const timezoneId = 'Europe/Istanbul';
    const page = await open('/supplies', {
      as: await server.user('aid', { name: 'CoastAid' }),
      size,
      timezoneId,
    });
    const company = await open('/supplies', { as: await server.user('company') });
    const owner = await open(`/requests/${request.id}`, { as: citizen });
    await expect(screenOf(page)).toContainText(/Water for 4.*Food for 2/);

    await press(page, 'Category');
    await page.getByRole('checkbox', { name: 'Water' }).click();
    await press(page, 'Show requests');
    await expect(screenOf(page)).toContainText('4 people · 1 request');
    await press(page, 'Ship to Springfield');
    await fill(page, 'Items', 'cases of water');
    await page.getByLabel('Quantity', { exact: true }).last().fill('40');
    await page.getByLabel('Expected arrival', { exact: true }).fill('2027-03-02T01:00');
    await page.getByRole('checkbox', { name: /^Water · 4 people/ }).click();
    await saveScreenshots(page, 'log-shipment');
    await press(page, 'Log shipment');

    await expect(screenOf(page)).toContainText(
      /40 × cases of water · CoastAid · expected Mar 2, 1:00/,
    );
    await saveScreenshots(page, 'supplies');
    await expect(screenOf(company)).toContainText('40 × cases of water');
    await expect(screenOf(owner)).toContainText('40 × cases of water');

    await choose(page, 'Shipments');
    await press(page, /^40 × cases of water/);
    await press(page, 'Mark delivered');
    await expect(screenOf(owner)).toContainText('CoastAid · Delivered');
    await expect(screenOf(company)).toContainText('Nothing is on its way');
  });

  test(`a company adds a store and marks it supplied (${size})`, async ({ server, open }) => {
    const page = await open('/supplies?tab=stores', { as: await server.user('company'), size });
    await press(page, 'Add a store');
    await fill(page, 'Name', 'Main Street store');
    await page.getByLabel('Address', { exact: true }).fill('39.8, -89.65');
    await page.keyboard.press('Enter');
    await press(page, 'Save');
    await expect(screenOf(page)).toContainText('Not marked supplied');
    await press(page, 'Mark Main Street store supplied');
    await expect(screenOf(page)).toContainText('Supplied just now');
    await saveScreenshots(page, 'stores');
  });
}

test('a shelter is kept up to date, found offline and named in a status', async ({
  server,
  open,
}) => {
  const aid = await server.user('aid');
  const add = (name: string, lat: number) =>
    aid.must('POST', '/api/places', {
      id: randomUUID(),
      kind: 'shelter',
      name,
      lat,
      lng: -89.65,
      pets: true,
    });
  await add('Near school', 39.81);
  await add('Far hall', 39.9);
  const citizen = await server.user();
  const phone = await open('/places', { as: citizen });
  await expect(screenOf(phone)).toContainText(/Near school.*Pets allowed.*1\.0 km.*Far hall/);

  const desk = await open('/places', { as: aid, size: 'desktop' });
  await press(desk, /^Near school, Shelter/);
  await saveScreenshots(desk, 'places');
  await press(desk, 'Edit');
  await choose(desk, 'Full');
  await fill(desk, 'Needed here', 'Cots');
  await saveScreenshots(desk, 'place-form');
  await press(desk, 'Save');
  await expect(screenOf(phone)).toContainText(/Far hall.*Near school.*Full/);
  await saveScreenshots(phone, 'places');

  await phone.context().setOffline(true);
  await press(phone, /^Near school/);
  await expect(screenOf(phone)).toContainText(/Needed here\s*Cots/);
  await saveScreenshots(phone, 'place');
  await phone.context().setOffline(false);

  await phone.goto('/statuses/new');
  await choose(phone, 'Going to rally point');
  await phone.getByRole('radio', { name: /^Far hall/ }).click();
  await press(phone, /^Post/);
  const current = async () => (await citizen.must('GET', '/api/me/statuses')).statuses[0];
  await expect.poll(async () => (await current())?.placeId).toEqual(expect.any(String));
});
