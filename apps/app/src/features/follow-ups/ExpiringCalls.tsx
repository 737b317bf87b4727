import { confirmCallsRoute } from '@relief/domain/follow-ups/routes';
import { MINUTE } from '@relief/domain/limits';
import Clock from 'lucide-react-native/icons/clock';

import { useRouteAction } from '../../data/useRouteAction';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { showToast } from '../../platform/toast';
import { useConfirm } from '../../ui/confirm';
import { Notice } from '../../ui/Notice';
import { useFollowUps } from './useFollowUps';

/** Thousands of calls take longer than the usual wait for a reply. */
const DEADLINE = 2 * MINUTE;

/** Offers one "Still needed" for all the calls that are about to leave the map, if there are any. */
export function ExpiringCalls({ eventId }: { eventId: string | undefined }) {
  const t = useT();
  const format = useFormat();
  const confirm = useConfirm();
  const renewing = useRouteAction(confirmCallsRoute);
  const count = useFollowUps({ eventId }).data?.expiringCalls;

  async function renew() {
    const question = {
      title: t('followUps.renewTitle'),
      message: t('followUps.renewMessage'),
      confirmLabel: t('followUps.renewCalls'),
    };
    if (!(await confirm(question))) return;
    const result = await renewing.run({}, { deadline: DEADLINE });
    if (!result.ok) return;
    showToast(t('followUps.renewed', { number: format.number(result.value.confirmed) }));
  }

  if (renewing.isRunning) return <Notice banner tone="info" message={t('followUps.renewing')} />;
  if (!count) return null;
  const summary = t('followUps.expiringCalls', { number: format.number(count) });
  return (
    <Notice
      banner
      tone={renewing.failure ? 'danger' : 'warning'}
      icon={Clock}
      message={renewing.failure?.message ?? summary}
      action={{ label: t('followUps.renewCalls'), onPress: renew }}
    />
  );
}
