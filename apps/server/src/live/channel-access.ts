import { Refusal } from '@relief/domain/errors';
import { idField } from '@relief/domain/fields';
import { ALERTS_CHANNEL, ALL_MAPS_CHANNEL, mapChannel } from '@relief/domain/live/channels';

import type { Actor } from '../auth/actor';
import type { Queries } from '../db/engine';
import type { PrivateChannel } from '../feature';

const PUBLIC_CHANNELS = new Set([ALL_MAPS_CHANNEL, mapChannel(null), ALERTS_CHANNEL]);

/** Throws a `Refusal` unless the user may read the channel at this moment. */
export type RequireChannel = (user: Actor | null, channel: string) => Promise<void>;

export function channelAccess(db: Queries, kinds: readonly PrivateChannel[]): RequireChannel {
  return async (user, channel) => {
    if (PUBLIC_CHANNELS.has(channel)) return;
    const prefix = channel.split(':', 1)[0] ?? '';
    const id = channel.slice(prefix.length + 1);
    const kind = kinds.find((each) => each.prefix === prefix);
    const isWellFormed = idField.safeParse(id).data === id;
    if (!isWellFormed || !(kind || prefix === 'map')) {
      throw new Refusal('invalid', { field: 'channel' });
    }
    if (!kind) return;
    if (!user) throw new Refusal('unauthorized');
    if (!(await kind.mayRead(db, user, id))) throw new Refusal('forbidden');
  };
}
