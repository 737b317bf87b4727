import { BLACK, layers, WHITE, type Flavor } from '@protomaps/basemaps';
import { addProtocol, type LayerSpecification, type StyleSpecification } from 'maplibre-gl';
import { Protocol } from 'pmtiles';

import { GROUND_COLORS } from '../groundColors';
import { LABEL_FONT } from './baseStyle';

addProtocol('pmtiles', new Protocol().tile);

/** These need sprites, and their icons would compete with the markers. */
const ICON_LAYERS = new Set(['pois', 'roads_oneway', 'roads_shields']);

function flavorFor(scheme: 'light' | 'dark'): Flavor {
  const colors = GROUND_COLORS[scheme];
  const plain = scheme === 'light' ? WHITE : BLACK;
  const colorByName: [RegExp, string][] = [
    [/halo$/, colors.land],
    [/label/, colors.label],
    [/casing/, colors.roadEdge],
    [/^(tunnel|bridges|minor|link|major|highway|other|pier|runway)/, colors.road],
    [/^(park|wood|scrub|zoo)/, colors.park],
    [/^water/, colors.water],
    [/^buildings/, colors.building],
    [/^(boundaries|railway)/, colors.border],
  ];
  const recolored = Object.keys(plain).map((name) => [
    name,
    colorByName.find(([pattern]) => pattern.test(name))?.[1] ?? colors.land,
  ]);
  const fonts = { regular: LABEL_FONT, bold: LABEL_FONT, italic: LABEL_FONT };
  return { ...plain, ...Object.fromEntries(recolored), ...fonts };
}

function withoutIcon(layer: LayerSpecification): LayerSpecification {
  if (layer.type !== 'symbol') return layer;
  const { 'icon-image': _icon, ...layout } = layer.layout ?? {};
  return { ...layer, layout };
}

/** A Protomaps extract on this server. It has no background, so it covers only its own area. */
export function fileStyle(path: string, scheme: 'light' | 'dark'): StyleSpecification {
  const all = layers('streets', flavorFor(scheme), { lang: 'en' }) as LayerSpecification[];
  return {
    version: 8,
    sources: {
      streets: {
        type: 'vector',
        url: `pmtiles://${location.origin}${path}`,
        attribution: '©\u00a0OpenStreetMap\u00a0contributors',
      },
    },
    layers: all
      .filter(({ id, type }) => type !== 'background' && !ICON_LAYERS.has(id))
      .map(withoutIcon),
  };
}
