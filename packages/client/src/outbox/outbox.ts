import { CallError, toCallError } from '../api/call-error';
import { accountIdOf } from '../session/session-state';
import type { Store } from '../storage/store';
import type { ServerClock } from '../time/server-clock';
import { correctionOf, withdrawalOf } from './follow-up';
import { itemsFor, type OutboxItem } from './item';
import { isPostKind, type Kind, type QueueInput } from './kinds';
import { FORMAT, prepareBody, type OutboxRecord, type RecordInput } from './record';
import { Sender, type SenderOptions } from './sender';
import { Shelf } from './shelf';

export interface Queued {
  id: string;
  /** `sent` when storage failed and it went straight to the server. */
  outcome: 'saved' | 'sent';
}

/** Once `queue` says "saved", the item reaches the server once or stays with the reason. */
export class Outbox {
  readonly shelf: Shelf;
  readonly sender: Sender;
  /** Ids that were sent directly, which the server may hold. */
  private readonly offered = new Set<string>();

  constructor(
    store: Store,
    private readonly options: SenderOptions & { server: string; serverClock: ServerClock },
  ) {
    this.shelf = new Shelf(store, options.server);
    this.sender = new Sender(this.shelf, options);
  }

  get items(): OutboxItem[] {
    return itemsFor(this.shelf.records.getState(), this.accountId);
  }

  /**
   * Rejects with `not_saved` if neither storage nor the server took it. A form that tries again
   * passes the same `id`, since the server may have taken it after all.
   */
  async queue<K extends Kind>(kind: K, input: QueueInput<K>, id = this.options.newId()) {
    const { params, body } = input as RecordInput;
    const record: OutboxRecord = {
      format: FORMAT,
      id,
      server: this.options.server,
      accountId: this.accountId,
      position: 0,
      revision: 0,
      kind,
      input: { params, body: prepareBody(kind, body, id) },
      ...this.stamp(),
    };
    const wasOffered = this.offered.delete(id);
    const marks = wasOffered ? { wasTried: true, wasEdited: isPostKind(kind) } : {};
    return this.saveOrSend({ ...record, ...marks });
  }

  /** Changes a post's text or fields and sends it again. It keeps its place in the queue. */
  async edit(id: string, changes: object): Promise<void> {
    await this.change(id, (record) => {
      if (!isPostKind(record.kind)) throw new CallError('refused', { code: 'already_sent' });
      const postId = String(record.input.body.id);
      const body = prepareBody(record.kind, { ...record.input.body, ...changes }, postId);
      return {
        ...record,
        input: { ...record.input, body },
        revision: record.revision + 1,
        wasEdited: record.wasTried,
        refusal: undefined,
      };
    });
  }

  /** Withdrawing a request also withdraws the messages and steps that wait for it. */
  async withdraw(id: string): Promise<void> {
    const dependents = this.items.filter((item) => item.id !== id && item.requestId === id);
    const isRequest = this.items.some((item) => item.id === id && item.kind === 'request');
    for (const item of isRequest ? dependents : []) await this.change(item.id, () => undefined);
    await this.change(id, (record) => withdrawalOf(record, this.options.newId));
  }

  async retry(id: string): Promise<void> {
    await this.change(id, (record) => ({ ...record, refusal: undefined }));
  }

  /** Gives the signed-in user something that was written with no account. */
  async confirm(id: string): Promise<void> {
    await this.change(id, (record) => ({
      ...record,
      accountId: record.accountId ?? this.accountId,
    }));
  }

  /** For a deleted account, whose items can never be sent. */
  async discardAll(accountId: string): Promise<void> {
    for (const record of await this.shelf.read()) {
      if (record.accountId === accountId) await this.shelf.change(record.id, () => undefined);
    }
  }

  private get accountId(): string | null {
    return accountIdOf(this.options.session.state);
  }

  private stamp(): Pick<OutboxRecord, 'writtenAt' | 'uncheckedTime'> {
    const { clock, serverClock } = this.options;
    const uncheckedTime = serverClock.isChecked ? undefined : clock.now();
    return { writtenAt: serverClock.now(), uncheckedTime };
  }

  private async saveOrSend(record: OutboxRecord): Promise<Queued> {
    try {
      await this.shelf.add(record);
    } catch {
      await this.sendDirectly(record);
      return { id: record.id, outcome: 'sent' };
    }
    this.sender.wake();
    return { id: record.id, outcome: 'saved' };
  }

  private async sendDirectly(record: OutboxRecord): Promise<void> {
    const session = this.options.session.state;
    if (session.status !== 'signed_in') throw new CallError('failed', { code: 'not_saved' });
    this.offered.add(record.id);
    try {
      const { courier } = this.options;
      const writtenAt = await courier.date(record);
      const receipt = await courier.deliver({ ...record, writtenAt }, session.token);
      this.options.onSent(record.kind, receipt);
      const correction = correctionOf(record, receipt, this.options.newId);
      if (correction) await this.sendDirectly(correction);
    } catch (cause) {
      if (toCallError(cause).kind === 'refused') throw cause;
      throw new CallError('failed', { code: 'not_saved' }, { cause });
    }
  }

  /** Rejects with `already_sent` if the item has left in the meantime. */
  private async change(id: string, change: (record: OutboxRecord) => OutboxRecord | undefined) {
    let wasThere = false;
    try {
      await this.shelf.change(id, (record) => {
        wasThere = true;
        return change(record);
      });
    } catch (cause) {
      if (cause instanceof CallError) throw cause;
      throw new CallError('failed', { code: 'not_changed' }, { cause });
    }
    if (!wasThere) throw new CallError('refused', { code: 'already_sent' });
    this.sender.wake();
  }
}
