import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { ALIGN_START } from '../platform/LayoutDirection';
import { STYLE_TEXT_SCALE } from '../platform/textScale';
import type { ColorName } from './palette';
import { typography, useTheme } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Short for `color="textMuted"`. */
  muted?: boolean;
  center?: boolean;
  /** Takes the room that is left in a row, and wraps inside it. */
  grow?: boolean;
}

export function Text({ variant = 'body', color, muted, center, grow, style, ...rest }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles.text,
        styles[variant],
        heldTo(rest.maxFontSizeMultiplier, variant),
        { color: colors[color ?? (muted ? 'textMuted' : 'text')] },
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

/** A browser knows nothing of `maxFontSizeMultiplier`. */
function heldTo(largest: number | null | undefined, variant: keyof typeof typography) {
  if (!largest || largest >= STYLE_TEXT_SCALE) return undefined;
  const { fontSize, lineHeight } = typography[variant];
  const share = largest / STYLE_TEXT_SCALE;
  return { fontSize: fontSize * share, lineHeight: lineHeight * share };
}

/** Text that screen readers can jump to. Level 1 is the screen's title. */
export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant="heading" {...rest} />;
}

const styles = StyleSheet.create({
  ...typography,
  // Lets a browser break a long word, where it would otherwise widen its row.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%', ...ALIGN_START },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
