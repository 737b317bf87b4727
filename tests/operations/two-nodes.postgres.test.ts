import { createPostgresDatabase } from '@relief/server/testing/postgres-cluster';
import { startServerProcess } from '@relief/server/testing/server-process';
import { temporaryFolder } from '@relief/server/testing/temporary-folder';
import { requestBody, TestCaller } from '@relief/server/testing/test-caller';
import { TestSocket } from '@relief/server/testing/test-socket';
import { signUp } from '@relief/server/testing/test-users';
import { describe, expect, it, onTestFinished } from 'vitest';

/** Both start at once on an empty database, so they also race to migrate it. */
async function startTwoNodes() {
  const database = await createPostgresDatabase(process.env.RELIEF_TEST_DATABASE_URL);
  const start = async () => {
    const args = ['serve', '--database-url', database, '--rate-limits', 'off'];
    const node = await startServerProcess(args, { cwd: temporaryFolder() });
    onTestFinished(node.kill);
    return node;
  };
  return Promise.all([start(), start()]);
}

async function signUpMany(url: string, count: number, userType?: string) {
  const users = [];
  while (users.length < count) users.push(await signUp(url, userType));
  return users;
}

async function follow(node, options = {}) {
  const socket = await TestSocket.open(node);
  expect(await socket.subscribe('map:all', options)).toMatchObject({ op: 'subscribed' });
  return socket;
}

const idsOf = (records) => records.map(({ id }) => id);

describe('two servers on one PostgreSQL', () => {
  it('give a claim race one winner, and both show it', async () => {
    const nodes = await startTwoNodes();
    const sockets = await Promise.all(nodes.map((node) => follow(node)));
    const { id } = await (await signUp(nodes[0].url)).askForHelp();
    const responders = await signUpMany(nodes[1].url, 50, 'responder');

    const replies = await Promise.all(
      responders.map(({ token }, number) =>
        new TestCaller(nodes[number % 2].url, token).post(`/api/requests/${id}/claim`),
      ),
    );
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(replies.filter(({ body }) => body.error?.code === 'already_claimed')).toHaveLength(49);
    for (const socket of sockets) await socket.change({ id, state: 'claimed', version: 2 });
  });

  it('end a socket on one when its token is revoked on the other', async () => {
    const [one, other] = await startTwoNodes();
    const citizen = await signUp(one.url);
    const socket = await TestSocket.open({ url: other.url, token: citizen.token });
    await socket.subscribe(`user:${citizen.id}`);
    await citizen.must('DELETE', '/api/sessions/current');
    expect(await socket.closed).toBe(1008);
  });

  it('give the same feed, with nothing lost or repeated when one is killed mid-stream', async () => {
    const [doomed, survivor] = await startTwoNodes();
    const citizens = await signUpMany(survivor.url, 40);
    const [interrupted, steady] = [await follow(doomed), await follow(survivor)];
    const posted: string[] = [];
    let resent = 0;

    // The last posts wait for the kill, so the stream runs both before and after it.
    const killed = interrupted.until(() => interrupted.changes.length >= 40).then(doomed.kill);
    const writing = citizens.map(async (citizen, number) => {
      const nearest = new TestCaller([doomed, survivor][number % 2].url, citizen.token);
      for (let count = 0; count < 10; count++) {
        if (count === 7) await killed;
        const body = requestBody();
        await nearest.must('POST', '/api/requests', body).catch(() => {
          resent += 1;
          return citizen.must('POST', '/api/requests', body);
        });
        posted.push(body.id);
      }
    });
    await interrupted.closed;
    const resumed = await follow(survivor, { cursor: interrupted.cursor });
    await Promise.all(writing);

    await steady.until(() => steady.changes.length >= 400);
    await resumed.until(() => interrupted.changes.length + resumed.changes.length >= 400);
    expect(resent).toBeGreaterThanOrEqual(60);
    expect(idsOf(steady.changes).sort()).toEqual(posted.sort());
    expect([...interrupted.changes, ...resumed.changes]).toEqual(steady.changes);
    const { markers } = await new TestCaller(survivor.url).must('GET', '/api/map');
    expect(idsOf(markers).sort()).toEqual(posted);
  });
});
