import type { Locator, Page } from '@playwright/test';

import { BOTH_SIZES, button } from './support/coordinator';
import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

const MOST_TABS = 25;
const textbox = (page: Page, name: RegExp) => page.getByRole('textbox', { name });

async function tabTo(page: Page, target: Locator) {
  for (let presses = 0; presses < MOST_TABS; presses += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

for (const size of BOTH_SIZES) {
  test(`a call is taken by keyboard alone, read back, and known when they ring again (${size})`, async ({
    server,
    open,
  }) => {
    const coordinator = await server.user('coordinator');
    const page = await open('/take-a-call', {
      as: coordinator,
      size,
      position: { lat: 25.2, lng: 55.27 },
    });
    const { keyboard } = page;
    await tabTo(page, textbox(page, /name/));
    await keyboard.type('Rosa Díaz');
    await tabTo(page, textbox(page, /^Number/));
    await keyboard.type('+1 217 555 0142');
    await tabTo(page, textbox(page, /^Address/));
    await keyboard.type('100 Main St Springfield');
    await expect(button(page, /^100 MAIN ST/)).toBeVisible();
    await saveScreenshots(page, 'call');
    await keyboard.press('Enter');
    await tabTo(page, page.getByRole('radio', { name: 'Medical' }));
    await keyboard.press('Space');
    await tabTo(page, textbox(page, /^What/));
    await keyboard.type('Out of insulin since Monday.');
    await keyboard.press('Control+Enter');

    await expect(screenOf(page)).toContainText('Read this reference back to Rosa Díaz');
    const [request] = (await coordinator.get('/api/me/requests')).body.requests;
    expect(request).toMatchObject({
      category: 'medical',
      lat: 39.8,
      lng: -89.65,
      onBehalfOf: { name: 'Rosa Díaz' },
    });
    await expect(page.getByTestId('read-back')).toContainText(request.reference);
    await expect(textbox(page, /name/)).toHaveValue('');
    await expect(textbox(page, /^Address/)).toHaveValue('');
    if (size === 'desktop') await expect(textbox(page, /name/)).toBeFocused();

    const urls: string[] = [];
    page.on('request', (call) => urls.push(call.url()));
    await textbox(page, /^Number/).fill('(217) 555-0142');
    const known = page.getByRole('group', { name: 'Already asked for with this callback number' });
    await expect(known).toContainText(request.reference);
    expect(urls.filter((url) => url.includes('0142'))).toEqual([]);
    await saveScreenshots(page, 'call-again');
  });
}

test('a call taken with no connection gets its reference once it is sent', async ({
  server,
  open,
}) => {
  const page = await open('/take-a-call', {
    as: await server.user('coordinator'),
    size: 'desktop',
  });
  await textbox(page, /name/).fill('Rosa');
  await textbox(page, /^Address/).fill('39.8, -89.65');
  await page.getByRole('radio', { name: 'Water' }).click();
  await textbox(page, /^What/).fill('No drinking water.');
  await page.context().setOffline(true);
  await button(page, 'Save and take the next call').click();
  await expect(page.getByTestId('read-back')).toContainText('not sent yet');
  await page.context().setOffline(false);
  await expect(page.getByTestId('read-back')).toContainText(/back to Rosa\w{3}-\w{3}/);
});
