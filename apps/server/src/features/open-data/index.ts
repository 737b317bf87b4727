import { setImmediate } from 'node:timers/promises';

import { WORLD } from '@relief/domain/geo/box';
import { SECOND } from '@relief/domain/limits';
import type { Marker, MarkerType } from '@relief/domain/live/change';
import { getOpenDataRoute } from '@relief/domain/open-data/routes';
import { PLACE_STATES } from '@relief/domain/places/place';
import { LIVE_STATES } from '@relief/domain/requests/vocabulary';

import { chunks } from '../../db/chunks';
import type { Feature } from '../../feature';
import type { MapIndex } from '../../live/map-index/map-index';
import { BoxRegion } from '../../live/map-index/region';

const FRESH_SECONDS = 30;

/** A piece holds up to 256 markers. */
const PIECES_PER_TURN = 10;

function toFeature(marker: Marker) {
  const { type, id, state, category, urgency, headcount, kind, name } = marker;
  const waitingSince = type === 'request' ? (marker.since ?? marker.at) : undefined;
  const times = { waiting_since: waitingSince, updated_at: marker.at };
  return {
    type: 'Feature',
    id,
    geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] },
    properties: {
      type,
      state,
      category,
      urgency,
      headcount,
      event_id: marker.eventId,
      kind,
      name,
      ...times,
    },
  };
}

/** From the map's own markers, which hold nothing private. Other calls run between its parts. */
async function buildCollection(mapIndex: MapIndex): Promise<Buffer> {
  const listed = (type: MarkerType, states: readonly string[]) =>
    mapIndex.select({ type: [type] }, states).list(new BoxRegion(WORLD), mapIndex.now(), Infinity);
  // As text, since the index's bytes change between turns.
  const pieces = [listed('request', LIVE_STATES), listed('place', PLACE_STATES)]
    .flatMap((some) => some ?? [])
    .map((bytes) => bytes.toString());
  const parts = [Buffer.from('{"type":"FeatureCollection","features":[')];
  for (const chunk of chunks(pieces, PIECES_PER_TURN)) {
    const markers = JSON.parse(`[${chunk.join()}]`) as Marker[];
    const features = markers.map((marker) => JSON.stringify(toFeature(marker)));
    parts.push(Buffer.from((parts.length > 1 ? ',' : '') + features.join(',')));
    await setImmediate();
  }
  return Buffer.concat([...parts, Buffer.from(']}')]);
}

export const openData: Feature = {
  routes(router, { mapIndex, clock }) {
    let cached: { madeAt: number; content: Promise<Buffer> } | undefined;
    router.handle(getOpenDataRoute, async ({ reply }) => {
      if (!cached || clock() - cached.madeAt >= FRESH_SECONDS * SECOND) {
        cached = { madeAt: clock(), content: buildCollection(mapIndex) };
      }
      const age = Math.floor((clock() - cached.madeAt) / SECOND);
      return reply
        .type('application/geo+json')
        .header('cache-control', `public, max-age=${FRESH_SECONDS - age}`)
        .header('access-control-allow-origin', '*')
        .send(await cached.content);
    });
  },
};
