// The state of the pretend phone, which tests set and read. Its native modules are in setup.js.
import { EventEmitter } from 'node:events';

function newPhone() {
  return {
    server: '',
    /** What the user answers when the app asks for the location. */
    allowsLocation: true,
    locationStatus: 'undetermined',
    /** Android's "Only this time" has run out. */
    locationHasLapsed: false,
    position: undefined,
    airplaneMode: false,
    launchUrl: null,
    keychain: new Map(),
    toasts: [],
    notifications: [],
    /** Text by file address. */
    files: new Map(),
    sharedFiles: [],
    /** A promise that calls wait for before they leave the phone. */
    heldUntil: Promise.resolve(),
  };
}

export const device = newPhone();
export const radio = new EventEmitter();

export function resetDevice() {
  Object.assign(device, newPhone());
}

export function setAirplaneMode(isOn) {
  device.airplaneMode = isOn;
  radio.emit('change');
}
