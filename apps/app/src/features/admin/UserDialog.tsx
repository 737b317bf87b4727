import {
  resetPasswordRoute,
  userActionRoute,
  type ManagedUser,
  type UserAction,
} from '@relief/domain/admin/routes';
import { useMemo, useState } from 'react';

import { useRouteAction } from '../../data/useRouteAction';
import { useT } from '../../i18n/useT';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

export type Step = UserAction | 'reset';

interface UserDialogProps {
  user: ManagedUser;
  onClose: () => void;
}

function stepsFor({ userType, approved, admin, suspended }: ManagedUser): Step[] {
  const approval: Step[] = approved ? (userType === 'citizen' ? [] : ['revoke']) : ['approve'];
  return [
    ...approval,
    'reset',
    admin ? 'revoke-admin' : 'grant-admin',
    suspended ? 'reinstate' : 'suspend',
  ];
}

function ActionDialog({ user, action, onClose }: UserDialogProps & { action: UserAction }) {
  const t = useT();
  const route = useMemo(() => userActionRoute(action), [action]);
  const { run, isRunning, failure } = useRouteAction(route);
  const { control, handleSubmit } = useZodForm(route.body, { reason: '' });
  const submit = handleSubmit(async (body) => {
    if (!(await run({ params: { id: user.id }, body })).ok) return;
    showToast(t('admin.done'));
    onClose();
  });
  const footer = (
    <Button
      variant={action === 'suspend' ? 'danger' : 'primary'}
      label={t(`admin.action.${action}`)}
      busy={isRunning}
      onPress={submit}
    />
  );
  return (
    <Dialog title={user.name} onClose={onClose} footer={footer}>
      <Text>{t(`admin.about.${action}`)}</Text>
      <FormText
        control={control}
        name="reason"
        label={t('admin.reason')}
        hint={t('admin.reasonHint')}
      />
      {failure && <Notice tone="danger" message={failure.message} />}
    </Dialog>
  );
}

function ResetDialog({ user, onClose }: UserDialogProps) {
  const t = useT();
  const { run, isRunning, failure } = useRouteAction(resetPasswordRoute);
  const [code, setCode] = useState<string>();
  async function reset() {
    const result = await run({ params: { id: user.id } });
    if (result.ok) setCode(result.value.recoveryCode);
  }
  const footer = !code && (
    <Button variant="danger" label={t('admin.action.reset')} busy={isRunning} onPress={reset} />
  );
  return (
    <Dialog title={user.name} onClose={onClose} footer={footer}>
      <Text>{code ? t('admin.resetCode', { name: user.name }) : t('admin.about.reset')}</Text>
      {code && (
        <Card role="status">
          <Text variant="title" center selectable testID="recovery-code">
            {code}
          </Text>
        </Card>
      )}
      {failure && <Notice tone="danger" message={failure.message} />}
    </Dialog>
  );
}

/** What can be done to an account; each choice then says what it does before it is done. */
export function UserDialog({ step: firstStep, ...dialog }: UserDialogProps & { step?: Step }) {
  const t = useT();
  const [step, setStep] = useState(firstStep);
  if (step === 'reset') return <ResetDialog {...dialog} />;
  if (step) return <ActionDialog {...dialog} action={step} />;
  return (
    <Dialog title={dialog.user.name} onClose={dialog.onClose} padded={false}>
      {stepsFor(dialog.user).map((choice) => (
        <ListRow
          key={choice}
          title={t(`admin.action.${choice}`)}
          danger={choice === 'suspend'}
          chevron
          onPress={() => setStep(choice)}
        />
      ))}
    </Dialog>
  );
}
