import type { Point } from '@relief/domain/geo/point';
import type { Cluster } from '@relief/domain/map/routes';
import {
  use,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MapCanvas } from '../../platform/map/MapCanvas';
import { clampZoom } from '../../platform/map/projection';
import { radius, useTheme } from '../theme';
import { isOneSpot, type Group } from './clustering';
import { pinFace } from './faces';
import { MapControls } from './MapControls';
import type { MapArea, MapFocus, MapItem, MapPin, MapViewport } from './mapItem';
import { SpotDialog } from './SpotDialog';
import { StreetsContext } from './streets';
import { useCanvasAreas } from './useCanvasAreas';
import { useCanvasMarkers } from './useCanvasMarkers';
import { cameraFor, useViewport, type MapInset } from './useViewport';

export interface MapHandle {
  show: (focus: MapFocus) => void;
  /** Pans only if the point is out of sight, counting `covered` more pixels at the bottom. */
  reveal: (point: Point, covered?: number) => void;
}

export interface MapViewProps {
  /** What a screen reader calls this map. */
  label: string;
  /** The map goes here at first, and whenever the value changes. */
  focus: MapFocus;
  items?: MapItem[];
  /** Markers that the server has counted together. */
  clusters?: Cluster[];
  pins?: MapPin[];
  areas?: MapArea[];
  /** The device's position. */
  here?: Point | null;
  selectedId?: string | null;
  /** A picture only: no panning, zooming or pressing. */
  still?: boolean;
  /** Draws each item by itself, however close they are. For a handful. */
  ungrouped?: boolean;
  /** Makes a rounded box of this height. Without it the map fills its parent. */
  height?: number;
  inset?: MapInset;
  /** Plain icon buttons, above those for zooming. */
  controls?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<MapHandle>;
  onSelect?: (id: string) => void;
  /** Replaces the plain list that opens for markers on one spot. */
  onOpenSpot?: (group: Group) => void;
  /** A press on the ground. */
  onPress?: (point: Point) => void;
  onViewChange?: (viewport: MapViewport) => void;
  /** The view changed by a gesture or a button, and not through `focus`. */
  onMove?: () => void;
}

const NONE: never[] = [];
const NO_INSET: MapInset = { top: 0, bottom: 0 };

export function MapView({ ref, ...props }: MapViewProps) {
  const { items = NONE, clusters = NONE, pins = NONE, areas = NONE, inset = NO_INSET } = props;
  const { still = false, height } = props;
  const { colors, scheme } = useTheme();
  const { size, viewport, onLayout, show, reveal } = useViewport(props.focus, inset);
  // The camera answers a press at once. Regrouping and loading follow, in slices that give way to input.
  const settled = useDeferredValue(viewport);
  const { markers, groups } = useCanvasMarkers({ ...props, items, clusters }, settled, size);
  const canvasAreas = useCanvasAreas(areas);
  const [spot, setSpot] = useState<Group>();

  function move(focus: MapFocus) {
    show(focus);
    props.onMove?.();
  }
  useImperativeHandle(ref, () => ({ show: move, reveal }));

  const reportView = useEffectEvent((view: MapViewport) => props.onViewChange?.(view));
  useEffect(() => reportView(settled), [settled]);

  // A pane that opens beside the map must not push the selected marker out of it.
  const keepSelected = useEffectEvent(() => {
    const selected = items.find(({ id }) => id === props.selectedId);
    if (selected && !still) reveal(selected);
  });
  useEffect(() => keepSelected(), [size.width]);

  function zoomBy(steps: number) {
    const center = pins.length === 1 && pins[0] ? pins[0] : viewport.center;
    move({ center, zoom: clampZoom(Math.round(viewport.zoom) + steps) });
  }

  function onMarkerPress(id: string) {
    const group = groups.find((candidate) => candidate.id === id);
    if (group && isOneSpot(group)) (props.onOpenSpot ?? setSpot)(group);
    else if (group) {
      const { center, zoom } = cameraFor({ box: group.box }, size, inset);
      move({ center, zoom: clampZoom(Math.max(zoom, Math.floor(viewport.zoom) + 1)) });
    } else if (items.some((item) => item.id === id)) props.onSelect?.(id);
  }

  const frame = height ? [styles.box, { height, borderColor: colors.divider }] : styles.fill;
  return (
    <View style={[styles.map, frame, props.style]} onLayout={onLayout}>
      <MapCanvas
        label={props.label}
        size={size}
        camera={viewport}
        markers={markers}
        pins={pins.map((pin) => ({ ...pin, face: pinFace(colors) }))}
        areas={canvasAreas}
        scheme={scheme}
        streets={use(StreetsContext)}
        still={still}
        bottomInset={inset.bottom}
        onCameraChange={move}
        onMarkerPress={onMarkerPress}
        onPress={(point) => props.onPress?.(point)}
      />
      {!still && (
        <MapControls top={inset.top} onZoom={zoomBy}>
          {props.controls}
        </MapControls>
      )}
      {spot && (
        <SpotDialog
          items={spot.items}
          onSelect={(id) => props.onSelect?.(id)}
          onClose={() => setSpot(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  fill: { flex: 1 },
  box: { borderRadius: radius.md, borderWidth: 1 },
});
