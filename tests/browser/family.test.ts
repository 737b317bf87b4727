import type { Page } from '@playwright/test';
import { HOUR } from '@relief/domain/limits';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function withdraw(page: Page, name: string) {
  await press(page, name);
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('button', { name })).toHaveCount(0);
}

test('José is found by name and by link, is followed, and takes both back', async ({
  server,
  open,
}) => {
  test.slow();
  const account = await server.user('citizen', { name: 'Pepe' });
  const writtenAt = new Date(server.services.clock() - 9 * HOUR).toISOString();
  await account.postStatus({ preset: 'going_to_rally_point', writtenAt });
  const sister = await open('/menu', { as: await server.user('citizen', { name: 'Rosa' }) });
  await sister.getByText('Family', { exact: true }).click();
  await field(sister, 'Their full name').fill('jose nunes');
  await press(sister, 'Search');
  await expect(screenOf(sister)).toContainText('This says nothing about how they are');

  const jose = await open('/family?tab=share', { as: account });
  await field(jose, 'Name to be found by').fill('José Núñez');
  await saveScreenshots(jose, 'be-found');
  await press(jose, 'Let people find me');
  await expect(screenOf(jose)).toContainText('You can be found as José Núñez');
  await press(jose, 'Make a link');
  const link = new URL(await field(jose, 'Your link').inputValue());

  await press(sister, 'Search');
  await expect(screenOf(sister)).toContainText(/No report since.*Silence is not bad news/);
  await saveScreenshots(sister, 'found');
  await press(sister, 'Follow José Núñez');
  await expect(screenOf(jose)).toContainText('Rosa');
  await saveScreenshots(jose, 'sharing');

  await account.postStatus({ note: 'At the school with the children' });
  await expect(screenOf(sister)).toContainText('At the school with the children');
  await sister.goto(`${server.url}/inbox`);
  await screenOf(sister).getByText('Someone you follow posted a new status').click();
  await expect(screenOf(sister)).toContainText(/People you follow.*José Núñez.*Safe/);

  const aunt = await open(link.pathname + link.hash, { size: 'desktop' });
  await expect(screenOf(aunt)).toContainText(/José Núñez.*Safe.*near Springfield/);
  await aunt.reload();
  await expect(screenOf(aunt)).toContainText('At the school with the children');
  await saveScreenshots(aunt, 'link');

  await withdraw(jose, 'Turn the link off');
  await aunt.reload();
  await expect(screenOf(aunt)).toContainText('This link is not in use');
  await withdraw(jose, 'Stop being found');
  await expect(screenOf(sister)).toContainText('Nobody yet.');
});
