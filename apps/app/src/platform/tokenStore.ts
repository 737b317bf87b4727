import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

let untilAppCloses: string | null = null;

/** Holds the one secret of the app. On a shared device it is never written to disk. */
export const tokenStore = {
  async read(): Promise<string | null> {
    return untilAppCloses ?? SecureStore.getItemAsync(KEY, OPTIONS);
  },
  async write(value: string, { sharedDevice }: { sharedDevice: boolean }): Promise<void> {
    untilAppCloses = sharedDevice ? value : null;
    if (sharedDevice) await SecureStore.deleteItemAsync(KEY, OPTIONS);
    else await SecureStore.setItemAsync(KEY, value, OPTIONS);
  },
  async clear(): Promise<void> {
    untilAppCloses = null;
    await SecureStore.deleteItemAsync(KEY, OPTIONS);
  },
};
