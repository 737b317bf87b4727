import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import { createStore, useStore } from 'zustand';

import { useAccountId } from '../../data/useClient';
import { useConnection } from '../../data/useConnection';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { useShareStatus } from './useShareStatus';

/** The account that has just said "Safe" on this device. */
const justSafe = createStore<{ accountId: string | null }>(() => ({ accountId: null }));

/** Shows `TellFamilyNotice`, or takes it away. */
export function useSuggestTellingFamily(): (isSuggested: boolean) => void {
  const accountId = useAccountId();
  return (isSuggested) => justSafe.setState({ accountId: isSuggested ? accountId : null });
}

/** It waits for a connection, without which there is no link to send. */
export function TellFamilyNotice() {
  const t = useT();
  const { online } = useConnection();
  const accountId = useAccountId();
  const isSuggested = useStore(justSafe, (safe) => safe.accountId === accountId);
  const suggest = useSuggestTellingFamily();
  const { share, failure } = useShareStatus();
  if (!accountId || !isSuggested || !online) return null;
  return (
    <Notice
      banner
      tone={failure ? 'danger' : 'success'}
      icon={Users}
      message={failure?.message ?? t('family.suggestLink')}
      action={{ label: t('family.tell'), onPress: async () => suggest(!(await share())) }}
      onClose={() => suggest(false)}
    />
  );
}

export function TellFamilyButton() {
  const t = useT();
  const { share, isRunning, failure } = useShareStatus();
  return (
    <>
      <FieldError error={failure?.message} />
      <Button
        variant="secondary"
        icon={Share2}
        label={t('family.tell')}
        busy={isRunning}
        onPress={share}
      />
    </>
  );
}
