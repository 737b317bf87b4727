import { mapQuery } from '@relief/client/map/map-query';
import { getMapRoute } from '@relief/domain/map/routes';
import { listMessagesRoute } from '@relief/domain/threads/routes';
import { expect } from 'vitest';

import type { Player } from './player';
import { storedRequests, storedStatuses } from './scene';
import { MAP_VIEW } from './user-device';

/** The history entry that each step leaves. */
const HISTORY_ACTIONS = {
  edit: 'edited',
  confirm: 'confirmed',
  cancel: 'cancelled',
  fulfil: 'fulfilled',
  release: 'released',
};

/** All that the server holds, read by each request's owner. */
export async function readServer(players: Player[]) {
  const requests = [];
  const posts: { text: string; receivedAt: string; current?: boolean }[] = [];
  for (const player of players) {
    for (const request of await storedRequests(player)) {
      const { messages } = await player.read(listMessagesRoute, { params: { id: request.id } });
      requests.push(request);
      posts.push({ text: request.description, receivedAt: request.createdAt });
      posts.push(...messages.map(({ body, sentAt }) => ({ text: body, receivedAt: sentAt })));
    }
    for (const { note, createdAt, current } of await storedStatuses(player)) {
      posts.push({ text: note, receivedAt: createdAt, current });
    }
  }
  return { requests, posts };
}
type Stored = Awaited<ReturnType<typeof readServer>>;

const sentBy = (player: Player) => player.saved.filter(({ id }) => !player.isStuck(id));
const isPost = ({ kind }) => ['request', 'status', 'message'].includes(kind);

export function expectStoredOnceOrRefused(players: Player[], { requests, posts }: Stored): void {
  for (const player of players) {
    for (const { id, text } of player.saved.filter(isPost)) {
      const copies = posts.filter((post) => post.text === text).length;
      // A late copy of a refused post can still get in, as when the cap has freed a place.
      expect(player.isStuck(id) ? [0, 1] : [1], `copies of a post`).toContain(copies);
    }
  }
  for (const request of requests) {
    for (const [kind, action] of Object.entries(HISTORY_ACTIONS)) {
      const isThisStep = (item) => item.kind === kind && item.requestId === request.id;
      const applied = request.history.filter((entry) => entry.action === action).length;
      const sent = players.flatMap(sentBy).filter(isThisStep).length;
      expect(applied, `copies of a step (${kind})`).toBe(sent);
    }
  }
}

export function expectOrderKept(players: Player[], { requests, posts }: Stored): void {
  const stored = (text: string) => posts.find((post) => post.text === text);
  for (const sent of players.map(sentBy)) {
    const times = sent.filter(isPost).map(({ text }) => stored(text).receivedAt);
    expect(times, 'order of arrival').toEqual(times.toSorted());

    const lastStatus = sent.findLast(({ kind }) => kind === 'status');
    if (lastStatus) expect(stored(lastStatus.text).current, 'last status is current').toBe(true);
    for (const { id, privateDetails } of requests) {
      const lastEdit = sent.findLast(({ kind, requestId }) => kind === 'edit' && requestId === id);
      if (lastEdit) expect(privateDetails, 'last edit stands').toBe(lastEdit.text);
    }
  }
}

export function expectOneResponderEach(players: Player[], { requests }: Stored): void {
  for (const { id, history } of requests) {
    const claims = history.filter(({ action }) => action === 'claimed');
    for (const { fromState } of claims) expect(fromState, 'claimed from').toBe('open');
    for (const [index, entry] of history.slice(1).entries()) {
      expect(entry.fromState, 'history is a chain').toBe(history[index].toState);
    }
    const granted = players.flatMap((player) => {
      const own = player.claims.filter(({ requestId }) => requestId === id);
      return [...new Set(own.map(({ claimId }) => claimId))];
    });
    expect(new Set(granted).size, 'holders of one claim').toBe(granted.length);
    expect(granted.length, 'claims granted').toBeLessThanOrEqual(claims.length);
  }
}

/** The map trails a write, so this is tried until it holds. */
export async function expectSameMaps(players: Player[], { requests }: Stored): Promise<void> {
  const byId = (markers) => Object.fromEntries(markers.map((marker) => [marker.id, marker]));
  const server = byId((await players[0].read(getMapRoute, { query: mapQuery(MAP_VIEW) })).markers);
  for (const { id, state } of requests) {
    expect(server[id]?.state ?? 'cancelled', "the server's map").toBe(state);
  }
  for (const { map } of players) {
    expect(byId(map.store.getState().markers), "a client's map").toEqual(server);
  }
}
