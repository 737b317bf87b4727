import { StyleSheet } from 'react-native';

import { useIsDark } from '../platform/colorScheme';
import { STYLE_TEXT_SCALE } from '../platform/textScale';
import { type Colors, DARK, LIGHT } from './palette';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 12, lg: 16, round: 999 } as const;

/** The least width and height of anything that can be pressed, in pixels. */
export const TARGET = 48;

/** How wide a screen's content may grow, in pixels. */
export const contentWidth = { form: 640, wide: 1040, full: undefined } as const;

function textStyle(size: number, line: number, fontWeight: '400' | '600' | '700') {
  return { fontSize: size * STYLE_TEXT_SCALE, lineHeight: line * STYLE_TEXT_SCALE, fontWeight };
}

export const typography = {
  display: textStyle(28, 34, '700'),
  title: textStyle(20, 26, '700'),
  heading: textStyle(18, 24, '700'),
  strong: textStyle(16, 22, '700'),
  body: textStyle(16, 23, '400'),
  label: textStyle(14, 20, '600'),
  small: textStyle(14, 20, '400'),
  caption: textStyle(12, 16, '600'),
} as const;

export const floatingShadow = '0 2px 10px rgba(10, 13, 18, 0.22)';

interface Theme {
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
  // Made on first use: start-up needs few components, and one scheme.
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles() {
    const { scheme, colors } = useTheme();
    return (sheets[scheme] ??= StyleSheet.create(describe(colors)));
  };
}
