import type { Point } from '@relief/domain/geo/point';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Fix extends Point {
  accuracyMetres: number | null;
  /** When the device measured it, in milliseconds on the device's clock. */
  takenAt: number;
}

export type FixResult =
  | { ok: true; fix: Fix }
  | { ok: false; reason: 'denied' | 'timeout' | 'unavailable' };

/** What the browser's and the phone's position objects share. */
export interface DevicePosition {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

/** The device's own location calls, which `location.ts` builds on. */
export interface LocationSensor {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Rejects when the device has no position to give. */
  read: () => Promise<DevicePosition>;
  watch: (listener: (position: DevicePosition) => void) => () => void;
}
