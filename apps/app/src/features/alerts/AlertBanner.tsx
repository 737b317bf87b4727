import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';

import { useDraft } from '../../data/useDraft';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { joinFacts } from '../../ui/joinFacts';
import { Notice } from '../../ui/Notice';
import { titleOf } from './describeAlert';
import { useAlert } from './queries';
import { useAlertsHere } from './useAlertsHere';

const KEPT_IN_FULL = 3;

/** Loads an alert's instructions while there is a network, for when there is none. */
function KeepOffline({ id }: { id: string }) {
  useAlert(id, { live: false });
  return null;
}

/**
 * Names, on every screen, the gravest official alert that the device is inside. Once read, it
 * shrinks to one line until an alert is added or updated.
 */
export function AlertBanner() {
  const t = useT();
  const { open } = useNavigator();
  const alerts = useAlertsHere().filter(({ allClear }) => !allClear);
  // Kept as a draft, since drafts are cleared at sign-out and this says where someone was.
  const stored = useDraft<string[]>('alertsRead');
  const [justRead, setJustRead] = useState<string[]>();
  const [first] = alerts;
  if (!first) return null;

  const editions = alerts.map(({ id, sent }) => id + sent);
  const isRead = editions.every((edition) => (justRead ?? stored.draft)?.includes(edition));
  const about = joinFacts(
    first.issuer,
    alerts.length > 1 && t('alerts.inside', { count: alerts.length }),
  );
  const read = () => {
    setJustRead(editions);
    stored.save(editions);
    if (alerts.length === 1) open('Alert', { id: first.id });
    else open('Alerts');
  };
  const isGrave = first.severity === 'extreme' || first.severity === 'severe';
  return (
    <>
      <Notice
        banner
        tone={isGrave ? 'danger' : 'warning'}
        icon={Megaphone}
        brief={isRead}
        title={isRead ? undefined : titleOf(first)}
        message={isRead ? titleOf(first) : about}
        action={{ label: t('alerts.read'), onPress: read }}
      />
      {alerts.slice(0, KEPT_IN_FULL).map(({ id, sent }) => (
        <KeepOffline key={id + sent} id={id} />
      ))}
    </>
  );
}
