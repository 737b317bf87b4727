import type { Point } from '@relief/domain/geo/point';
import { Marker } from 'react-native-maps';

import { anchorOf, MARKER_SIZE, MarkerArt, stackingOrder } from '../MarkerArt';
import type { CanvasMarker } from '../types';
import { fromLatLng, toLatLng } from './region';

interface NativeMarkerProps {
  marker: CanvasMarker;
  /** Without an image, the marker is drawn as a view. */
  image: string | undefined;
  onPress?: (id: string) => void;
  onMove?: (point: Point) => void;
}

export function NativeMarker({ marker, image, onPress, onMove }: NativeMarkerProps) {
  const anchor = anchorOf(marker.face);
  return (
    <Marker
      key={image ? 'image' : 'view'}
      identifier={marker.id}
      testID={onMove ? 'map-pin' : 'map-marker'}
      accessibilityRole="button"
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker)}
      image={image ? { uri: image } : undefined}
      // Google's maps take the anchor, Apple's the offset.
      anchor={{ x: anchor.x / MARKER_SIZE, y: anchor.y / MARKER_SIZE }}
      centerOffset={{ x: 0, y: MARKER_SIZE / 2 - anchor.y }}
      zIndex={stackingOrder(marker.face)}
      tracksViewChanges={!image}
      stopPropagation
      draggable={Boolean(onMove)}
      onPress={() => onPress?.(marker.id)}
      onDragEnd={({ nativeEvent }) => onMove?.(fromLatLng(nativeEvent.coordinate))}
    >
      {image ? null : <MarkerArt face={marker.face} />}
    </Marker>
  );
}
