import { useDeferredValue } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { GROUND_COLORS } from '../groundColors';
import { ARROW_DIRECTIONS, type KeyPress } from '../pinSteps';
import { clampZoom, shiftPoint, toPixel, toPoint } from '../projection';
import type { Camera, MapCanvasProps } from '../types';
import { PlainGround } from './PlainGround';
import { PlainMarkers, PlainPin } from './PlainMarkers';
import { useDrag, type Drag } from './useDrag';

const KEY_PAN_PIXELS = 100;

function dragged({ center, zoom }: Camera, { x, y, scale }: Drag): Camera {
  return {
    center: shiftPoint(center, { x: -x, y: -y }, zoom),
    zoom: clampZoom(zoom + Math.log2(scale)),
  };
}

/** Markers on a plain background, for wherever no real map can be drawn. */
export function PlainMap(props: MapCanvasProps) {
  const { size, still, onCameraChange } = props;
  const colors = GROUND_COLORS[props.scheme];
  const { drag, handlers } = useDrag(
    (total) => onCameraChange(dragged(props.camera, total)),
    (pixel) => props.onPress(toPoint(pixel, props.camera, size)),
  );
  const camera = dragged(props.camera, drag);
  // Short of a pinch, the markers move as one sheet, and are laid out anew in the background.
  const isPinched = drag.scale !== 1;
  const wanted = {
    markers: props.markers,
    camera: isPinched ? camera : props.camera,
    onPress: still ? undefined : props.onMarkerPress,
  };
  const ready = useDeferredValue(wanted);
  const sheet = isPinched ? wanted : ready;
  const shift = toPixel(sheet.camera.center, camera, { width: 0, height: 0 });

  function onKeyDown(press: KeyPress) {
    const direction = ARROW_DIRECTIONS[press.key];
    if (!direction) return;
    press.preventDefault();
    const step = { x: direction.x * KEY_PAN_PIXELS, y: direction.y * KEY_PAN_PIXELS };
    onCameraChange({ ...camera, center: shiftPoint(camera.center, step, camera.zoom) });
  }
  const controls: object = still ? {} : { ...handlers, onKeyDown, tabIndex: 0 };

  return (
    <View testID="plain-map" style={[styles.map, { backgroundColor: colors.land }]}>
      <View {...controls} role="region" aria-label={props.label} style={styles.ground}>
        <PlainGround camera={camera} size={size} areas={props.areas} gridColor={colors.faintLine} />
      </View>
      <View
        style={[styles.sheet, { transform: [{ translateX: shift.x }, { translateY: shift.y }] }]}
      >
        <PlainMarkers {...sheet} size={size} />
      </View>
      {props.pins.map((pin) => (
        <PlainPin key={pin.id} pin={pin} at={toPixel(pin, camera, size)} zoom={camera.zoom} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // West stays on the left in every language.
  map: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    alignItems: 'flex-start',
    ...Platform.select({ web: { writingDirection: 'ltr' }, default: { direction: 'ltr' } }),
  },
  sheet: { position: 'absolute', inset: 0, alignItems: 'flex-start', pointerEvents: 'box-none' },
  ground: { position: 'absolute', inset: 0, pointerEvents: 'box-only', outlineOffset: -3 },
});
