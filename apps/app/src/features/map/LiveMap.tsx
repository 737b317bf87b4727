import type { Box } from '@relief/domain/geo/box';
import type { Marker } from '@relief/domain/live/change';
import type { MapFilter } from '@relief/domain/map/filter';
import Info from 'lucide-react-native/icons/info';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {
  startTransition,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type RefObject,
} from 'react';

import { useT } from '../../i18n/useT';
import { showToast } from '../../platform/toast';
import { IconButton } from '../../ui/IconButton';
import type { Group } from '../../ui/map/clustering';
import type { MapArea, MapFocus, MapViewport } from '../../ui/map/mapItem';
import { MapView, type MapHandle, type MapViewProps } from '../../ui/map/MapView';
import { useAlertAreas } from '../alerts';
import { useDisasters } from '../disasters';
import { useDevicePosition, useLastRegion } from '../location';
import { mapItemMaker } from './describeMarker';
import { Legend } from './Legend';
import { SpotList } from './SpotList';
import type { LiveMapData } from './useMarkerList';
import { useOpeningFocus } from './useOpeningFocus';

const NEIGHBOURHOOD_ZOOM = 14;

export interface LiveMapProps extends Pick<MapViewProps, 'inset' | 'still' | 'height' | 'style'> {
  live: LiveMapData;
  /** Where to look, in place of where a map opens by itself. */
  focus?: MapFocus;
  filter: MapFilter;
  onViewChange: (viewport: MapViewport) => void;
  /** Drawn with a ring even inside a cluster, and brought into view. */
  selected?: Marker | null;
  /** Pixels at the bottom that the selected marker's info window takes. */
  covered?: number;
  onSelect?: (marker: Marker | null) => void;
  mapRef: RefObject<MapHandle | null>;
  /** Drawn beside the boxes of the active events and the official alerts. */
  areas?: MapArea[];
}

export function LiveMap(props: LiveMapProps) {
  const {
    live,
    filter,
    covered,
    selected,
    onSelect,
    mapRef: map,
    areas: extraAreas,
    ...frame
  } = props;
  const t = useT();

  const opening = useOpeningFocus();
  const { position, locate } = useDevicePosition();
  const { remember } = useLastRegion();
  const disasters = useDisasters().data;
  const [viewBox, setViewBox] = useState<Box>();
  const alertAreas = useAlertAreas(viewBox);
  const [spot, setSpot] = useState<Group>();
  const [legendOpen, setLegendOpen] = useState(false);

  const markers = useMemo(() => {
    const missing = selected && !live.markers.some(({ id }) => id === selected.id);
    return missing ? [...live.markers, selected] : live.markers;
  }, [live.markers, selected]);
  const toItem = useMemo(() => mapItemMaker(t), [t]);
  const items = useMemo(() => markers.map(toItem), [markers, toItem]);
  const areas = useMemo(() => {
    const shown = disasters?.events.filter(({ id, active }) =>
      filter.eventId ? id === filter.eventId : active,
    );
    return [
      ...(shown ?? []).map(({ id, bbox }) => ({ id, box: bbox, hollow: true })),
      ...alertAreas,
      ...(extraAreas ?? []),
    ];
  }, [disasters, filter.eventId, alertAreas, extraAreas]);

  const reveal = useEffectEvent(() => {
    if (!selected) return;
    opening.settle();
    map.current?.reveal(selected, covered);
  });
  useEffect(() => reveal(), [selected?.id]);

  async function showMe() {
    const result = await locate();
    if (result.ok) map.current?.show({ center: result.fix, zoom: NEIGHBOURHOOD_ZOOM });
    else showToast(t(result.reason === 'denied' ? 'map.locationOff' : 'map.locationUnknown'));
  }

  return (
    <>
      <MapView
        {...frame}
        ref={map}
        label={t('map.label')}
        focus={props.focus ?? opening.focus}
        items={items}
        clusters={live.clusters}
        areas={areas}
        here={position}
        selectedId={selected?.id}
        onSelect={(id) => onSelect?.(markers.find((marker) => marker.id === id) ?? null)}
        onOpenSpot={setSpot}
        onPress={() => onSelect?.(null)}
        onMove={opening.settle}
        onViewChange={(view) => {
          startTransition(() => {
            props.onViewChange(view);
            setViewBox(view.box);
          });
          if (!opening.isGuess) remember(view);
        }}
        controls={
          <>
            <IconButton icon={Info} label={t('map.legend')} onPress={() => setLegendOpen(true)} />
            <IconButton icon={LocateFixed} label={t('map.locate')} onPress={showMe} />
          </>
        }
      />
      {legendOpen && <Legend onClose={() => setLegendOpen(false)} />}
      {spot && (
        <SpotList
          group={spot}
          live={live}
          filter={filter}
          onSelect={(marker) => onSelect?.(marker)}
          onClose={() => setSpot(undefined)}
        />
      )}
    </>
  );
}
