import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { atomFeed, readFeeds, startAgency } from '@relief/server/features/alerts/testing/agency';
import { capAlert, capInfo, SENDER } from '@relief/server/features/alerts/testing/cap-file';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

async function inspect(page: Page, name: string) {
  await saveScreenshots(page, name);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test('a feed’s warning reaches someone inside it, stays offline, and goes when cancelled', async ({
  server,
  open,
}) => {
  test.slow();
  const [admin, agency] = [await server.user('admin'), await startAgency(server)];
  const description = 'The river is rising by a foot an hour and will cover low roads tonight.';
  const heat = { event: 'Heat Advisory', severity: 'Moderate', senderName: 'Weather Office' };
  agency.pages.set('/flood', capAlert({ identifier: 'flood' }, [capInfo({ description })]));
  agency.pages.set('/heat', capAlert({}, [capInfo(heat, { areaDesc: 'Sangamon; Menard' })]));
  agency.pages.set('/feed', atomFeed('/flood', '/heat', '/gone'));

  const page = await open('/map', { as: await server.user() });
  const outlines = page.waitForResponse(
    async (reply) => /alert-outlines/.test(reply.url()) && /corners/.test(await reply.text()),
  );
  const desk = await open('/admin?tab=alerts', { as: admin, size: 'desktop', position: null });
  await expect(screenOf(desk)).toContainText('No feeds yet');
  await desk.getByRole('textbox', { name: 'Feed address' }).fill(`${agency.url}/feed`);
  await press(desk, 'Add feed');
  await expect(screenOf(desk)).toContainText('Entries read: 2 of 3');
  await inspect(desk, 'alert-feeds');

  const banner = page.getByRole('banner');
  await expect(banner).toContainText(/Flood Warning.*River Office/);
  await outlines;
  await saveScreenshots(page, 'alert-map');
  await press(page, /^Read$/);
  await expect(screenOf(page)).toContainText('Move to higher ground.');
  await expect(banner).toHaveText(/^Flood Warning\s*Read$/);
  await inspect(page, 'alert');

  // Opened afresh with the server out of reach, and a few streets further on.
  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket('**/api/live', (socket) => socket.close());
  await page.context().setGeolocation({ latitude: 39.805, longitude: -89.651 });
  await page.reload();
  await expect(banner).toContainText(/Offline.*Flood Warning/);
  await expect(screenOf(page)).toContainText('Move to higher ground.');
  await page.close();

  const reader = await open('/alerts');
  await expect(screenOf(reader)).toContainText(/Where you are.*Flood Warning/);
  await expect(screenOf(reader)).toContainText(/Heat Advisory.*Not drawn on the map/s);
  await inspect(reader, 'alerts');
  await press(reader, /^Flood Warning/);
  await expect(screenOf(reader)).toContainText(description);
  agency.pages.set('/gone', capAlert({ msgType: 'Cancel', references: `${SENDER},flood,` }, []));
  await readFeeds(server, admin);
  await expect(screenOf(reader)).toContainText('no longer in force');
  await expect(reader.getByText('River Office')).toHaveCount(0);

  await press(desk, /^Remove http/);
  await press(desk, /^Remove$/);
  await expect(screenOf(desk)).toContainText('No feeds yet');
  agency.close();
});
