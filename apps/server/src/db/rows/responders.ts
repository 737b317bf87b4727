import type { ResponderStatus } from '@relief/domain/responders/responder';

export interface ResponderRow {
  user_id: string;
  status: ResponderStatus;
  /** All four are null until the responder has been on duty. */
  lat: number | null;
  lng: number | null;
  public_lat: number | null;
  public_lng: number | null;
  /** A JSON array. */
  equipment: string;
  seats: number;
  updated_at: number;
  version: number;
}
