import { randomUUID } from 'node:crypto';

import { DAY, HOUR } from '@relief/domain/limits';
import { describe, expect, it } from 'vitest';

import { TestSocket } from '../testing/test-socket';
import { TEST_PASSWORD } from '../testing/test-users';
import { testServer } from '../testing/use-test-server';
import { SOCKET_LIMITS } from './limits';

const SPRINGFIELD = [-90, 39, -89, 40];
const HOUSTON = { lat: 29.76, lng: -95.37 };

const idsOf = (socket: TestSocket) => socket.changes.map(({ id }) => id);

async function follow(caller, channel = 'map:all', options = {}) {
  const socket = await TestSocket.open(caller);
  expect(await socket.subscribe(channel, options)).toMatchObject({ op: 'subscribed', channel });
  return socket;
}

describe('map channels', () => {
  it('show a viewer a request and its claim, at the public point and without text', async () => {
    const server = await testServer();
    const socket = await follow(server.viewer);
    const { id } = await (await server.user()).askForHelp({ address: '12 Oak St' });
    expect(await socket.change({ id })).toMatchObject({
      type: 'request',
      state: 'open',
      lat: 39.801,
      lng: -89.654,
      userType: 'citizen',
      category: 'water',
      urgency: 'high',
      version: 1,
    });
    await (await server.user('responder')).must('POST', `/api/requests/${id}/claim`);
    await socket.change({ id, state: 'claimed', version: 2 });
    expect(JSON.stringify(socket.frames)).not.toMatch(/39\.8012|Oak|drinking/);
  });

  it("carry their own event's posts, and every responder", async () => {
    const server = await testServer();
    const event = { id: randomUUID(), name: 'Flood', kind: 'flood', bbox: SPRINGFIELD };
    await (await server.user('coordinator')).must('POST', '/api/events', event);
    const tagged = await follow(server.viewer, `map:${event.id}`);
    const untagged = await follow(server.viewer, 'map:none');
    const [citizen, responder] = [await server.user(), await server.user('responder')];
    const inside = await citizen.askForHelp();
    const outside = await citizen.askForHelp(HOUSTON);
    await responder.goOnDuty();

    for (const socket of [tagged, untagged]) await socket.change({ id: responder.id });
    expect(idsOf(tagged)).toEqual([inside.id, responder.id]);
    expect(idsOf(untagged)).toEqual([outside.id, responder.id]);
  });

  it('send a viewport what happens in it, including a marker that leaves', async () => {
    const server = await testServer();
    const socket = await follow(server.viewer, 'map:all', { bbox: SPRINGFIELD });
    const [citizen, responder] = [await server.user(), await server.user('responder')];
    await citizen.askForHelp(HOUSTON);
    await responder.goOnDuty();
    await socket.change({ id: responder.id });
    await responder.goOnDuty(HOUSTON);
    await socket.change({ id: responder.id, ...HOUSTON });
    expect(idsOf(socket)).toEqual([responder.id, responder.id]);
  });

  it('stop after an unsubscribe', async () => {
    const server = await testServer();
    const [leaver, stayer] = [await follow(server.viewer), await follow(server.viewer)];
    leaver.send({ op: 'unsubscribe', channel: 'map:all' });
    await leaver.ping();
    await stayer.change({ id: (await (await server.user()).askForHelp()).id });
    await leaver.ping();
    expect(leaver.changes).toEqual([]);
  });
});

describe('a cursor', () => {
  it('leaves no gap and no repeat between a map read and a subscription, under writes', async () => {
    const server = await testServer();
    const coordinator = await server.user('coordinator');
    const created: string[] = [];
    let isWriting = true;
    const writers = Array.from({ length: 3 }, async () => {
      while (isWriting && created.length < 450) {
        created.push((await coordinator.askForHelp({ onBehalfOf: { name: 'Ann' } })).id);
      }
    });
    const readers = [];
    for (let count = 0; count < 15; count++) {
      await coordinator.get('/health');
      const { cursor, markers } = await server.viewer.must('GET', '/api/map');
      readers.push({ markers, socket: await follow(server.viewer, 'map:all', { cursor }) });
    }
    isWriting = false;
    await Promise.all(writers);

    for (const { markers, socket } of readers) {
      await socket.until(() => markers.length + socket.changes.length >= created.length);
      const seen: string[] = [...markers.map(({ id }) => id), ...idsOf(socket)];
      expect(seen.sort()).toEqual(created.sort());
    }
  });

  it('catches up after a restart with the last change of each record in view', async () => {
    const server = await testServer();
    const first = await follow(server.viewer);
    const [citizen, responder] = [await server.user(), await server.user('responder')];
    await server.restart();
    await first.closed;
    await citizen.askForHelp(HOUSTON);
    for (const status of ['available', 'busy', 'en_route']) await responder.goOnDuty({ status });
    await server.restart();

    const second = await follow(server.viewer, 'map:all', {
      cursor: first.cursor,
      bbox: SPRINGFIELD,
    });
    await second.ping();
    expect(second.changes).toMatchObject([{ id: responder.id, state: 'en_route' }]);
  });

  it('gets a reset once what followed it has been pruned', async () => {
    const server = await testServer();
    const { cursor } = await server.viewer.must('GET', '/api/map');
    await (await server.user()).postStatus();
    await server.settle();
    await server.advance(DAY + HOUR);
    const socket = await TestSocket.open(server.viewer);
    socket.send({ op: 'subscribe', channel: 'map:all', cursor });
    await socket.ping();
    expect(socket.frames).toEqual([{ op: 'reset', channel: 'map:all' }, { op: 'pong' }]);
  });
});

