import { unblockRoute } from '@relief/domain/moderation/routes';

import { useRouteAction } from '../../data/useRouteAction';
import { useT } from '../../i18n/useT';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';

export function UnblockButton({ id, name }: { id: string; name: string }) {
  const t = useT();
  const { run, isRunning } = useRouteAction(unblockRoute);
  async function unblock() {
    const result = await run({ params: { id } });
    if (!result.ok) showToast(result.failure.message);
  }
  return (
    <Button
      variant="secondary"
      label={t('blocks.undo')}
      accessibilityLabel={t('blocks.undoNamed', { name })}
      busy={isRunning}
      onPress={unblock}
    />
  );
}
