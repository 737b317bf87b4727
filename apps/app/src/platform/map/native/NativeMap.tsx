import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polygon } from 'react-native-maps';

import { isSameCamera } from '../projection';
import type { MapCanvasProps } from '../types';
import { NativeMarker } from './NativeMarker';
import { fromLatLng, fromRegion, toLatLng, toRegion } from './region';
import { useMarkerImages } from './useMarkerImages';

const MOVE_MILLISECONDS = 300;

function withOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The phone's own map. Where its tiles fail it shows a plain ground, and the markers stay. */
export function NativeMap(props: MapCanvasProps) {
  const { camera, size, markers, pins, still } = props;
  const map = useRef<MapView>(null);
  const shown = useRef(camera);
  const [ready, setReady] = useState(false);
  const { studio, imageOf } = useMarkerImages([...markers, ...pins].map(({ face }) => face));

  useEffect(() => {
    if (!ready || isSameCamera(shown.current, camera)) return;
    shown.current = camera;
    map.current?.animateToRegion(toRegion(camera, size), MOVE_MILLISECONDS);
  }, [ready, camera, size]);

  return (
    <>
      {studio}
      <MapView
        ref={map}
        testID="native-map"
        accessibilityLabel={props.label}
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(camera, size)}
        userInterfaceStyle={props.scheme}
        legalLabelInsets={{ top: 0, left: 0, right: 0, bottom: props.bottomInset }}
        scrollEnabled={!still}
        zoomEnabled={!still}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={(region) => {
          // The first report can come before a move that was asked for while the map loaded.
          if (!ready) return;
          shown.current = fromRegion(region, size);
          props.onCameraChange(shown.current);
        }}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press')
            props.onPress(fromLatLng(nativeEvent.coordinate));
        }}
      >
        {props.areas.map(({ id, outline, color, fillOpacity }) => (
          <Polygon
            key={id}
            coordinates={outline.map(toLatLng)}
            strokeColor={color}
            strokeWidth={2}
            fillColor={withOpacity(color, fillOpacity)}
          />
        ))}
        {markers.map((marker) => (
          <NativeMarker
            key={marker.id}
            marker={marker}
            image={imageOf(marker.face)}
            onPress={props.onMarkerPress}
          />
        ))}
        {pins.map((pin) => (
          <NativeMarker key={pin.id} marker={pin} image={imageOf(pin.face)} onMove={pin.onMove} />
        ))}
      </MapView>
    </>
  );
}
