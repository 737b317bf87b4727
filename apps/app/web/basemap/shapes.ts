import { createRequire } from 'node:module';

import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import { merge, mesh } from 'topojson-client';
import type * as Topo from 'topojson-specification';

type Atlas<Name extends string> = Topo.Topology<Record<Name, Topo.GeometryCollection>>;

const require = createRequire(import.meta.url);

/** The atlases jump from 180° to -180° at the date line; a flat map needs the line unbroken. */
function unbroken(line: Position[]): Position[] {
  let previous = line[0]?.[0] ?? 0;
  return line.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [previous, lat];
  });
}

function flatten(line: Position[]): Position[] {
  const points = unbroken(line);
  const middle = points.reduce((sum, [lng = 0]) => sum + lng, 0) / points.length;
  const shift = 360 * Math.round(middle / 360);
  return points.map(([lng = 0, lat = 0]) => [lng - shift, lat]);
}

/** Antarctica's coast goes all the way round, and is closed through the pole. */
function closed(ring: Position[]): Position[] {
  const [first = [], last = []] = [ring[0], ring.at(-1)];
  if (first[0] === last[0]) return ring;
  return [...ring, [last[0] ?? 0, -90], [first[0] ?? 0, -90], first];
}

function borders(atlas: Topo.Topology, regions: Topo.GeometryCollection): MultiLineString {
  const { coordinates } = mesh(atlas, regions, (one, other) => one !== other);
  return { type: 'MultiLineString', coordinates: coordinates.map(flatten) };
}

export function readShapes() {
  const world = require('world-atlas/countries-10m.json') as Atlas<'countries' | 'land'>;
  const us = require('us-atlas/counties-10m.json') as Atlas<'states' | 'counties'>;
  const { coordinates } = merge(world, world.objects.land.geometries as Topo.MultiPolygon[]);
  const land: MultiPolygon = {
    type: 'MultiPolygon',
    coordinates: coordinates.map((rings) => rings.map(flatten).map(closed)),
  };
  return {
    land,
    countries: borders(world, world.objects.countries),
    states: borders(us, us.objects.states),
    counties: borders(us, us.objects.counties),
  };
}
