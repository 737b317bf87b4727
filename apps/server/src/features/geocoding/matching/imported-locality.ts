import { distanceKm, roundTo } from '@relief/domain/geo/point';

import type { AddressBook, Street } from '../addresses/address-book';
import type { RankedMatch } from './fit';
import { SAME_PLACE_KM } from './localities';
import type { Query } from './query';

function middleOf(streets: Street[], precision: 'postcode' | 'town'): RankedMatch[] {
  const [first] = streets;
  if (!first) return [];
  const together = streets.filter((street) => distanceKm(street, first) <= SAME_PLACE_KM);
  const mean = (axis: 'lat' | 'lng') =>
    roundTo(together.reduce((sum, street) => sum + street[axis], 0) / together.length, 5);
  const names = [first.town, first.region, precision === 'postcode' && first.postcode];
  const matchedAddress = names.filter(Boolean).join(', ');
  return [{ matchedAddress, lat: mean('lat'), lng: mean('lng'), precision, cost: 0 }];
}

/** A postcode or village that is the whole text, and that only the imported addresses know. */
export async function matchImportedLocality(
  book: AddressBook,
  query: Query,
): Promise<RankedMatch[]> {
  const whole = query.spans.find(({ words }) => words.length === query.words.length);
  if (!whole?.postcodeKey) return [];
  return /\d/.test(whole.postcodeKey)
    ? middleOf(await book.streets({ postcodeKeys: [whole.postcodeKey] }), 'postcode')
    : middleOf(await book.streets({ townKeys: [whole.placeKey] }), 'town');
}
