import config from '../../playwright.config';
import { expect, screenOf, test } from './support/fixtures';
import { descriptionsOf } from './support/offline';
import { fillRequest } from './support/request-form';
import { signedInStorage } from './support/session';

// Browsers trust `localhost`. Under another name, loopback stands for a shelter's laptop.
const HOST = 'shelter.test';
const rules = `--host-resolver-rules=MAP ${HOST} 127.0.0.1, MAP * ~NOTFOUND`;
const { launchOptions } = config.projects.at(-1).use;
test.use({ launchOptions: { ...launchOptions, args: [...launchOptions.args, rules] } });

test('over plain HTTP, a request written offline is kept and sent', async ({ server, page }) => {
  const ana = await server.user('citizen');
  const origin = server.url.replace('127.0.0.1', HOST);
  const [{ name, value }] = signedInStorage(origin, ana).origins[0].localStorage;
  await page.addInitScript((entry) => localStorage.setItem(...entry), [name, value]);
  await page.goto(`${origin}/requests/new`);
  expect(await page.evaluate(() => [isSecureContext, 'serviceWorker' in navigator])).toEqual([
    false,
    false,
  ]);

  await fillRequest(page, 'Posted from the shelter');
  await page.getByRole('textbox', { name: 'Address' }).fill('39.8012, -89.6543');
  await page.route('**/api/**', (route) => route.abort());
  await page.getByRole('button', { name: /^(Send request|Save and send)/ }).click();
  await expect(screenOf(page)).toContainText('Saved on this device');

  await page.unrouteAll();
  await page.reload();
  await expect(screenOf(page)).toContainText('Nobody has claimed this yet');
  expect(await descriptionsOf(ana)).toEqual(['Posted from the shelter']);
});
