import { boxCenter, boxContains, boxSchema, type Box } from '@relief/domain/geo/box';
import { markerSchema } from '@relief/domain/live/change';
import { clusterSchema } from '@relief/domain/map/routes';
import * as z from 'zod';

import type { OfflineCache } from '../storage/offline-cache';

const KEY = 'maps';
const MOST_MAPS = 4;

const savedMapSchema = z.object({
  /** The query that it answers. */
  query: z.string(),
  box: boxSchema,
  markers: z.array(markerSchema),
  clusters: z.array(clusterSchema),
  updatedAt: z.number(),
});
/** Checking every marker of every view at each pan would hold up the map. Only a view that is shown needs it. */
const uncheckedSchema = savedMapSchema.pick({ query: true, box: true }).loose();
type SavedMap = z.output<typeof savedMapSchema>;

/** The last few views, under one key so that panning cannot push a thread out of the cache. */
export class SavedMaps {
  constructor(private readonly cache: OfflineCache) {}

  /** The same view, else the newest that holds its centre, else the newest. */
  async find(query: string, box: Box): Promise<SavedMap | undefined> {
    const maps = await this.readAll();
    const found =
      maps.find((map) => map.query === query) ??
      maps.find((map) => boxContains(map.box, boxCenter(box))) ??
      maps[0];
    return savedMapSchema.safeParse(found).data;
  }

  async save(map: SavedMap): Promise<void> {
    const others = (await this.readAll()).filter(({ query }) => query !== map.query);
    const value = [map, ...others].slice(0, MOST_MAPS);
    await this.cache.write(KEY, { value, savedAt: map.updatedAt });
  }

  private async readAll(): Promise<z.output<typeof uncheckedSchema>[]> {
    return (await this.cache.read(KEY, z.array(uncheckedSchema)))?.value ?? [];
  }
}
