import Check from 'lucide-react-native/icons/check';
import { useId } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, TARGET, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function Toggle({ label, hint, value, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  const hintId = useId();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-describedby={hint ? hintId : undefined}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow gap="none">
        <Text>{label}</Text>
        {hint ? (
          <Text id={hintId} variant="small" muted>
            {hint}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon icon={Check} size={14} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.border,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary, borderColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  thumbOn: { backgroundColor: colors.background },
}));
