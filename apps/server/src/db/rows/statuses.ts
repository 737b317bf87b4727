import type { UserType } from '@relief/domain/accounts/roles';
import type { Preset } from '@relief/domain/statuses/status';

import type { Flag } from './core';

export interface StatusRow {
  id: string;
  user_id: string;
  author_type: UserType;
  event_id: string | null;
  place_id: string | null;
  preset: Preset;
  note: string | null;
  lat: number;
  lng: number;
  public_lat: number;
  public_lng: number;
  address: string | null;
  written_at: number;
  created_at: number;
  /** Null for its author's current status. */
  replaced_at: number | null;
  faded: Flag;
  hidden: Flag;
  version: number;
}
