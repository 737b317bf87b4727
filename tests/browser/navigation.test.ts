import type { Route } from '@playwright/test';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';
import { button } from './support/map';
import { readStore } from './support/offline';

test('every screen has an address, and Back and Forward follow it', async ({ server, open }) => {
  const page = await open('/', { as: await server.user('citizen') });
  await expect(page).toHaveURL('/map');
  await page.getByRole('tab', { name: 'List' }).click();
  await page.getByRole('tab', { name: 'Menu' }).click();
  await saveScreenshots(page, 'menu');
  await page.getByRole('button', { name: /^Profile/ }).click();
  await expect(page).toHaveURL('/profile');
  await expect(page).toHaveTitle('Profile · Relief Map');

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Menu' })).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/list');
  await page.goForward();
  await expect(page.getByRole('tab', { name: 'Menu' })).toHaveAttribute('aria-selected', 'true');
});

test('a link opens its screen, and the back arrow leads to the map', async ({ server, open }) => {
  const request = await (await server.user('citizen')).askForHelp();
  const page = await open(`/requests/${request.id}`);
  await expect(page.getByRole('heading', { name: 'Water · 4 people' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/map');

  await page.goto('/no-such-screen');
  await expect(screenOf(page)).toContainText('There is nothing at this address');
});

test('the side bar replaces the tabs, and stays on stacked screens', async ({ server, open }) => {
  const page = await open('/profile', { as: await server.user('responder'), size: 'desktop' });
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await saveScreenshots(page, 'profile');
  await page.getByRole('tab', { name: 'Respond' }).click();
  await expect(page).toHaveURL('/respond');
  await expect(page.getByRole('tab', { name: 'List' })).toBeHidden();

  await page.setViewportSize({ width: 899, height: 760 });
  await expect(page.getByRole('tab')).toHaveText(['Map', 'List', 'Respond', 'Inbox', 'Menu']);
});

test('a form asks before it drops what was typed, and only then', async ({ server, open }) => {
  const page = await open('/places', { as: await server.user('aid'), size: 'desktop' });
  await button(page, 'Add a place').click();
  await button(page, 'Back').click();
  await button(page, 'Add a place').click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('School hall');
  await page.getByRole('tab', { name: 'Menu' }).click();
  await button(page, 'Go back').click();
  await expect(name).toHaveValue('School hall');
  await button(page, 'Back').click();
  await button(page, 'Drop my changes').click();

  await button(page, /^Profile of/).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Coast Aid');
  await button(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/places');
});

test('a pending account is told so, and let in once approved', async ({ server, open }) => {
  const coordinator = await server.user('coordinator', { approved: false });
  const page = await open('/events/new', { as: coordinator });
  await expect(screenOf(page)).toContainText('pending approval');
  await saveScreenshots(page, 'pending');

  await (await server.user('admin')).must('POST', `/api/admin/users/${coordinator.id}/approve`);
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
});

test('a slow screen shows progress, and one that fails is retried with no draft lost', async ({
  server,
  open,
}) => {
  const page = await open('/icon.svg', { as: await server.user('coordinator'), size: 'desktop' });
  await page.evaluate(() => {
    const session = JSON.parse(localStorage.getItem('reliefmap.session'));
    session.state.sharedDevice = true;
    sessionStorage.setItem('reliefmap.session', JSON.stringify(session));
    localStorage.clear();
  });
  await page.context().route('**/assets/WideMap-*', (route) => route.abort());
  await page.goto('/take-a-call');
  const name = page.getByRole('textbox', { name: 'Their name' });
  await name.fill('Mrs Okafor');

  const download = new Promise<Route>(
    (resolve) => void page.route('**/assets/ReportsScreen-*', resolve),
  );
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(screenOf(page)).toContainText(/Reports.*Loading/);
  await page.context().setOffline(true);
  await (await download).abort();
  await page.unrouteAll();
  await expect(screenOf(page)).toContainText('This screen needs a connection the first time');
  await saveScreenshots(page, 'screen-offline');
  const asked = page.waitForEvent('requestfailed', (request) => request.method() === 'HEAD');
  await button(page, 'Try again').click();
  await asked;
  await page.getByRole('tab', { name: 'Take a call' }).click();
  await expect(name).toHaveValue('Mrs Okafor');
  await page.getByRole('tab', { name: 'Map', exact: true }).click();
  await expect(screenOf(page)).toContainText('This screen needs a connection the first time');

  // As after an upgrade, which removes the old version's files.
  await page.context().setOffline(false);
  await page.route('**/assets/DisastersScreen-*', (route) => route.fulfill({ status: 404 }));
  await page.getByRole('tab', { name: 'Events' }).click();
  await expect(screenOf(page)).toContainText('or Relief Map was updated');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(screenOf(page)).toContainText('No events yet');
  await page.getByRole('tab', { name: 'Take a call' }).click();
  await expect(name).toHaveValue('Mrs Okafor');

  await page.getByRole('tab', { name: 'Menu' }).click();
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/welcome');
  expect(await readStore(page, 'drafts')).toBe('');
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
});

test('a language that is slow to arrive shows progress', async ({ open }) => {
  const page = await open('/icon.svg', { locale: 'es' });
  const download = new Promise<Route>(
    (resolve) => void page.route('**/assets/languages/*', resolve),
  );
  await page.goto('/welcome', { waitUntil: 'commit' });
  await expect(page.getByRole('status')).toHaveText('Relief Map');
  await (await download).continue();
  await expect(page.getByRole('button', { name: 'Crear cuenta' })).toBeVisible();
});

test('the first page links to the text-only version without any script', async ({ open }) => {
  const page = await open('/', { javaScriptEnabled: false });
  await expect(page.getByRole('link', { name: /text-only/ })).toHaveAttribute('href', '/lite');
  await expect(screenOf(page)).toContainText('Not monitored by emergency services');
});
