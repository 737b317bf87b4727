import { createHash, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';
import { capAlert, capInfo, loadAlerts } from '../alerts/testing/cap-file';
import { LiteBrowser } from './testing/lite-browser';

const LARGEST_PAGE_BYTES = 14_000;

let draws = 0;

/** Four-byte Han characters in no order, which compress worse than any real writing. */
function noise(length) {
  const bytes = createHash('shake256', { outputLength: 2 * length })
    .update(`${(draws += 1)}`)
    .digest();
  const pick = (_, at) => String.fromCodePoint(0x20000 + (bytes.readUInt16BE(2 * at) % 42_000));
  return Array.from({ length }, pick).join('');
}

test('every page stays within 14 kB when each field is full of non-Latin text', async () => {
  const server = await testServer();
  const [owner, other, helper] = await Promise.all(
    ['responder', 'citizen', 'responder'].map((role) =>
      server.user(role, { name: noise(80), verified: true }),
    ),
  );
  const full = () => ({
    description: noise(1000),
    privateDetails: noise(1000),
    address: noise(300),
  });
  const ask = (user) => user.askForHelp({ ...full(), onBehalfOf: { name: noise(80) } });
  const aid = await server.user('aid');
  const { id } = await ask(owner);
  await helper.must('POST', `/api/requests/${id}/claim`);
  for (let count = 0; count < 10; count += 1) {
    await ask(owner);
    await owner.must('POST', `/api/requests/${(await ask(other)).id}/claim`);
    const shelter = {
      kind: 'shelter',
      name: noise(200),
      address: noise(300),
      lat: 39.8,
      lng: -89.6,
    };
    await aid.must('POST', '/api/places', { id: randomUUID(), ...shelter });
    const message = { id: randomUUID(), body: noise(count === 0 ? 1000 : 166) };
    await helper.must('POST', `/api/requests/${id}/messages`, message);
  }
  const words = () => ({ event: noise(200), instruction: noise(3000), description: noise(3000) });
  await loadAlerts(server, ...Array.from({ length: 11 }, () => capAlert({}, [capInfo(words())])));
  const [alert] = (await server.viewer.must('GET', '/api/alerts')).alerts;
  await ask(other);
  await owner.postStatus({ preset: 'injured', note: noise(280) });
  await server.settle();

  const browser = await LiteBrowser.signedIn(owner);
  const [request, thread] = [`/lite/requests/${id}`, `/lite/requests/${id}/messages`];
  const pages = [await new LiteBrowser(server.url).open('/lite/sign-up')];
  for (const path of [
    thread,
    '/lite/ask',
    request,
    `${thread}?page=1`,
    '/lite',
    '/lite?near=Springfield+IL',
    '/lite/mine',
    '/lite/status',
    `${request}/edit`,
    '/lite/alerts',
    `/lite/alerts/${alert.id}`,
  ]) {
    pages.push(await browser.open(path));
  }
  const need = { ...full(), category: 'food', urgency: 'life_threatening', headcount: '1' };
  pages.push(await pages[1].submit('Send', { body: noise(1001) }));
  pages.push(await pages[2].submit('Send request', need));

  for (const { path, response, markup } of pages) {
    expect(response.headers.get('content-encoding'), path).toBe('gzip');
    expect(gzipSync(markup).length, path).toBeLessThanOrEqual(LARGEST_PAGE_BYTES);
    expect(markup, path).not.toMatch(/<script|src=|url\(|rel="stylesheet"/);
  }
  expect(pages[6].markup.match(/<li>/g).length).toBeGreaterThanOrEqual(15);
});
