import { signInRoute } from '@relief/domain/accounts/routes';
import { useState } from 'react';

import type { Failure } from '../../data/result';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { useZodForm } from '../../ui/form/useZodForm';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { DemoRoles } from './DemoRoles';
import { NameField, SharedDeviceToggle } from './fields';
import { PasswordField } from './PasswordField';
import { SignInFailure } from './SignInFailure';
import { useAfterSignIn } from './useAfterSignIn';

export default function SignInScreen() {
  const t = useT();
  const { signIn, status } = useSession();
  const { open, replace } = useNavigator();
  const afterSignIn = useAfterSignIn();
  const [shared, setShared] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const { control, handleSubmit, formState } = useZodForm(signInRoute.body, {
    name: '',
    password: '',
  });

  const submit = handleSubmit(async (body) => {
    setFailure(null);
    const result = await signIn(body, { shared });
    if (result.ok) await afterSignIn();
    else setFailure(result.failure);
  });

  const footer = (
    <>
      <SignInFailure failure={failure} />
      <Button label={t('accounts.signIn')} busy={formState.isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('accounts.signIn')} footer={footer}>
      {status === 'expired' && <Notice tone="info" message={t('accounts.expired')} />}
      <NameField control={control} name="name" />
      <PasswordField
        control={control}
        name="password"
        label={t('accounts.password')}
        onSubmitEditing={submit}
      />
      <SharedDeviceToggle value={shared} onChange={setShared} />
      <Row wrap spread>
        <Button label={t('recovery.forgot')} variant="link" onPress={() => open('Recover')} />
        <Button label={t('accounts.signUp')} variant="link" onPress={() => replace('SignUp')} />
      </Row>
      <DemoRoles />
    </Screen>
  );
}
