import { View } from 'react-native';

import { useT } from '../../i18n/useT';
import { Notice } from '../../ui/Notice';
import { useTheme } from '../../ui/theme';
import { useIsWide } from '../../ui/useIsWide';
import { TellFamilyNotice } from '../family';
import { NarrowMap } from './NarrowMap';
import { WideMap } from './WideMap';

export default function MapScreen() {
  const t = useT();
  const { colors } = useTheme();
  const wide = useIsWide();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <Notice banner tone="warning" message={t('notice.notMonitored')} />
      <TellFamilyNotice />
      {wide ? <WideMap /> : <NarrowMap />}
    </View>
  );
}
