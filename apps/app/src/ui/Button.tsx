import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, type StyleProp, type View, type ViewStyle } from 'react-native';

import { type Glyph, Icon } from './Icon';
import type { ColorName } from './palette';
import { Row } from './Stack';
import { Text } from './Text';
import { radius, space, TARGET, themedStyles, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useTextScale } from './useTextScale';

const TEXT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onFill',
  link: 'text',
} as const satisfies Record<string, ColorName>;

/** In pixels at normal text size. Buttons in a row that would get less than this stack. */
const NARROWEST_SHARE = 120;

export interface ButtonProps {
  label: string;
  /** Where the visible label is not enough, as in a list of "Assign" buttons. */
  accessibilityLabel?: string;
  onPress: () => void;
  /** `danger` is for asking for help and for what cannot be undone. */
  variant?: keyof typeof TEXT_COLORS;
  icon?: Glyph;
  /** Shows that the work is under way, and ignores further presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares a `ButtonRow` evenly with its neighbours. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  ref?: Ref<View>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, busy, disabled, grow } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const textScale = useTextScale();
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      ref={props.ref}
      label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      testID={props.testID}
      style={[
        styles.button,
        styles[variant],
        grow && [styles.grow, { flexBasis: NARROWEST_SHARE * textScale }],
        props.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text
        center
        color={color}
        variant={variant === 'link' ? 'body' : 'strong'}
        style={variant === 'link' && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, which stack when there is too little room. Give each `grow`. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap align="stretch">
      {children}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.raised, borderColor: colors.primary },
  danger: { backgroundColor: colors.dangerFill },
  link: { paddingHorizontal: 0, borderWidth: 0 },
  underlined: { textDecorationLine: 'underline' },
  grow: { flexGrow: 1, paddingHorizontal: space.sm },
}));
