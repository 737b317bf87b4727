import { useOutbox } from '../../data/useOutbox';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { useConfirm } from '../../ui/confirm';

/** Asks first when something is still waiting to be sent. */
export function useSignOut(): () => Promise<void> {
  const t = useT();
  const confirm = useConfirm();
  const { signOut } = useSession();
  const { restart } = useNavigator();
  const count = useOutbox().items.length;
  return async () => {
    const question = {
      title: t('accounts.signOutQuestion'),
      warning: t('accounts.unsent', { count }),
      message: t('accounts.unsentStays'),
      confirmLabel: t('accounts.signOutAnyway'),
      danger: true,
    };
    if (count > 0 && !(await confirm(question))) return;
    await signOut();
    restart('Welcome');
  };
}
