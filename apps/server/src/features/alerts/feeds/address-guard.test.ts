import { isIP } from 'node:net';

import { expect, it } from 'vitest';

import { checkedAddresses } from './address-guard';

const FEED = 'https://agency.test';

/** Only decides: nothing is looked up and nothing is connected to. */
function check(link: string, ...addresses: string[]) {
  const found = addresses.map((address) => ({ address, family: isIP(address) }));
  return checkedAddresses(new URL(link), FEED, async () => found);
}

it.each([
  '127.0.0.1',
  '0.0.0.0',
  '10.1.2.3',
  '172.16.0.9',
  '192.168.1.1',
  '100.64.0.1',
  '169.254.1.1',
  '224.0.0.1',
  '::1',
  '::',
  '::a01:203',
  'fe80::1',
  'fd00::1',
  '::ffff:10.1.2.3',
  '64:ff9b::a01:203',
  '2002:a01:203::1',
])('refuses another origin that has the address %s, also beside a public one', async (address) => {
  await expect(check('https://other.test/', '8.8.8.8', address)).rejects.toThrow('not_public');
});

it('allows public addresses anywhere, and any address at the feed’s own origin', async () => {
  expect(await check('https://other.test/', '8.8.8.8', '2606:4700::1')).toHaveLength(2);
  expect(await check(`${FEED}/1.xml`, '10.1.2.3')).toEqual([{ address: '10.1.2.3', family: 4 }]);
});

it.each(['https://agency.test:8443/', 'http://agency.test/', 'file:///alert.xml'])(
  'does not take %s for the feed’s own origin',
  async (link) => {
    await expect(check(link, '10.1.2.3')).rejects.toThrow('not_public');
  },
);
