import { once } from 'node:events';

import type { Change } from '@relief/domain/live/change';
import { serverFrameSchema, SOCKET_PATH, type ServerFrame } from '@relief/domain/live/frames';
import { WebSocket } from 'ws';

const DEADLINE_MS = 30_000;

/** A client of `/api/live` that keeps all it is sent. It ends when its server does. */
export class TestSocket {
  readonly frames: ServerFrame[] = [];
  readonly changes: Change[] = [];
  /** The last one that the server gave. */
  cursor: string | undefined;
  /** Resolves with the close code. */
  readonly closed: Promise<number>;

  private constructor(readonly socket: WebSocket) {
    this.closed = new Promise((resolve) => socket.on('close', resolve));
    socket.setMaxListeners(0).on('error', () => undefined);
    socket.on('message', (data: Buffer) => {
      const frame = serverFrameSchema.parse(JSON.parse(data.toString()));
      this.frames.push(frame);
      if ('cursor' in frame) this.cursor = frame.cursor;
      if (frame.op === 'changes') this.changes.push(...frame.changes);
    });
  }

  /** As in `TestSocket.open(server.viewer)` or `TestSocket.open(user)`. */
  static async open({ url, token }: { url: string; token?: string }): Promise<TestSocket> {
    const client = new TestSocket(new WebSocket(url.replace('http', 'ws') + SOCKET_PATH));
    await once(client.socket, 'open');
    if (token) client.send({ op: 'auth', token });
    return client;
  }

  send(frame: unknown): void {
    this.socket.send(JSON.stringify(frame));
  }

  /** Resolves with the answer: `subscribed`, `error` or `reset`. */
  subscribe(channel: string, options: { bbox?: unknown; cursor?: string } = {}) {
    const start = this.frames.length;
    this.send({ op: 'subscribe', channel, ...options });
    const isAnswer = (frame: ServerFrame) =>
      frame.op !== 'changes' && 'channel' in frame && frame.channel === channel;
    return this.until(() => this.frames.slice(start).find(isAnswer));
  }

  /** Frames are handled in order, so after this every earlier one has been answered. */
  async ping(): Promise<void> {
    const start = this.frames.length;
    this.send({ op: 'ping' });
    await this.until(() => this.frames.slice(start).some(({ op }) => op === 'pong'));
  }

  /** The first change, past or future, that has these fields. */
  change(fields: Record<string, unknown>): Promise<Change> {
    const matches = (change: Record<string, unknown>) =>
      Object.entries(fields).every(([name, value]) => change[name] === value);
    return this.until(() => this.changes.find(matches));
  }

  /** Asks again after each frame, until the answer is truthy. */
  async until<Found>(look: () => Found | undefined | false): Promise<Found> {
    const signal = AbortSignal.timeout(DEADLINE_MS);
    for (;;) {
      const found = look();
      if (found) return found;
      await once(this.socket, 'message', { signal }).catch(() => {
        throw new Error(`The socket waited in vain after ${JSON.stringify(this.frames.slice(-3))}`);
      });
    }
  }

  close(): void {
    this.socket.terminate();
  }
}
