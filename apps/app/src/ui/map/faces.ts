import Crosshair from 'lucide-react-native/icons/crosshair';

import type { MarkerFace } from '../../platform/map/types';
import { CATEGORY_ICONS, PLACE_ICONS, PRESET_ICONS, RESPONDER_ICONS } from '../meanings';
import { RESPONDER_COLORS, URGENCY_COLORS, type Colors } from '../palette';
import { isCritical, type MarkerLook } from './mapItem';

function filled(fill: string, colors: Colors) {
  return { fill, outline: colors.onFill, ink: colors.onFill };
}

function outlined(outline: string, colors: Colors) {
  return { fill: colors.raised, outline, ink: outline };
}

export function faceOf(look: MarkerLook, colors: Colors): MarkerFace {
  switch (look.type) {
    case 'request':
      return {
        shape: 'pin',
        icon: CATEGORY_ICONS[look.category],
        alert: isCritical(look) ? URGENCY_COLORS.life_threatening : undefined,
        ...(look.closed
          ? outlined(colors.border, colors)
          : filled(URGENCY_COLORS[look.urgency], colors)),
      };
    case 'responder':
      return {
        shape: 'circle',
        icon: RESPONDER_ICONS[look.status],
        ...filled(RESPONDER_COLORS[look.status], colors),
      };
    case 'status':
      return { shape: 'square', icon: PRESET_ICONS[look.preset], ...outlined(colors.text, colors) };
    case 'place':
      return {
        shape: 'square',
        icon: PLACE_ICONS[look.kind],
        fill: colors.primary,
        outline: colors.raised,
        ink: colors.onPrimary,
      };
  }
}

/** Four characters at most; the spoken label keeps the exact number. */
function shortCount(count: number): string {
  if (count < 10_000) return String(count);
  return count < 1e6 ? `${Math.floor(count / 1000)}k` : `${Math.floor(count / 1e6)}M`;
}

export function clusterFace(count: number, critical: boolean, colors: Colors): MarkerFace {
  return {
    shape: 'cluster',
    count: shortCount(count),
    fill: colors.raised,
    outline: critical ? colors.dangerFill : colors.border,
    ink: colors.text,
    alert: critical ? URGENCY_COLORS.life_threatening : undefined,
  };
}

export function selectionRing(colors: Colors) {
  return { outline: colors.onPrimary, halo: colors.primary };
}

export function pinFace(colors: Colors): MarkerFace {
  return {
    shape: 'pin',
    icon: Crosshair,
    fill: colors.primary,
    ink: colors.onPrimary,
    ...selectionRing(colors),
  };
}

/** The device's own position. */
export function hereFace(colors: Colors): MarkerFace {
  return { shape: 'dot', fill: colors.primary, outline: colors.onPrimary, ink: colors.onPrimary };
}
