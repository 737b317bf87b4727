import { boxContains } from '@relief/domain/geo/box';

import { streetNameOf } from '../language/street-name';
import type { Address, AddressBook, Scope, Street } from './address-book';
import { houseOf, spellingsOf, streetOf } from './entries';

function isInScope(street: Street, scope: Scope): boolean {
  if (scope === 'anywhere') return true;
  if ('box' in scope) return boxContains(scope.box, street);
  if ('townKeys' in scope) return scope.townKeys.includes(street.townKey);
  return scope.postcodeKeys.includes(street.postcodeKey);
}

/** Scans every entry, so it suits a short list only. */
export function memoryAddressBook(addresses: readonly Address[]): AddressBook {
  const houses = addresses.map((address) => houseOf(address, streetOf(address).id));
  const byId = new Map(addresses.map(streetOf).map((street) => [street.id, street]));
  const streets = [...byId.values()];
  const names = streets.map(({ name, core }) => ({ core, known: spellingsOf(streetNameOf(name)) }));
  return {
    coresSpelled: async (spellings) =>
      names.filter(({ known }) => known.some((one) => spellings.includes(one))).map((n) => n.core),
    coresStartingWith: async (prefix) =>
      names.map(({ core }) => core).filter((core) => core.startsWith(prefix)),
    streets: async (scope, cores) =>
      streets.filter(
        (street) => isInScope(street, scope) && (cores?.includes(street.core) ?? true),
      ),
    housesAround: async (streetIds) => houses.filter((house) => streetIds.includes(house.streetId)),
  };
}