describe('private channels', () => {
  async function claimedRequest() {
    const server = await testServer();
    const [owner, responder] = [await server.user(), await server.user('responder')];
    const { id } = await owner.askForHelp();
    await responder.must('POST', `/api/requests/${id}/claim`);
    await server.settle();
    const say = () =>
      owner.must('POST', `/api/requests/${id}/messages`, { id: randomUUID(), body: 'Back door' });
    return { server, owner, responder, id, channel: `request:${id}`, say };
  }

  it('are refused to viewers and strangers', async () => {
    const { server, owner, channel } = await claimedRequest();
    const viewer = await TestSocket.open(server.viewer);
    const stranger = await TestSocket.open(await server.user());
    for (const name of [channel, `user:${owner.id}`]) {
      expect(await viewer.subscribe(name)).toMatchObject({ op: 'error', code: 'unauthorized' });
      expect(await stranger.subscribe(name)).toMatchObject({ op: 'error', code: 'forbidden' });
    }
    for (const name of ['access', 'map:*', 'map:', 'user:\0', 'other:1']) {
      expect(await stranger.subscribe(name)).toMatchObject({ op: 'error', code: 'invalid' });
    }
  });

  it("carry a request's own changes beside its messages, live and from a cursor", async () => {
    const { server, owner, responder, id, channel, say } = await claimedRequest();
    const live = await follow(owner, channel);
    const { cursor } = live;
    await responder.postStatus({ id });
    await owner.askForHelp();
    await responder.must('POST', `/api/requests/${id}/en-route`);
    const message = await say();
    await live.change({ id: message.id });
    await live.change({ id, state: 'en_route' });
    await server.restart();

    const late = await follow(owner, channel, { cursor });
    await late.ping();
    for (const { changes } of [live, late]) {
      const kinds = new Set(changes.map((change) => `${change.type} ${change.id}`));
      expect(kinds).toEqual(new Set([`request ${id}`, `message ${message.id}`]));
    }
  });

  it('give a former responder nothing new', async () => {
    const { owner, responder, id, channel, say } = await claimedRequest();
    const socket = await follow(responder, channel);
    const before = await say();
    await socket.change({ type: 'message', id: before.id });
    await owner.must('POST', `/api/requests/${id}/release`);
    const after = await say();
    await socket.until(() => socket.frames.some(({ code }) => code === 'forbidden'));
    await socket.ping();
    expect(idsOf(socket)).not.toContain(after.id);
  });

  it('end with the account', async () => {
    const { owner } = await claimedRequest();
    const socket = await follow(owner, `user:${owner.id}`);
    await owner.must('DELETE', '/api/me', { password: TEST_PASSWORD });
    expect(await socket.closed).toBe(1008);
    expect(socket.frames).toContainEqual({ op: 'error', code: 'unauthorized' });
  });
});

describe('a socket', () => {
  it('answers a bad token and bad frames with errors, in order, and stays open', async () => {
    const server = await testServer();
    const socket = await TestSocket.open({ url: server.url, token: 'wrong' });
    socket.socket.send('{"op":');
    socket.send({ op: 'subscribe', channel: 'map:all', bbox: [0, 50, 1, 40] });
    await socket.ping();
    expect(socket.frames.map(({ op, code }) => code ?? op)).toEqual([
      'unauthorized',
      'invalid',
      'invalid',
      'pong',
    ]);
  });

  it('is closed for a frame that is too large', async () => {
    const socket = await TestSocket.open((await testServer()).viewer);
    socket.send({ op: 'auth', token: 'x'.repeat(5000) });
    expect(await socket.closed).toBe(1009);
  });

  it('is held to its limits of subscriptions and frames', async () => {
    const socket = await TestSocket.open((await testServer({ rateLimits: 'on' })).viewer);
    const subscribe = () => socket.subscribe(`map:${randomUUID()}`);
    await Promise.all(Array.from({ length: SOCKET_LIMITS.subscriptions }, subscribe));
    expect(await subscribe()).toMatchObject({ op: 'error', code: 'rate_limited' });
    for (let sent = 0; sent < 3 * SOCKET_LIMITS.framesPerWindow; sent++)
      socket.send({ op: 'ping' });
    expect(await socket.closed).toBe(1008);
  });

  it('has no such limits when they are switched off', async () => {
    const socket = await TestSocket.open((await testServer()).viewer);
    for (let sent = 0; sent < 500; sent++)
      socket.send({ op: 'subscribe', channel: `map:${randomUUID()}` });
    await socket.ping();
    expect(socket.frames.filter(({ op }) => op === 'subscribed')).toHaveLength(500);
  });
});
