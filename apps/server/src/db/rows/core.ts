import type { UserType } from '@relief/domain/accounts/roles';

/** Both databases store a boolean as 0 or 1. */
export type Flag = 0 | 1;

export const toFlag = (value: boolean | undefined): Flag => (value ? 1 : 0);

/** A deleted account stays as a row with nothing personal, so that its posts keep an author. */
export interface UserRow {
  id: string;
  name: string;
  name_key: string | null;
  display_name: string;
  user_type: UserType;
  approved: Flag;
  admin: Flag;
  verified: Flag;
  suspended: Flag;
  deleted: Flag;
  phone: string | null;
  password_hash: string;
  recovery_hash: string | null;
  created_at: number;
  /** When it last changed, or a sign-in, link or listing of it ended. A restore keeps the later state. */
  access_changed_at: number | null;
}

export interface TokenRow {
  hash: string;
  user_id: string;
  last_used_at: number;
}

export interface ChangeColumns {
  channel: string;
  record_id: string;
  /** Null for a change that reaches every viewport. */
  lat: number | null;
  lng: number | null;
  from_lat: number | null;
  from_lng: number | null;
  /** The change as JSON. */
  payload: string;
  at: number;
}

export interface MetaRow {
  key: string;
  value: string;
}
