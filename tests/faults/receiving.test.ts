import type { LiveMap } from '@relief/client/map/live-map';
import { mapQuery } from '@relief/client/map/map-query';
import { CAPS, DAY, MINUTE, PERIODS, SECOND } from '@relief/domain/limits';
import { ALL_MAPS_CHANNEL, userChannel } from '@relief/domain/live/channels';
import { getMapRoute } from '@relief/domain/map/routes';
import { describe, expect, it } from 'vitest';

import { postRequest, setUpScene } from './support/scene';
import { HOUSTON, MAP_VIEW, type UserDevice } from './support/user-device';

const scene = setUpScene();

const idsOn = (map: LiveMap) => map.store.getState().markers.map(({ id }) => id);
const callsTo = (device: UserDevice, start: string) =>
  device.link.calls.filter(({ path }) => path.startsWith(start));

/** The map and the feed trail a write by a moment. */
async function postToMap(): Promise<string> {
  const author = await scene.device('citizen');
  const id = await postRequest(author);
  await expect
    .poll(async () => JSON.stringify(await author.read(getMapRoute, { query: mapQuery(MAP_VIEW) })))
    .toContain(id);
  return id;
}

/** A viewer whose map has been seen to follow the socket. */
async function watchMap() {
  const viewer = await scene.device();
  const map = viewer.openMap();
  await viewer.settle();
  const id = await postToMap();
  await expect.poll(() => idsOn(map)).toContain(id);
  viewer.link.calls.length = 0;
  return { viewer, map };
}

describe('the live map', () => {
  it('shows a change that lands between loading and subscribing', async () => {
    const viewer = await scene.device();
    let id = '';
    viewer.link.forward = async (url, init) => {
      const response = await fetch(url, init);
      id ||= await postToMap();
      return response;
    };
    const map = viewer.openMap();
    await viewer.settle();
    await expect.poll(() => idsOn(map)).toContain(id);
    expect(callsTo(viewer, '/api/map')).toHaveLength(1);
  });

  it('polls from the same cursor once a socket that looks open stops answering', async () => {
    const { viewer, map } = await watchMap();
    viewer.link.sockets = 'silent';
    const id = await postToMap();
    for (let seconds = 0; seconds < 70; seconds += 5) await viewer.pass(5 * SECOND);
    expect(idsOn(map)).toContain(id);
    expect(callsTo(viewer, '/api/changes')[0].path).toContain('cursor=');
    expect(callsTo(viewer, '/api/map')).toEqual([]);
  });

  it('makes no calls and holds no socket while hidden, then catches up by cursor', async () => {
    const { viewer, map } = await watchMap();
    viewer.client.link.setVisible(false);
    const id = await postToMap();
    await viewer.pass(10 * MINUTE);
    await expect.poll(() => viewer.link.openSockets.size).toBe(0);
    viewer.client.link.setVisible(true);
    await expect.poll(() => idsOn(map)).toContain(id);
    expect(viewer.link.calls).toEqual([]);
  });

  it('opens offline with the saved map and its time, and is live again on reconnecting', async () => {
    const { viewer, map } = await watchMap();
    const { markers, updatedAt } = map.store.getState();
    viewer.close();
    await viewer.settle();
    viewer.link.cut();
    await viewer.restart();
    const reopened = viewer.openMap();
    await viewer.settle();
    expect(reopened.store.getState()).toMatchObject({ markers, updatedAt, isStale: true });

    const id = await postToMap();
    viewer.link.heal();
    viewer.client.noteNetworkChange(true);
    await expect.poll(() => idsOn(reopened)).toContain(id);
    expect(reopened.store.getState()).toMatchObject({ isStale: false, error: undefined });
  });

  it("shows a new status after the device's clock is set a day ahead under it", async () => {
    const { viewer, map } = await watchMap();
    viewer.clock.error = DAY + MINUTE;
    const { id } = await (await scene.server.user()).postStatus(HOUSTON);
    await viewer.pass(30 * SECOND);
    await expect.poll(() => idsOn(map)).toContain(id);
  });

  it('shares its channel with another listener, and neither misses a change', async () => {
    const { viewer, map } = await watchMap();
    const { cursor } = await viewer.read(getMapRoute);
    const earlier = await postToMap();
    const heard: string[] = [];
    viewer.client.feed.subscribe({
      channel: ALL_MAPS_CHANNEL,
      box: [-95.5, 29.7, -94, 29.8],
      cursor,
      onChanges: (changes) => heard.push(...changes.map(({ id }) => id)),
      onGap: () => heard.push('gap'),
    });
    const later = await postToMap();
    await expect.poll(() => [...new Set(heard)].sort()).toEqual([earlier, later].sort());
    await expect.poll(() => idsOn(map)).toEqual(expect.arrayContaining([earlier, later]));
  });

  it('keeps its counts true when there are too many markers to list', async () => {
    const point = { lat: HOUSTON.lat + 10, lng: HOUSTON.lng };
    const coordinator = await scene.server.user('coordinator');
    const post = (step: number) =>
      coordinator.askForHelp({
        ...point,
        lng: point.lng + step / 1000,
        onBehalfOf: { name: 'A caller' },
      });
    await Promise.all(Array.from({ length: CAPS.mapItems + 1 }, (_, step) => post(step)));
    const viewer = await scene.device();
    const map = viewer.openMap({ ...MAP_VIEW, box: [-100, 35, -90, 45], zoom: 4 });
    const total = async () => {
      await viewer.pass(SECOND);
      const { markers, clusters } = map.store.getState();
      return clusters.reduce((sum, { count }) => sum + count, markers.length);
    };
    const isClustered = async () => (await total()) && map.store.getState().clusters.length > 0;
    await expect.poll(isClustered).toBe(true);
    await expect.poll(total).toBe(CAPS.mapItems + 1);
    await post(0);
    await expect.poll(total).toBe(CAPS.mapItems + 2);
  });
});

