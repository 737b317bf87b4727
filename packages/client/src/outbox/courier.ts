import { getConfigRoute } from '@relief/domain/config/routes';

import type { Api } from '../api/api';
import { CallError } from '../api/call-error';
import type { Store } from '../storage/store';
import type { ServerClock } from '../time/server-clock';
import { isPostKind, QUEUED_ROUTES } from './kinds';
import type { OutboxRecord } from './record';

export type Receipt = { id: string } & Record<string, unknown>;

/** A login page, or a limit on all calls. */
const ABOUT_THE_LINK = [401, 407, 429, 511];

/** Dates a record and carries it to the server. */
export class Courier {
  constructor(
    private readonly api: Api,
    private readonly serverClock: ServerClock,
    private readonly preferences: Store,
  ) {}

  /**
   * When it was written, by the server's clock. The latest written status is the current one, so a
   * status is never dated before the last one sent, whatever was done to the device's clock.
   */
  async date(record: OutboxRecord): Promise<number> {
    const { kind, writtenAt, uncheckedTime } = record;
    if (!isPostKind(kind)) return writtenAt;
    let time = writtenAt;
    if (uncheckedTime !== undefined) {
      if (!this.serverClock.isChecked) await this.checkClock();
      time = this.serverClock.fromDeviceTime(uncheckedTime);
    }
    time = Math.min(time, this.serverClock.now());
    if (kind !== 'status') return time;
    const last = await this.preferences.read(lastStatusKey(record)).catch(() => undefined);
    return Math.max(time, (Number(last) || 0) + 1);
  }

  /** Sends it once. It counts as sent only on a valid reply that names it. */
  async deliver(record: OutboxRecord, token: string): Promise<Receipt> {
    const { kind, input } = record;
    const body = { ...input.body };
    if (isPostKind(kind)) body.writtenAt = new Date(record.writtenAt).toISOString();
    const reply = await this.api
      .send(QUEUED_ROUTES[kind], { ...input, body }, { token })
      .catch((error: CallError) => this.blameItemOrLink(error));
    const receipt = reply as Receipt;
    const expectedId = isPostKind(kind) ? body.id : input.params?.id;
    if (receipt.id !== expectedId) throw new CallError('unreachable');
    if (kind === 'status') await this.noteStatus(record, Date.parse(String(receipt.writtenAt)));
    return receipt;
  }

  /** A proxy's error page is about this item alone if another call gets through to the server. */
  private async blameItemOrLink(error: CallError): Promise<never> {
    const { status, retryAfter } = error.details;
    const isErrorPage = error.kind === 'unreachable' && status && !ABOUT_THE_LINK.includes(status);
    if (!isErrorPage || retryAfter) throw error;
    await this.api.call(getConfigRoute, {}, { token: null });
    throw new CallError('failed', undefined, { cause: error });
  }

  /** Any reply tells the time. A server that answers with a fault is no reason to hold a post. */
  private async checkClock(): Promise<void> {
    await this.api.call(getConfigRoute).catch((error: CallError) => {
      if (error.kind === 'unreachable' || error.kind === 'busy') throw error;
    });
  }

  private async noteStatus(record: OutboxRecord, time: number): Promise<void> {
    await this.preferences
      .update(lastStatusKey(record), (last) => String(Math.max(Number(last) || 0, time)))
      .catch(() => undefined);
  }
}

function lastStatusKey({ accountId }: OutboxRecord): string {
  return `last-status ${accountId}`;
}
