import type { Address } from './address-book';

/** Known without any import. */
export const BUNDLED_ADDRESSES: Address[] = [
  {
    number: '100',
    street: 'MAIN ST',
    town: 'SPRINGFIELD',
    region: 'IL',
    postcode: '62701',
    lat: 39.8,
    lng: -89.65,
  },
];
