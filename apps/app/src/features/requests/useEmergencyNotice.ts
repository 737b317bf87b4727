import { useConfig } from '../../data/useConfig';
import { useT } from '../../i18n/useT';
import { callNumber } from '../../platform/links';
import { useConfirm } from '../../ui/confirm';

/** A notice's action that dials the local emergency number, where the server has one set. */
export function useEmergencyCall() {
  const t = useT();
  const number = useConfig()?.emergencyNumber;
  if (!number) return undefined;
  return { label: t('requests.emergencyCall', { number }), onPress: () => void callNumber(number) };
}

/** Shows the emergency-number notice again, and resolves to whether the user goes on to post. */
export function useEmergencyNotice(): () => Promise<boolean> {
  const t = useT();
  const confirm = useConfirm();
  const call = useEmergencyCall();
  return () =>
    confirm({
      title: t('requests.emergencyTitle'),
      warning: t('notice.notMonitored'),
      warningAction: call,
      message: t('requests.emergencyMessage'),
      confirmLabel: t('requests.emergencyContinue'),
      danger: true,
    });
}
