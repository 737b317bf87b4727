import { setImmediate } from 'node:timers/promises';

import { Refusal } from '@relief/domain/errors';

import { coalesce } from '../db/coalesce';
import type { Database } from '../db/database';
import { readLastNumber, readLog, readLogState } from './log-reads';
import { lastOfEach, type Interest, type LoggedChange } from './logged-change';
import { numberChanges } from './numbering';

const POLL_MS = 50;
const POLL_ROWS = 2000;

/** A page of catching up looks at this many numbers at most, and takes this many changes. */
const PAGE_SPAN = 50_000;
const PAGE_ROWS = 1000;

export interface FeedListener {
  /** In order, each change once. */
  onChanges(changes: LoggedChange[]): void;
  /**
   * At start-up, and when changes were missed for good. What is loaded now is at least as new as
   * `position`, and the changes after it follow.
   */
  onRestart?(position: number): void | Promise<void>;
}

interface FeedPage {
  changes: LoggedChange[];
  /** Where the next page starts. */
  through: number;
}

/** Follows the change log. Every server reads the same changes under the same numbers. */
export class Feed {
  /** The number of the last change that the listeners were given. */
  position = 0;
  private epoch: string | undefined;
  private readonly listeners: FeedListener[] = [];
  private timer: NodeJS.Timeout | undefined;
  private isStopped = false;
  /** After a pause, the database may have been pruned past this server, or replaced. */
  private trustedUntil = 0;

  constructor(private readonly database: Database) {}

  /** Resolves once the listeners have every change that was committed before the call. */
  readonly catchUp: (nothing: void) => Promise<void> = coalesce(async (calls: void[]) => {
    while (!this.isStopped && (await this.pollOnce())) await setImmediate();
    return calls;
  });

  listen(listener: FeedListener): void {
    this.listeners.push(listener);
  }

  /** Keeps polling through an outage, which it reports once. */
  async start(onOutage: (error: unknown) => void): Promise<void> {
    await this.catchUp();
    let isFailing = false;
    const poll = async () => {
      try {
        await this.catchUp();
        isFailing = false;
      } catch (error) {
        if (!isFailing) onOutage(error);
        isFailing = true;
        this.trustedUntil = 0;
      }
      if (!this.isStopped) this.timer = setTimeout(poll, POLL_MS);
    };
    this.timer = setTimeout(poll, POLL_MS);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    await this.catchUp();
  }

  get cursor(): string {
    return this.cursorAt(this.position);
  }

  cursorAt(position: number): string {
    return `${this.epoch}.${position}`;
  }

  /** Refuses with `reset` a cursor that is too old, or that this database did not give out. */
  async positionOf(cursor: string): Promise<number> {
    const position = Number(/\.(\d{1,15})$/.exec(cursor)?.[1]);
    // Another server may have read further than this one.
    if (position > this.position) await this.catchUp();
    const isOurs = position <= this.position && cursor === this.cursorAt(position);
    if (!isOurs || (position < this.position && (await this.isPrunedAfter(position)))) {
      throw new Refusal('reset');
    }
    return position;
  }

  /** The next page of what an interest has missed. Refuses with `reset` if some of it is gone. */
  async read(interest: Interest, after: number, upTo = this.position): Promise<FeedPage> {
    if (after >= upTo) return { changes: [], through: after };
    const db = this.database.read;
    const end = Math.min(upTo, after + PAGE_SPAN);
    const changes = await readLog(db, { after, through: end, limit: PAGE_ROWS }, interest);
    // Asked second: if nothing in the range is pruned now, nothing was during the read.
    if (await this.isPrunedAfter(after)) throw new Refusal('reset');
    return { changes: lastOfEach(changes), through: changes[PAGE_ROWS - 1]?.seq ?? end };
  }

  private async isPrunedAfter(position: number): Promise<boolean> {
    return (await readLogState(this.database.read)).prunedThrough > position;
  }

  /** Says whether more may be waiting. */
  private async pollOnce(): Promise<boolean> {
    const { kind, read } = this.database;
    const isBacklogged = kind === 'postgres' && (await numberChanges(read));
    if (performance.now() > this.trustedUntil) await this.restartIfLost();
    const changes = await readLog(read, { after: this.position, limit: POLL_ROWS });
    const last = changes.at(-1);
    if (last) {
      this.position = last.seq;
      for (const listener of this.listeners) listener.onChanges(changes);
    }
    return isBacklogged || changes.length === POLL_ROWS;
  }

  private async restartIfLost(): Promise<void> {
    const db = this.database.read;
    const lastNumber = await readLastNumber(db);
    const { epoch, prunedThrough } = await readLogState(db);
    if (epoch !== this.epoch || prunedThrough > this.position) {
      const position = Math.max(lastNumber, prunedThrough);
      for (const listener of this.listeners) await listener.onRestart?.(position);
      this.epoch = epoch;
      this.position = position;
    }
    this.trustedUntil = performance.now() + 1000;
  }
}
