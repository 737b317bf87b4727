import { createRecoveryCodeRoute } from '@relief/domain/accounts/routes';
import type { User } from '@relief/domain/accounts/user';
import { useState } from 'react';

import { useRouteAction } from '../../data/useRouteAction';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { useZodForm } from '../../ui/form/useZodForm';
import { Text } from '../../ui/Text';
import { PasswordField } from './PasswordField';

export function RecoveryCodeDialog({ user, onClose }: { user: User; onClose: () => void }) {
  const t = useT();
  const { updateUser } = useSession();
  const create = useRouteAction(createRecoveryCodeRoute);
  const [code, setCode] = useState<string>();
  const { control, handleSubmit } = useZodForm(createRecoveryCodeRoute.body, { password: '' });

  const submit = handleSubmit(async (body) => {
    const result = await create.run({ body });
    if (!result.ok) return;
    setCode(result.value.recoveryCode);
    updateUser({ ...user, hasRecoveryCode: true });
  });

  const footer = code ? (
    <Button label={t('recovery.written')} onPress={onClose} />
  ) : (
    <Button label={t('recovery.make')} busy={create.isRunning} onPress={submit} />
  );
  return (
    <Dialog title={t('recovery.code')} onClose={onClose} footer={footer}>
      <Text muted>{t(code ? 'recovery.keep' : 'recovery.makeAbout')}</Text>
      {code ? (
        <Card role="status">
          <Text variant="title" center selectable testID="recovery-code">
            {code}
          </Text>
        </Card>
      ) : (
        <PasswordField
          control={control}
          name="password"
          label={t('accounts.currentPassword')}
          error={create.failure?.message}
          onSubmitEditing={submit}
        />
      )}
    </Dialog>
  );
}
