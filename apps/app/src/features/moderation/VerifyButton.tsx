import { hasRole } from '@relief/domain/accounts/roles';
import { verifyResponderRoute } from '@relief/domain/responders/routes';

import { useRouteAction } from '../../data/useRouteAction';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { FieldError } from '../../ui/Field';

interface VerifyProps {
  responder: { id: string; displayName: string; verified: boolean };
}

/** Shown to those who may verify. */
export function VerifyButton({ responder: { id, displayName, verified } }: VerifyProps) {
  const t = useT();
  const { user } = useSession();
  const confirm = useConfirm();
  const { run, isRunning, failure } = useRouteAction(verifyResponderRoute);
  if (!hasRole(user, ...verifyResponderRoute.access)) return null;

  const step = verified ? 'revoke' : 'grant';
  const label = t(`verification.${step}`);
  async function change() {
    const message = t(`verification.${step}About`);
    if (!(await confirm({ title: displayName, message, confirmLabel: label }))) return;
    const result = await run({ params: { id }, body: { verified: !verified } });
    if (result.ok) showToast(t('admin.done'));
  }
  return (
    <>
      <Button variant="secondary" label={label} busy={isRunning} onPress={change} />
      <FieldError error={failure?.message} />
    </>
  );
}
