import { TEXT_LENGTHS } from '@relief/domain/limits';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useFormState } from 'react-hook-form';

import { useT } from '../../i18n/useT';
import { FormText } from '../../ui/form/fields';
import { IconButton } from '../../ui/IconButton';

interface PasswordFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  label: string;
  /** One that is being chosen, so that password managers offer to make and keep it. */
  isNew?: boolean;
  error?: string;
  onSubmitEditing?: () => void;
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...field
}: PasswordFieldProps<Values>) {
  const t = useT();
  const [isShown, setIsShown] = useState(false);
  // The error names the same rule as the hint.
  const hasError = field.name in useFormState({ control: field.control }).errors;
  return (
    <FormText
      {...field}
      hint={
        isNew && !hasError
          ? t('accounts.passwordHint', { limit: TEXT_LENGTHS.passwordMinimum })
          : undefined
      }
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      accessory={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          label={t(isShown ? 'accounts.hidePassword' : 'accounts.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}
