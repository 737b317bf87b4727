import { renderUnicodeCompact } from 'uqr';
import { expect, test } from 'vitest';

import { findAddresses } from './addresses';
import { welcomeText } from './welcome';

const interfaces = {
  lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
  docker0: [{ address: '172.17.0.1', family: 'IPv4', internal: false }],
  wlan0: [
    { address: 'fe80::1', family: 'IPv6', internal: false },
    { address: '192.168.1.20', family: 'IPv4', internal: false },
  ],
};
const listeningOn = (address: string) => findAddresses('http', { address, port: 8080 }, interfaces);

test('in a shelter, the code and the phone link lead to the Wi-Fi address', () => {
  const text = welcomeText(listeningOn('0.0.0.0'), false);
  expect(text).toContain('  http://192.168.1.20:8080\n  http://172.17.0.1:8080\n');
  expect(text).toContain(renderUnicodeCompact('http://192.168.1.20:8080', { border: 2 }));
  expect(text).toContain('reliefmap://server?url=http%3A%2F%2F192.168.1.20%3A8080');
});

test.each(['127.0.0.1', '::1'])('on %s it says how to let other devices in', (address) => {
  const text = welcomeText(listeningOn(address), false);
  expect(text).toContain('--host 0.0.0.0');
  expect(text).not.toContain('reliefmap://');
});
