import type { OutboxItem } from '@relief/client/outbox/item';
import { useState } from 'react';

import type { Result } from '../../../data/result';
import { useConnection } from '../../../data/useConnection';
import { useOutbox } from '../../../data/useOutbox';
import { useSession } from '../../../data/useSession';
import { useT } from '../../../i18n/useT';
import { useNavigator } from '../../../navigation/useNavigator';
import { Button, ButtonRow } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useConfirm } from '../../../ui/confirm';
import { DetailFrame, type Embedding, MapSlot } from '../../../ui/DetailFrame';
import { FieldError } from '../../../ui/Field';
import { requestTitle, UrgencyBadge } from '../../../ui/RequestRow';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useLingering } from '../../../ui/useLingering';
import { ProgressSteps } from './ProgressCard';
import { PrivateFacts } from './RequestFacts';
import { RequestMap } from './RequestMap';

/** A request that exists only on this device. */
export function UnsentRequest({ item, ...frame }: Embedding & { item: OutboxItem<'request'> }) {
  const t = useT();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const outbox = useOutbox();
  const { user } = useSession();
  const { online } = useConnection();
  const [problem, setProblem] = useState<string>();
  const isSlow = useLingering(item.state === 'waiting');
  const { id, state, refusal, input } = item;
  const isSending = state === 'waiting' && online && !isSlow;

  function report(result: Result<unknown>) {
    setProblem(result.ok ? undefined : result.failure.message);
    return result.ok;
  }

  async function discard() {
    const isSure = await confirm({
      title: t('requests.unsent.discardTitle'),
      message: t('requests.unsent.discardMessage'),
      confirmLabel: t('requests.unsent.discardConfirm'),
      danger: true,
    });
    if (isSure && report(await outbox.withdraw(id))) (frame.onClose ?? navigator.back)();
  }

  function explanation(): string {
    if (state !== 'unconfirmed') return refusal?.message ?? t('requests.unsent.waiting');
    return t(user ? 'requests.unsent.needsOwner' : 'requests.unsent.needsAccount');
  }

  function mainButton() {
    if (state === 'waiting') return null;
    if (refusal)
      return (
        <Button
          label={t('requests.unsent.retry')}
          onPress={async () => report(await outbox.retry(id))}
        />
      );
    if (!user) return <AccountButtons />;
    return (
      <Button
        variant="danger"
        label={t('requests.unsent.confirm')}
        onPress={async () => report(await outbox.confirm(id))}
      />
    );
  }

  const savedTitle = isSending ? 'requests.unsent.sending' : 'requests.unsent.title';
  return (
    <DetailFrame
      {...frame}
      title={requestTitle(input.body, t)}
      actions={<UrgencyBadge urgency={input.body.urgency} />}
      map={<RequestMap request={input.body} />}
      footer={
        <>
          <FieldError error={problem} />
          {mainButton()}
          <ButtonRow>
            <Button
              grow
              variant="secondary"
              label={t('requests.action.edit')}
              onPress={() => navigator.open('EditRequest', { id })}
            />
            <Button
              grow
              variant="secondary"
              label={t('requests.unsent.discard')}
              onPress={discard}
            />
          </ButtonRow>
        </>
      }
    >
      <Card>
        <Stack gap="none" role={refusal ? 'alert' : 'status'}>
          <Text variant="heading" color={refusal ? 'danger' : 'text'}>
            {t(refusal ? 'requests.unsent.refused' : savedTitle)}
          </Text>
          <Text variant="small" muted>
            {isSending ? t('requests.unsent.title') : explanation()}
          </Text>
        </Stack>
        <ProgressSteps reached={-1} />
      </Card>
      <MapSlot />
      <Text selectable>{input.body.description}</Text>
      <PrivateFacts request={input.body} />
    </DetailFrame>
  );
}

function AccountButtons() {
  const t = useT();
  const navigator = useNavigator();
  return (
    <>
      <Button
        variant="danger"
        label={t('requests.unsent.signUp')}
        onPress={() => navigator.open('SignUp')}
      />
      <Button
        variant="secondary"
        label={t('requests.unsent.signIn')}
        onPress={() => navigator.open('SignIn')}
      />
    </>
  );
}
