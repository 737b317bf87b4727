import { Pressable, View, type ViewStyle } from 'react-native';

import { anchorOf, MarkerArt, stackingOrder } from '../MarkerArt';
import { stepPin, type KeyPress } from '../pinSteps';
import { shiftPoint } from '../projection';
import type { CanvasMarker, CanvasPin, MarkerFace, Pixel } from '../types';
import { useDrag } from './useDrag';

function placedAt({ x, y }: Pixel, face: MarkerFace): ViewStyle {
  const anchor = anchorOf(face);
  return {
    position: 'absolute',
    zIndex: stackingOrder(face),
    transform: [{ translateX: x - anchor.x }, { translateY: y - anchor.y }],
  };
}

interface PlainMarkerProps {
  marker: CanvasMarker;
  at: Pixel;
  onPress?: (id: string) => void;
}

export function PlainMarker({ marker, at, onPress }: PlainMarkerProps) {
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={marker.label}
      testID="map-marker"
      disabled={!onPress}
      onPress={() => onPress?.(marker.id)}
      style={placedAt(at, marker.face)}
    >
      <MarkerArt face={marker.face} />
    </Pressable>
  );
}

export function PlainPin({ pin, at, zoom }: { pin: CanvasPin; at: Pixel; zoom: number }) {
  const { drag, handlers } = useDrag((total) => pin.onMove(shiftPoint(pin, total, zoom)));
  // Only browsers send key presses.
  const keys: object = { onKeyDown: (press: KeyPress) => stepPin(pin, zoom, press) };
  return (
    <View
      {...handlers}
      {...keys}
      accessible
      role="button"
      aria-label={pin.label}
      tabIndex={0}
      testID="map-pin"
      style={placedAt({ x: at.x + drag.x, y: at.y + drag.y }, pin.face)}
    >
      <MarkerArt face={pin.face} />
    </View>
  );
}
