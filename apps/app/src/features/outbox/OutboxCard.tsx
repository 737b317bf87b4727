import type { OutboxItem } from '@relief/client/outbox/item';
import { useState } from 'react';

import type { Result } from '../../data/result';
import { useOutbox } from '../../data/useOutbox';
import { useSession } from '../../data/useSession';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useConfirm } from '../../ui/confirm';
import { IconTile } from '../../ui/Icon';
import { joinFacts } from '../../ui/joinFacts';
import { Notice } from '../../ui/Notice';
import { Row, Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { describeItem } from './describeItem';
import { EditMessageDialog, EditStatusDialog } from './EditDialogs';

export function OutboxCard({ item }: { item: OutboxItem }) {
  const t = useT();
  const format = useFormat();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const outbox = useOutbox();
  const { user } = useSession();
  const [isEditing, setIsEditing] = useState(false);
  const [problem, setProblem] = useState<string>();
  const { id, kind, state, requestId } = item;
  const { title, icon, fill, text } = describeItem(item, t);
  const ago = format.ago(new Date(item.writtenAt).toISOString());

  async function report(action: Promise<Result<void>>) {
    const result = await action;
    setProblem(result.ok ? undefined : result.failure.message);
  }

  async function withdraw() {
    const isSure = await confirm({
      title: t('outbox.withdrawTitle'),
      message: t(kind === 'request' ? 'outbox.withdrawRequestMessage' : 'outbox.withdrawMessage'),
      confirmLabel: t('outbox.withdraw'),
      cancelLabel: t('outbox.keep'),
      danger: true,
    });
    if (isSure) await report(outbox.withdraw(id));
  }

  function open() {
    if (kind === 'status' || kind === 'message') setIsEditing(true);
    else if (requestId)
      navigator.open(kind === 'request' ? 'EditRequest' : 'Request', { id: requestId });
  }

  const button = (label: string) => ({ label, accessibilityLabel: joinFacts(label, title) });
  const isPost = kind === 'request' || kind === 'status' || kind === 'message';
  return (
    <Card variant="outlined" gap="md">
      <Row gap="md">
        <IconTile icon={icon} fill={fill} />
        <Stack grow gap="none">
          <Heading variant="strong">{title}</Heading>
          <Text variant="small" muted>
            {joinFacts(t(`outbox.state.${state}`), t('outbox.written', { ago }))}
          </Text>
        </Stack>
      </Row>
      {text ? <Text>{text}</Text> : null}
      <Reason item={item} />
      {problem ? <Notice tone="danger" message={problem} /> : null}
      {state === 'unconfirmed' && user && (
        <Button {...button(t('outbox.confirm'))} onPress={() => report(outbox.confirm(id))} />
      )}
      {state === 'refused' && (
        <Button {...button(t('outbox.retry'))} onPress={() => report(outbox.retry(id))} />
      )}
      <ButtonRow>
        <Button
          {...button(t(isPost ? 'outbox.edit' : 'outbox.openRequest'))}
          grow
          variant="secondary"
          onPress={open}
        />
        <Button {...button(t('outbox.withdraw'))} grow variant="secondary" onPress={withdraw} />
      </ButtonRow>
      {isEditing && item.kind === 'status' && (
        <EditStatusDialog item={item} onClose={() => setIsEditing(false)} />
      )}
      {isEditing && item.kind === 'message' && (
        <EditMessageDialog item={item} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

/** Why an item is not on its way, where that is something other than the connection. */
function Reason({ item }: { item: OutboxItem }) {
  const t = useT();
  const { user } = useSession();
  const { items } = useOutbox();

  if (item.refusal) return <Notice tone="danger" message={item.refusal.message} />;
  if (item.state === 'unconfirmed') {
    return <Notice tone="warning" message={t(user ? 'outbox.isItYours' : 'outbox.needsAccount')} />;
  }
  const isBehindRequest = items.some(
    ({ id, kind, state }) => kind === 'request' && id === item.requestId && state !== 'waiting',
  );
  return isBehindRequest ? <Notice message={t('outbox.waitsForRequest')} /> : null;
}
