import type { SheetLine } from '@relief/domain/dashboard/routes';

import type { Actor } from '../../auth/actor';
import type { Transaction } from '../../db/transaction';
import { loadRequestViewer, readContact, readRequests } from '../requests/index';

/** A profile's own number is for the active responder alone, so it never gets onto paper. */
export async function readSheet(
  tx: Transaction,
  coordinator: Actor,
  requestIds: string[],
): Promise<SheetLine[]> {
  const rows = await readRequests(tx.db, [...new Set(requestIds)]);
  const view = await loadRequestViewer(tx.db, rows, coordinator);
  const lines: SheetLine[] = [];
  for (const row of rows) {
    const contact = row.behalf_phone ? await readContact(tx, coordinator, row.id) : null;
    lines.push({ request: view(row), phone: contact?.phone ?? null });
  }
  return lines;
}
