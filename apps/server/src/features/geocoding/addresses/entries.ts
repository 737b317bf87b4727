import { createHash } from 'node:crypto';

import { toAsciiDigits } from '@relief/domain/phone';

import { streetNameOf } from '../language/street-name';
import { withLetterDropped } from '../language/typos';
import { placeKey, postcodeKey, splitAddress, wordsOf } from '../language/words';
import type { Address, House, Street } from './address-book';

/** Longer numbers do not fit an integer column, and no house has one. */
const LEADING_DIGITS = /^\D{0,2}?(\d{1,9})/;

/** The id comes from the name and place, so that every import and every node agrees on it. */
export function streetOf({ street, town, region, postcode, lat, lng }: Address): Street {
  const { key, core } = streetNameOf(street);
  const keys = {
    townKey: placeKey(wordsOf(town)),
    postcodeKey: postcodeKey(splitAddress(postcode)[0] ?? []),
  };
  // Towns share names; the whole degree keeps them apart where a file has no postcodes.
  const degree = keys.postcodeKey ? '' : `${Math.floor(lat)},${Math.floor(lng)}`;
  const digest = createHash('sha256').update([key, keys.townKey, keys.postcodeKey, degree].join());
  // 53 bits, the most that a JavaScript number holds exactly.
  const id = Number(digest.digest().readBigUInt64BE() >> 11n);
  return { id, name: street, town, region, postcode, core, ...keys, lat, lng };
}

export function houseOf({ number, lat, lng }: Address, streetId: number): House {
  const digits = LEADING_DIGITS.exec(toAsciiDigits(number))?.[1];
  return { streetId, number: Number(digits ?? 0), label: number, lat, lng };
}

/** What a mistyped name is looked up by. */
export function spellingsOf({ key, core }: { key: string; core: string }): string[] {
  return [...new Set([...withLetterDropped(key), ...withLetterDropped(core)])];
}
