import { keepBothRoute } from '@relief/domain/duplicates/routes';
import { formatCoordinates } from '@relief/domain/geo/coordinates';
import { distanceKm } from '@relief/domain/geo/point';
import { personName } from '@relief/domain/messages/person-name';
import type { HelpRequest } from '@relief/domain/requests/request';
import { cancelRequestRoute } from '@relief/domain/requests/routes';
import { isHeld, isLive, urgencyRank } from '@relief/domain/requests/vocabulary';
import Lock from 'lucide-react-native/icons/lock';

import { useRequest } from '../../data/useRequest';
import { useRouteAction } from '../../data/useRouteAction';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useConfirm } from '../../ui/confirm';
import { DetailFrame } from '../../ui/DetailFrame';
import { Fact } from '../../ui/Fact';
import { FieldError } from '../../ui/Field';
import { joinFacts } from '../../ui/joinFacts';
import { QueryState } from '../../ui/QueryState';
import { requestTitle, UrgencyBadge } from '../../ui/RequestRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function asksForLess(kept: HelpRequest, merged: HelpRequest): boolean {
  return (
    urgencyRank(kept.urgency) < urgencyRank(merged.urgency) ||
    kept.headcount < merged.headcount ||
    Boolean(merged.needs?.some((need) => !kept.needs?.includes(need))) ||
    (isHeld(merged.state) && !isHeld(kept.state))
  );
}

function Facts({ request }: { request: HelpRequest }) {
  const t = useT();
  const format = useFormat();
  const { reference, state, author, onBehalfOf, address, privateDetails, needs = [] } = request;
  return (
    <>
      <Row wrap spread>
        <Text variant="strong">{requestTitle(request, t)}</Text>
        <UrgencyBadge urgency={request.urgency} />
      </Row>
      <Text variant="small" muted>
        {joinFacts(reference, t(`requestState.${state}`), format.ago(request.waitingSince))}
      </Text>
      <Text selectable>{request.description}</Text>
      <Fact
        muted
        icon={Lock}
        text={joinFacts(
          onBehalfOf?.name ?? personName(author, t),
          address ?? formatCoordinates(request),
          privateDetails,
          ...needs.map((need) => t(`need.${need}`)),
        )}
      />
    </>
  );
}

interface PairPaneProps {
  /** The one that is proposed to survive. */
  survivorId: string;
  duplicateId: string;
  onClose: () => void;
}

/** Two requests, one above the other, with a way to keep either or both. */
export function PairPane({ survivorId, duplicateId, onClose }: PairPaneProps) {
  const t = useT();
  const format = useFormat();
  const confirm = useConfirm();
  const cancel = useRouteAction(cancelRequestRoute);
  const dismiss = useRouteAction(keepBothRoute);
  const first = useRequest(survivorId);
  const second = useRequest(duplicateId);
  const survivor = first.data;
  const duplicate = second.data;

  if (!survivor || !duplicate) {
    return (
      <DetailFrame embedded title={t('duplicates.title')} onClose={onClose}>
        <QueryState query={survivor ? second : first} />
      </DetailFrame>
    );
  }

  async function merge(kept: HelpRequest, merged: HelpRequest) {
    const names = { kept: kept.reference, merged: merged.reference };
    const warning = {
      title: t('duplicates.lossTitle'),
      message: t('duplicates.lossMessage', names),
      confirmLabel: t('duplicates.mergeAnyway'),
    };
    if (asksForLess(kept, merged) && !(await confirm(warning))) return;
    const result = await cancel.run({ params: { id: merged.id }, body: { duplicateOf: kept.id } });
    if (!result.ok) return;
    showToast(t('duplicates.merged', names));
    onClose();
  }

  async function keepBoth() {
    if ((await dismiss.run({ body: { requestIds: [survivorId, duplicateId] } })).ok) onClose();
  }

  const card = (kept: HelpRequest, merged: HelpRequest) => (
    <Card variant="outlined">
      <Facts request={kept} />
      <Button
        variant={kept === survivor ? 'primary' : 'secondary'}
        label={t('duplicates.keepOnly', { kept: kept.reference, merged: merged.reference })}
        disabled={cancel.isRunning || !isLive(kept.state) || !isLive(merged.state)}
        onPress={() => merge(kept, merged)}
      />
    </Card>
  );
  const metres = Math.round(distanceKm(survivor, duplicate) * 1000);
  return (
    <DetailFrame
      embedded
      title={t('duplicates.title')}
      subtitle={t('duplicates.apart', { distance: format.number(metres) })}
      onClose={onClose}
      footer={
        <>
          <FieldError error={(cancel.failure ?? dismiss.failure)?.message} />
          <Button
            variant="secondary"
            label={t('duplicates.keepBoth')}
            busy={dismiss.isRunning}
            onPress={keepBoth}
          />
        </>
      }
    >
      {card(survivor, duplicate)}
      {card(duplicate, survivor)}
      <Text variant="small" muted>
        {t('duplicates.mergeHint')}
      </Text>
    </DetailFrame>
  );
}
