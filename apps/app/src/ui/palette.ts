/** Near-black and white carry the interface. Every other colour means something. */
export const LIGHT = {
  background: '#ffffff',
  surface: '#f2f4f8',
  /** Sheets, dialogs and whatever floats over the map. */
  raised: '#ffffff',
  selected: '#e8ecf4',
  text: '#14181f',
  textMuted: '#4b5565',
  divider: '#dde1e8',
  /** The outline of a control. */
  border: '#7b8494',
  primary: '#14181f',
  onPrimary: '#ffffff',
  /** Fills that carry `onFill`. The colours without "Fill" are for text and icons. */
  dangerFill: '#b3121d',
  onFill: '#ffffff',
  danger: '#b3121d',
  dangerSurface: '#fdeceb',
  warning: '#9e4800',
  warningSurface: '#fff1cc',
  success: '#15692e',
  successSurface: '#e5f4e9',
  info: '#1a5fd0',
  infoSurface: '#eaf1fd',
  chart: '#0f5f6b',
  sidebar: '#14181f',
  sidebarSelected: '#2b323e',
  onSidebar: '#ffffff',
  onSidebarMuted: '#c9cfda',
  scrim: 'rgba(10, 13, 18, 0.55)',
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

export const DARK: Colors = {
  background: '#0f1217',
  surface: '#1b2029',
  raised: '#171b23',
  selected: '#262d39',
  text: '#f2f4f8',
  textMuted: '#aab3c2',
  divider: '#2b323e',
  border: '#737d8e',
  primary: '#f2f4f8',
  onPrimary: '#14181f',
  dangerFill: '#cc2430',
  onFill: '#ffffff',
  danger: '#ff948f',
  dangerSurface: '#3a1619',
  warning: '#ffb866',
  warningSurface: '#382b0b',
  success: '#6fd68b',
  successSurface: '#122d1b',
  info: '#8ab6ff',
  infoSurface: '#14243f',
  chart: '#4fb8c6',
  sidebar: '#080a0d',
  sidebarSelected: '#262d39',
  onSidebar: '#ffffff',
  onSidebarMuted: '#c9cfda',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Fills under a white glyph. They are the same in both schemes, so the legend is learnt once. */
export const URGENCY_COLORS = {
  low: '#556070',
  medium: '#0f6672',
  high: '#7b2d9e',
  life_threatening: '#b3121d',
} as const;

export const RESPONDER_COLORS = {
  available: '#1a7f37',
  en_route: '#1a5fd0',
  busy: '#bd5500',
  offline: '#667080',
} as const;

export const ALERT_COLORS = {
  extreme: '#cc2430',
  severe: '#cc2430',
  moderate: '#bd5500',
  minor: '#667080',
  unknown: '#667080',
} as const;
