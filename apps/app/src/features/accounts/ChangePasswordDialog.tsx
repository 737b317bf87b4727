import { changePasswordRoute } from '@relief/domain/accounts/routes';

import { useRouteAction } from '../../data/useRouteAction';
import { useT } from '../../i18n/useT';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useZodForm } from '../../ui/form/useZodForm';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { PasswordField } from './PasswordField';

export function ChangePasswordDialog({ onClose }: { onClose: () => void }) {
  const t = useT();
  const change = useRouteAction(changePasswordRoute);
  const { control, handleSubmit } = useZodForm(changePasswordRoute.body, {
    password: '',
    newPassword: '',
  });

  const submit = handleSubmit(async (body) => {
    if (!(await change.run({ body })).ok) return;
    showToast(t('profile.passwordChanged'));
    onClose();
  });

  return (
    <Dialog
      title={t('profile.changePassword')}
      onClose={onClose}
      footer={
        <Button label={t('profile.changePassword')} busy={change.isRunning} onPress={submit} />
      }
    >
      <Text muted>{t('profile.changePasswordAbout')}</Text>
      <PasswordField control={control} name="password" label={t('accounts.currentPassword')} />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('accounts.newPassword')}
        isNew
        onSubmitEditing={submit}
      />
      {change.failure && <Notice tone="danger" message={change.failure.message} />}
    </Dialog>
  );
}
