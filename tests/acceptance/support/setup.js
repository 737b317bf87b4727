import logger from '@nozbe/watermelondb/utils/common/logger';
import { configure } from '@testing-library/react-native';

import { phoneFetch, PhoneWebSocket } from './network';

jest.mock('expo-location', () => require('./nativeModules').location);
jest.mock('expo-secure-store', () => require('./nativeModules').secureStore);
jest.mock('expo-crypto', () => require('./nativeModules').crypto);
jest.mock('expo-notifications', () => require('./nativeModules').notifications);
jest.mock('expo-file-system', () => require('./nativeModules').fileSystem);
jest.mock('expo-sharing', () => require('./nativeModules').sharing);
jest.mock('@react-native-community/netinfo', () => require('./nativeModules').netInfo);
jest.mock('burnt', () => require('./nativeModules').burnt);
jest.mock('react-native-maps', () => require('./nativeMap'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// There is no layout here, so a list is told that it fills a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(760),
    measureFirstChildLayout: box(760),
    measureItemLayout: box(60),
  };
});

// The address that a real app has built in.
jest.mock('../../../apps/app/src/platform/defaultServer', () => ({
  CAN_CHOOSE_SERVER: true,
  get DEFAULT_SERVER() {
    return require('./device').device.server;
  },
}));

// WatermelonDB's Node driver would put its files in the working folder.
jest.mock('@nozbe/watermelondb/adapters/sqlite/sqlite-node/Database', () => {
  const { default: Database } = jest.requireActual(
    '@nozbe/watermelondb/adapters/sqlite/sqlite-node/Database',
  );
  return class extends Database {
    constructor() {
      super(':memory:');
    }
  };
});

// What Hermes lacks and Node has, so that code which leans on it fails here too.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat'])
  delete Intl[name];
delete globalThis.crypto;
require('intl-pluralrules');

logger.silence();
Object.assign(globalThis, { fetch: phoneFetch, WebSocket: PhoneWebSocket });

// A deadline only ends a test that hangs, so it leaves room for a slow, busy machine.
configure({ asyncUtilTimeout: 30_000 });

// The app also changes when the server speaks, which no act() can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
