import { readdirSync, readFileSync } from 'node:fs';

import { MINUTE } from '@relief/domain/limits';
import { importAlertFile } from '@relief/server/features/alerts/index';
import { addFeed, readFeeds, startAgency } from '@relief/server/features/alerts/testing/agency';
import { capAlert } from '@relief/server/features/alerts/testing/cap-file';
import type { TestServer } from '@relief/server/testing/test-server';
import { testServer } from '@relief/server/testing/use-test-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { SAMPLE_DATA, samplePath } from './sample-data';

type Shown = 'listed' | 'all clear' | [lat: number, lng: number];

/** From and until when each is shown, and how. A point is a place that its shapes hold. */
const SHOWN: Record<string, [from: string, until: string, how: Shown]> = {
  'australia-bom-2019': ['2019-01-16T03:15:52Z', '2019-01-16T06:15:52Z', 'listed'],
  'canada-naad-2019': ['2019-07-12T17:59:29Z', '2019-07-13T01:59:29Z', [47.81, -58.94]],
  'canada-signed-update-2013': ['2013-01-24T21:26Z', '2013-01-25T13:26Z', [54.96, -105.5]],
  'canada-thunderstorm-update-2012': ['2012-05-02T23:20Z', '2012-05-03T00:20Z', 'all clear'],
  'france-vigilance-2022': ['2022-08-10T14:12Z', '2022-08-11T14:00Z', 'listed'],
  'gdacs-cyclone-2025': ['2025-02-24T23:00Z', '2025-02-25T23:00Z', [-23.5, -179.5]],
  'gdacs-earthquake-2025': ['2025-03-01T22:52:24Z', '2025-03-02T22:52:24Z', [-22.1, 179.9]],
  // Its polygon has two distinct corners.
  'germany-dwd-update-2022': ['2022-08-26T20:03Z', '2022-08-26T21:00Z', 'listed'],
  'ipaws-local-emergency-2019': ['2019-12-13T21:24:50Z', '2019-12-13T22:24:50Z', [39.084, -77.149]],
  'israel-flood-2025': ['2025-03-06T12:55:12Z', '2025-03-07T12:00Z', 'listed'],
  'macau-monsoon-update-2025': ['2025-04-12T22:00Z', '2025-04-13T22:00Z', 'all clear'],
  'nws-blizzard-2021': ['2021-12-27T16:08Z', '2021-12-28T00:00Z', 'listed'],
  'nws-flash-flood-watch-2010': ['2010-08-30T10:07Z', '2010-08-30T18:00Z', 'listed'],
  // Its polygon has stray commas.
  'nws-flood-warning-2011': ['2011-07-10T03:52Z', '2011-08-12T03:15Z', [41.0, -117.65]],
  'nws-hurricane-laura-update-2020': ['2020-08-26T09:14Z', '2020-08-26T17:15Z', [30.21, -92.37]],
  'nws-special-statement-2025': ['2025-02-28T19:38Z', '2025-03-01T11:00Z', [38.48, -76.0]],
  'tsunami-information-2022': ['2022-08-01T00:40:48Z', '2022-08-01T01:40:48Z', [53.405, -165.164]],
  'tsunami-warning-update-2011': ['2011-09-02T11:36:50Z', '2011-09-02T12:36:50Z', 'listed'],
  // Its circle has a radius of zero.
  'usgs-earthquake-2010': ['2010-08-31T05:09:25Z', '2010-09-02T05:09:25Z', 'listed'],
};

/** Two cancels, a test, and an update that expires as it is sent. */
const NEVER_SHOWN = {
  'germany-mowas-cancel-2025': '2025-03-13T09:50:25Z',
  'ipaws-cancel-noinfo-2016': '2016-02-25T20:47:09Z',
  'philippines-status-test-2014': '2014-11-03T06:57:33Z',
  'tsunami-cancellation-2013': '2013-01-05T10:58:23Z',
};

const FEED_ENTRIES = {
  'australia-bom.rss': 1,
  'canada-embedded.atom': 1,
  'nws-empty.atom': 0,
  'nws-national.atom': 163,
  'nws-small.atom': 2,
  'ny-index.rss': 2,
};

async function serverWith(name: string) {
  const server = await testServer();
  await importAlertFile(server.services.database, samplePath(`alerts/cap/${name}.xml`));
  return server;
}

async function alertsAt(server: TestServer, time: string, minutes: number, query = '') {
  await server.advance(Date.parse(time) + minutes * MINUTE - server.now());
  return (await server.viewer.must('GET', `/api/alerts?${query}`)).alerts;
}

describe.skipIf(!SAMPLE_DATA)('alerts that agencies issued', () => {
  it('has an expectation for every file', () => {
    const names = Object.keys({ ...SHOWN, ...NEVER_SHOWN }).map((name) => `${name}.xml`);
    expect(readdirSync(samplePath('alerts/cap')).sort()).toEqual(names.sort());
    expect(names).toHaveLength(23);
  });

  it.each(Object.entries(SHOWN))('shows %s at its own dates', async (name, [from, until, how]) => {
    const server = await serverWith(name);
    expect(await alertsAt(server, from, -1)).toEqual([]);
    const facts = { hasShape: how !== 'listed', allClear: how === 'all clear' };
    expect(await alertsAt(server, from, 1)).toMatchObject([facts]);
    const [lat, lng] = Array.isArray(how) ? how : [0, 0];
    const inside = await alertsAt(server, from, 1, `lat=${lat}&lng=${lng}`);
    expect(inside).toHaveLength(Array.isArray(how) ? 1 : 0);
    expect(await alertsAt(server, from, 1, `lat=${lat}&lng=${lng + 90}`)).toEqual([]);
    expect(await alertsAt(server, until, -1)).toHaveLength(1);
    expect(await alertsAt(server, until, 1)).toEqual([]);
  });

  it.each(Object.entries(NEVER_SHOWN))('never shows %s', async (name, sent) => {
    expect(await alertsAt(await serverWith(name), sent, 1)).toEqual([]);
  });

  it('gives the French of a Canadian alert to a French reader', async () => {
    const server = await serverWith('canada-signed-update-2013');
    expect(await alertsAt(server, '2013-01-25T00:00Z', 0, 'language=fr')).toMatchObject([
      { event: 'neige', issuer: 'Environnement Canada' },
    ]);
  });

  it.each(Object.entries(FEED_ENTRIES))('reads the feed %s', async (name, entries) => {
    const server = await testServer();
    const [admin, agency] = [await server.user('admin'), await startAgency(server)];
    onTestFinished(() => agency.close());
    // The linked files are not at hand, so each link leads to a made-up alert on the local server.
    let count = 0;
    const feed = readFileSync(samplePath(`alerts/feeds/${name}`), 'utf8').replace(
      /(<link[^>]*href=["']|<link>)[^"'<]+/g,
      (_, opening) => {
        agency.pages.set(`/${(count += 1)}`, capAlert());
        return `${opening}${agency.url}/${count}`;
      },
    );
    agency.pages.set('/feed', feed);
    await addFeed(admin, `${agency.url}/feed`);
    expect(await readFeeds(server, admin)).toMatchObject([
      { entries, loaded: entries, problem: null, checkedAt: expect.any(String) },
    ]);

    const isEmbedded = name.includes('embedded');
    expect(agency.asked.filter((path) => path !== '/feed')).toHaveLength(isEmbedded ? 0 : entries);
    const when = isEmbedded ? '2013-01-25T00:00Z' : new Date().toISOString();
    expect(await alertsAt(server, when, 0)).toHaveLength(Math.min(entries, 50));
  });
});
