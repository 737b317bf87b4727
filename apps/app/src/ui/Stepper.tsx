import { toAsciiDigits } from '@relief/domain/phone';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type Ref, useId } from 'react';
import { TextInput } from 'react-native';

import { useT } from '../i18n/useT';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { radius, TARGET, themedStyles, typography } from './theme';
import { useTextScale } from './useTextScale';

export interface StepperProps extends FieldProps {
  /** `null` while the box is empty. */
  value: number | null;
  onChange: (value: number | null) => void;
  /** The buttons stop at these. A typed number is left as typed, for the form to judge. */
  minimum?: number;
  maximum?: number;
  ref?: Ref<TextInput>;
}

export function Stepper(props: StepperProps) {
  const { label, value, onChange, minimum = 0, maximum = Infinity } = props;
  const t = useT();
  const styles = useStyles();
  const noteId = useId();
  const textScale = useTextScale();
  const step = (by: number) => onChange(Math.min(maximum, Math.max(minimum, (value ?? 0) + by)));

  function readTyped(text: string) {
    const digits = toAsciiDigits(text).replace(/\D/g, '');
    onChange(digits ? Number(digits) : null);
  }

  return (
    <Field label={label} hideLabel hint={props.hint} error={props.error} noteId={noteId}>
      <Row spread wrap>
        <Text variant="label" muted>
          {label}
        </Text>
        <Row gap="xs">
          <IconButton
            variant="outlined"
            icon={Minus}
            label={t('ui.fewer')}
            onPress={() => step(-1)}
          />
          <TextInput
            ref={props.ref}
            aria-label={label}
            aria-invalid={Boolean(props.error)}
            aria-describedby={props.error || props.hint ? noteId : undefined}
            inputMode="numeric"
            maxLength={6}
            maxFontSizeMultiplier={2}
            selectTextOnFocus
            value={value === null ? '' : String(value)}
            onChangeText={readTyped}
            style={[styles.input, { width: 68 * textScale }]}
          />
          <IconButton variant="outlined" icon={Plus} label={t('ui.more')} onPress={() => step(1)} />
        </Row>
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: TARGET,
    padding: 0,
    borderRadius: radius.md,
    textAlign: 'center',
    fontSize: typography.heading.fontSize,
    fontWeight: '700',
    color: colors.text,
    backgroundColor: colors.surface,
  },
}));
