import type { Locator, Page } from '@playwright/test';

import { expect, screenOf, test } from './support/fixtures';
import { button, choice, DESCRIPTION, field, requestsOf } from './support/requests';

const MOST_TABS = 80;

/** Presses Tab until the control has the focus, and then the key. */
async function reach(page: Page, control: Locator, key?: string) {
  await expect(control).toBeVisible();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus()); tabs += 1) {
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  if (key) await page.keyboard.press(key);
}

test('help is asked for and claimed by keyboard alone, with no map', async ({ server, open }) => {
  const citizen = await server.user('citizen');
  const page = await open('/requests/new', { as: citizen });
  await expect(button(page, 'Change the location')).toBeVisible();
  await reach(page, choice(page, 'Water'), 'Space');
  await reach(page, choice(page, 'High'), 'Space');
  await expect(choice(page, 'High')).not.toHaveCSS('outline-style', 'none');

  await test.step('an error takes the focus to its field, and describes it', async () => {
    await reach(page, button(page, 'Send request'), 'Enter');
    const description = field(page, 'What is happening?');
    await expect(description).toBeFocused();
    await expect(description).toHaveAttribute('aria-invalid', 'true');
    await expect(description).toHaveAccessibleDescription(/Write at least 10 characters/);
    await expect(screenOf(page).getByRole('alert').first()).toContainText('Write at least 10');
  });
  await page.keyboard.type(DESCRIPTION);
  await reach(page, button(page, 'Send request'), 'Enter');

  await test.step('a dialog takes the focus, and gives it back', async () => {
    await reach(page, button(page, 'Cancel request'), 'Enter');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    await page.keyboard.press('Escape');
    await expect(button(page, 'Cancel request')).toBeFocused();
  });

  const responder = await open('/list', { as: await server.user('responder') });
  const row = button(responder, /^Water/);
  await reach(responder, row, 'Enter');
  await expect(responder).toHaveTitle(/^Water/);
  await expect(screenOf(responder)).toBeFocused();
  await reach(responder, button(responder, /^Claim/), 'Enter');
  await expect.poll(async () => (await requestsOf(citizen))[0].state).toBe('claimed');
  await reach(responder, button(responder, 'Back'), 'Enter');
  await expect(row).toBeFocused();
});

test('the offline banner appears in a live region that was there before it', async ({ open }) => {
  const page = await open('/menu');
  const region = page.getByRole('banner').locator('> [aria-live=polite]');
  await expect(region).toBeEmpty();
  await page.context().setOffline(true);
  await expect(region).toContainText('Offline');
});
