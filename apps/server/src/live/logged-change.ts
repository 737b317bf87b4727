import { boxContains, type Box } from '@relief/domain/geo/box';
import type { Point } from '@relief/domain/geo/point';
import type { Change } from '@relief/domain/live/change';
import { ALL_MAPS_CHANNEL, requestChannel } from '@relief/domain/live/channels';

import { EVERY_MAP_CHANNEL } from '../db/change-log';

/** One numbered row of the change log. */
export interface LoggedChange {
  seq: number;
  channel: string;
  change: Change | { type: 'access'; id: string };
  /** The change as it goes on the wire. */
  json: string;
  /** Null reaches every view. */
  point: Point | null;
  /** Where a marker was before it moved, so that a viewport it left hears of it. */
  from: Point | null;
}

/** What one reader follows. A box narrows map channels only. */
export interface Interest {
  channel: string;
  box?: Box | null | undefined;
}

export function isMapChannel(channel: string): boolean {
  return channel.startsWith('map:');
}

/** The logged channels that feed a channel; `undefined` stands for every map channel. */
export function sourcesOf(channel: string): string[] | undefined {
  if (channel === ALL_MAPS_CHANNEL) return undefined;
  return isMapChannel(channel) ? [channel, EVERY_MAP_CHANNEL] : [channel];
}

/** A request's changes are logged once, on a map channel, and reach its own channel from there. */
export function ownChannelOf({ change }: LoggedChange): string | undefined {
  return change.type === 'request' ? requestChannel(change.id) : undefined;
}

export function isInView(box: Box, { point, from }: LoggedChange): boolean {
  return point === null || boxContains(box, point) || (from !== null && boxContains(box, from));
}

/** Keeps the last change to each record, in the order of those last changes. */
export function lastOfEach(changes: LoggedChange[]): LoggedChange[] {
  if (changes.length < 2) return changes;
  const last = new Map<string, LoggedChange>();
  for (const logged of changes) last.set(logged.change.type + logged.change.id, logged);
  if (last.size === changes.length) return changes;
  return [...last.values()].sort((one, other) => one.seq - other.seq);
}

export function toJsonArray(items: { json: string }[]): string {
  return `[${items.map((item) => item.json).join(',')}]`;
}
