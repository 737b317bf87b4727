import { HOUR, SECOND } from '@relief/domain/limits';

import { CallError, toCallError } from '../api/call-error';
import type { Session } from '../session/session';
import { backoff } from '../time/backoff';
import { Timer, type Clock } from '../time/clock';
import type { Courier, Receipt } from './courier';
import { correctionOf } from './follow-up';
import type { Kind } from './kinds';
import { nextToSend } from './order';
import type { OutboxRecord } from './record';
import type { Shelf } from './shelf';

/** A Retry-After beyond this is taken for a mistake. */
const LONGEST_HOLD = HOUR;
const OTHER_TABS_TURN = 3 * SECOND;
/** Spans over a minute, since a withdrawn request can still be on its way through the network. */
const WITHDRAWAL_TRIES = 8;

export interface SenderOptions {
  courier: Courier;
  session: Session;
  clock: Clock;
  random: () => number;
  newId: () => string;
  /** Called before the item leaves the outbox, so that a screen never shows neither. */
  onSent: (kind: Kind, receipt: Receipt) => void;
}

/** Sends the signed-in user's records one at a time, and never gives one up. */
export class Sender {
  private readonly retry: Timer;
  /** Set while the server's Retry-After runs. Nothing cuts it short. */
  private readonly hold: Timer;
  /** Records that the server broke on. Each waits by itself while the others go ahead. */
  private readonly faults = new Map<string, { count: number; rest: Timer }>();
  private failures = 0;
  private round: Promise<void> | undefined;
  private wasWokenAgain = false;
  private isStopped = false;

  constructor(
    private readonly shelf: Shelf,
    private readonly options: SenderOptions,
  ) {
    this.retry = new Timer(options.clock);
    this.hold = new Timer(options.clock);
  }

  /** Tries now instead of waiting for the next retry. */
  wake(): void {
    if (this.isStopped || this.hold.isSet) return;
    this.wasWokenAgain = this.round !== undefined;
    this.retry.clear();
    this.round ??= this.sendAll().finally(() => {
      this.round = undefined;
      if (this.wasWokenAgain) this.wake();
    });
  }

  /** Tries after a pause, which gives another tab the time to send what it wrote. */
  wakeLater(): void {
    if (!this.isStopped && !this.retry.isSet) this.retry.set(() => this.wake(), OTHER_TABS_TURN);
  }

  /** Resolves once everything that can go now has gone, or the link has failed. */
  async whenIdle(): Promise<void> {
    await this.round;
  }

  stop(): void {
    this.isStopped = true;
    this.retry.clear();
    this.hold.clear();
    for (const { rest } of this.faults.values()) rest.clear();
  }

  private async sendAll(): Promise<void> {
    try {
      while (await this.sendNext()) this.failures = 0;
    } catch (error) {
      this.waitAfter(toCallError(error));
    }
  }

  private async sendNext(): Promise<boolean> {
    const records = await this.shelf.read();
    const session = this.options.session.state;
    if (this.isStopped || session.status !== 'signed_in') return false;
    const isResting = ({ id }: OutboxRecord) => this.faults.get(id)?.rest.isSet ?? false;
    const record = nextToSend(records, session.user.id, isResting);
    if (!record) return false;
    try {
      await this.send(record, session.token);
      this.faults.delete(record.id);
    } catch (error) {
      if (toCallError(error).kind !== 'failed') throw error;
      this.rest(record);
    }
    return true;
  }

  private async send(next: OutboxRecord, token: string): Promise<void> {
    const record = next.wasTried ? next : await this.markTried(next);
    if (!record) return;
    let outcome: (stored: OutboxRecord) => OutboxRecord | undefined;
    try {
      const receipt = await this.options.courier.deliver(record, token);
      this.report(record, receipt);
      outcome = (stored) => correctionOf(stored, receipt, this.options.newId);
    } catch (thrown) {
      const { kind, details, message } = toCallError(thrown);
      if (kind !== 'refused') throw thrown;
      if (this.mayStillArrive(record, details.code)) throw new CallError('failed');
      const refusal = { code: details.code, message };
      outcome = (stored) => (stored.isWithdrawal ? undefined : { ...stored, refusal });
    }
    await this.shelf.change(record.id, (stored) =>
      stored.revision === record.revision ? outcome(stored) : stored,
    );
  }

  private report(record: OutboxRecord, receipt: Receipt): void {
    const session = this.options.session.state;
    const isStillTheirs = session.status === 'signed_in' && session.user.id === record.accountId;
    if (isStillTheirs && !this.isStopped) this.options.onSent(record.kind, receipt);
  }

  /** Fixes its time. Undefined if it was changed or withdrawn since it was read. */
  private async markTried(record: OutboxRecord): Promise<OutboxRecord | undefined> {
    const writtenAt = await this.options.courier.date(record);
    let current: OutboxRecord | undefined;
    try {
      await this.shelf.change(record.id, (stored) => {
        if (stored.revision !== record.revision) return stored;
        current = stored.wasTried ? stored : { ...stored, writtenAt, wasTried: true };
        return current;
      });
    } catch {
      // Full storage must not stop a send.
      return { ...record, writtenAt };
    }
    return current;
  }

  private mayStillArrive({ id, isWithdrawal }: OutboxRecord, code: string): boolean {
    const tries = this.faults.get(id)?.count ?? 0;
    return isWithdrawal === true && code === 'not_found' && tries < WITHDRAWAL_TRIES;
  }

  private rest({ id }: OutboxRecord): void {
    if (this.isStopped) return;
    const fault = this.faults.get(id) ?? { count: 0, rest: new Timer(this.options.clock) };
    fault.count += 1;
    fault.rest.set(() => this.wake(), backoff(fault.count, this.options.random));
    this.faults.set(id, fault);
  }

  private waitAfter({ kind, details: { retryAfter = 0 } }: CallError): void {
    if (this.isStopped) return;
    this.failures += 1;
    const delay = Math.min(retryAfter, LONGEST_HOLD) + backoff(this.failures, this.options.random);
    (kind === 'busy' ? this.hold : this.retry).set(() => this.wake(), delay);
  }
}
