import { distanceKm, roundTo, type Point } from '@relief/domain/geo/point';

import type { House } from '../addresses/address-book';
import { wordsOf } from '../language/words';
import { by, COSTS, type Fit } from './fit';
import type { HouseNumber } from './readings';

/** Between houses farther apart than this, a straight line no longer follows the street. */
const LONGEST_INTERPOLATION_KM = 3;

export interface HouseFit extends Fit, Point {
  /** The number to show; empty where only the street was found. */
  label: string;
}

function known(houses: House[], wanted: HouseNumber): HouseFit | undefined {
  const numbered = houses.filter((house) => house.number === wanted.value);
  const same = numbered.find((house) => wordsOf(house.label).join('') === wanted.text);
  if (same) return { ...same, cost: 0 };
  // 606-B is a door of 606, but 12 A may be another house than 12, and 37-12 than 37-14.
  const plain = numbered.find((house) => house.label === String(wanted.value));
  if (plain && /^\d+[a-z]$/.test(wanted.text)) return { ...plain, cost: COSTS.numberSuffix };
  const other = plain ?? numbered[0];
  return other && { ...other, cost: COSTS.omittedWord, doubtful: true };
}

function between(houses: House[], wanted: HouseNumber) {
  const below = houses.filter(({ number }) => number < wanted.value).sort(by((h) => -h.number))[0];
  const above = houses.filter(({ number }) => number > wanted.value).sort(by((h) => h.number))[0];
  if (!below || !above || distanceKm(below, above) > LONGEST_INTERPOLATION_KM) return undefined;
  // Straddling the date line, the straight line between the longitudes goes round the world.
  if (Math.abs(above.lng - below.lng) > 180) return undefined;
  const share = (wanted.value - below.number) / (above.number - below.number);
  return {
    lat: roundTo(below.lat + (above.lat - below.lat) * share, 6),
    lng: roundTo(below.lng + (above.lng - below.lng) * share, 6),
    gap: above.number - below.number,
  };
}

/**
 * Places a number on a street, given its own houses and those of its continuations in the next
 * postcodes. A number that is not in the table is an estimate, and so always doubtful.
 */
export function houseFit(own: House[], onward: House[], wanted: HouseNumber): HouseFit | undefined {
  const exact = known(own, wanted);
  if (exact) return exact;

  const houses = [...own, ...onward].filter((house) => house.number > 0);
  const sameSide = between(
    houses.filter((house) => house.number % 2 === wanted.value % 2),
    wanted,
  );
  const eitherSide = between(houses, wanted);
  // The houses across the road are the better guide where this side has a long gap.
  const estimate =
    sameSide && sameSide.gap <= (eitherSide?.gap ?? Infinity) * 4 ? sameSide : eitherSide;
  if (estimate) {
    return {
      ...estimate,
      label: String(wanted.value),
      cost: COSTS.interpolated,
      doubtful: true,
    };
  }

  const apart = (house: House) => Math.abs(house.number - wanted.value);
  const [closest] = houses.sort(by(apart));
  if (!closest) return undefined;
  const remoteness = apart(closest) / (apart(closest) + 100);
  return { ...closest, label: '', cost: COSTS.numberNotFound - 1 + remoteness, doubtful: true };
}
