import { MINUTE } from '@relief/domain/limits';
import { getChangesRoute } from '@relief/domain/map/routes';

import type { Feature } from '../feature';
import type { Router } from '../http/router';
import { sendJson } from '../http/send-json';
import type { Services } from '../services';
import { channelAccess } from './channel-access';
import { feedIndex } from './index-feed';
import { toJsonArray } from './logged-change';
import { serveSockets } from './sockets';

const SWEEP_MS = 10 * MINUTE;

/** Serves the socket and its polling twin, loads the map index and starts following the feed. */
export async function startLive(router: Router, services: Services, features: readonly Feature[]) {
  const { database, feed, mapIndex, markerSources, log } = services;
  const channels = features.flatMap((feature) => feature.channel ?? []);
  const requireChannel = channelAccess(database.read, channels);

  router.handle(getChangesRoute, async ({ user, query: { channel, cursor, bbox }, reply }) => {
    const after = cursor ? await feed.positionOf(cursor) : feed.position;
    // Access is checked after the end is fixed, so nothing newer than the check is sent.
    const end = feed.position;
    await requireChannel(user, channel);
    const { changes, through } = await feed.read({ channel, box: bbox }, after, end);
    const next = feed.cursorAt(through);
    return sendJson(
      reply,
      `{"cursor":"${next}","changes":${toJsonArray(changes)},"more":${through < end}}`,
    );
  });

  feed.listen(feedIndex(mapIndex, database.read, markerSources));
  await serveSockets(router.app, services, requireChannel);
  await feed.start((error) => log.error({ err: error }, 'change feed paused'));

  const sweep = setInterval(() => mapIndex.dropAged(), SWEEP_MS);
  router.app.addHook('onClose', () => {
    clearInterval(sweep);
    return feed.stop();
  });
}
