import { MINUTE, PERIODS } from '@relief/domain/limits';

import type { LocationPermission, LocationSensor } from './locationTypes';

const OPTIONS: PositionOptions = {
  enableHighAccuracy: true,
  maximumAge: MINUTE,
  timeout: PERIODS.positionFixTimeout,
};

async function getPermission(): Promise<LocationPermission> {
  // Over plain HTTP a browser never gives a position.
  if (!isSecureContext) return 'denied';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

function read(): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, OPTIONS);
  });
}

export const locationSensor: LocationSensor = {
  getPermission,
  read,
  async requestPermission() {
    const permission = await getPermission();
    if (permission !== 'undetermined') return permission;
    // A browser asks the user only when a position is read.
    return read().then(
      () => 'granted',
      (error: GeolocationPositionError) =>
        error.code === error.PERMISSION_DENIED ? 'denied' : 'granted',
    );
  },
  watch(listener) {
    const id = navigator.geolocation.watchPosition(listener, null, OPTIONS);
    return () => navigator.geolocation.clearWatch(id);
  },
};
