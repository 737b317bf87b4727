import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';

import { useT } from '../../i18n/useT';
import { notifier } from '../../platform/notifier';
import type { NotifierPermission } from '../../platform/notifierTypes';
import { Notice } from '../../ui/Notice';

/** Says what alerts can and cannot do, and offers to turn them on. */
export function AlertsNotice() {
  const t = useT();
  const [permission, setPermission] = useState<NotifierPermission>();
  useEffect(() => void notifier.getPermission().then(setPermission), []);
  const turnOn = {
    label: t('inbox.turnOn'),
    onPress: () => void notifier.requestPermission().then(setPermission),
  };
  return (
    <Notice
      icon={permission === 'denied' ? BellOff : Bell}
      message={t(permission === 'denied' ? 'inbox.alertsBlocked' : 'inbox.alertsNeedApp')}
      action={permission === 'undetermined' ? turnOn : undefined}
    />
  );
}
