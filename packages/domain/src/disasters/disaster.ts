import * as z from 'zod';

import { timestamp } from '../fields';
import { boxArea, boxContains, boxSchema, type Box } from '../geo/box';
import { publicPoint, type Point } from '../geo/point';

export const DISASTER_KINDS = [
  'hurricane',
  'wildfire',
  'tsunami',
  'earthquake',
  'train_crash',
  'flood',
  'other',
] as const;
export type DisasterKind = (typeof DISASTER_KINDS)[number];

/** What screens and the API call an event. */
export const disasterSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(DISASTER_KINDS),
  active: z.boolean(),
  bbox: boxSchema,
  startedAt: timestamp,
  endedAt: timestamp.nullable(),
});
export type Disaster = z.infer<typeof disasterSchema>;

function smallestContaining<Item extends { bbox: Box }>(
  disasters: readonly Item[],
  point: Point,
): Item | undefined {
  return disasters
    .filter(({ bbox }) => boxContains(bbox, point))
    .sort((first, second) => boxArea(first.bbox) - boxArea(second.bbox))[0];
}

/**
 * The event of a new post: the one that its author chose, none for null, or else the smallest around
 * it. A chosen one may close while the post waits in an outbox. The tag is public, so it comes from
 * the public point.
 */
export function disasterOfPost(
  disasters: readonly Disaster[],
  post: Point & { eventId?: string | null },
): Disaster | undefined {
  if (post.eventId === null) return undefined;
  const active = disasters.filter((disaster) => disaster.active);
  return (
    active.find(({ id }) => id === post.eventId) ?? smallestContaining(active, publicPoint(post))
  );
}
