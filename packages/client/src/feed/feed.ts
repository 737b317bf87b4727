import { PERIODS } from '@relief/domain/limits';
import type { ServerFrame } from '@relief/domain/live/frames';

import type { Api } from '../api/api';
import { backoff } from '../time/backoff';
import { Timer, type Cancel, type Clock } from '../time/clock';
import { SocketChannel } from './socket-channel';
import { SocketConnection, type Socket } from './socket-connection';
import { Subscription, type Listener } from './subscription';

/** Starts the backoff at 2 to 8 s, so that a restarted server is not met by everyone at once. */
const RECONNECT_HEAD_START = 2;

interface FeedOptions {
  api: Api;
  clock: Clock;
  random: () => number;
  openSocket: () => Socket;
  token: () => string | undefined;
  mayPoll: () => boolean;
  /** Resolves when more urgent traffic has gone. */
  waitForTurn: () => Promise<void>;
  onContact: () => void;
  /** The socket refused the token. Only an HTTP call can confirm that and sign the user out. */
  onDoubt: () => void;
}

/** Live changes over a socket, or by polling while there is none. Silent until it is resumed. */
export class Feed {
  private readonly subscriptions = new Set<Subscription>();
  private readonly channels = new Map<string, SocketChannel>();
  private readonly reconnect: Timer;
  private readonly polling: Timer;
  private connection: SocketConnection | undefined;
  private failures = 0;
  private isActive = false;

  constructor(private readonly options: FeedOptions) {
    this.reconnect = new Timer(options.clock);
    this.polling = new Timer(options.clock);
  }

  subscribe(listener: Listener): Cancel {
    const subscription = new Subscription(listener);
    this.subscriptions.add(subscription);
    if (this.connection?.isOpen) this.syncChannel(listener.channel);
    else if (this.failures === 0) void this.connect();
    else if (!listener.cursor) void this.poll([subscription]);
    return () => {
      subscription.isEnded = true;
      if (this.subscriptions.delete(subscription)) this.syncChannel(listener.channel);
    };
  }

  /** Connects now, or checks that an open socket is still alive. */
  resume(): void {
    this.isActive = true;
    this.connection?.ping();
    if (!this.polling.isSet) this.schedulePoll();
    void this.connect();
  }

  pause(): void {
    this.isActive = false;
    this.failures = 0;
    this.polling.clear();
    this.disconnect();
  }

  /** For when the token has changed. */
  restart(): void {
    this.disconnect();
    void this.connect();
  }

  /** Access to a channel comes with a claim or an admission, after it was first refused. */
  retryRefused(): void {
    const refused = [...this.subscriptions].filter(({ isRefused }) => isRefused);
    for (const name of new Set(refused.map(({ listener }) => listener.channel))) {
      this.syncChannel(name);
    }
  }

  private async connect(): Promise<void> {
    await this.options.waitForTurn();
    if (!this.isActive || this.connection || this.subscriptions.size === 0) return;
    this.reconnect.clear();
    try {
      this.connection = new SocketConnection(this.options.openSocket(), this.options.clock, {
        onOpen: () => this.greet(),
        onFrame: (frame) => this.receive(frame),
        onLost: () => this.recover(),
      });
    } catch {
      this.recover();
    }
  }

  private disconnect(): void {
    this.reconnect.clear();
    this.connection?.close();
    this.connection = undefined;
    for (const channel of this.channels.values()) channel.close();
    this.channels.clear();
  }

  private recover(): void {
    const hadOpened = this.channels.size > 0;
    this.disconnect();
    this.failures += 1;
    const delay = backoff(this.failures + RECONNECT_HEAD_START, this.options.random);
    this.reconnect.set(() => void this.connect(), delay);
    // A socket that was working gets one more chance first, which keeps the return spread out.
    if (!hadOpened && this.failures <= 2) void this.poll([...this.subscriptions]);
  }

  private greet(): void {
    const token = this.options.token();
    if (token) this.connection?.send({ op: 'auth', token });
    const names = [...this.subscriptions].map(({ listener }) => listener.channel);
    for (const name of new Set(names)) this.syncChannel(name);
  }

  private syncChannel(name: string): void {
    const { connection } = this;
    if (!connection?.isOpen) return;
    const channel =
      this.channels.get(name) ??
      new SocketChannel(name, {
        send: (frame) => connection.send(frame),
        catchUp: (subscription) => subscription.poll(this.options.api),
      });
    this.channels.set(name, channel);
    channel.setMembers([...this.subscriptions].filter(({ listener }) => listener.channel === name));
    if (channel.isIdle) this.channels.delete(name);
  }

  private receive(frame: ServerFrame): void {
    this.options.onContact();
    if (frame.op === 'pong') this.failures = 0;
    else if (frame.channel) this.channels.get(frame.channel)?.receive(frame);
    else if (frame.op === 'error') this.options.onDoubt();
    else for (const channel of this.channels.values()) channel.receive(frame);
  }

  private schedulePoll(): void {
    this.polling.set(() => {
      this.schedulePoll();
      if (!this.connection?.isOpen) void this.poll([...this.subscriptions]);
      else for (const channel of this.channels.values()) channel.repair();
    }, PERIODS.polling);
  }

  private async poll(subscriptions: Subscription[]): Promise<void> {
    await this.options.waitForTurn();
    if (!this.isActive || !this.options.mayPoll()) return;
    await Promise.all(subscriptions.map((subscription) => subscription.poll(this.options.api)));
  }
}
