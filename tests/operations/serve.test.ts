import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { freePort } from '@relief/server/testing/free-port';
import { runCommand, startServerProcess } from '@relief/server/testing/server-process';
import { temporaryFolder } from '@relief/server/testing/temporary-folder';
import { requestBody, TestCaller } from '@relief/server/testing/test-caller';
import { TestSocket } from '@relief/server/testing/test-socket';
import { describe, expect, onTestFinished, test } from 'vitest';

import manifest from '../../package.json' with { type: 'json' };
import { signUp } from './sign-up';

async function serve(data: string, ...flags: string[]) {
  const server = await startServerProcess(['serve', '--data', data, ...flags]);
  onTestFinished(server.kill);
  return server;
}

async function failureOf(args: string[], env = {}): Promise<string> {
  const { exitCode, stderr } = await runCommand(args, { cwd: temporaryFolder(), env });
  const lines = stderr
    .trim()
    .split('\n')
    .filter((line) => !line.startsWith('{"level":"warn"'));
  expect({ exitCode, lines }).toEqual({ exitCode: 1, lines: [expect.any(String)] });
  return lines[0];
}

describe('one clear line', () => {
  test.each([
    [
      ['serve'],
      { RELIEF_PORT: 'eighty' },
      '--port (RELIEF_PORT): must be a number from 0 to 65535',
    ],
    [['serve', '--trust-proxy', 'true'], {}, '--trust-proxy (RELIEF_TRUST_PROXY): must list'],
    [
      ['serve', '--tls-cert', 'a.pem', '--tls-key', 'b.pem'],
      {},
      "no such file or directory, open 'a.pem'",
    ],
    [['restore', 'missing.backup'], {}, "no such file or directory, open 'missing.backup'"],
  ])('for %j with %j', async (args, env, message) => {
    expect(await failureOf(args, env)).toContain(message);
  });

  test('for a busy port', async () => {
    const { port } = new URL((await serve(temporaryFolder())).url);
    expect(await failureOf(['serve', '--port', port])).toContain(`port ${port} is already in use`);
  });

  test('for a folder that cannot be made', async () => {
    const file = join(temporaryFolder(), 'a-file');
    writeFileSync(file, '');
    const data = join(file, 'data');
    expect(await failureOf(['serve', '--data', data])).toContain(`cannot use the folder ${data}`);
  });

  test('for a database that is not there, without its password', async () => {
    const place = `localhost:${await freePort()}/relief`;
    const line = await failureOf(['serve', '--database-url', `postgres://ana:secret@${place}`]);
    expect(line).toContain(`cannot use the database at ${place}: connect ECONNREFUSED`);
    expect(line).not.toContain('secret');
  });
});

test('--version names the release', async () => {
  expect((await runCommand(['--version'])).stdout.trim()).toBe(manifest.version);
});

test('SIGTERM lets a call in progress finish, closes sockets and leaves one file', async () => {
  const data = temporaryFolder();
  const server = await serve(data);
  const citizen = await signUp(server.url);
  const socket = await TestSocket.open(citizen);
  const body = requestBody();

  const headers = {
    authorization: `Bearer ${citizen.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const call = request(`${server.url}/api/requests`, { method: 'POST', headers });
  await once(call, 'continue');
  const stopped = server.stop();
  await socket.closed;
  const [reply] = await once(call.end(JSON.stringify(body)), 'response');

  expect(reply.resume().statusCode).toBe(201);
  expect((await stopped).exitCode).toBe(0);
  expect(readdirSync(data).filter((name) => name.startsWith('reliefmap'))).toEqual([
    'reliefmap.sqlite',
  ]);
  const viewer = new TestCaller((await serve(data)).url);
  expect((await viewer.get(`/api/requests/${body.id}`)).status).toBe(200);
});

test('with a public address it prints a code, a phone link and the set-up link for it', async () => {
  const server = await serve(temporaryFolder(), '--public-url', 'https://relief.example/');
  await expect.poll(() => server.output()).toContain('https://relief.example/setup#');
  expect(server.output()).toContain('█');
  expect(server.output()).toContain('reliefmap://server?url=https%3A%2F%2Frelief.example');
});

test('backup runs beside the server, and restore overwrites only on a clear yes', async () => {
  const [data, file] = [temporaryFolder(), join(temporaryFolder(), 'relief.backup')];
  const server = await serve(data);
  await (await signUp(server.url)).askForHelp();
  expect((await runCommand(['backup', file, '--data', data])).exitCode).toBe(0);
  await server.kill();

  const restore = ['restore', file, '--data', data];
  expect(await failureOf(restore, { RELIEF_OVERWRITE: 'no' })).toContain('already holds data');
  const { exitCode, stdout } = await runCommand([...restore, '--overwrite']);
  expect(exitCode).toBe(0);
  expect(stdout).toContain('Later passwords, rights and sign-outs were kept');
});
