import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { useT } from '../../i18n/useT';
import { FormText } from '../../ui/form/fields';
import { Toggle } from '../../ui/Toggle';

interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  hint?: string;
}

export function NameField<Values extends FieldValues>(field: FieldProps<Values>) {
  const t = useT();
  return (
    <FormText {...field} label={t('accounts.name')} autoComplete="username" autoCorrect={false} />
  );
}

export function PhoneField<Values extends FieldValues>(field: FieldProps<Values>) {
  const t = useT();
  return (
    <FormText
      {...field}
      label={t('accounts.phone')}
      hint={t('accounts.phoneHint')}
      lock
      inputMode="tel"
      autoComplete="tel"
    />
  );
}

export function SharedDeviceToggle(props: { value: boolean; onChange: (value: boolean) => void }) {
  const t = useT();
  return <Toggle {...props} label={t('accounts.shared')} hint={t('accounts.sharedHint')} />;
}
