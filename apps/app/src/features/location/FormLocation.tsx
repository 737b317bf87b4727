import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Section } from '../../ui/Stack';
import { LocationField, type LocationFieldProps } from './LocationField';

interface FormLocationProps<Values extends FieldValues> extends Pick<
  LocationFieldProps,
  'forSomeoneElse' | 'reported' | 'label'
> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
}

/** The location field, bound to a form. A `label` is shown above it. */
export function FormLocation<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormLocationProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const input = (
    <LocationField
      {...props}
      ref={ref}
      value={value ?? null}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
  return props.label ? <Section title={props.label}>{input}</Section> : input;
}
