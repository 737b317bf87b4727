import { describe, expect, it } from 'vitest';

import { DARK, LIGHT, RESPONDER_COLORS, URGENCY_COLORS } from './palette';

function luminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(color.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const INKS = ['text', 'textMuted', 'danger', 'warning', 'success', 'info'];
const GROUNDS = ['background', 'surface', 'raised', 'selected'];
const TINTS = ['dangerSurface', 'warningSurface', 'successSurface', 'infoSurface'];

const TEXT_PAIRS = [
  ...INKS.flatMap((ink) => [...GROUNDS, ...TINTS].map((ground) => [ink, ground])),
  ['onPrimary', 'primary'],
  ['onFill', 'dangerFill'],
  ['onSidebar', 'sidebarSelected'],
  ['onSidebarMuted', 'sidebar'],
];

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s scheme', (_scheme, colors) => {
  it('keeps all text at a contrast of 4.5', () => {
    const faint = TEXT_PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5);
    expect(faint).toEqual([]);
  });

  it('keeps the outlines of controls at a contrast of 3', () => {
    expect(GROUNDS.filter((ground) => contrast(colors.border, colors[ground]) < 3)).toEqual([]);
  });

  it('keeps text on every meaning colour at a contrast of 4.5', () => {
    const fills = [...Object.values(URGENCY_COLORS), ...Object.values(RESPONDER_COLORS)];
    expect(fills.filter((fill) => contrast(colors.onFill, fill) < 4.5)).toEqual([]);
  });
});
