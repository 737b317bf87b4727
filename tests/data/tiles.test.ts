import { chromium } from '@playwright/test';
import { runCommand } from '@relief/server/testing/server-process';
import { testServer } from '@relief/server/testing/use-test-server';
import { expect, onTestFinished, test } from 'vitest';

import browserTests from '../../playwright.config';
import build from '../browser/support/build';
import { COLORS, drawnMap, shareOfColor } from '../browser/support/map';
import { SAMPLE_DATA, samplePath } from './sample-data';

/** Thin letters blend into the ground. Nothing else on the map is nearly this dark. */
const TEXT_TOLERANCE = 50;
const HERDSMAN_LAKE = { latitude: -31.918, longitude: 115.805 };

const importTiles = (name: string, data: string) =>
  runCommand(['import', 'tiles', samplePath(`tiles/${name}.pmtiles`), '--data', data]);

test.runIf(SAMPLE_DATA)(
  'the Perth tiles draw streets and labels, with no request leaving the server',
  async () => {
    build();
    const server = await testServer();
    const browser = await chromium.launch(browserTests.projects[0].use?.launchOptions);
    onTestFinished(() => browser.close());
    const context = await browser.newContext({
      permissions: ['geolocation'],
      geolocation: HERDSMAN_LAKE,
      serviceWorkers: 'block',
    });
    const origins = new Set<string>();
    context.on('request', (request) => origins.add(new URL(request.url()).origin));
    const page = await context.newPage();

    await page.goto(`${server.url}/map`);
    await page.getByRole('img', { name: 'You are here' }).waitFor();
    const bare = await drawnMap(page);
    const labelsBefore = await shareOfColor(bare, COLORS.label, TEXT_TOLERANCE);
    const whiteBefore = await shareOfColor(bare, COLORS.road);

    expect(await importTiles('perth-protomaps-v4', server.settings.data)).toMatchObject({
      exitCode: 0,
    });
    await page.reload();
    const map = await drawnMap(page);
    await expect.poll(() => shareOfColor(map, COLORS.road)).toBeGreaterThan(whiteBefore + 0.01);
    await expect.poll(() => shareOfColor(map, COLORS.water)).toBeGreaterThan(0.01);
    await expect
      .poll(() => shareOfColor(map, COLORS.label, TEXT_TOLERANCE))
      .toBeGreaterThan(2 * labelsBefore + 0.0002);
    expect([...origins]).toEqual([server.url]);
  },
);

test.runIf(SAMPLE_DATA)('the 2023 tiles are refused with the remedy', async () => {
  const server = await testServer();
  const { exitCode, stderr } = await importTiles(
    'half-moon-bay-protomaps-2023',
    server.settings.data,
  );
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^reliefmap: .*old Protomaps schema.*"pmtiles extract"\.\n$/);
  expect((await server.viewer.get('/api/tiles')).body.file).toBeNull();
});
