import { cpSync, readFileSync, writeFileSync } from 'node:fs';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';
import {
  descriptionsOf,
  goOffline,
  goOnline,
  openTab,
  readStore,
  waitUntilInstalled,
} from './support/offline';
import { fillRequest, submitRequest } from './support/request-form';

const INSTALLED = { serviceWorkers: 'allow' } as const;

test('a request written offline outlives its tab, and arrives once', async ({ server, open }) => {
  const ana = await server.user('citizen');
  const page = await open('/requests/new', { as: ana, ...INSTALLED });
  const context = page.context();
  await waitUntilInstalled(page);
  await goOffline(context, server);
  await fillRequest(page, 'Written with no signal');
  await submitRequest(page);
  await expect(screenOf(page)).toContainText('Saved on this device');
  const address = page.url();
  await page.close();

  const reopened = await openTab(context, address);
  await expect(reopened.getByText('Offline – 1 item waiting')).toBeVisible();
  await goOnline(context, server);
  await expect(screenOf(reopened)).toContainText('Nobody has claimed this yet');
  expect(await descriptionsOf(ana)).toEqual(['Written with no signal']);
});

test('requests written offline in two tabs outlive both, and arrive once each', async ({
  server,
  open,
}) => {
  const ana = await server.user('citizen');
  const first = await open('/requests/new', { as: ana, ...INSTALLED });
  const context = first.context();
  await waitUntilInstalled(first);
  await goOffline(context, server);

  await fillRequest(first, 'Written in the first tab');
  await submitRequest(first);
  await expect(first.getByText('Offline – 1 item waiting')).toBeVisible();
  const second = await openTab(context, '/requests/new');
  await fillRequest(second, 'Written in the second tab');
  await submitRequest(second);
  await expect(screenOf(second)).toContainText('Saved on this device');
  await second.close();
  await expect(first.getByText('Offline – 2 items waiting')).toBeVisible();
  await first.close();

  const tabs = [await openTab(context, '/my-posts'), await openTab(context, '/outbox')];
  for (const tab of tabs) await expect(tab.getByText('Offline – 2 items waiting')).toBeVisible();
  await expect(screenOf(tabs[0])).toContainText('Not sent yet');
  await expect(screenOf(tabs[0]).getByText(/Saved on this device/)).toHaveCount(2);

  await goOnline(context, server);
  for (const tab of tabs) await expect(tab.getByText(/^Offline|^Sending \d/)).toBeHidden();
  await expect.poll(() => readStore(tabs[0], 'outbox')).toBe('');
  expect(await descriptionsOf(ana)).toEqual([
    'Written in the first tab',
    'Written in the second tab',
  ]);
});

test("a responder's map, job and thread open offline, and go when the claim ends", async ({
  server,
  open,
}) => {
  const ana = await server.user('citizen', { phone: '+1 217 555 0142' });
  const ben = await server.user('responder');
  const { id } = await ana.askForHelp({ address: '12 Mill Lane' });
  await ben.must('POST', `/api/requests/${id}/claim`);
  await ana.must('POST', `/api/requests/${id}/messages`, {
    id: crypto.randomUUID(),
    body: 'Use the blue door',
  });
  const page = await open('/map', { as: ben, ...INSTALLED });
  const marker = page.getByRole('button', { name: /Water/ });
  await expect(marker).toBeVisible();
  await waitUntilInstalled(page);
  await expect.poll(() => readStore(page, 'cache')).toContain('Use the blue door');

  await goOffline(page.context(), server);
  await page.reload();
  await expect(page.getByText(/Saved copy\. Last updated/)).toBeVisible();
  await expect(marker).toBeVisible();
  await saveScreenshots(page, 'offline-map');
  await page.goto(`/requests/${id}/messages`);
  await expect(screenOf(page)).toContainText('Use the blue door');
  await page.goto(`/requests/${id}`);
  await expect(screenOf(page)).toContainText('12 Mill Lane');
  await saveScreenshots(page, 'offline-job');

  await goOnline(page.context(), server);
  await page.getByRole('button', { name: 'Show phone number' }).click();
  await expect.poll(() => readStore(page, 'cache')).toContain('555 0142');
  await page.goto('/menu');
  await ana.must('POST', `/api/requests/${id}/release`);
  await expect.poll(() => readStore(page, 'cache')).not.toMatch(/555 0142|Mill Lane|blue door/);
});

test.describe('with a web folder that can be changed', () => {
  test.use({
    // oxlint-disable-next-line no-empty-pattern
    settings: async ({}, provide, testInfo) => {
      const webFolder = testInfo.outputPath('web');
      cpSync('dist/web', webFolder, {
        recursive: true,
        filter: (path) => !/basemap|\.(br|gz)$/.test(path),
      });
      await provide({ webFolder });
    },
  });

  test('a new version replaces the old and sends what was waiting', async ({ server, open }) => {
    const ana = await server.user('citizen');
    const page = await open('/requests/new', { as: ana, ...INSTALLED });
    await waitUntilInstalled(page);
    await goOffline(page.context(), server);
    await fillRequest(page, 'Written in the old version');
    await submitRequest(page);
    await expect(page.getByText('Offline – 1 item waiting')).toBeVisible();
    await page.goto('about:blank');

    const rewrite = (file: string, from: RegExp, to: string) => {
      const path = `${server.settings.webFolder}/${file}`;
      writeFileSync(path, readFileSync(path, 'utf8').replace(from, to));
    };
    rewrite('index.html', /<body/, '<body data-version="next"');
    rewrite('sw.js', /(url:\s*.index\.html.,\s*revision:\s*.)/, '$1next');
    await goOnline(page.context(), server);
    // From a page that fetches nothing: a fetch during the change makes Chromium put it off.
    await page.goto('/health');
    await page.evaluate(async () => {
      const { serviceWorker } = navigator;
      const changed = new Promise((resolve) =>
        serviceWorker.addEventListener('controllerchange', resolve),
      );
      await (await serviceWorker.ready).update();
      await changed;
    });
    expect(await descriptionsOf(ana)).toEqual([]);
    await page.goto('/outbox');
    await expect(page.locator('body')).toHaveAttribute('data-version', 'next');
    await expect
      .poll(() => descriptionsOf(ana), { timeout: 90_000 })
      .toEqual(['Written in the old version']);
  });
});
