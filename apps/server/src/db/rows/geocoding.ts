/** The part of an imported street that lies in one town and postcode. */
export interface StreetRow {
  id: number;
  name: string;
  town: string;
  region: string;
  postcode: string;
  core: string;
  town_key: string;
  postcode_key: string;
  lat: number;
  lng: number;
}

/** Leads from a name with a letter left out to the name, for finding mistyped streets. */
export interface StreetSpellingRow {
  spelling: string;
  core: string;
}

export interface HouseRow {
  street_id: number;
  number: number;
  label: string;
  lat: number;
  lng: number;
}
