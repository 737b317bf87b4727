import { SECOND } from '@relief/domain/limits';
import * as Location from 'expo-location';

import type { LocationPermission, LocationSensor } from './locationTypes';

function toPermission({ granted, status }: Location.PermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';
}

export const locationSensor: LocationSensor = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermission),
  // High turns on GPS, which is all a phone has when the network is down.
  read: () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
  watch(listener) {
    const subscription = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 50, timeInterval: 30 * SECOND },
      listener,
    ).catch(() => undefined);
    return () => void subscription.then((started) => started?.remove());
  },
};
