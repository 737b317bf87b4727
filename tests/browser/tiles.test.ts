import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { extractWith } from '@relief/server/features/tiles/testing/extract';

import { expect, saveScreenshots, screenOf, SIZES, test } from './support/fixtures';
import { button, COLORS, drawnMap, markersOf, shareOfColor } from './support/map';

const STYLE_BACKGROUND = '#FFCC00';
const ON_THE_COAST = { lat: 29.29, lng: -94.79 };

/** Stands in for a third party: a style whose tiles are empty, or fail. */
async function startStyleHost() {
  const state = { failing: false };
  const host = createServer((request, response) => {
    response.setHeader('access-control-allow-origin', '*');
    if (request.url !== '/style.json')
      return void response.writeHead(state.failing ? 500 : 204).end();
    const sources = {
      roads: { type: 'vector', tiles: [`http://${request.headers.host}/{z}/{x}/{y}`] },
    };
    const layers = [
      { id: 'ground', type: 'background', paint: { 'background-color': STYLE_BACKGROUND } },
      { id: 'roads', type: 'line', source: 'roads', 'source-layer': 'roads' },
    ];
    response.end(JSON.stringify({ version: 8, sources, layers }));
  });
  await once(host.listen(0, '127.0.0.1').unref(), 'listening');
  return {
    state,
    host,
    styleUrl: `http://127.0.0.1:${(host.address() as AddressInfo).port}/style.json`,
  };
}

test('an online style is drawn once chosen, and when its tiles fail the base map and markers remain', async ({
  server,
  open,
}) => {
  const { state, host, styleUrl } = await startStyleHost();
  const admin = await server.user('admin');
  await admin.askForHelp(ON_THE_COAST);
  await admin.must('PUT', '/api/admin/tiles/style', { styleUrl });
  await server.settle();
  const page = await open('/map', { position: null });
  await expect(markersOf(page)).toHaveCount(1);
  const map = await drawnMap(page);
  await expect.poll(() => shareOfColor(map, STYLE_BACKGROUND)).toBeGreaterThan(0.5);

  state.failing = true;
  await button(page, 'Zoom out').click();
  await button(page, 'Zoom out').click();
  await expect.poll(() => shareOfColor(map, COLORS.water)).toBeGreaterThan(0.1);
  await expect(markersOf(page)).toHaveCount(1);
  host.close();
});

test('with every tile failing, the markers stay on a plain background', async ({
  server,
  open,
}) => {
  await (await server.user()).askForHelp(ON_THE_COAST);
  await server.settle();
  const page = await open('/list', { position: null });
  await page.context().route('**/basemap/**', (route) => route.abort());
  await page.goto('/map');
  await expect(markersOf(page)).toHaveCount(1);
  expect(await shareOfColor(await drawnMap(page), COLORS.land)).toBeGreaterThan(0.8);
});

test('the administrator is told why an old file is refused, and uploads a current one', async ({
  server,
  open,
}) => {
  const page = await open('/street-map', { as: await server.user('admin') });
  async function upload(buffer: Buffer) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Upload a file').click(),
    ]);
    await chooser.setFiles({
      name: 'streets.pmtiles',
      mimeType: 'application/octet-stream',
      buffer,
    });
  }
  await expect(screenOf(page)).toContainText('No street map yet');
  await upload(extractWith('pmap:kind'));
  await expect(screenOf(page)).toContainText('old Protomaps schema');
  await saveScreenshots(page, 'street-map');
  await upload(extractWith('kind'));
  await expect(screenOf(page)).toContainText('Using the file on this server');
});

test('a page saved for offline use can load a style that was chosen afterwards', async ({
  server,
  browser,
}) => {
  const { host, styleUrl } = await startStyleHost();
  // Not through `open`, which fails a test at the first refusal by the old security policy.
  const page = await browser.newPage({
    baseURL: server.url,
    viewport: SIZES.phone,
    serviceWorkers: 'allow',
  });
  await page.goto('/map');
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await (await server.user('admin')).must('PUT', '/api/admin/tiles/style', { styleUrl });

  await expect(async () => {
    await page.reload();
    const map = await drawnMap(page);
    expect(await page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);
    await expect
      .poll(() => shareOfColor(map, STYLE_BACKGROUND), { timeout: 3000 })
      .toBeGreaterThan(0.5);
  }).toPass({ timeout: 90_000 });
  await page.close();
  host.close();
});
