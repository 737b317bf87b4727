import { SECOND } from '@relief/domain/limits';
import { serverFrameSchema, type ClientFrame, type ServerFrame } from '@relief/domain/live/frames';

import { parseJson } from '../storage/json';
import { Timer, type Clock } from '../time/clock';

/** Under the half minute after which some mobile networks forget a quiet connection. */
const QUIET_BEFORE_PING = 25 * SECOND;
const ANSWER_DEADLINE = 10 * SECOND;

/** The part of WebSocket that browsers, phones and `ws` share. */
export interface Socket {
  send(text: string): void;
  close(): void;
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
}

interface SocketListener {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  /** Called once, and never after `close`. */
  onLost(): void;
}

/** One socket, which counts as lost when it closes or stops answering. */
export class SocketConnection {
  private readonly heartbeat: Timer;
  private phase: 'opening' | 'open' | 'closed' = 'opening';

  constructor(
    private readonly socket: Socket,
    clock: Clock,
    private readonly listener: SocketListener,
  ) {
    this.heartbeat = new Timer(clock);
    this.heartbeat.set(() => this.lose(), ANSWER_DEADLINE);
    socket.addEventListener('open', () => this.open());
    socket.addEventListener('message', ({ data }) => this.receive(String(data)));
    socket.addEventListener('close', () => this.lose());
    socket.addEventListener('error', () => this.lose());
  }

  get isOpen(): boolean {
    return this.phase === 'open';
  }

  send(frame: ClientFrame): void {
    if (this.isOpen) this.socket.send(JSON.stringify(frame));
  }

  ping(): void {
    if (!this.isOpen) return;
    this.send({ op: 'ping' });
    this.heartbeat.set(() => this.lose(), ANSWER_DEADLINE);
  }

  close(): void {
    this.phase = 'closed';
    this.heartbeat.clear();
    this.socket.close();
  }

  private open(): void {
    if (this.phase !== 'opening') return;
    this.phase = 'open';
    this.listener.onOpen();
    this.ping();
  }

  private receive(text: string): void {
    if (!this.isOpen) return;
    this.heartbeat.set(() => this.ping(), QUIET_BEFORE_PING);
    const frame = parseJson(serverFrameSchema, text);
    if (frame) this.listener.onFrame(frame);
  }

  private lose(): void {
    if (this.phase === 'closed') return;
    this.close();
    this.listener.onLost();
  }
}
