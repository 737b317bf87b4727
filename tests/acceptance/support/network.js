// Real connections to the server on loopback, which airplane mode cuts.
import { WebSocket as NodeWebSocket } from 'ws';

import { device, radio } from './device';

const { fetch: nodeFetch } = globalThis;

function checkLoopback(url) {
  if (!/^(http|ws):\/\/127\.0\.0\.1:/.test(url)) throw new Error(`The app called ${url}`);
}

export async function phoneFetch(url, init) {
  checkLoopback(url);
  await device.heldUntil;
  if (device.airplaneMode) throw new TypeError('Network request failed');
  return nodeFetch(url, init);
}

export class PhoneWebSocket extends NodeWebSocket {
  constructor(url) {
    checkLoopback(url);
    super(url);
    const cutIfOffline = () => device.airplaneMode && this.terminate();
    radio.on('change', cutIfOffline);
    this.on('close', () => radio.off('change', cutIfOffline));
    // Node throws an error that has no listener; a phone's socket does not.
    this.on('error', () => undefined);
    queueMicrotask(cutIfOffline);
  }
}
