import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';

import { expect, onTestFinished, test, vi } from 'vitest';

import type { SettingsInput } from '../settings';
import { requestBody, statusBody, TestCaller } from '../testing/test-caller';
import type { TestServer } from '../testing/test-server';
import { TEST_PASSWORD } from '../testing/test-users';
import { testServer } from '../testing/use-test-server';
import { LARGEST_BODY_BYTES } from './http-options';
import { RATE_LIMITS } from './rate-limits';

const GUESSES = RATE_LIMITS.wrongPasswordsByName;

const limitedServer = (settings?: SettingsInput) => testServer({ rateLimits: 'on', ...settings });

/** Sends `count` calls, 25 at a time, and counts the replies by status. */
async function tally(count: number, call: (index: number) => Promise<{ status: number }>) {
  const statuses: Record<number, number> = {};
  let next = 0;
  const sender = async () => {
    while (next < count) {
      const { status } = await call(next++);
      statuses[status] = (statuses[status] ?? 0) + 1;
    }
  };
  await Promise.all(Array.from({ length: 25 }, sender));
  return statuses;
}

async function signIn(server: TestServer, name: string, password: string, from = '192.0.2.1') {
  const reply = await fetch(`${server.url}/api/sessions`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': from },
    body: JSON.stringify({ name, password }),
  });
  await reply.arrayBuffer();
  return reply;
}

test(
  '500 people behind one address can sign up and ask for help',
  { timeout: 180_000 },
  async () => {
    const server = await limitedServer();
    const replies = await tally(500, async (index) => {
      const account = { name: `Person ${index}`, password: TEST_PASSWORD, userType: 'citizen' };
      const { token } = await server.viewer.must('POST', '/api/accounts', account);
      return new TestCaller(server.url, token).post('/api/requests', requestBody());
    });
    expect(replies).toEqual({ 201: 500 });
  },
);

test('an outbox of 200 gets through, and a flood is told when to come back', async () => {
  const server = await limitedServer();
  const [sender, neighbour] = [await server.user(), await server.user()];
  expect(await tally(200, () => sender.post('/api/statuses', statusBody()))).toEqual({ 201: 200 });

  await tally(RATE_LIMITS.writesByAccount.max - 200, () => sender.post('/api/statuses', {}));
  const refused = await sender.post('/api/statuses', statusBody());
  expect(refused).toMatchObject({ status: 429, body: { error: { code: 'rate_limited' } } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await sender.get('/api/me')).status).toBe(200);
  expect((await neighbour.post('/api/statuses', statusBody())).status).toBe(201);
});

test('sign-ups from one address have a limit', async () => {
  const { viewer } = await limitedServer();
  const { max } = RATE_LIMITS.signUpsByAddress;
  expect(await tally(max + 1, () => viewer.post('/api/accounts', {}))).toEqual({
    400: max,
    429: 1,
  });
});

test("a stranger's guesses are cut off without locking out the owner", async () => {
  const server = await limitedServer({ trustProxy: 'loopback' });
  const owner = await server.user();
  const spellings = [owner.name, ` ${owner.name.toUpperCase()}`];
  const guesses = await tally(GUESSES.max + 5, (n) => signIn(server, spellings[n % 2], 'guess'));
  expect(guesses).toEqual({ 401: GUESSES.max, 429: 5 });

  expect((await signIn(server, owner.name, TEST_PASSWORD, '192.0.2.2')).status).toBe(200);
  expect((await owner.post('/api/requests', requestBody())).status).toBe(201);
  expect(
    (await owner.post('/api/me/recovery-code', { password: TEST_PASSWORD })).status,
  ).toBeLessThan(300);

  vi.setSystemTime(Date.now() + GUESSES.timeWindow);
  onTestFinished(() => void vi.useRealTimers());
  expect((await signIn(server, owner.name, TEST_PASSWORD)).status).toBe(200);
});

test('right passwords are not counted, however many arrive at once', async () => {
  const server = await limitedServer();
  const { name } = await server.user();
  expect(await tally(30, () => signIn(server, name, TEST_PASSWORD))).toEqual({ 200: 30 });
});

test('sign-ins left unread on a dropped connection do not hold up the next one', async () => {
  const server = await limitedServer();
  const { name } = await server.user();
  const body = JSON.stringify({ name, password: 'guess' });
  const head = `POST /api/sessions HTTP/1.1\r\nhost: relief\r\ncontent-type: application/json`;
  const { port, hostname } = new URL(server.url);
  const socket = connect(Number(port), hostname);
  socket.write(`${head}\r\ncontent-length: ${body.length}\r\n\r\n${body}`.repeat(5));
  await once(socket, 'data');
  socket.destroy();

  expect((await signIn(server, name, TEST_PASSWORD)).status).toBe(200);
});

test('a borrowed token cannot be used to guess its password', async () => {
  const user = await (await limitedServer()).user();
  const guess = () => user.delete('/api/me', { password: 'guess', name: randomUUID() });
  expect(await tally(GUESSES.max + 1, guess)).toEqual({ 403: GUESSES.max, 429: 1 });
});

test.each([
  ['a forwarded address is not believed by default', 'on', 1],
  ['the limits can be lifted', 'off', undefined],
] as const)('%s', async (_, rateLimits, refused) => {
  const server = await testServer({ rateLimits });
  const replies = await tally(GUESSES.max + 1, (n) =>
    signIn(server, 'ana', 'guess', `192.0.2.${n}`),
  );
  expect(replies[429]).toBe(refused);
});

test('a body past the limit is refused', async () => {
  const user = await (await limitedServer()).user();
  const description = 'x'.repeat(LARGEST_BODY_BYTES);
  expect((await user.post('/api/requests', requestBody({ description }))).status).toBe(413);
});
