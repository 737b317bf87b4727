import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { ChoiceProps, Option } from '../choice';
import { ChoiceChips } from '../ChoiceChips';
import { ChoiceTiles } from '../ChoiceTiles';
import { DateTimeField, type DateTimeFieldProps } from '../DateTimeField';
import type { FieldProps } from '../Field';
import { Stepper, type StepperProps } from '../Stepper';
import { TextField, type TextFieldProps } from '../TextField';

/** The inputs, bound to a form: `<FormText control={form.control} name="note" label={…} />`. */
type Bound<Values extends FieldValues, Props> = Omit<Props, 'value' | 'onChange' | 'ref'> & {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
};

function useBinding<Values extends FieldValues>({ control, name }: Bound<Values, object>) {
  const { field, fieldState } = useController({ control, name });
  return { ...field, error: fieldState.error?.message };
}

export function FormText<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, TextFieldProps>) {
  const { value, onChange, onBlur, ref, error } = useBinding({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? props.error}
    />
  );
}

export function FormStepper<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, StepperProps>) {
  const { value, onChange, ref, error } = useBinding({ control, name });
  return <Stepper {...props} ref={ref} value={value ?? null} onChange={onChange} error={error} />;
}

export function FormDateTime<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, DateTimeFieldProps>) {
  const { value, onChange, error } = useBinding({ control, name });
  return <DateTimeField {...props} value={value} onChange={onChange} error={error} />;
}

interface FormChoiceProps extends FieldProps {
  options: readonly Option<unknown>[];
  multiple?: boolean;
  /** Tiles in this many columns, in place of chips. */
  columns?: number;
}

export function FormChoice<Values extends FieldValues>({
  control,
  name,
  multiple,
  ...props
}: Bound<Values, FormChoiceProps>) {
  const { value, onChange, ref, error } = useBinding({ control, name });
  const choice: ChoiceProps<unknown> = multiple
    ? { ...props, multiple, value: value ?? [], onChange, error }
    : { ...props, value, onChange, error };
  return (
    // Takes the focus when it is the first field with an error, which scrolls it into view.
    <View ref={ref} tabIndex={-1} style={{ outlineWidth: 0, outlineStyle: 'solid' }}>
      {props.columns ? <ChoiceTiles {...choice} /> : <ChoiceChips {...choice} />}
    </View>
  );
}
