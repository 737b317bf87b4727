import type { Point } from '@relief/domain/geo/point';

import { placeKey, wordsOf } from '../language/words';

export interface Town extends Point {
  key: string;
  name: string;
  district: string;
  region: string;
  /** The postal abbreviation of a US state or territory; empty elsewhere. */
  stateCode: string;
  countryCode: string;
  country: string;
  population: number;
}

const COUNTRY_NAMES: Record<string, string[]> = {
  US: ['usa', 'unitedstatesofamerica'],
  PR: ['usa', 'us', 'unitedstates'],
  GB: ['uk', 'greatbritain'],
  TR: ['turkey'],
  DE: ['deutschland'],
  ES: ['espana'],
  BR: ['brasil'],
  IT: ['italia'],
};

/** "Panama City, FL" and "Paiporta, Valencia". */
export function shortLabel(town: Town): string {
  const region = town.stateCode || town.region;
  return region && !region.includes(town.name) ? `${town.name}, ${region}` : town.name;
}

/** Outside the United States the country follows. */
export function fullLabel(town: Town): string {
  return town.stateCode ? shortLabel(town) : `${shortLabel(town)}, ${town.country}`;
}

/** "Western Australia" is also WA, and "Ontario" ON; US states have codes of their own. */
function regionShortForms(town: Town): string[] {
  const words = wordsOf(town.region);
  if (town.stateCode) return [town.stateCode.toLowerCase()];
  if (words.length > 1) return [words.map((word) => word.charAt(0)).join('')];
  return words.flatMap((word) => [word.slice(0, 2), word.slice(0, 3)]);
}

/** The keys of what people write after a town's name: its district, region and country. */
export function qualifiersOf(town: Town): string[] {
  const names = [town.district, town.region, town.country, town.countryCode].map(wordsOf);
  const withoutKind = names.map((words) =>
    words.filter((word) => !/^(county|parish|province|provincia|state|district|of|de)$/.test(word)),
  );
  return [
    ...[...names, ...withoutKind].map(placeKey),
    ...regionShortForms(town),
    ...(COUNTRY_NAMES[town.countryCode] ?? []),
  ].filter(Boolean);
}
