import { SECOND } from '@relief/domain/limits';
import * as Location from 'expo-location';

import type { LocationSensor } from './locationTypes';
import { toPermission } from './phonePermission';

/** High turns on GPS, which is all a phone has when the network is down. */
const accuracy = Location.Accuracy.High;

export const locationSensor: LocationSensor = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermission),
  async read() {
    // Android's dialog also appears on a phone that uses GPS alone, and declining it loses the fix.
    const mayShowUserSettingsDialog = !(await Location.hasServicesEnabledAsync());
    return Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog });
  },
  watch(listener) {
    const subscription = Location.watchPositionAsync(
      {
        accuracy,
        mayShowUserSettingsDialog: false,
        distanceInterval: 50,
        timeInterval: 30 * SECOND,
      },
      listener,
    ).catch(() => undefined);
    return () => void subscription.then((started) => started?.remove());
  },
};
