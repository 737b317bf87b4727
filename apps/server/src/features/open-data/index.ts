import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { WORLD } from '@relief/domain/geo/box';
import { SECOND } from '@relief/domain/limits';
import type { Marker, MarkerType } from '@relief/domain/live/change';
import { getOpenDataRoute } from '@relief/domain/open-data/routes';
import { PLACE_STATES } from '@relief/domain/places/place';
import { LIVE_STATES } from '@relief/domain/requests/vocabulary';
import Negotiator from 'negotiator';

import { chunks } from '../../db/chunks';
import type { Feature } from '../../feature';
import type { MapIndex } from '../../live/map-index/map-index';
import { BoxRegion } from '../../live/map-index/region';

const FRESH_SECONDS = 30;

/** A piece holds up to 256 markers. */
const PIECES_PER_TURN = 10;

/** At its usual quality, brotli would take minutes over a large file. */
const QUICK_BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } };
const COMPRESSORS = {
  br: (bytes: Buffer) => promisify(brotliCompress)(bytes, QUICK_BROTLI),
  gzip: (bytes: Buffer) => promisify(gzip)(bytes),
};
type Encoding = keyof typeof COMPRESSORS;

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

/** Compressed once: doing so for each download would take the threads that check passwords. */
function newEdition(mapIndex: MapIndex, madeAt: number) {
  const plain = buildCollection(mapIndex);
  const compressed: Partial<Record<Encoding, Promise<Buffer>>> = {};
  const bytesIn = (encoding: Encoding | undefined) =>
    encoding ? (compressed[encoding] ??= plain.then(COMPRESSORS[encoding])) : plain;
  return { madeAt, bytesIn };
}

export const openData: Feature = {
  routes(router, { mapIndex, clock }) {
    let edition: ReturnType<typeof newEdition> | undefined;
    router.handle(getOpenDataRoute, async ({ reply }) => {
      const now = clock();
      // After the clock is set back, the edition's age is unknown.
      if (!edition || now < edition.madeAt || now - edition.madeAt >= FRESH_SECONDS * SECOND) {
        edition = newEdition(mapIndex, now);
      }
      const age = Math.floor((now - edition.madeAt) / SECOND);
      const encoding = new Negotiator(reply.request).encoding(Object.keys(COMPRESSORS));
      const content = await edition.bytesIn(encoding as Encoding | undefined);
      if (encoding) reply.header('content-encoding', encoding);
      return reply
        .type('application/geo+json')
        .header('cache-control', `public, max-age=${FRESH_SECONDS - age}`)
        .header('vary', 'accept-encoding')
        .header('access-control-allow-origin', '*')
        .send(content);
    });
  },
};