describe('the feed', () => {
  it.each(['working', 'refused'])(
    'reports a gap for a cursor from elsewhere, with sockets %s',
    async (sockets) => {
      const other = await scene.device();
      other.link.sockets = sockets;
      const heard: string[] = [];
      other.client.feed.subscribe({
        channel: ALL_MAPS_CHANNEL,
        cursor: 'elsewhere.1',
        onChanges: (changes) => heard.push(...changes.map(({ id }) => id)),
        onGap: () => heard.push('gap'),
      });
      await expect.poll(() => heard).toEqual(['gap']);
      const id = await postToMap();
      if (sockets === 'refused') await other.pass(PERIODS.polling);
      await expect.poll(() => heard).toEqual(['gap', id]);
    },
  );

  it('sends the user to sign in when the socket refuses the token', async () => {
    const ana = await scene.device('citizen');
    await ana.expireToken();
    const channel = userChannel(ana.client.session.state.user.id);
    ana.client.feed.subscribe({ channel, onChanges: () => undefined, onGap: () => undefined });
    await expect.poll(() => ana.client.session.state.status).toBe('expired');
  });

  it('brings clients back spread out after a server restart, catching up by cursor', async () => {
    const watchers = await Promise.all(Array.from({ length: 40 }, () => scene.device()));
    const maps = watchers.map((watcher) => watcher.openMap());
    await Promise.all(watchers.map((watcher) => watcher.settle()));
    const before = await postToMap();
    await expect.poll(() => maps.every((map) => idsOn(map).includes(before))).toBe(true);

    await scene.server.restart();
    await expect.poll(() => watchers.every(({ link }) => link.openSockets.size === 0)).toBe(true);
    const missed = await postToMap();
    const returned = () => watchers.filter(({ link }) => link.socketsOpened > 1).length;
    const returnsEachSecond = [];
    for (let second = 0; second < 8; second++) {
      const earlier = returned();
      await Promise.all(watchers.map((watcher) => watcher.pass(SECOND)));
      returnsEachSecond.push(returned() - earlier);
    }
    expect(Math.max(...returnsEachSecond)).toBeLessThan(watchers.length * 0.6);
    await expect.poll(() => maps.every((map) => idsOn(map).includes(missed))).toBe(true);
    expect(watchers.flatMap((watcher) => callsTo(watcher, '/api/map'))).toHaveLength(40);
  });
});
