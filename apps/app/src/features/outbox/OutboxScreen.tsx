import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import { useClient } from '../../data/useClient';
import { useConnection } from '../../data/useConnection';
import { useOutbox } from '../../data/useOutbox';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button, ButtonRow } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { OutboxCard } from './OutboxCard';

export default function OutboxScreen() {
  const t = useT();
  const { user } = useSession();
  const { items } = useOutbox();

  if (items.length === 0) {
    return (
      <Screen title={t('nav.outbox')}>
        <EmptyState
          icon={CircleCheck}
          title={t('outbox.emptyTitle')}
          message={t('outbox.emptyMessage')}
        />
      </Screen>
    );
  }
  const canSend = items.some(({ state }) => state === 'waiting');
  return (
    <Screen title={t('nav.outbox')} footer={user ? canSend && <SendNow /> : <SignInToSend />}>
      <Text muted>{t('outbox.intro')}</Text>
      {items.map((item) => (
        <OutboxCard key={item.id} item={item} />
      ))}
    </Screen>
  );
}

function SendNow() {
  const t = useT();
  const { sender } = useClient().outbox;
  const { online } = useConnection();
  const [isTrying, setIsTrying] = useState(false);

  async function send() {
    setIsTrying(true);
    sender.wake();
    await sender.whenIdle();
    setIsTrying(false);
  }

  return (
    <>
      {!online && (
        <Text variant="small" muted>
          {t('outbox.stillOffline')}
        </Text>
      )}
      <Button label={t('outbox.sendNow')} icon={RefreshCw} busy={isTrying} onPress={send} />
    </>
  );
}

function SignInToSend() {
  const t = useT();
  const navigator = useNavigator();
  return (
    <ButtonRow>
      <Button
        grow
        variant="secondary"
        label={t('outbox.signUp')}
        onPress={() => navigator.open('SignUp')}
      />
      <Button grow label={t('outbox.signIn')} onPress={() => navigator.open('SignIn')} />
    </ButtonRow>
  );
}
