import type { GeocodeMatch } from '@relief/domain/geocoding/routes';

/** How well one part of the text fits a candidate. */
export interface Fit {
  /** 0 is a perfect fit; see `COSTS`. */
  cost: number;
  /** The candidate may not be what was meant, so it is never given as an address. */
  doubtful?: boolean;
}

export interface RankedMatch extends GeocodeMatch {
  cost: number;
}

/** What each departure from the text costs. The cheapest candidate comes first. */
export const COSTS = {
  numberSuffix: 0.25,
  neighbouringPlace: 0.5,
  omittedWord: 1,
  typo: 1.25,
  interpolated: 1.5,
  otherStreetType: 2,
  unfinishedName: 2,
  unknownWords: 2.5,
  numberNotFound: 3,
} as const;

/** For sorting by something that is measured: the least first. */
export function by<Item>(measure: (item: Item) => number) {
  return (one: Item, other: Item) => measure(one) - measure(other);
}
