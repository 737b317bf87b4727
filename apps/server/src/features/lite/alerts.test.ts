import { expect, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';
import { capAlert, capInfo, loadAlerts } from '../alerts/testing/cap-file';
import { LiteBrowser } from './testing/lite-browser';

test('a place shows the alerts that cover it, and leads to their text and to the others', async () => {
  const server = await testServer();
  await loadAlerts(server, capAlert(), capAlert({}, [capInfo({ event: 'Heat Advisory' }, {})]));
  const browser = new LiteBrowser(server.url);
  const read = async (path: string) => (await browser.open(path)).markup;

  const inside = await read('/lite?near=39.8,-89.65');
  expect(inside).toContain('Flood Warning');
  expect(inside).not.toContain('Heat Advisory');
  expect(await read('/lite?near=29.7,-95.4')).not.toContain('Flood Warning');
  expect(await read(/\/lite\/alerts\/[\w-]+/.exec(inside)[0])).toMatch(
    /higher ground.*River Office/s,
  );
  expect(inside).toContain('href="/lite/alerts"');
  expect(await read('/lite/alerts')).toContain('Heat Advisory');
});
