import Siren from 'lucide-react-native/icons/siren';

import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PRESET_ICONS } from '../../ui/meanings';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useEmergencyCall, useOpenPrefilledRequest } from '../requests';
import { requestFor, type StatusFormOutput } from './statusForm';

/** Follows "Injured" and "Need evacuation", because nobody can claim a status. */
export function RequestOffer({ status }: { status: StatusFormOutput }) {
  const t = useT();
  const navigator = useNavigator();
  const openRequest = useOpenPrefilledRequest();
  const call = useEmergencyCall();
  return (
    <Screen
      title={t(`preset.${status.preset}`)}
      footer={
        <>
          <Button
            variant="danger"
            icon={Siren}
            label={t('statuses.askForHelp')}
            onPress={() => openRequest(requestFor(status, t))}
          />
          <Button variant="secondary" label={t('statuses.notNow')} onPress={navigator.back} />
        </>
      }
    >
      <Notice tone="warning" message={t('notice.notMonitored')} action={call} />
      <EmptyState
        icon={PRESET_ICONS[status.preset]}
        title={t('statuses.nobodyClaims')}
        message={t('statuses.nobodyClaimsWhy')}
      />
    </Screen>
  );
}
