// react-native-maps as plain views, so that tests can find, press and drag its markers.
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export default function MapView({ ref, onMapReady, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  useEffect(() => onMapReady?.(), [onMapReady]);
  return <View {...props} />;
}

export function Marker(props) {
  return <View accessible {...props} />;
}

export const Polygon = View;
