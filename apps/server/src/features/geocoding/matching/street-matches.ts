import { distanceKm } from '@relief/domain/geo/point';

import type { AddressBook, House, Scope, Street } from '../addresses/address-book';
import { streetNameOf } from '../language/street-name';
import {
  namedScopes,
  similarCores,
  streetsIn,
  typedCores,
  widerScopes,
  type Search,
} from './candidates';
import { by, COSTS, type Fit, type RankedMatch } from './fit';
import { distanceToFocus } from './focus';
import { houseFit, type HouseFit } from './house-fit';
import { nameFit } from './name-fit';
import { placeFit } from './place-fit';
import type { HouseNumber } from './readings';

/** Houses are fetched for this many of the best-fitting streets. */
const MOST_STREETS = 12;
/** Two stretches with one name are one street when houses of theirs are this close. */
const CONTINUATION_KM = 20;

interface StreetFit extends Fit {
  street: Street;
  key: string;
  number?: HouseNumber;
}

/** The reading of the text that fits this street best. */
function bestFit(search: Search, street: Street): StreetFit | undefined {
  const { query, readings, localities } = search;
  const known = streetNameOf(street.name);
  const fits = readings.flatMap((reading) => {
    // "110 N 23rd St" is not house 110N of West 23rd Street.
    if (known.direction && reading.number?.endsInDirection) return [];
    const name = nameFit(reading.name, known, reading.street.end === query.words.length);
    const place = name && placeFit(query, reading, street, localities);
    if (!name || !place) return [];
    // Tyndall Drive is no guess for a Tyndall Parkway in another postcode.
    if (name.doubtful && place.cost > 0) return [];
    const doubtful = name.doubtful || place.doubtful;
    return {
      street,
      key: known.key,
      number: reading.number,
      cost: name.cost + place.cost,
      doubtful,
    };
  });
  return fits.sort(by((fit) => fit.cost))[0];
}

function asMatch({ street, cost, doubtful }: StreetFit, house: HouseFit): RankedMatch {
  const line = `${house.label} ${street.name}`.trim();
  return {
    matchedAddress: [line, street.town, street.region, street.postcode].filter(Boolean).join(', '),
    lat: house.lat,
    lng: house.lng,
    precision: doubtful || house.doubtful ? 'street' : 'address',
    cost: cost + house.cost,
  };
}

async function placeHouses(book: AddressBook, fits: StreetFit[]): Promise<RankedMatch[]> {
  const numbers = new Set(fits.flatMap((fit) => fit.number?.value ?? []));
  const houses = new Map<number | undefined, House[]>();
  for (const number of numbers) {
    const streetIds = fits.filter((fit) => fit.number?.value === number).map((f) => f.street.id);
    houses.set(number, await book.housesAround(streetIds, number));
  }
  return fits.map((fit) => {
    const { street, number } = fit;
    const housesOn = (one: StreetFit) =>
      houses.get(number?.value)?.filter((house) => house.streetId === one.street.id) ?? [];
    const onward = fits.filter(
      (other) =>
        other !== fit &&
        other.key === fit.key &&
        distanceKm(other.street, street) <= CONTINUATION_KM,
    );
    const house = number && houseFit(housesOn(fit), onward.flatMap(housesOn), number);
    const cost = number ? COSTS.numberNotFound : 0;
    return asMatch(fit, house ?? { ...street, label: '', cost, doubtful: true });
  });
}

/** The addresses and streets of one book that fit the text. Looks no further than it must. */
export async function matchStreets(book: AddressBook, search: Search): Promise<RankedMatch[]> {
  const fits = new Map<number, StreetFit | undefined>();
  const consider = async (scopes: Scope[], cores: string[]) => {
    for (const street of await streetsIn(book, scopes, cores)) {
      if (!fits.has(street.id)) fits.set(street.id, bestFit(search, street));
    }
    return [...fits.values()]
      .filter((fit) => fit !== undefined)
      .sort(by((fit) => distanceToFocus(fit.street, search.focus)))
      .sort(by((fit) => fit.cost))
      .slice(0, MOST_STREETS);
  };

  const cores = typedCores(search);
  if (cores.length === 0) return [];
  const named = namedScopes(search);
  const plain = await placeHouses(book, await consider(named, cores));
  if (plain.some((match) => match.cost === 0)) return plain;

  const allCores = await similarCores(book, search);
  const isInNamedScope = (await consider(named, allCores)).length > 0;
  return placeHouses(book, await consider(widerScopes(search, isInNamedScope), allCores));
}
