import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { useFormat } from '../i18n/useFormat';
import { useT } from '../i18n/useT';
import { DateTimeInput } from '../platform/DateTimeInput';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { radius, space, TARGET, themedStyles, useTheme } from './theme';

export interface DateTimeFieldProps extends FieldProps {
  /** With `date` the value is the first moment of that day on the device. */
  mode?: 'date' | 'datetime';
  /** An ISO 8601 instant. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  clearable?: boolean;
}

export function DateTimeField(props: DateTimeFieldProps) {
  const { label, mode = 'datetime', value, onChange } = props;
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const describe = mode === 'date' ? format.date : format.dateTime;

  function choose(moment: Date | null) {
    if (moment && mode === 'date') moment.setHours(0, 0, 0, 0);
    onChange(moment?.toISOString() ?? null);
  }

  return (
    <Field {...props}>
      <View
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.box, focused && styles.focused, Boolean(props.error) && styles.invalid]}
      >
        <DateTimeInput
          label={label}
          text={value ? describe(value) : t('ui.chooseDate')}
          mode={mode}
          value={value ? new Date(value) : null}
          onChange={choose}
          scheme={scheme}
          color={colors.text}
        />
        {props.clearable && value ? (
          <IconButton
            icon={X}
            label={t('ui.clear', { label })}
            onPress={() => onChange(null)}
            style={styles.clear}
          />
        ) : null}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  clear: { marginEnd: -space.md },
}));
