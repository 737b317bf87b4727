import { getConfigRoute } from '@relief/domain/config/routes';

import type { Api } from '../api/api';
import { CallError } from '../api/call-error';
import type { ServerClock } from '../time/server-clock';
import { isPostKind, QUEUED_ROUTES } from './kinds';
import type { OutboxRecord } from './record';

export type Receipt = { id: string } & Record<string, unknown>;

/** Sends a record once. It counts as sent only on a valid reply that names it. */
export async function deliver(
  record: OutboxRecord,
  token: string,
  { api, serverClock }: { api: Api; serverClock: ServerClock },
): Promise<Receipt> {
  const { kind, input, uncheckedTime } = record;
  const body = { ...input.body };
  if (isPostKind(kind)) {
    // Any reply tells the time. A status dated by a wrong clock would hide newer ones, or itself.
    if (uncheckedTime !== undefined && !serverClock.isChecked) await api.call(getConfigRoute);
    const time = uncheckedTime ? serverClock.fromDeviceTime(uncheckedTime) : record.writtenAt;
    body.writtenAt = new Date(Math.min(time, serverClock.now())).toISOString();
  }
  const receipt = (await api.send(QUEUED_ROUTES[kind], { ...input, body }, { token })) as Receipt;
  const expectedId = isPostKind(kind) ? body.id : input.params?.id;
  if (receipt.id !== expectedId) throw new CallError('unreachable');
  return receipt;
}
