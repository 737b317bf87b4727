// Stand-ins for the native half of each device library. The app's own platform code is real.
import { randomUUID } from 'node:crypto';

import { device, radio } from './device';

const locationPermission = async () => ({
  status: device.locationStatus,
  granted: device.locationStatus === 'granted',
  canAskAgain: device.locationStatus === 'undetermined' || device.locationHasLapsed,
});

export const location = {
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: locationPermission,
  requestForegroundPermissionsAsync() {
    device.locationStatus = device.allowsLocation ? 'granted' : 'denied';
    return locationPermission();
  },
  getCurrentPositionAsync: async () => ({
    coords: { latitude: device.position.lat, longitude: device.position.lng, accuracy: 12 },
    timestamp: Date.now(),
  }),
  watchPositionAsync: async () => ({ remove() {} }),
};

export const secureStore = {
  getItemAsync: async (key) => device.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void device.keychain.set(key, value),
  deleteItemAsync: async (key) => void device.keychain.delete(key),
};

export const crypto = { randomUUID };

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    const report = () => listener({ isConnected: !device.airplaneMode });
    radio.on('change', report);
    report();
    return () => radio.off('change', report);
  },
};

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  addNotificationResponseReceivedListener() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: async ({ content }) => void device.notifications.push(content),
};

export const burnt = { toast: ({ title }) => device.toasts.push(title) };

export const fileSystem = {
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create() {}
    write(content) {
      device.files.set(this.uri, Buffer.from(content).toString());
    }
  },
};

export const sharing = {
  shareAsync: async (uri) => void device.sharedFiles.push({ uri, text: device.files.get(uri) }),
};
