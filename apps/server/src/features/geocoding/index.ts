import { geocodeRoute, nearestTownRoute } from '@relief/domain/geocoding/routes';

import type { Feature } from '../../feature';

export { addressPreparer, saveAddresses, type AddressEntry } from './addresses/save-addresses';
export { createGeocoder, type Geocoder } from './geocoder';
export { isOneTypoApart, withLetterDropped } from './language/typos';

export const geocoding: Feature = {
  routes(router, { geocoder }) {
    // Both calls say where someone is, so no cache may keep them.
    router.handle(geocodeRoute, ({ query, reply }) => {
      reply.header('cache-control', 'no-store');
      return geocoder.search(query.address, { near: query.near });
    });
    router.handle(nearestTownRoute, ({ query, reply }) => {
      reply.header('cache-control', 'no-store');
      return { town: geocoder.nearestTown(query) };
    });
  },
};
