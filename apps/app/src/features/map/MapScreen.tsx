import { useEffect } from 'react';
import { View } from 'react-native';

import { useConnection } from '../../data/useConnection';
import { useT } from '../../i18n/useT';
import { ScreenContent } from '../../navigation/ScreenContent';
import { downloadLater } from '../../platform/downloads';
import { Notice } from '../../ui/Notice';
import { useTheme } from '../../ui/theme';
import { useIsWide } from '../../ui/useIsWide';
import { TellFamilyNotice } from '../family';
import { NarrowMap } from './NarrowMap';

// Its list and detail panes are most of the screen's code, and a phone shows neither.
const loadWideMap = async () => ({ default: (await import('./WideMap')).WideMap });

export default function MapScreen() {
  const t = useT();
  const { colors } = useTheme();
  const wide = useIsWide();
  const { online } = useConnection();
  // The device may be turned on its side after the network has gone.
  useEffect(() => {
    if (online) downloadLater(loadWideMap).catch(() => undefined);
  }, [online]);
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <Notice banner tone="warning" message={t('notice.notMonitored')} />
      <TellFamilyNotice />
      {wide ? <ScreenContent load={loadWideMap} title={t('map.title')} /> : <NarrowMap />}
    </View>
  );
}
