import {
  clearFollowUpRoute,
  repostFollowUpRoute,
  type FollowUp,
} from '@relief/domain/follow-ups/routes';
import { MINUTE, PERIODS } from '@relief/domain/limits';
import { useState } from 'react';

import { useRouteAction } from '../../data/useRouteAction';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { newId } from '../../platform/ids';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useConfirm } from '../../ui/confirm';
import { FieldError } from '../../ui/Field';
import { Heading, Text } from '../../ui/Text';
import { StatusRequestDialog } from './StatusRequestDialog';
import { useFollowUps } from './useFollowUps';

interface Outcome {
  /** A request was opened for the person, and can now be assigned. */
  onOpened: (requestId: string) => void;
}

function FollowUpCard({ entry, onOpened }: Outcome & { entry: FollowUp }) {
  const t = useT();
  const format = useFormat();
  const confirm = useConfirm();
  const clearing = useRouteAction(clearFollowUpRoute);
  const reposting = useRouteAction(repostFollowUpRoute);
  const [isWriting, setWriting] = useState(false);
  // The same on a second try, in case the first reply was lost.
  const [requestId] = useState(newId);
  const { kind, status } = entry;
  const params = { id: entry.id };
  const comesBack = kind === 'stalled';

  async function repost() {
    const result = await reposting.run({ params, body: { id: requestId } });
    if (result.ok) onOpened(result.value.id);
  }

  async function clear() {
    const question = {
      title: t('followUps.clearTitle'),
      message: t('followUps.clearMessage'),
      confirmLabel: t('followUps.clear'),
    };
    if (comesBack || (await confirm(question))) await clearing.run({ params });
  }

  const minutes = PERIODS.urgentClaimFollowUp / MINUTE;
  return (
    <Card variant="attention">
      <Heading variant="strong">{t(`followUps.kind.${kind}`)}</Heading>
      <Text variant="small">{t(`followUps.why.${kind}`, { age: format.age(entry.since) })}</Text>
      <FieldError error={(reposting.failure ?? clearing.failure)?.message} />
      {(kind === 'expired' || kind === 'unconfirmed') && (
        <Button label={t('followUps.repost')} busy={reposting.isRunning} onPress={repost} />
      )}
      {status && <Button label={t('followUps.openRequest')} onPress={() => setWriting(true)} />}
      <Button
        variant="secondary"
        label={comesBack ? t('followUps.snooze', { minutes }) : t('followUps.clear')}
        busy={clearing.isRunning}
        onPress={clear}
      />
      {status && isWriting && (
        <StatusRequestDialog
          entryId={entry.id}
          requestId={requestId}
          status={status}
          onOpened={onOpened}
          onClose={() => setWriting(false)}
        />
      )}
    </Card>
  );
}

/** Why a request or a status is in the follow-up queue, and what can be done about it. */
export function FollowUpCards({ about, onOpened }: Outcome & { about: string }) {
  const entries = useFollowUps({ about }).data?.entries ?? [];
  return entries.map((entry) => <FollowUpCard key={entry.id} entry={entry} onOpened={onOpened} />);
}
