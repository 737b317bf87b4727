import type { User } from '@relief/domain/accounts/user';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { useT } from '../../i18n/useT';
import { Notice } from '../../ui/Notice';

export function PendingNotice({ user }: { user: User }) {
  const t = useT();
  return (
    <Notice
      tone="info"
      icon={Hourglass}
      title={t('accounts.pending', { userType: t(`userType.${user.userType}`) })}
      message={t('accounts.needsApproval')}
    />
  );
}
