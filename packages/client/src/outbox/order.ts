import { requestIdOf, type OutboxRecord } from './record';

/**
 * The oldest record that may go now. One that is resting after a fault holds back only what
 * concerns the same request. A refused one holds back nothing, unless it is the request itself.
 */
export function nextToSend(
  records: OutboxRecord[],
  accountId: string,
  isResting: (record: OutboxRecord) => boolean,
): OutboxRecord | undefined {
  const heldRequests = new Set<string>();
  for (const record of records) {
    const requestId = requestIdOf(record);
    const isPassedOver = record.accountId !== accountId || record.refusal !== undefined;
    if (isPassedOver && record.kind !== 'request') continue;
    const isHeld = requestId !== undefined && heldRequests.has(requestId);
    if (!isPassedOver && !isHeld && !isResting(record)) return record;
    if (requestId) heldRequests.add(requestId);
  }
  return undefined;
}
