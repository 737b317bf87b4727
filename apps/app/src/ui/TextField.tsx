import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useLayoutDirection } from '../platform/LayoutDirection';
import { Field, type FieldProps } from './Field';
import { type Glyph, Icon } from './Icon';
import { radius, space, TARGET, themedStyles, typography, useTheme } from './theme';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Marks the text as private with a lock. Say in the hint who can read it. */
  lock?: boolean;
  icon?: Glyph;
  /** A control inside the far end, such as "Show password". */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, hint, error, lock, icon, accessory, ...input } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const direction = useLayoutDirection();
  const glyph = lock ? Lock : icon;
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} noteId={noteId}>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {glyph && (
          <View style={styles.icon}>
            <Icon icon={glyph} size={18} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          // A browser takes the direction from what is typed, and an empty field for left-to-right.
          {...(!input.value && { dir: direction })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {accessory}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  icon: { height: TARGET, justifyContent: 'center', paddingStart: space.md, marginEnd: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: space.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box draws the focus ring, around the icon too.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 72, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
}));
