import type { UserType } from '@relief/domain/accounts/roles';
import type { PlaceKind, PlaceState } from '@relief/domain/places/place';

import type { Flag } from './core';

export interface PlaceRow {
  id: string;
  kind: PlaceKind;
  name: string;
  lat: number;
  lng: number;
  address: string | null;
  state: PlaceState;
  capacity: number | null;
  pets: Flag | null;
  step_free: Flag | null;
  needed: string | null;
  surplus: string | null;
  /** Null for one imported by command. */
  created_by: string | null;
  author_type: UserType;
  confirmed_at: number;
  supplied_at: number | null;
  /** The row stays, so that importing its file again does not bring it back. */
  removed: Flag;
  version: number;
}
