import { needsApproval, USER_TYPES } from '@relief/domain/accounts/roles';
import { signUpRoute } from '@relief/domain/accounts/routes';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { Failure } from '../../data/result';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { FormChoice } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { NameField, PhoneField, SharedDeviceToggle } from './fields';
import { PasswordField } from './PasswordField';
import { SignInFailure } from './SignInFailure';
import { useAfterSignIn } from './useAfterSignIn';
import { userTypeOptions } from './userTypeOptions';

const BLANK = { name: '', password: '', userType: 'citizen', phone: '' } as const;

export default function SignUpScreen() {
  const t = useT();
  const { signUp } = useSession();
  const { open } = useNavigator();
  const afterSignIn = useAfterSignIn();
  const [shared, setShared] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const form = useZodForm(signUpRoute.body, BLANK);
  const { control } = form;
  const userType = useWatch({ control, name: 'userType' });
  const suggestion = failure?.code === 'name_taken' ? String(failure.values?.suggestion) : null;

  const submit = form.handleSubmit(async (body) => {
    setFailure(null);
    const result = await signUp(body, { shared });
    if (result.ok) return afterSignIn();
    setFailure(result.failure);
    if (result.failure.code !== 'name_taken') return;
    form.setError('name', { message: result.failure.message }, { shouldFocus: true });
  });

  function takeName(name: string) {
    form.setValue('name', name, { shouldValidate: true });
    setFailure(null);
  }

  const footer = (
    <>
      {failure?.kind === 'unreachable' && (
        <Button
          label={t('accounts.askWithoutAccount')}
          variant="secondary"
          onPress={() => open('NewRequest')}
        />
      )}
      {!suggestion && <SignInFailure failure={failure} />}
      <Button label={t('accounts.signUp')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('accounts.signUp')} footer={footer}>
      <NameField control={control} name="name" hint={t('accounts.nameHint')} />
      {suggestion && (
        <Button
          label={t('accounts.useName', { name: suggestion })}
          variant="secondary"
          onPress={() => takeName(suggestion)}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label={t('accounts.password')}
        isNew
        onSubmitEditing={submit}
      />
      <FormChoice
        control={control}
        name="userType"
        label={t('accounts.userType')}
        hint={t(`accounts.about.${userType}`)}
        columns={3}
        options={userTypeOptions(USER_TYPES, t)}
      />
      {needsApproval(userType) && <Notice tone="info" message={t('accounts.needsApproval')} />}
      <PhoneField control={control} name="phone" />
      <SharedDeviceToggle value={shared} onChange={setShared} />
    </Screen>
  );
}
