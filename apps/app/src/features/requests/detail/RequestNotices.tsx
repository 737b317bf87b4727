import type { HelpRequest } from '@relief/domain/requests/request';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useOutbox } from '../../../data/useOutbox';
import { useRequest } from '../../../data/useRequest';
import { useFormat } from '../../../i18n/useFormat';
import { useT } from '../../../i18n/useT';
import { useNavigator } from '../../../navigation/useNavigator';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Stack';
import { useLingering } from '../../../ui/useLingering';
import { useEmergencyCall } from '../useEmergencyNotice';
import type { QueuedStep } from '../waitingSteps';
import { ProgressCard } from './ProgressCard';

/** What was done on this device that the server has not taken. */
export function StepNotices({ steps }: { steps: readonly QueuedStep[] }) {
  const t = useT();
  const outbox = useOutbox();
  const isSlow = useLingering(steps.length > 0);
  return steps.map(({ id, kind, refusal }) => {
    const step = t(`requests.action.${kind}`);
    if (!refusal) {
      return (
        isSlow && (
          <Notice
            key={id}
            tone="warning"
            icon={CloudOff}
            message={t('requests.stepWaiting', { step })}
          />
        )
      );
    }
    return (
      <Notice
        key={id}
        tone="danger"
        title={t('requests.stepRefused', { step })}
        message={refusal.message}
        action={{ label: t('requests.unsent.discard'), onPress: () => void outbox.withdraw(id) }}
      />
    );
  });
}

interface RequestNoticesProps {
  request: HelpRequest;
  /** In milliseconds; given only when the expiry is near enough to warn of. */
  expiresIn: number | undefined;
}

export function RequestNotices({ request, expiresIn }: RequestNoticesProps) {
  const t = useT();
  const format = useFormat();
  const navigator = useNavigator();
  const emergencyCall = useEmergencyCall();
  const { repostedAs, duplicateOf, standing, state, urgency } = request;
  return (
    <>
      {request.hidden && <Notice tone="warning" message={t('requests.hidden')} />}
      {expiresIn !== undefined && (
        <Notice
          tone="warning"
          message={t('requests.expiresSoon', { duration: format.duration(expiresIn) })}
        />
      )}
      {standing.owner &&
        !standing.coordinator &&
        state === 'open' &&
        urgency === 'life_threatening' && (
          <Notice tone="warning" message={t('notice.notMonitored')} action={emergencyCall} />
        )}
      {repostedAs ? (
        <Notice
          tone="info"
          message={t('requests.repostedNotice')}
          action={{
            label: t('requests.openRepost'),
            onPress: () => navigator.open('Request', { id: repostedAs }),
          }}
        />
      ) : null}
      {duplicateOf && !repostedAs ? <Survivor id={duplicateOf} /> : null}
    </>
  );
}

/** The public progress of the request that this one was merged into. */
function Survivor({ id }: { id: string }) {
  const t = useT();
  const navigator = useNavigator();
  const { data: survivor } = useRequest(id);
  if (!survivor) return null;
  return (
    <Section title={t('requests.mergedInto', { reference: survivor.reference })}>
      <ProgressCard request={survivor} />
      <Button
        variant="secondary"
        label={t('requests.open')}
        onPress={() => navigator.open('Request', { id })}
      />
    </Section>
  );
}
