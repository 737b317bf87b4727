import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';

let serverModule;

/** Loads the server as plain Node does, out of reach of Jest's mocks and the phone's globals. */
export default class PhoneAndServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    serverModule ??= tsImport('@relief/server/testing/test-server', import.meta.url);
    this.global.startTestServer = (await serverModule).startTestServer;
  }
}
