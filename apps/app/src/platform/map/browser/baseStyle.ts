import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { BASE_MAP } from '../baseMapTiles';
import type { GroundColors } from '../groundColors';

/** With no `glyphs` address in the style, labels are drawn with the device's own fonts. */
export const LABEL_FONT = 'system-ui';

export const GRID_IMAGE = 'base-grid';
/** This close, the base map is empty, and only a grid shows that it moves. */
const GRID_FROM_ZOOM = 11;
const GRID_PIXELS = 64;

/** One cell, with a faint line along two sides that suits both schemes. */
export function gridImage(): ImageData {
  const cell = new ImageData(GRID_PIXELS, GRID_PIXELS);
  for (let step = 0; step < GRID_PIXELS; step += 1) {
    for (const pixel of [step, step * GRID_PIXELS]) cell.data.set([128, 136, 148, 36], pixel * 4);
  }
  return cell;
}

function fill(name: string, color: string): LayerSpecification {
  const paint = { 'fill-color': color };
  return { id: `base-${name}`, type: 'fill', source: 'base', 'source-layer': name, paint };
}

function line(name: string, color: string, width: number, minzoom: number): LayerSpecification {
  return {
    id: `base-${name}`,
    type: 'line',
    source: 'base',
    'source-layer': name,
    minzoom,
    paint: { 'line-color': color, 'line-width': width },
  };
}

/** Land, water, borders and town names, from files that ship with the app. */
export function baseStyle(colors: GroundColors): StyleSpecification {
  return {
    version: 8,
    sources: {
      base: {
        type: 'vector',
        tiles: [`${location.origin}/${BASE_MAP.folder}/{z}/{x}/{y}.pbf`],
        maxzoom: BASE_MAP.deepestZoom,
        attribution: 'Natural Earth · US Census · GeoNames',
      },
    },
    layers: [
      // The sea comes from the tiles too, so that a tile that fails to load does not look flooded.
      { id: 'base-ground', type: 'background', paint: { 'background-color': colors.land } },
      fill('water', colors.water),
      fill('land', colors.land),
      {
        id: 'base-grid',
        type: 'background',
        minzoom: GRID_FROM_ZOOM,
        paint: { 'background-pattern': GRID_IMAGE },
      },
      line('counties', colors.faintLine, 1, 6),
      line('states', colors.border, 0.6, 2.5),
      line('countries', colors.border, 1.1, 0),
      {
        id: 'base-towns',
        type: 'symbol',
        source: 'base',
        'source-layer': 'towns',
        filter: ['<=', ['get', 'zoom'], ['zoom']],
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [LABEL_FONT],
          'text-size': ['step', ['zoom'], 12, 7, ['step', ['get', 'zoom'], 15, 6, 13, 9, 12]],
          'text-padding': 8,
          'symbol-sort-key': ['get', 'zoom'],
        },
        paint: {
          'text-color': colors.label,
          'text-halo-color': colors.land,
          'text-halo-width': 1.25,
        },
      },
    ],
  };
}
