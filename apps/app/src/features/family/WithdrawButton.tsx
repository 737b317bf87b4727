import { revokeLinkRoute, unlistNameRoute } from '@relief/domain/family/routes';

import { useRouteAction } from '../../data/useRouteAction';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { FieldError } from '../../ui/Field';

const ROUTES = { unlist: unlistNameRoute, revoke: revokeLinkRoute };

/** Closes one way of being found, after saying that its followers go with it. */
export function WithdrawButton({ step }: { step: keyof typeof ROUTES }) {
  const t = useT();
  const confirm = useConfirm();
  const { run, isRunning, failure } = useRouteAction(ROUTES[step]);
  const label = t(`family.${step}`);
  async function withdraw() {
    const message = t(`family.${step}About`);
    if (await confirm({ title: label, message, confirmLabel: label, danger: true })) await run();
  }
  return (
    <>
      <Button variant="secondary" label={label} busy={isRunning} onPress={withdraw} />
      <FieldError error={failure?.message} />
    </>
  );
}
