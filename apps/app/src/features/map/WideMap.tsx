import { WORLD } from '@relief/domain/geo/box';
import { StyleSheet, View } from 'react-native';

import { useT } from '../../i18n/useT';
import { SplitView } from '../../ui/SplitView';
import { Divider, Row } from '../../ui/Stack';
import { Heading } from '../../ui/Text';
import { space } from '../../ui/theme';
import { DetailPane } from './DetailPane';
import { FilterBar } from './FilterBar';
import { Freshness } from './Freshness';
import { LiveMap } from './LiveMap';
import { MarkerList } from './MarkerList';
import { PostButtons } from './PostButtons';
import { useMainMap } from './useMainMap';
import { useMarkerList } from './useMarkerList';

/** List, map and detail side by side. */
export function WideMap() {
  const t = useT();
  const { map, chosen, viewport } = useMainMap();
  const list = useMarkerList(map.live, viewport?.box ?? WORLD, map.filter);
  const close = () => map.onSelect(null);
  return (
    <>
      <Row wrap gap="none" style={styles.header}>
        <Heading level={1} variant="title">
          {t('map.title')}
        </Heading>
        <View style={styles.filters}>
          <FilterBar />
        </View>
        <View style={styles.buttons}>
          <PostButtons />
        </View>
      </Row>
      <Divider />
      <Freshness banner live={map.live} />
      <SplitView
        end={chosen && <DetailPane marker={chosen} onClose={close} />}
        start={
          <MarkerList
            list={list}
            emptyMessage={t('map.list.emptyInView')}
            selectedId={chosen?.id}
            onSelect={map.onSelect}
          />
        }
      >
        <LiveMap {...map} />
      </SplitView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  filters: { flex: 1 },
  buttons: { minWidth: 320 },
});
