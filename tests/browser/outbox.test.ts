import { CAPS } from '@relief/domain/limits';
import { TEST_PASSWORD } from '@relief/server/testing/test-users';

import { expect, saveScreenshots, screenOf, SIZES, test } from './support/fixtures';
import { descriptionsOf, readStore } from './support/offline';
import { fillRequest, submitRequest } from './support/request-form';

test('waiting items can be edited and withdrawn, and a refused one shows why', async ({
  server,
  open,
}) => {
  const ana = await server.user('citizen');
  for (let count = 0; count < CAPS.openRequestsPerUser; count++) await ana.askForHelp();
  const page = await open('/requests/new', { as: ana });
  await page.route('**/api/statuses', (route) => route.abort());
  await fillRequest(page, 'One request too many');
  await submitRequest(page);
  await expect(page.getByText('1 item was not sent and needs you')).toBeVisible();
  await page.goto('/statuses/new');
  await page.getByRole('button', { name: 'Change the location' }).waitFor();
  await page.getByRole('button', { name: 'Post: Safe' }).click();
  await page.getByRole('button', { name: 'View', exact: true }).click();

  await expect(screenOf(page)).toContainText('You already have 10 open requests');
  await saveScreenshots(page, 'outbox');
  await page.getByRole('button', { name: 'Edit · Safe' }).click();
  await page.getByRole('radio', { name: 'Home destroyed' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('At the school');
  await saveScreenshots(page, 'outbox-edit');
  await page.getByRole('button', { name: 'Save and send' }).click();
  await expect(screenOf(page)).toContainText('At the school');
  await page.setViewportSize(SIZES.desktop);
  await saveScreenshots(page, 'outbox');

  await page.getByRole('button', { name: /^Withdraw · Water/ }).click();
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await expect(screenOf(page)).not.toContainText('One request too many');
  await page.unrouteAll();
  await page.reload();
  await expect(screenOf(page)).toContainText('Nothing is waiting');
  await saveScreenshots(page, 'outbox-empty');
  const { statuses } = await ana.must('GET', '/api/me/statuses');
  expect(statuses).toMatchObject([{ preset: 'home_destroyed', note: 'At the school' }]);
  expect(await descriptionsOf(ana)).not.toContain('One request too many');
});

test('a request begun with no account survives a reload, and goes once it is confirmed', async ({
  server,
  open,
}) => {
  const ana = await server.user('citizen');
  const page = await open('/requests/new');
  await fillRequest(page, 'Written before signing in');
  await expect.poll(() => readStore(page, 'drafts')).toContain('before signing in');
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'What is happening?' })).toHaveValue(/before/);
  await submitRequest(page);
  await page.getByRole('button', { name: 'View', exact: true }).click();
  await saveScreenshots(page, 'outbox-no-account');

  await page.getByRole('button', { name: 'Sign in to send' }).click();
  await page.getByRole('textbox', { name: /name/i }).fill(ana.name);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  const confirm = page.getByRole('button', { name: /^It is mine/ });
  await expect(confirm).toBeVisible();
  expect(await descriptionsOf(ana)).toEqual([]);
  await confirm.click();
  await expect.poll(() => descriptionsOf(ana)).toEqual(['Written before signing in']);
});

test('with full storage the form keeps its text, says so, and sends directly', async ({
  server,
  open,
}) => {
  const ana = await server.user('citizen');
  const page = await open('/requests/new', { as: ana });
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
  await page.route('**/api/requests', (route) => route.abort());
  await fillRequest(page, 'Nowhere to keep this');
  await submitRequest(page);
  await expect(screenOf(page)).toContainText('could not be saved on this device or sent');
  await expect(page.getByRole('textbox', { name: 'What is happening?' })).toHaveValue(/Nowhere/);
  await saveScreenshots(page, 'storage-full');

  await page.unrouteAll();
  await submitRequest(page);
  await expect(screenOf(page)).toContainText('Nobody has claimed this yet');
  expect(await descriptionsOf(ana)).toEqual(['Nowhere to keep this']);
});
