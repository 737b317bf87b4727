import { StyleSheet } from 'react-native';

import { useIsDark } from '../platform/colorScheme';
import { type Colors, DARK, LIGHT } from './palette';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 12, lg: 16, round: 999 } as const;

/** The least width and height of anything that can be pressed, in pixels. */
export const TARGET = 48;

/** How wide a screen's content may grow, in pixels. */
export const contentWidth = { form: 640, wide: 1040, full: undefined } as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

export const floatingShadow = '0 2px 10px rgba(10, 13, 18, 0.22)';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const THEMES = {
  light: { scheme: 'light', colors: LIGHT },
  dark: { scheme: 'dark', colors: DARK },
} as const;

export function useTheme(): Theme {
  return THEMES[useIsDark() ? 'dark' : 'light'];
}

/** `const useStyles = themedStyles((colors) => ({ … }))`, at the foot of a component's file. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(describe(LIGHT)),
    dark: StyleSheet.create(describe(DARK)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
