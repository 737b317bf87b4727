import type { StyleProp, ViewStyle } from 'react-native';

import { type Glyph, Icon } from './Icon';
import { floatingShadow, radius, TARGET, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: Glyph;
  onPress: () => void;
  /** `floating` sits on the map. */
  variant?: 'plain' | 'outlined' | 'filled' | 'floating';
  directional?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'plain',
  directional,
  style,
  ...rest
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...rest} style={[styles.button, styles[variant], style]}>
      <Icon
        icon={icon}
        size={22}
        directional={directional}
        color={variant === 'filled' ? 'onPrimary' : 'text'}
      />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  plain: {},
  outlined: { borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.primary },
  floating: { backgroundColor: colors.raised, boxShadow: floatingShadow },
}));
