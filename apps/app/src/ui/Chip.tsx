import { View } from 'react-native';

import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { radius, space, TARGET, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  selected?: boolean;
  /** A `button` opens or adds something; the others report `selected` as checked. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: Glyph;
  disabled?: boolean;
}

/** The pill is 40 px high inside a 48 px target, so rows of chips need no gap between them. */
export function Chip(props: ChipProps) {
  const { label, selected = false, role = 'button', icon } = props;
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={props.disabled}
      onPress={props.onPress}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.text}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: TARGET,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  pill: {
    minHeight: 40,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  text: { fontWeight: '500' },
}));
