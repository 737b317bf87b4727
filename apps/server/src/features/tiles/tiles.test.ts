import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { testServer } from '../../testing/use-test-server';
import { extractWith } from './testing/extract';

const CURRENT = extractWith('kind');
const STYLE = 'https://maps.example/style.json';

async function upload(caller, body: Buffer) {
  const headers = {
    authorization: `Bearer ${caller.token}`,
    'content-type': 'application/octet-stream',
  };
  const reply = await fetch(`${caller.url}/api/admin/tiles/file`, { method: 'PUT', headers, body });
  return { status: reply.status, body: await reply.json() };
}

describe('the street map', () => {
  it('is absent on a new server', async () => {
    const { viewer } = await testServer();
    expect((await viewer.get('/api/tiles')).body).toEqual({
      streets: { source: 'none' },
      file: null,
    });
    expect((await viewer.get('/tiles/streets.pmtiles')).status).toBe(404);
  });

  it('is served to anyone in ranges once an administrator has uploaded it', async () => {
    const server = await testServer();
    const { body } = await upload(await server.user('admin'), CURRENT);
    expect(body.file).toMatchObject({ bbox: [115.7, -32, 115.9, -31.8], bytes: CURRENT.length });

    const piece = await fetch(server.url + body.streets.path, { headers: { range: 'bytes=2-6' } });
    expect([piece.status, await piece.text()]).toEqual([206, 'Tiles']);
  });

  it.each([
    ['an old schema', extractWith('pmap:kind'), 'tiles_old_schema', 'pmtiles extract'],
    ['other tiles', extractWith('class'), 'tiles_not_protomaps', 'pmtiles extract'],
    ['a cut-off download', CURRENT.subarray(0, -1), 'tiles_unreadable', 'Download it again'],
    ['another kind of file', Buffer.from('lat,lng\n1,2\n'), 'tiles_unreadable', 'PMTiles'],
    ['an empty file', Buffer.alloc(0), 'tiles_unreadable', 'PMTiles'],
  ])('refuses %s with the remedy, and keeps the map it had', async (_name, file, code, remedy) => {
    const server = await testServer();
    const admin = await server.user('admin');
    const before = await upload(admin, CURRENT);

    const { status, body } = await upload(admin, file);
    expect([status, body.error.code]).toEqual([400, code]);
    expect(body.error.message).toContain(remedy);
    expect((await admin.get('/api/tiles')).body).toEqual(before.body);
    expect(readdirSync(join(server.settings.data, 'tiles'))).toEqual(['streets.pmtiles']);
  });

  it('can be changed by administrators only', async () => {
    const coordinator = await (await testServer()).user('coordinator');
    expect((await upload(coordinator, CURRENT)).status).toBe(403);
    expect((await coordinator.put('/api/admin/tiles/style', { styleUrl: STYLE })).status).toBe(403);
  });

  it('goes back to the file when the online style is dropped', async () => {
    const admin = await (await testServer()).user('admin');
    await upload(admin, CURRENT);
    const choose = async (styleUrl) =>
      (await admin.put('/api/admin/tiles/style', { styleUrl })).body.streets;
    expect(await choose(STYLE)).toEqual({ source: 'online', styleUrl: STYLE });
    expect(await choose(null)).toMatchObject({ source: 'file' });
  });

  it('refuses a style address that could not stand in a security header', async () => {
    const admin = await (await testServer()).user('admin');
    for (const styleUrl of [
      'maps.example',
      'ftp://maps.example/a',
      'https://*.example/a',
      'https://a;b.example/',
    ]) {
      expect((await admin.put('/api/admin/tiles/style', { styleUrl })).status).toBe(400);
    }
  });
});
