import { createSetupCode } from '@relief/server/features/admin/index';
import { TEST_PASSWORD } from '@relief/server/testing/test-users';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

test('the printed link makes the first administrator, once', async ({ server, open }) => {
  const link = `/setup#${await server.services.database.write(createSetupCode)}`;
  const page = await open(link, { size: 'desktop' });
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Noor Haddad');
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await saveScreenshots(page, 'sign-up');
  await page.keyboard.press('Enter');
  await expect(screenOf(page)).toContainText('You are signed in as Noor Haddad');
  await saveScreenshots(page, 'setup');
  await page.getByRole('button', { name: 'Make me the administrator' }).click();
  await expect(page).toHaveURL(/\/admin/);

  const latecomer = await open(link, { as: await server.user('citizen') });
  await latecomer.getByRole('button', { name: 'Make me the administrator' }).click();
  await expect(screenOf(latecomer)).toContainText('This link has been used');
});
