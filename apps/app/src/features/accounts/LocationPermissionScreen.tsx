import EyeOff from 'lucide-react-native/icons/eye-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';

import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { getPermission, requestPermission } from '../../platform/location';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { IconTile } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Heading } from '../../ui/Text';

export default function LocationPermissionScreen() {
  const t = useT();
  const { enter } = useNavigator();
  const [state, setState] = useState<'open' | 'asking' | 'refused'>('open');

  useEffect(() => {
    void getPermission().then((permission) => permission === 'denied' && setState('refused'));
  }, []);

  async function ask() {
    setState('asking');
    if ((await requestPermission()) === 'granted') enter();
    else setState('refused');
  }

  const footer =
    state === 'refused' ? (
      <>
        <Notice tone="info" message={t('permission.refused')} />
        <Button label={t('permission.continue')} onPress={enter} />
      </>
    ) : (
      <>
        <Button label={t('permission.allow')} busy={state === 'asking'} onPress={ask} />
        <Button label={t('permission.skip')} variant="secondary" onPress={enter} />
      </>
    );
  return (
    <Screen title={t('permission.title')} footer={footer} onBack={enter}>
      <IconTile icon={LocateFixed} round size={64} />
      <Heading variant="display">{t('permission.why')}</Heading>
      <Fact icon={EyeOff} text={t('permission.private')} />
      <Fact icon={Timer} text={t('permission.when')} />
      <Fact icon={Keyboard} text={t('permission.without')} />
    </Screen>
  );
}
