import { WORLD } from '@relief/domain/geo/box';
import { useState } from 'react';

import { useLiveMap } from '../../data/useLiveMap';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Chip } from '../../ui/Chip';
import { Screen } from '../../ui/Screen';
import { detailOf } from './describeMarker';
import { FilterBar } from './FilterBar';
import { Freshness } from './Freshness';
import { useMapState } from './MapProvider';
import { MarkerList } from './MarkerList';
import { useMarkerList } from './useMarkerList';

/** The map's equal: the same markers and filters, with no tiles. */
export default function ListScreen() {
  const t = useT();
  const navigator = useNavigator();
  const { filter, viewport } = useMapState();
  const [onlyMapArea, setOnlyMapArea] = useState(false);
  const { box, zoom } = onlyMapArea && viewport ? viewport : { box: WORLD, zoom: 0 };
  const live = useLiveMap(box, zoom, filter);
  const list = useMarkerList(live, box, filter);
  return (
    <Screen
      title={t('map.list.title')}
      scroll={false}
      width="wide"
      banner={list.isReady && <Freshness banner live={live} />}
    >
      <FilterBar>
        {viewport && (
          <Chip
            role="checkbox"
            label={t('map.list.onlyMapArea')}
            selected={onlyMapArea}
            onPress={() => setOnlyMapArea(!onlyMapArea)}
          />
        )}
      </FilterBar>
      <MarkerList
        list={list}
        emptyMessage={t(onlyMapArea ? 'map.list.emptyInView' : 'map.list.emptyMessage')}
        onSelect={(marker) => navigator.open(...detailOf(marker))}
      />
    </Screen>
  );
}
