import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { useT } from '../../i18n/useT';
import { Notice } from '../../ui/Notice';
import { offerAlerts, useAlertPermission } from './alertPermission';

/** Says what alerts can and cannot do, and offers to turn them on. */
export function AlertsNotice() {
  const t = useT();
  const permission = useAlertPermission();
  const turnOn = { label: t('inbox.turnOn'), onPress: offerAlerts };
  return (
    <Notice
      icon={permission === 'denied' ? BellOff : Bell}
      message={t(permission === 'denied' ? 'inbox.alertsBlocked' : 'inbox.alertsNeedApp')}
      action={permission === 'undetermined' ? turnOn : undefined}
    />
  );
}
