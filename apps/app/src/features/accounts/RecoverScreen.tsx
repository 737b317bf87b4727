import { recoverAccountRoute } from '@relief/domain/accounts/routes';
import { useState } from 'react';

import { useRouteAction } from '../../data/useRouteAction';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { NameField, SharedDeviceToggle } from './fields';
import { PasswordField } from './PasswordField';
import { SignInFailure } from './SignInFailure';
import { useAfterSignIn } from './useAfterSignIn';

const BLANK = { name: '', recoveryCode: '', password: '' };

export default function RecoverScreen() {
  const t = useT();
  const { adopt } = useSession();
  const afterSignIn = useAfterSignIn();
  const recover = useRouteAction(recoverAccountRoute);
  const [shared, setShared] = useState(false);
  const { control, handleSubmit } = useZodForm(recoverAccountRoute.body, BLANK);

  const submit = handleSubmit(async (body) => {
    const result = await recover.run({ body }, { token: null });
    if (!result.ok) return;
    await adopt(result.value, { shared });
    showToast(t('recovery.done'));
    await afterSignIn();
  });

  const footer = (
    <>
      <SignInFailure failure={recover.failure} />
      <Button label={t('recovery.submit')} busy={recover.isRunning} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('recovery.title')} footer={footer}>
      <Text muted>{t('recovery.about')}</Text>
      <NameField control={control} name="name" />
      <FormText
        control={control}
        name="recoveryCode"
        label={t('recovery.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('accounts.newPassword')}
        isNew
        onSubmitEditing={submit}
      />
      <SharedDeviceToggle value={shared} onChange={setShared} />
    </Screen>
  );
}
