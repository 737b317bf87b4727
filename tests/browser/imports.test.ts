import type { Page } from '@playwright/test';
import { importFile } from '@relief/server/features/imports/testing/import-file';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

const CALL_LOG = `Hotline calls, 3 March

Date;Caller;Callback;Type;Priority;People;What they said;Address;Latitude;Longitude
2020-03-03 09:10;Ben Ito;;Water;High;4;No water since Tuesday;;20,8801;-156,6802
2020-03-03 09:25;Ana Ruiz;808 555 0100;Medical;Critical;2;Father needs oxygen, blue house past the bridge;Lahaina;;
2020-03-03 09:40;;;Food;Low;many;Family at the school;;20,88;-156,67
2020-03-03 09:55;Wrong number;;Other;Low;1;Asked for the pharmacy;;0;0`;

async function chooseFile(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const file = { name: 'hotline.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

for (const size of ['phone', 'desktop'] as const) {
  test(`a call log goes from upload to queue to request (${size})`, async ({ server, open }) => {
    const coordinator = await server.user('coordinator');
    const page = await open('/import', { as: coordinator, size });
    const press = (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).last().click();
    await expect(screenOf(page)).toContainText('Each row becomes a request');
    await saveScreenshots(page, 'import-choose');

    await chooseFile(page, CALL_LOG);
    await expect(screenOf(page)).toContainText('Row 6, column People');
    await press('Show the other fields');
    await press('Description, Not read');
    await saveScreenshots(page, 'import-column');
    await press(/^What they said/);
    await expect(page.getByRole('cell', { name: 'No water since Tuesday' })).toBeAttached();
    await page.getByRole('heading', { name: 'First rows' }).scrollIntoViewIfNeeded();
    await saveScreenshots(page, 'import-preview');

    await press('Import');
    await expect(screenOf(page)).toContainText('1 row was not loaded');
    await expect(screenOf(page)).toContainText('"many" is not a whole number.');
    await saveScreenshots(page, 'import-report');

    await press('Open "Needs a location"');
    await expect(screenOf(page)).toContainText('2 requests are not on the map yet');
    await saveScreenshots(page, 'intake-queue');
    await press(/^Medical · 2 people/);
    await press('Put on the map');
    await expect(screenOf(page)).toContainText('Find the address, or place and confirm the pin.');
    await saveScreenshots(page, 'intake-entry');
    await press('Confirm this spot');
    await press('Put on the map');
    await expect(screenOf(page)).toContainText('1 request is not on the map yet');

    await press(/^Other · 1 person/);
    await press('Dismiss');
    await page.getByRole('dialog').getByRole('button', { name: 'Dismiss' }).click();
    await expect(screenOf(page)).toContainText('Nobody is waiting for a location');
    await saveScreenshots(page, 'intake-empty');

    const { requests } = await coordinator.must('GET', '/api/me/requests');
    expect(requests).toHaveLength(2);
    expect(requests.find((one: { category: string }) => one.category === 'medical')).toMatchObject({
      lat: 20.87526,
      privateDetails: 'Father needs oxygen, blue house past the bridge',
      writtenAt: '2020-03-03T15:25:00.000Z',
      onBehalfOf: { name: 'Ana Ruiz' },
    });
  });
}

test("the queue shows another coordinator's import without a reload", async ({ server, open }) => {
  const page = await open('/needs-location', { as: await server.user('coordinator') });
  await expect(screenOf(page)).toContainText('Nobody is waiting');
  await importFile(await server.user('coordinator'), 'requests', CALL_LOG);
  await expect(screenOf(page)).toContainText('Ana Ruiz');
});

test('an administrator loads addresses saved in another encoding', async ({ server, open }) => {
  const page = await open('/import?kind=addresses', { as: await server.user('admin') });
  await chooseFile(
    page,
    Buffer.from('Straße;Nr;Ort;Breite;Länge\nMühlenweg;7;Berlin;52,5;13,4', 'latin1'),
  );
  await expect(page.getByRole('alert')).toContainText('not UTF-8 text');
  await saveScreenshots(page, 'import-encoding');
  await page.getByRole('radio', { name: 'Windows-1252' }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(screenOf(page)).toContainText('The import is complete.');
  const [match] = await server.viewer.must('GET', '/geocode?address=muhlenweg+7');
  expect(match.matchedAddress).toBe('7 Mühlenweg, Berlin');
});
