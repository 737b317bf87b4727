import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { describe, expect, test } from 'vitest';

import type { SettingsInput } from '../settings';
import { temporaryFolder } from '../testing/temporary-folder';
import { testServer } from '../testing/use-test-server';

const PAGE = '<!doctype html><title>Relief Map</title>';

function serverWithWebApp(settings?: SettingsInput) {
  const webFolder = temporaryFolder();
  mkdirSync(join(webFolder, 'assets'));
  writeFileSync(join(webFolder, 'index.html'), PAGE);
  writeFileSync(join(webFolder, 'assets/app-1.js'), 'start()');
  writeFileSync(join(webFolder, 'assets/app-1.js.br'), brotliCompressSync('start()'));
  return testServer({ webFolder, ...settings });
}

async function headersOf(url: string, headers = {}) {
  const reply = await fetch(url, { headers });
  await reply.arrayBuffer();
  return Object.fromEntries(reply.headers);
}

describe('the web app', () => {
  test.each(['/', '/requests/42', '/server?url=http://example.org'])(
    'opens at %s',
    async (path) => {
      const reply = await (await serverWithWebApp()).viewer.get(path);
      expect(reply).toMatchObject({ status: 200, body: PAGE });
      expect(reply.headers.get('cache-control')).toBe('no-cache');
    },
  );

  test('does not stand in for a missing call or file, nor reach outside its folder', async () => {
    const { viewer } = await serverWithWebApp();
    for (const path of ['/api/nothing', '/assets/old.js', '/favicon.ico', '/metrics']) {
      expect((await viewer.get(path)).body.error?.code, path).toBe('not_found');
    }
    for (const path of ['/..%2f..%2fpackage.json', '/%00', '/%ff', `/${'x'.repeat(5000)}.js`]) {
      expect([400, 404], path).toContain((await viewer.get(path)).status);
    }
    expect((await viewer.post('/requests/42')).status).toBe(404);
  });

  test('comes compressed to those who accept it, and is kept for good', async () => {
    const url = `${(await serverWithWebApp()).url}/assets/app-1.js`;
    expect(await headersOf(url, { 'accept-encoding': 'br' })).toMatchObject({
      'content-encoding': 'br',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
      vary: expect.stringMatching(/accept-encoding/i),
    });
    expect(await headersOf(url, { 'accept-encoding': 'gzip' })).not.toHaveProperty(
      'content-encoding',
    );
  });
});

describe('security headers', () => {
  test('forbid inline scripts and framing, and demand HTTPS only over HTTPS', async () => {
    const { url } = await serverWithWebApp({ trustProxy: 'loopback' });
    const plain = await headersOf(url);
    expect(plain['content-security-policy']).toMatch(/script-src 'self';.*frame-ancestors 'none'/);
    expect(plain['content-security-policy']).not.toContain('http');
    expect(plain['x-content-type-options']).toBe('nosniff');
    expect(plain).not.toHaveProperty('strict-transport-security');
    expect(await headersOf(url, { 'x-forwarded-proto': 'https' })).toHaveProperty(
      'strict-transport-security',
    );
  });

  test('let the page reach PostHog and a map style once they are chosen', async () => {
    const server = await serverWithWebApp({
      posthogKey: 'key',
      posthogHost: 'https://counts.example',
    });
    const styleUrl = 'https://maps.example/style.json';
    await (await server.user('admin')).must('PUT', '/api/admin/tiles/style', { styleUrl });
    const policy = (await headersOf(`${server.url}/list`))['content-security-policy'];
    expect(policy).toMatch(/connect-src [^;]*https:\/\/counts.example https:\/\/maps.example;/);
  });
});

describe('a shared cache', () => {
  test("may keep a viewer's read, but not the owner's view, a refusal or an address", async () => {
    const server = await testServer();
    const owner = await server.user();
    const path = `/api/requests/${(await owner.askForHelp()).id}`;

    for (const shared of [path, '/api/map']) {
      const { headers } = await server.viewer.get(shared);
      expect(headers.get('cache-control')).toMatch(/public.*max/);
    }
    expect((await server.viewer.get(path)).headers.get('vary')).toMatch(/authorization/i);
    for (const reply of [
      await owner.get(path),
      await server.viewer.get(`${path}/contact`),
      await server.viewer.get('/geocode?address=Springfield'),
      await server.viewer.get('/health'),
    ]) {
      expect(reply.headers.get('cache-control')).toBe('no-store');
    }
  });

  test('may keep nothing from a route that needs an account', async () => {
    const server = await testServer();
    const admin = await server.user('admin');
    for (const { method, path, access } of server.routes) {
      if (method !== 'GET' || access === 'public') continue;
      expect((await admin.get(path)).headers.get('cache-control'), path).toBe('no-store');
    }
  });
});

test('a large reply is compressed, and a cache is told all that it varies by', async () => {
  const server = await testServer();
  const citizen = await server.user();
  for (let count = 0; count < 10; count++) await citizen.askForHelp();
  await expect
    .poll(() => headersOf(`${server.url}/api/map`, { 'accept-encoding': 'gzip' }))
    .toMatchObject({ 'content-encoding': 'gzip', vary: expect.stringMatching(/accept-encoding/i) });
});

test.each(['/api/places/nearest', '/api/alerts', '/geocode/nearest-town'])(
  'no cache may keep %s for a position',
  async (path) => {
    const { status, headers } = await (await testServer()).viewer.get(`${path}?lat=39.8&lng=-89.6`);
    expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
  },
);
