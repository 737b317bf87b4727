import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { packagePath } from '@relief/server/package-path';
import { startServerProcess } from '@relief/server/testing/server-process';
import { temporaryFolder } from '@relief/server/testing/temporary-folder';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { signUp } from '../operations/sign-up';

/** `git` installs the last commit, which builds it afresh and takes some minutes longer. */
const SOURCE = process.env.RELIEF_TEST_INSTALL_FROM ?? 'tarball';

const folder = mkdtempSync(join(tmpdir(), 'relief-install-'));

async function run(program: string, args: string[], cwd = folder): Promise<string> {
  // Under `npm run`, these would point the install back at the checkout.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^npm_(package|config_local)|^NODE_ENV$/.test(name),
    ),
  );
  return (await promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout;
}

async function packTarball(): Promise<string> {
  await run('npm', ['pack', '--pack-destination', folder], packagePath('.'));
  return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
}

async function serve(...flags: string[]) {
  const program = join(folder, 'node_modules/.bin/reliefmap');
  const server = await startServerProcess(['serve', ...flags], { program, cwd: temporaryFolder() });
  onTestFinished(server.kill);
  return server;
}

beforeAll(async () => {
  writeFileSync(join(folder, 'package.json'), '{ "private": true }');
  const gitUrl = `git+${pathToFileURL(packagePath('.')).href}`;
  await run('npm', [
    'install',
    '--prefer-offline',
    SOURCE === 'git' ? gitUrl : await packTarball(),
  ]);
});
afterAll(() => rmSync(folder, { recursive: true, force: true }));

test('brings in no React Native and no build tools', () => {
  const { packages } = JSON.parse(readFileSync(join(folder, 'package-lock.json'), 'utf8'));
  const unwanted =
    /node_modules\/(react|expo|metro|vite|esbuild|typescript|tsx|jest|@babel|@relief)/;
  expect(Object.keys(packages)).toContain('node_modules/fastify');
  expect(Object.keys(packages).filter((path) => unwanted.test(path))).toEqual([]);
});

test('takes a request, finds a town and serves the web app', async () => {
  const server = await serve();
  const citizen = await signUp(server.url);
  const { id } = await citizen.askForHelp();
  await expect.poll(() => citizen.must('GET', '/api/map')).toMatchObject({ markers: [{ id }] });
  expect(await citizen.must('GET', '/geocode?address=Houston')).not.toHaveLength(0);

  const [script] = /\/assets\/[^"]+\.js/.exec(await citizen.must('GET', '/'))!;
  expect((await citizen.get(script)).headers.get('content-encoding')).toMatch(/br|gzip/);
  expect((await server.stop()).exitCode).toBe(0);
});

test('serves HTTPS from certificate files', async () => {
  const subject = ['-subj', '/CN=localhost', '-addext', 'subjectAltName=IP:127.0.0.1'];
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  await run('openssl', [
    'req',
    '-x509',
    '-newkey',
    'rsa:2048',
    '-nodes',
    '-out',
    cert,
    '-keyout',
    key,
    ...subject,
  ]);

  const { url } = await serve('--tls-cert', cert, '--tls-key', key);
  const reply = await new Promise((resolve, reject) => {
    get(`${url}/health`, { ca: readFileSync(cert) }, resolve).on('error', reject);
  });
  expect(reply).toMatchObject({
    statusCode: 200,
    headers: { 'strict-transport-security': expect.any(String) },
  });
});
