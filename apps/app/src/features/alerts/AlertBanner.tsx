import Megaphone from 'lucide-react-native/icons/megaphone';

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

/** Names, on every screen, the gravest official alert that the device is inside. */
export function AlertBanner() {
  const t = useT();
  const { open } = useNavigator();
  const alerts = useAlertsHere().filter(({ allClear }) => !allClear);
  const [first] = alerts;
  if (!first) return null;

  const isAlone = alerts.length === 1;
  const isGrave = first.severity === 'extreme' || first.severity === 'severe';
  return (
    <>
      <Notice
        banner
        tone={isGrave ? 'danger' : 'warning'}
        icon={Megaphone}
        title={titleOf(first)}
        message={joinFacts(first.issuer, !isAlone && t('alerts.inside', { count: alerts.length }))}
        action={{
          label: t('alerts.read'),
          onPress: () => (isAlone ? open('Alert', { id: first.id }) : open('Alerts')),
        }}
      />
      {alerts.slice(0, KEPT_IN_FULL).map(({ id, sent }) => (
        <KeepOffline key={id + sent} id={id} />
      ))}
    </>
  );
}
