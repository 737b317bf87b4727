import type { Feed } from './feed';
import {
  isInView,
  isMapChannel,
  lastOfEach,
  ownChannelOf,
  sourcesOf,
  toJsonArray,
  type Interest,
  type LoggedChange,
} from './logged-change';

/**
 * A write to a socket costs about the same for one change as for fifty, so changes wait to go out
 * together. The first after a quiet spell goes at once.
 */
const BATCH_INTERVAL_MS = 250;

export interface Subscription extends Interest {
  /** The reader has everything up to this number. */
  position: number;
  deliver(frame: Buffer, through: number): void;
}

/** Subscriptions of one channel, grouped by box so that each group's frame is made once. */
type Audiences = Map<string, Set<Subscription>>;

const boxKey = ({ box }: Interest) => box?.join() ?? '';

export function changesFrame(channel: string, cursor: string, changes: LoggedChange[]): Buffer {
  const head = `"op":"changes","channel":${JSON.stringify(channel)},"cursor":"${cursor}"`;
  return Buffer.from(`{${head},"changes":${toJsonArray(changes)}}`);
}

/** Sends the feed to this node's subscriptions, in batches. */
export class Hub {
  /** Everything up to this number has been sent. A subscription joins at or beyond it. */
  position = 0;
  private readonly channels = new Map<string, Audiences>();
  private waiting: LoggedChange[] = [];
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly feed: Pick<Feed, 'cursorAt'>) {}

  join(subscription: Subscription): void {
    const audiences: Audiences = this.channels.get(subscription.channel) ?? new Map();
    this.channels.set(subscription.channel, audiences);
    const key = boxKey(subscription);
    audiences.set(key, (audiences.get(key) ?? new Set()).add(subscription));
  }

  leave(subscription: Subscription): void {
    const audiences = this.channels.get(subscription.channel);
    const audience = audiences?.get(boxKey(subscription));
    audience?.delete(subscription);
    if (audience?.size === 0) audiences?.delete(boxKey(subscription));
    if (audiences?.size === 0) this.channels.delete(subscription.channel);
  }

  add(changes: LoggedChange[]): void {
    this.waiting = this.waiting.concat(changes);
    if (!this.timer) this.sendWaiting();
  }

  /** Forgets what was waiting, as when the feed starts afresh or the server stops. */
  restartAt(position: number): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.waiting = [];
    this.position = position;
  }

  private sendWaiting(): void {
    const batch = this.waiting;
    const last = batch.at(-1);
    this.timer = last && setTimeout(() => this.sendWaiting(), BATCH_INTERVAL_MS);
    if (!last) return;
    this.waiting = [];
    this.position = last.seq;

    const byChannel = new Map<string, LoggedChange[]>();
    const file = (channel: string, logged: LoggedChange) => {
      if (!byChannel.get(channel)?.push(logged)) byChannel.set(channel, [logged]);
    };
    for (const logged of batch) {
      file(logged.channel, logged);
      const own = ownChannelOf(logged);
      if (own && this.channels.has(own)) file(own, logged);
    }
    for (const [channel, audiences] of this.channels) {
      const changes = isMapChannel(channel)
        ? (sourcesOf(channel) ?? [...byChannel.keys()].filter(isMapChannel))
            .flatMap((source) => byChannel.get(source) ?? [])
            .sort((one, other) => one.seq - other.seq)
        : byChannel.get(channel);
      if (changes?.length) this.sendToChannel(channel, audiences, changes);
    }
  }

  private sendToChannel(channel: string, audiences: Audiences, changes: LoggedChange[]): void {
    const cursor = this.feed.cursorAt(this.position);
    let wholeFrame: Buffer | undefined;
    const frameOf = (some: LoggedChange[]) => {
      if (some.length === 0) return undefined;
      if (some.length < changes.length) return changesFrame(channel, cursor, lastOfEach(some));
      return (wholeFrame ??= changesFrame(channel, cursor, lastOfEach(changes)));
    };

    for (const audience of audiences.values()) {
      const [{ box } = { box: null }] = audience;
      const inView = box ? changes.filter((logged) => isInView(box, logged)) : changes;
      const [first] = inView;
      if (!first) continue;
      const shared = frameOf(inView);
      for (const subscription of audience) {
        const { position } = subscription;
        // One that has just joined may already have the start of this batch.
        const frame =
          position < first.seq ? shared : frameOf(inView.filter(({ seq }) => seq > position));
        if (frame) subscription.deliver(frame, this.position);
      }
    }
  }
}
