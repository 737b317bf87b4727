import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from '@relief/server/testing/test-users';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

async function signIn(page: Page, name: string, password = TEST_PASSWORD) {
  await fill(page, 'Name', name);
  await fill(page, 'Password', password);
  await page.keyboard.press('Enter');
}

test('signing up offers a free name on a clash, then asks about location', async ({
  server,
  open,
}) => {
  await (await server.user('citizen', { name: 'Ana Ruiz' })).askForHelp();
  const page = await open('/', { position: null });
  await expect(screenOf(page)).toContainText('Not monitored by emergency services');
  await saveScreenshots(page, 'welcome');
  await press(page, 'Create account');
  await fill(page, 'Name', 'ANA RUIZ');
  await fill(page, 'Password', TEST_PASSWORD);
  await page.getByRole('radio', { name: 'Coordinator' }).click();
  await press(page, 'Create account');
  await expect(screenOf(page)).toContainText('That name is taken');
  await saveScreenshots(page, 'sign-up');

  await press(page, /^Use "/);
  await press(page, 'Create account');
  await expect(page.getByRole('heading', { name: 'Your location', exact: true })).toBeVisible();
  await saveScreenshots(page, 'location-permission');
  await press(page, /^(Not now|Continue)$/);
  await expect(page).toHaveURL('/map');
  await page.getByRole('tab', { name: 'Menu' }).click();
  await expect(screenOf(page)).toContainText('Coordinator: pending approval');
});

test('a closed screen asks for sign-in and opens afterwards, also with storage blocked', async ({
  server,
  open,
}) => {
  const { name } = await server.user('citizen');
  const page = await open('/icon.svg');
  // As in a browser that is set to block all cookies.
  await page.addInitScript(() => {
    const get = () => {
      throw new DOMException('Access is denied', 'SecurityError');
    };
    for (const store of ['localStorage', 'sessionStorage']) {
      Object.defineProperty(window, store, { get });
    }
  });
  await page.goto('/inbox');
  await press(page, 'Sign in');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
  await server.stop();
  await signIn(page, name);
  await expect(screenOf(page)).toContainText('Sign-in unavailable, try again');
  await saveScreenshots(page, 'sign-in');

  await server.start();
  await signIn(page, name, 'not the password');
  await expect(screenOf(page)).toContainText('That name and password do not match');
  await signIn(page, name);
  await expect(screenOf(page)).toContainText('Nothing yet');
  await expect(page).toHaveURL('/inbox');
});

test('a recovery code from Profile sets a new password and ends other sessions', async ({
  server,
  open,
}) => {
  const citizen = await server.user('citizen');
  const page = await open('/profile', { as: citizen });
  await fill(page, 'Display name', 'Ana');
  await fill(page, 'Phone number (optional)', '+1 217 555 0100');
  await page.getByRole('radio', { name: 'Responder' }).click();
  await press(page, 'Save');
  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await citizen.must('GET', '/api/me')).toMatchObject({
    displayName: 'Ana',
    phone: '+1 217 555 0100',
    userType: 'responder',
  });
  await saveScreenshots(page, 'profile');

  await press(page, /^Recovery code/);
  await fill(page, 'Current password', TEST_PASSWORD);
  await press(page, 'Make a code');
  const code = await page.getByTestId('recovery-code').innerText();
  await saveScreenshots(page, 'recovery-code');
  await press(page, 'I have written it down');

  const other = await open('/sign-in');
  await press(other, 'Forgot your password?');
  await fill(other, 'Name', citizen.name);
  await fill(other, 'Recovery code', code);
  await fill(other, 'New password', 'a new password');
  await saveScreenshots(other, 'recover');
  await press(other, 'Set password and sign in');
  await expect(other).toHaveURL('/map');

  await page.reload();
  await expect(screenOf(page)).toContainText('Sign in again to continue');
});

test('a changed password is the one that signs in', async ({ server, open }) => {
  const citizen = await server.user('citizen');
  const page = await open('/profile', { as: citizen });
  await press(page, 'Change password');
  await fill(page, 'Current password', TEST_PASSWORD);
  await fill(page, 'New password', 'a new password');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Password changed')).toBeVisible();
  const reply = await server.viewer.post('/api/sessions', {
    name: citizen.name,
    password: 'a new password',
  });
  expect(reply.status).toBe(200);
});

test('signing out warns about what is still waiting to be sent', async ({ server, open }) => {
  const page = await open('/statuses/new', { as: await server.user('citizen') });
  await expect(screenOf(page)).toContainText('Your location');
  await page.route('**/api/statuses', (route) => route.abort());
  await press(page, 'Post: Safe');
  await page.getByRole('tab', { name: 'Menu' }).click();
  await press(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 item has not been sent yet');
  await saveScreenshots(page, 'sign-out');
  await press(page, 'Sign out anyway');
  await expect(page).toHaveURL('/welcome');
});

test('check 12: a deleted account cannot sign in, and its posts show "Former user"', async ({
  server,
  open,
}) => {
  const citizen = await server.user('citizen', { name: 'Ana Ruiz' });
  const request = await citizen.askForHelp();
  const page = await open('/delete-account', { as: citizen });
  await fill(page, 'Your password, to confirm', 'not the password');
  await press(page, 'Delete my account');
  await expect(screenOf(page)).toContainText('That password is not right');
  await saveScreenshots(page, 'delete-account');
  await fill(page, 'Your password, to confirm', TEST_PASSWORD);
  await press(page, 'Delete my account');
  await expect(page).toHaveURL('/welcome');

  await press(page, 'Sign in');
  await signIn(page, citizen.name);
  await expect(screenOf(page)).toContainText('That name and password do not match');
  await page.goto(`/requests/${request.id}`);
  await expect(screenOf(page)).toContainText('Former user');
  await expect(screenOf(page)).not.toContainText('Ana');
});

test('an idea from a viewer reaches the feedback inbox', async ({ server, open }) => {
  const page = await open('/menu');
  await press(page, 'Send idea / Contact');
  await fill(page, 'Your message', 'Show which roads are closed.');
  await saveScreenshots(page, 'feedback');
  await press(page, 'Send');
  await expect(page).toHaveURL('/menu');
  const { feedback } = await (await server.user('admin')).must('GET', '/api/admin/feedback');
  expect(feedback).toMatchObject([{ kind: 'idea', body: 'Show which roads are closed.' }]);
});
