import { Refusal } from '@relief/domain/errors';
import { clientFrameSchema, type ClientFrame, type ServerFrame } from '@relief/domain/live/frames';
import type { WebSocket } from 'ws';

import type { Feed } from './feed';
import { changesFrame, type Hub, type Subscription } from './hub';
import { FRAME_WINDOW_MS, MAX_UNSENT_BYTES, type SocketLimits } from './limits';
import { isMapChannel } from './logged-change';

/** Close codes of the WebSocket standard. */
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

const AS_TEXT = { binary: false };

export interface ConnectionContext {
  feed: Feed;
  hub: Hub;
  limits: SocketLimits;
  clock: () => number;
  /** The id of the token's user. Throws a `Refusal` for a token that is not good. */
  identify(token: string): Promise<string>;
  /** Throws a `Refusal` unless the holder of the token may read the channel now. */
  checkAccess(token: string | undefined, channel: string): Promise<void>;
  onFailure(error: unknown): void;
}

function parseFrame(text: string): ClientFrame | undefined {
  try {
    return clientFrameSchema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

/** One socket: its frames, handled in order, and its subscriptions. */
export class Connection {
  userId: string | undefined;
  private token: string | undefined;
  private readonly subscriptions = new Map<string, Subscription>();
  private queue = Promise.resolve();
  private framesInWindow = 0;
  private windowEnd = 0;
  private framesWaiting = 0;
  private hasAnswered = true;

  constructor(
    private readonly socket: WebSocket,
    private readonly context: ConnectionContext,
  ) {
    socket.on('message', (data: Buffer) => this.receive(data));
    socket.on('pong', () => (this.hasAnswered = true));
    socket.on('close', () => this.subscriptions.forEach((_, channel) => this.leave(channel)));
  }

  /** Ends a socket whose peer is gone, and keeps a quiet reader's cursor from growing stale. */
  heartbeat(): void {
    if (!this.hasAnswered) return this.socket.terminate();
    this.hasAnswered = false;
    this.socket.ping();
    const { feed, hub } = this.context;
    for (const subscription of this.subscriptions.values()) {
      if (subscription.position >= hub.position) continue;
      const frame = changesFrame(subscription.channel, feed.cursorAt(hub.position), []);
      subscription.deliver(frame, hub.position);
    }
  }

  /** For when the user's tokens or role have changed. */
  recheckAccess(): void {
    this.enqueue(async () => {
      if (this.token !== undefined && !(await this.authenticate(this.token))) {
        this.socket.close(POLICY_VIOLATION, 'unauthorized');
      }
    });
  }

  /** For when no cursor that was given out can be trusted any more. */
  close(): void {
    this.socket.close(TRY_AGAIN_LATER);
  }

  private get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private receive(data: Buffer): void {
    const now = this.context.clock();
    if (now >= this.windowEnd) [this.windowEnd, this.framesInWindow] = [now + FRAME_WINDOW_MS, 0];
    this.framesInWindow += 1;
    this.framesWaiting += 1;
    if (Math.max(this.framesInWindow, this.framesWaiting) > this.context.limits.framesPerWindow) {
      this.reply({ op: 'error', code: 'rate_limited' });
      return this.socket.close(POLICY_VIOLATION, 'rate_limited');
    }
    this.enqueue(() => {
      this.framesWaiting -= 1;
      return this.handle(parseFrame(data.toString()));
    });
  }

  /** When the database fails, the socket closes and its reader resumes from the cursor it has. */
  private enqueue(task: () => unknown): void {
    this.queue = this.queue
      .then(async () => {
        if (this.isOpen) await task();
      })
      .catch((error: unknown) => {
        this.context.onFailure(error);
        this.close();
      });
  }

  private async handle(frame: ClientFrame | undefined): Promise<void> {
    if (!frame) this.reply({ op: 'error', code: 'invalid' });
    else if (frame.op === 'auth') await this.authenticate(frame.token);
    else if (frame.op === 'subscribe')
      await this.unlessRefused(frame.channel, () => this.subscribe(frame));
    else if (frame.op === 'unsubscribe') this.leave(frame.channel);
    else this.reply({ op: 'pong' });
  }

  private async authenticate(token: string): Promise<boolean> {
    this.token = undefined;
    const accepted = await this.unlessRefused(undefined, async () => {
      this.userId = await this.context.identify(token);
      this.token = token;
    });
    for (const channel of this.subscriptions.keys()) await this.isStillAllowed(channel);
    return accepted;
  }

  private async subscribe({ channel, bbox, cursor }: ClientFrame & { op: 'subscribe' }) {
    const { feed, hub, limits } = this.context;
    const previous = this.leave(channel);
    if (this.subscriptions.size >= limits.subscriptions) throw new Refusal('rate_limited');
    await this.context.checkAccess(this.token, channel);
    const isMap = isMapChannel(channel);
    const subscription: Subscription = {
      channel,
      box: isMap ? bbox : null,
      position: cursor ? await feed.positionOf(cursor) : (previous?.position ?? feed.position),
      deliver: (frame, through) => {
        if (isMap) this.push(subscription, frame, through);
        else this.enqueue(() => this.pushIfAllowed(subscription, frame, through));
      },
    };
    this.reply({ op: 'subscribed', channel, cursor: feed.cursorAt(subscription.position) });

    while (subscription.position < hub.position && this.isOpen) {
      const { changes, through } = await feed.read(
        subscription,
        subscription.position,
        hub.position,
      );
      subscription.position = through;
      if (changes.length === 0) continue;
      await this.context.checkAccess(this.token, channel);
      const frame = changesFrame(channel, feed.cursorAt(through), changes);
      // The next page waits for this one to leave, so a slow link holds one page at most.
      await new Promise((sent) => this.socket.send(frame, AS_TEXT, sent));
    }
    // Nothing is awaited between the last look at the hub's position and joining: there is no gap.
    if (!this.isOpen) return;
    this.subscriptions.set(channel, subscription);
    hub.join(subscription);
  }

  private leave(channel: string): Subscription | undefined {
    const subscription = this.subscriptions.get(channel);
    this.subscriptions.delete(channel);
    if (subscription) this.context.hub.leave(subscription);
    return subscription;
  }

  private isStillAllowed(channel: string): Promise<boolean> {
    return this.unlessRefused(channel, () => this.context.checkAccess(this.token, channel));
  }

  /** A refusal is told to the reader, and ends the subscription that it concerns. */
  private async unlessRefused(channel: string | undefined, work: () => Promise<void>) {
    try {
      await work();
      return true;
    } catch (error) {
      if (!(error instanceof Refusal) || error.code === 'unavailable') throw error;
      if (channel !== undefined) this.leave(channel);
      const { code } = error;
      this.reply(code === 'reset' ? { op: 'reset', channel } : { op: 'error', code, channel });
      return false;
    }
  }

  private async pushIfAllowed(subscription: Subscription, frame: Buffer, through: number) {
    if (this.subscriptions.get(subscription.channel) !== subscription) return;
    if (await this.isStillAllowed(subscription.channel)) this.push(subscription, frame, through);
  }

  private push(subscription: Subscription, frame: Buffer, through: number): void {
    subscription.position = through;
    this.send(frame);
  }

  private reply(frame: ServerFrame): void {
    this.send(JSON.stringify(frame));
  }

  private send(frame: Buffer | string): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(frame, AS_TEXT);
  }
}
