import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

for (const size of ['phone', 'desktop'] as const) {
  test(`check 10: a researcher exports a day of an event (${size})`, async ({ server, open }) => {
    const [coordinator, ana] = [
      await server.user('coordinator'),
      await server.user('citizen', { name: 'Ana' }),
    ];
    const event = {
      id: randomUUID(),
      name: 'River flood',
      kind: 'flood',
      bbox: [-90, 39, -89, 40],
    };
    await coordinator.must('POST', '/api/events', event);
    for (const time of ['02-28T23:30', '03-01T06:00', '03-01T23:30', '03-02T00:30']) {
      await ana.askForHelp({ description: 'Ana needs water', writtenAt: `2025-${time}:00-10:00` });
    }
    await coordinator.must('POST', `/api/events/${event.id}/close`);

    const as = await server.user('researcher');
    const page = await open('/history', { as, size, timezoneId: 'Pacific/Honolulu' });
    await expect(screenOf(page)).toContainText(/4\s*Requests/);
    await page.getByLabel('First day', { exact: true }).fill('2025-03-01');
    await page.getByLabel('Last day', { exact: true }).fill('2025-03-01');
    await expect(screenOf(page)).toContainText(/2\s*Requests/);
    await saveScreenshots(page, 'history');

    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Export requests (CSV)' }).click();
    const csv = await readFile(await (await download).path(), 'utf8');
    expect(csv).not.toContain('Ana');
    expect(parse(csv, { columns: true })).toMatchObject(
      Array(2).fill({ lat: '39.80', lng: '-89.65' }),
    );
  });
}
