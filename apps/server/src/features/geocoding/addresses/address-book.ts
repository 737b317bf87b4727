import type { Box } from '@relief/domain/geo/box';
import type { Point } from '@relief/domain/geo/point';

import type { StreetRow } from '../../../db/rows/geocoding';

/** One line of an address file. */
export interface Address extends Point {
  number: string;
  street: string;
  town: string;
  region: string;
  postcode: string;
}

/** The part of a street that lies in one town and postcode; its position is that of one house. */
export interface Street extends Omit<StreetRow, 'town_key' | 'postcode_key'> {
  townKey: string;
  postcodeKey: string;
}

export interface House extends Point {
  streetId: number;
  /** The leading digits; 0 where there are none. */
  number: number;
  /** As the file has it: "12 A". */
  label: string;
}

export type Scope = { townKeys: string[] } | { postcodeKeys: string[] } | { box: Box } | 'anywhere';

/** The look-ups that matching needs. Each costs about the same however many addresses there are. */
export interface AddressBook {
  /** The cores of the street names that have one of these spellings (see `spellingsOf`). */
  coresSpelled(spellings: string[]): Promise<string[]>;
  coresStartingWith(prefix: string): Promise<string[]>;
  /** A bounded number of streets; with no cores, those of any name. */
  streets(scope: Scope, cores?: string[]): Promise<Street[]>;
  /** The houses with this number on each street, and the few next below and above it. */
  housesAround(streetIds: number[], number: number): Promise<House[]>;
}
