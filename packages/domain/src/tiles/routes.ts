import * as z from 'zod';

import { timestamp } from '../fields';
import { boxSchema } from '../geo/box';
import type { Route } from '../route';
import { streetMapSchema } from './streetMap';

export const OPEN_FREE_MAP_STYLE = 'https://tiles.openfreemap.org/styles/positron';

/** For larger files there is `reliefmap import tiles`. */
export const LARGEST_TILE_UPLOAD_BYTES = 500 * 1024 ** 2;

export const tileFileSchema = z.object({
  bbox: boxSchema,
  maxZoom: z.number(),
  bytes: z.number(),
  importedAt: timestamp,
});
export type TileFile = z.output<typeof tileFileSchema>;

export const tilesSchema = z.object({
  streets: streetMapSchema,
  /** The imported extract, whether or not it is in use. */
  file: tileFileSchema.nullable(),
});
export type Tiles = z.output<typeof tilesSchema>;

/** Its host goes into a security header, so the host may hold nothing but a plain name. */
const styleUrlField = z
  .string()
  .trim()
  .max(500)
  .pipe(z.url({ protocol: /^https?$/, hostname: /^[a-z0-9.-]+$/, error: 'tiles.invalidStyleUrl' }));

export const getTilesRoute = {
  method: 'GET',
  path: '/api/tiles',
  summary: 'Where the web map gets its streets',
  access: 'public',
  reply: tilesSchema,
} as const satisfies Route;

export const getTileFileRoute = {
  method: 'GET',
  path: '/tiles/streets.pmtiles',
  summary: 'The imported Protomaps extract, read with Range requests',
  access: 'public',
} as const satisfies Route;

export const chooseStyleRoute = {
  method: 'PUT',
  path: '/api/admin/tiles/style',
  summary: 'Use an online MapLibre style; null goes back to what this server holds',
  access: ['admin'],
  body: z.object({ styleUrl: styleUrlField.nullable() }),
  reply: tilesSchema,
} as const satisfies Route;

export const uploadTilesRoute = {
  method: 'PUT',
  path: '/api/admin/tiles/file',
  summary: 'Replace the street map with the .pmtiles file sent as application/octet-stream',
  access: ['admin'],
  reply: tilesSchema,
} as const satisfies Route;
