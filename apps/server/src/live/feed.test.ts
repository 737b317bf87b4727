import { DAY, HOUR } from '@relief/domain/limits';
import { describe, expect, it, vi } from 'vitest';

import { writeMeta } from '../db/meta';
import { seedRequests } from '../testing/seed-requests';
import type { TestServer } from '../testing/test-server';
import { TestSocket } from '../testing/test-socket';
import { testServer } from '../testing/use-test-server';

const poll = (caller, query: string) => caller.get(`/api/changes?${query}`);

async function presentCursor(server: TestServer): Promise<string> {
  await server.settle();
  return (await poll(server.viewer, 'channel=map:all')).body.cursor;
}

describe('polling', () => {
  it('pages through a backlog in order, as the socket does from the same cursor', async () => {
    const server = await testServer();
    const start = await presentCursor(server);
    const ids = await seedRequests(server, 2300);
    await server.restart();

    const polled = [];
    let page = { cursor: start, more: true, changes: [] };
    while (page.more) {
      page = (await poll(server.viewer, `channel=map:all&cursor=${page.cursor}`)).body;
      expect(page.changes.length).toBeLessThanOrEqual(1000);
      polled.push(...page.changes);
    }
    expect(polled.map(({ id }) => id)).toEqual(ids);

    const socket = await TestSocket.open(server.viewer);
    await socket.subscribe('map:all', { cursor: start });
    await socket.ping();
    expect([socket.changes, socket.cursor]).toEqual([polled, page.cursor]);
  });

  it('moves the cursor past what is out of view without sending it', async () => {
    const server = await testServer();
    const cursor = await presentCursor(server);
    await seedRequests(server, 20);
    const end = await presentCursor(server);
    const { body } = await poll(server.viewer, `channel=map:all&cursor=${cursor}&bbox=0,0,1,1`);
    expect(body).toEqual({ cursor: end, changes: [], more: false });
  });

  it("gives a user's channel to that user alone, and keeps it off the map channels", async () => {
    const server = await testServer();
    const [owner, responder] = [await server.user(), await server.user('responder')];
    const cursor = await presentCursor(server);
    const { id } = await owner.askForHelp();
    await responder.must('POST', `/api/requests/${id}/claim`);
    await server.settle();

    const own = `channel=user:${owner.id}&cursor=${cursor}`;
    expect((await poll(owner, own)).body.changes).toMatchObject([{ type: 'notification' }]);
    expect((await poll(responder, own)).status).toBe(403);
    expect((await poll(server.viewer, own)).status).toBe(401);
    const { body } = await poll(server.viewer, `channel=map:all&cursor=${cursor}`);
    expect(body.changes).toMatchObject([{ type: 'request', state: 'claimed' }]);
  });

  it('resets a cursor that is foreign, malformed, from the future or pruned', async () => {
    const server = await testServer();
    const old = await presentCursor(server);
    await (await server.user()).postStatus();
    const seen = await presentCursor(server);
    await server.advance(DAY + HOUR);
    await server.restart();

    for (const cursor of [await presentCursor(await testServer()), 'x', `${seen}000`, old]) {
      const { status, body } = await poll(server.viewer, `channel=map:all&cursor=${cursor}`);
      expect([status, body.error.code]).toEqual([409, 'reset']);
    }
    const { id } = await (await server.user()).postStatus();
    await server.settle();
    const { body } = await poll(server.viewer, `channel=map:all&cursor=${seen}`);
    expect(body.changes).toMatchObject([{ id }]);
  });
});

describe('the feed', () => {
  it('starts afresh when the database is replaced under it', async () => {
    const server = await testServer();
    await (await server.user()).askForHelp();
    const cursor = await presentCursor(server);
    const socket = await TestSocket.open(server.viewer);
    await server.services.database.write(async (tx) => {
      await tx.db.deleteFrom('requests').execute();
      await writeMeta(tx.db, 'epoch', 'restored');
    });
    expect(await socket.closed).toBe(1013);
    await server.settle();
    expect((await server.viewer.must('GET', '/api/map')).markers).toEqual([]);
    expect((await poll(server.viewer, `channel=map:all&cursor=${cursor}`)).status).toBe(409);
  });

  it('drops a reader that has stopped reading, and goes on serving the others', async () => {
    const server = await testServer();
    const [slow, brisk] = [
      await TestSocket.open(server.viewer),
      await TestSocket.open(server.viewer),
    ];
    for (const socket of [slow, brisk]) await socket.subscribe('map:all');
    // Stands in for a stalled link: loopback would buffer many megabytes first.
    const [slowEnd] = server.app.websocketServer.clients;
    vi.spyOn(slowEnd, 'bufferedAmount', 'get').mockReturnValue(2_000_000);

    const { id } = await (await server.user()).askForHelp();
    await brisk.change({ id });
    await slow.closed;
    const resumed = await TestSocket.open(server.viewer);
    await resumed.subscribe('map:all', { cursor: slow.cursor });
    expect(await resumed.change({ id })).toMatchObject({ state: 'open' });
  });
});
