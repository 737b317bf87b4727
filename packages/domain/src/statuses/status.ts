import * as z from 'zod';

import { personSchema } from '../accounts/user';
import { timestamp } from '../fields';

export const PRESETS = [
  'safe',
  'going_to_rally_point',
  'home_destroyed',
  'injured',
  'need_evacuation',
] as const;
export type Preset = (typeof PRESETS)[number];

/** Nobody can claim a status, so these two lead on to a request. */
export const DISTRESS_PRESETS: readonly Preset[] = ['injured', 'need_evacuation'];

/** The exact point and `address` go to its author and to coordinators. */
export const statusSchema = z.object({
  id: z.string(),
  preset: z.enum(PRESETS),
  note: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  address: z.string().nullable().optional(),
  eventId: z.string().nullable(),
  /** The rally point that its author is going to. */
  placeId: z.string().nullable(),
  author: personSchema,
  mine: z.boolean(),
  /** False once a later status has replaced it. */
  current: z.boolean(),
  faded: z.boolean(),
  hidden: z.boolean(),
  writtenAt: timestamp,
  createdAt: timestamp,
});
export type Status = z.infer<typeof statusSchema>;
