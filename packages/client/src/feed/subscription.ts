import type { Box } from '@relief/domain/geo/box';
import type { Change } from '@relief/domain/live/change';
import { getChangesRoute } from '@relief/domain/map/routes';

import type { Api } from '../api/api';
import { toCallError } from '../api/call-error';

export interface Listener {
  channel: string;
  /** Changes from outside it can arrive too, since listeners to one channel share a socket. */
  box?: Box;
  /** Where to start, as a map reply gives it. Without one, it starts from about now. */
  cursor?: string;
  /** A change can arrive twice or late; its `version` tells. */
  onChanges(changes: Change[]): void;
  /** Changes may have been missed, so whatever was loaded before must be loaded again. */
  onGap(): void;
}

/** One listener's place in the feed. The socket and polling move the same cursor. */
export class Subscription {
  cursor: string | undefined;
  /** Whether the socket's frames continue from `cursor`. */
  isInStep = false;
  isRefused = false;
  isEnded = false;

  constructor(readonly listener: Listener) {
    this.cursor = listener.cursor;
  }

  advance(cursor: string, changes: Change[]): void {
    const isStart = this.cursor === undefined;
    this.cursor = cursor;
    if (this.isEnded) return;
    if (isStart) this.listener.onGap();
    if (changes.length > 0) this.listener.onChanges(changes);
  }

  /** A refusal counts as a gap: reading again is how a screen learns that it lost access. */
  refuse(): void {
    const wasRefused = this.isRefused;
    this.isRefused = true;
    this.isInStep = false;
    if (!wasRefused && !this.isEnded) this.listener.onGap();
  }

  /** Reads over HTTP until it has caught up. False if the server could not say. */
  async poll(api: Api): Promise<boolean> {
    const { channel, box } = this.listener;
    while (!this.isEnded && !this.isInStep) {
      const { cursor } = this;
      try {
        const query = { channel, cursor, bbox: box?.join(',') };
        const reply = await api.call(getChangesRoute, { query });
        if (this.cursor !== cursor) continue;
        this.isRefused = false;
        this.advance(reply.cursor, reply.changes);
        if (!reply.more) break;
      } catch (thrown) {
        const { kind, details } = toCallError(thrown);
        if (details.code === 'reset' && cursor !== undefined) {
          if (this.cursor === cursor) this.cursor = undefined;
          continue;
        }
        if (kind === 'refused') this.refuse();
        return false;
      }
    }
    return true;
  }
}
