import type { Kind, QueuedInput } from './kinds';
import { requestIdOf, type OutboxRecord } from './record';

/** `unconfirmed` was written with no account, and waits for someone to say that it is theirs. */
export type ItemState = 'waiting' | 'refused' | 'unconfirmed';

/** Something that is saved on this device and has not reached the server. */
export type OutboxItem<K extends Kind = Kind> = {
  [Each in K]: {
    id: string;
    kind: Each;
    input: QueuedInput<Each>;
    requestId: string | undefined;
    state: ItemState;
    refusal?: { code: string; message: string };
    /** In milliseconds. */
    writtenAt: number;
  };
}[K];

/** What one account may see: its own items, and those that belong to nobody yet. */
export function itemsFor(records: OutboxRecord[], accountId: string | null): OutboxItem[] {
  return records
    .filter((record) => !record.isWithdrawal)
    .filter((record) => record.accountId === accountId || record.accountId === null)
    .map(toItem);
}

export function isOfKind<K extends Kind>(...kinds: K[]) {
  return (item: OutboxItem): item is OutboxItem & OutboxItem<K> => kinds.includes(item.kind as K);
}

function toItem(record: OutboxRecord): OutboxItem {
  const { id, kind, input, refusal, writtenAt } = record;
  const requestId = requestIdOf(record);
  return { id, kind, input, requestId, state: stateOf(record), refusal, writtenAt } as OutboxItem;
}

function stateOf({ accountId, refusal }: OutboxRecord): ItemState {
  if (accountId === null) return 'unconfirmed';
  return refusal ? 'refused' : 'waiting';
}
