import { randomUUID } from 'node:crypto';

import { ALERT_LIMITS } from '@relief/domain/alerts/alert';
import { expect, it, onTestFinished } from 'vitest';

import { testServer } from '../../../testing/use-test-server';
import { addFeed, atomFeed, readFeeds, startAgency } from '../testing/agency';
import { capAlert, capInfo, SENDER } from '../testing/cap-file';
import { claimFeed } from './commands';
import { download } from './download';

const redirectTo = (location: string) => (reply) => reply.writeHead(302, { location }).end();

async function scene() {
  const server = await testServer();
  const [admin, agency] = [await server.user('admin'), await startAgency(server)];
  onTestFinished(() => agency.close());
  const names = async () =>
    (await server.viewer.must('GET', '/api/alerts')).alerts.map(({ identifier }) => identifier);
  return { server, admin, agency, names, read: () => readFeeds(server, admin) };
}

it('reads no feed until one is added, loads each entry once, and withdraws on removal', async () => {
  const { admin, agency, names, read } = await scene();
  expect(await read()).toEqual([]);
  agency.pages.set('/feed', atomFeed('one', `${agency.url}/two`));
  agency.pages.set('/one', redirectTo('/moved')).set('/moved', capAlert({ identifier: 'one' }));
  const { id } = await addFeed(admin, `${agency.url}/feed`);
  expect((await addFeed(admin, `${agency.url}/feed`)).id).toBe(id);
  expect(await read()).toMatchObject([{ entries: 2, loaded: 1, problem: 'refused' }]);
  expect(await names()).toEqual(['one']);

  agency.pages.set('/two', capAlert({ identifier: 'two' }));
  expect(await read()).toMatchObject([{ entries: 2, loaded: 2, problem: null }]);
  expect(await names()).toEqual(['two', 'one']);
  expect(agency.asked.filter((path) => path === '/one')).toHaveLength(1);

  await admin.must('DELETE', `/api/admin/alert-feeds/${id}`);
  expect(await names()).toEqual([]);
});

it('keeps an alert that another feed also carries, in RSS or inside an entry', async () => {
  const { admin, agency, names, read } = await scene();
  const alert = capAlert({ identifier: 'shared' });
  agency.pages.set('/atom', `<feed><entry><content>${alert}</content></entry></feed>`);
  agency.pages.set('/rss', '<rss><channel><item><link>/cap</link></item></channel></rss>');
  agency.pages.set('/cap', alert);
  const first = await addFeed(admin, `${agency.url}/atom`);
  await read();
  await addFeed(admin, `${agency.url}/rss`);
  expect(await read()).toMatchObject([{ loaded: 1 }, { loaded: 1 }]);
  await admin.must('DELETE', `/api/admin/alert-feeds/${first.id}`);
  await read();
  expect(await names()).toEqual(['shared']);
});

it('lets a feed end or replace only what it carried, and an issuer only its own', async () => {
  const { server, admin, agency, names, read } = await scene();
  const carry = (path: string, ...alerts: string[]) => {
    const entries = alerts.map((alert) => `<entry><content>${alert}</content></entry>`);
    agency.pages.set(path, `<feed>${entries.join('')}</feed>`);
  };
  const sent = new Date().toISOString();
  const cancel = (sender: string) =>
    capAlert({ sender, sent, msgType: 'Cancel', references: `${SENDER},flood,${sent}` });
  const flood = capAlert({ identifier: 'flood' });
  carry('/own', flood, cancel('duty@elsewhere.test'));
  carry('/other', flood);
  for (const path of ['/own', '/other']) await addFeed(admin, agency.url + path);
  await read();
  expect(await names()).toEqual(['flood']);

  carry('/other', cancel(SENDER));
  await read();
  expect(await names()).toEqual(['flood']);

  const later = new Date(server.now()).toISOString();
  carry(
    '/other',
    capAlert({ identifier: 'flood', sent: later }, [capInfo({ event: 'No danger' })]),
  );
  await read();
  const shown = async () => (await server.viewer.must('GET', '/api/alerts')).alerts;
  const [forged, real] = await shown();
  expect([forged.event, real.event]).toEqual(['No danger', 'Flood Warning']);
  expect(forged.id).not.toBe(real.id);

  carry('/own', cancel('night-shift@agency.test'));
  await read();
  expect(await shown()).toMatchObject([{ event: 'No danger' }]);
});

it('follows neither a link nor a redirect to another private origin', async () => {
  const { server, admin, agency, read } = await scene();
  const inner = await startAgency(server, 'intranet.test');
  onTestFinished(() => inner.close());
  agency.pages.set('/links', atomFeed(`${inner.url}/a`)).set('/hops', atomFeed('/hop'));
  agency.pages.set('/hop', redirectTo(`${inner.url}/b`));
  for (const path of ['/links', '/hops', '/hop']) await addFeed(admin, agency.url + path);
  expect((await read()).map(({ problem }) => problem)).toEqual(Array(3).fill('not_public'));
  expect(inner.asked).toEqual([]);
});

it('connects to the address that it checked, without asking again', async () => {
  const { agency } = await scene();
  agency.pages.set('/a', 'text');
  const asked: string[] = [];
  const resolve = async (host: string) => {
    asked.push(host);
    return [{ address: '127.0.0.1', family: 4 }];
  };
  const source = { feedOrigin: agency.url, resolve, signal: new AbortController().signal };
  expect(String((await download(new URL('/a', agency.url), source)).bytes)).toBe('text');
  expect(asked).toEqual(['agency.test']);
});

it('names what is wrong with a feed', async () => {
  const { admin, agency, read } = await scene();
  agency.pages.set('/1', Buffer.alloc(ALERT_LIMITS.bytes + 1)).set('/2', '<html></html>');
  agency.pages.set('/3', redirectTo('/3')).set('/4', (reply) => reply.destroy());
  for (const path of agency.pages.keys()) await addFeed(admin, agency.url + path);
  const problems = (await read()).map(({ problem }) => problem);
  expect(problems).toEqual(['too_large', 'not_a_feed', 'refused', 'unreachable']);
  const notHttp = { id: randomUUID(), url: 'file:///feed.xml' };
  expect((await admin.post('/api/admin/alert-feeds', notHttp)).status).toBe(400);
});

it('lets a stalled feed hold up neither the timers nor a stop, and gives it to one server', async () => {
  const { server, admin, agency } = await scene();
  agency.pages.set('/feed', (reply) => reply.write('<feed>'));
  const { id } = await addFeed(admin, `${agency.url}/feed`);
  await server.advance(0);
  await expect.poll(() => agency.asked, { timeout: 10_000 }).toEqual(['/feed']);
  await server.advance(0);
  const feeds = async () => (await admin.must('GET', '/api/admin/alert-feeds')).feeds;
  expect(await feeds()).toMatchObject([{ checkedAt: null }]);
  expect(await server.services.database.write((tx) => claimFeed(tx, id))).toBeNull();
  await server.restart();
  await expect.poll(feeds, { timeout: 10_000 }).toMatchObject([{ problem: 'timed_out' }]);
});
