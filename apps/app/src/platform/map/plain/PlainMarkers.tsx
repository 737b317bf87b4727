import { memo } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { anchorOf, isPressable, MarkerArt, stackingOrder } from '../MarkerArt';
import { stepPin, type KeyPress } from '../pinSteps';
import { shiftPoint, toPixel } from '../projection';
import type { Camera, CanvasMarker, CanvasPin, MarkerFace, Pixel, Size } from '../types';
import { useDrag } from './useDrag';

function placedAt({ x, y }: Pixel, face: MarkerFace): ViewStyle {
  const anchor = anchorOf(face);
  return {
    position: 'absolute',
    zIndex: stackingOrder(face),
    transform: [{ translateX: x - anchor.x }, { translateY: y - anchor.y }],
  };
}

interface PlainMarkersProps {
  markers: CanvasMarker[];
  camera: Camera;
  size: Size;
  /** Without it the markers are a picture. */
  onPress?: (id: string) => void;
}

export const PlainMarkers = memo(function PlainMarkers(props: PlainMarkersProps) {
  const { markers, camera, size, onPress } = props;
  return markers.map((marker) => {
    const isButton = onPress !== undefined && isPressable(marker.face);
    return (
      <Pressable
        key={marker.id}
        role={isButton ? 'button' : 'img'}
        aria-label={marker.label}
        testID="map-marker"
        disabled={!isButton}
        onPress={() => onPress?.(marker.id)}
        style={placedAt(toPixel(marker, camera, size), marker.face)}
      >
        <MarkerArt face={marker.face} />
      </Pressable>
    );
  });
});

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
