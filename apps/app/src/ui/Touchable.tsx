import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'role'> {
  label: string;
  role?: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab';
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** What every control is made of: a name, a role, and a visible answer to a press. */
export function Touchable({ label, role = 'button', onPress, style, ...rest }: TouchableProps) {
  // react-native-web gives the space bar to buttons only, though it belongs to all of these roles.
  const keyboard = role !== 'button' && {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      {...keyboard}
      {...rest}
      style={(state) => [
        style,
        'hovered' in state && state.hovered === true && styles.hovered,
        state.pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.88 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
