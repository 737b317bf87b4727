import type { ShipmentState } from '@relief/domain/supplies/shipment';

export interface ShipmentRow {
  id: string;
  user_id: string;
  lat: number;
  lng: number;
  public_lat: number;
  public_lng: number;
  place_id: string | null;
  /** Empty after its organisation's account is deleted. */
  items: string;
  quantity: number;
  eta: number;
  state: ShipmentState;
  created_at: number;
}

export interface ShipmentRequestRow {
  request_id: string;
  shipment_id: string;
}
