import { HOUR, PERIODS } from '@relief/domain/limits';
import type { HelpRequest } from '@relief/domain/requests/request';
import { sendCrewRoute } from '@relief/domain/requests/routes';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';

import { useRouteAction } from '../../../data/useRouteAction';
import { useT } from '../../../i18n/useT';
import { showToast } from '../../../platform/toast';
import { Button } from '../../../ui/Button';
import { useConfirm } from '../../../ui/confirm';
import { Notice } from '../../../ui/Notice';

type Job = Pick<HelpRequest, 'id' | 'reference'>;

/** Claims requests for a crew that works by radio or from a printed sheet. */
export function CrewButton({ requests }: { requests: Job[] }) {
  const t = useT();
  const confirm = useConfirm();
  const sending = useRouteAction(sendCrewRoute);
  const [refused, setRefused] = useState<{ reference: string; message: string }[]>([]);

  async function send() {
    const isSure = await confirm({
      title: t('dashboard.sendCrew'),
      message: t('dashboard.sendCrewAbout', { hours: PERIODS.claimWithoutProgress / HOUR }),
      confirmLabel: t('dashboard.sendCrewConfirm'),
    });
    if (!isSure) return;
    const failures: typeof refused = [];
    for (const { id, reference } of requests) {
      const result = await sending.run({ params: { id }, body: {} });
      if (!result.ok) failures.push({ reference, message: result.failure.message });
    }
    setRefused(failures);
    if (failures.length < requests.length) showToast(t('dashboard.crewSent'));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Radio}
        label={t('dashboard.sendCrew')}
        busy={sending.isRunning}
        onPress={send}
      />
      {refused.map(({ reference, message }) => {
        const title = t('dashboard.notAssigned', { reference });
        return <Notice key={reference} tone="danger" title={title} message={message} />;
      })}
    </>
  );
}
