import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { GeoJSON } from 'geojson';

import { BASE_MAP } from '../../src/platform/map/baseMapTiles';
import { readShapes } from './shapes';
import { rankTowns } from './towns';

/** Steps across a tile: about 150 m each at the deepest zoom. */
const EXTENT = 8192;
const MARGIN = 64;

function slice(data: GeoJSON) {
  const options = { extent: EXTENT, buffer: MARGIN, tolerance: 8, maxZoom: BASE_MAP.deepestZoom };
  const index = new GeoJSONVT(data, options);
  return (z: number, x: number, y: number): GeoJSONVTTile =>
    index.getTile(z, x, y) ?? { features: [] };
}

const NEAR = -MARGIN;
const FAR = EXTENT + MARGIN;
/** Fills a tile, under its land. */
const WATER: GeoJSONVTTile = {
  features: [
    {
      type: 3,
      tags: {},
      geometry: [
        [
          [NEAR, NEAR],
          [FAR, NEAR],
          [FAR, FAR],
          [NEAR, FAR],
          [NEAR, NEAR],
        ],
      ],
    },
  ],
};

/** Every tile of the base map, by its path. */
export function* baseMapTiles(): Generator<[path: string, bytes: Uint8Array]> {
  const shapes = readShapes();
  const land = slice(shapes.land);
  const countries = slice(shapes.countries);
  const states = slice(shapes.states);
  const counties = slice(shapes.counties);
  const allTowns = rankTowns();

  for (let z = 0; z <= BASE_MAP.deepestZoom; z += 1) {
    const deepest = z === BASE_MAP.deepestZoom;
    const features = allTowns.filter(({ properties }) => deepest || properties.zoom <= z);
    const towns = slice({ type: 'FeatureCollection', features });
    for (let x = 0; x < 2 ** z; x += 1) {
      for (let y = 0; y < 2 ** z; y += 1) {
        const layers = {
          water: WATER,
          land: land(z, x, y),
          countries: countries(z, x, y),
          states: states(z, x, y),
          towns: towns(z, x, y),
          ...(deepest && { counties: counties(z, x, y) }),
        };
        const bytes = fromGeojsonVt(layers, { version: 2, extent: EXTENT });
        yield [`${z}/${x}/${y}.pbf`, bytes];
      }
    }
  }
}
