import type { Marker } from '@relief/domain/live/change';
import type { MapFilter } from '@relief/domain/map/filter';

import { useT } from '../../i18n/useT';
import { Dialog } from '../../ui/Dialog';
import type { Group } from '../../ui/map/clustering';
import { Pager } from '../../ui/Pager';
import { QueryState } from '../../ui/QueryState';
import { useDevicePosition } from '../location';
import { MarkerRow } from './MarkerRow';
import { useMarkerList, type LiveMapData } from './useMarkerList';

interface SpotListProps {
  group: Group;
  live: LiveMapData;
  filter: MapFilter;
  onSelect: (marker: Marker) => void;
  onClose: () => void;
}

/** Everything on one spot, which rounding makes common. */
export function SpotList({ group, live, filter, onSelect, onClose }: SpotListProps) {
  const t = useT();
  const { position } = useDevicePosition();
  const list = useMarkerList(live, group.box, filter);
  return (
    <Dialog
      title={t('map.spot', { count: list.isReady ? list.total : group.count })}
      padded={false}
      onClose={onClose}
    >
      {!list.isReady && <QueryState query={list.query} />}
      {list.rows.map((marker) => (
        <MarkerRow
          key={marker.id}
          marker={marker}
          position={position}
          onPress={() => {
            onClose();
            onSelect(marker);
          }}
        />
      ))}
      <Pager paging={list.paging} />
    </Dialog>
  );
}
