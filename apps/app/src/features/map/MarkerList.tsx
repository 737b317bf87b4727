import type { Marker } from '@relief/domain/live/change';
import { FlashList } from '@shopify/flash-list';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet } from 'react-native';

import { useNow } from '../../data/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { EmptyState } from '../../ui/EmptyState';
import { Pager } from '../../ui/Pager';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Uninterrupted } from '../../ui/Uninterrupted';
import { useDevicePosition } from '../location';
import { isFiltered } from './filterChoices';
import { useMapState } from './MapProvider';
import { MarkerRow } from './MarkerRow';
import type { MarkerListData } from './useMarkerList';

interface MarkerListProps {
  list: MarkerListData;
  /** What to do about an empty list when no filter is to blame. */
  emptyMessage: string;
  selectedId?: string;
  onSelect: (marker: Marker) => void;
}

export function MarkerList({ list, emptyMessage, selectedId, onSelect }: MarkerListProps) {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const { position } = useDevicePosition();
  const { filter, setFilter } = useMapState();

  if (!list.isReady) return <QueryState query={list.query} />;
  if (list.total === 0) {
    const filtered = isFiltered(filter);
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('map.list.emptyTitle')}
        message={filtered ? t('map.list.emptyFiltered') : emptyMessage}
        action={
          filtered ? { label: t('map.filter.clearAll'), onPress: () => setFilter({}) } : undefined
        }
      />
    );
  }
  return (
    <>
      <Text variant="label" muted style={styles.count}>
        {t('map.list.count', { count: list.total, number: format.number(list.total) })}
      </Text>
      <Uninterrupted>
        <FlashList
          key={list.paging?.page}
          data={list.rows}
          extraData={now}
          keyExtractor={({ id }) => id}
          // A new urgent request must appear at the top, not above it and out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={<Pager paging={list.paging} />}
          renderItem={({ item }) => (
            <MarkerRow
              marker={item}
              position={position}
              selected={item.id === selectedId}
              onPress={() => onSelect(item)}
            />
          )}
        />
      </Uninterrupted>
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
