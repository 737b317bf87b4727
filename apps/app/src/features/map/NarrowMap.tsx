import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useT } from '../../i18n/useT';
import { Heading } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useIsCramped } from '../../ui/useTextScale';
import { FilterBar } from './FilterBar';
import { FoldedFilters } from './FoldedFilters';
import { Freshness } from './Freshness';
import { InfoWindow } from './InfoWindow';
import { LiveMap } from './LiveMap';
import { OwnRequest } from './OwnRequest';
import { PostButtons } from './PostButtons';
import { useMainMap } from './useMainMap';

/** The height of the filter bar and of a row of buttons, until they have been measured. */
const BAR_HEIGHT = 56;
const INFO_WINDOW_HEIGHT = 150;

export function NarrowMap() {
  const t = useT();
  const isCramped = useIsCramped();
  const { map } = useMainMap();
  const [top, setTop] = useState(BAR_HEIGHT);
  const [bottom, setBottom] = useState(BAR_HEIGHT);
  const heightTo = (set: (height: number) => void) => (event: LayoutChangeEvent) => {
    if (event.nativeEvent.layout.width > 0) set(event.nativeEvent.layout.height);
  };
  return (
    <View style={styles.screen}>
      <Heading level={1} variant="title" style={styles.spokenOnly}>
        {t('map.title')}
      </Heading>
      <View style={styles.top} onLayout={heightTo(setTop)}>
        {isCramped ? <FoldedFilters /> : <FilterBar brief />}
        <View style={styles.inset}>
          <Freshness live={map.live} />
        </View>
      </View>
      <LiveMap {...map} covered={INFO_WINDOW_HEIGHT} inset={{ top: top - space.xs, bottom }} />
      <View style={styles.bottom}>
        {map.selected && (
          <View style={styles.info}>
            <InfoWindow marker={map.selected} onClose={() => map.onSelect(null)} />
          </View>
        )}
        <View style={styles.buttons} onLayout={heightTo(setBottom)}>
          {!isCramped && <OwnRequest />}
          <PostButtons />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  top: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1, pointerEvents: 'box-none' },
  bottom: { position: 'absolute', bottom: 0, start: 0, end: 0, pointerEvents: 'box-none' },
  inset: { paddingHorizontal: space.md },
  // Leaves the map's scale and credit in sight.
  info: { marginHorizontal: space.md, marginBottom: 20 },
  buttons: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm },
});
