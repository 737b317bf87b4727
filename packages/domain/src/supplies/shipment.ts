import * as z from 'zod';

import { personSchema } from '../accounts/user';
import { timestamp } from '../fields';

export const SHIPMENT_STATES = ['planned', 'delivered', 'cancelled'] as const;
export type ShipmentState = (typeof SHIPMENT_STATES)[number];

export const SUPPLIERS = ['company', 'aid', 'coordinator'] as const;

/** What anyone sees of a shipment, on the requests that it names. */
export const shipmentNoticeSchema = z.object({
  id: z.string(),
  organization: personSchema,
  items: z.string(),
  quantity: z.number(),
  eta: timestamp,
  state: z.enum(SHIPMENT_STATES),
});
export type ShipmentNotice = z.infer<typeof shipmentNoticeSchema>;

/** What organisations see. The destination is exact only for the one that logged it. */
export const shipmentSchema = shipmentNoticeSchema.extend({
  destLat: z.number(),
  destLng: z.number(),
  /** The area of the destination, and the town nearest to it. */
  area: z.string(),
  town: z.string().nullable(),
  place: z.object({ id: z.string(), name: z.string() }).nullable(),
  requestIds: z.array(z.string()),
  mine: z.boolean(),
});
export type Shipment = z.infer<typeof shipmentSchema>;
