import { randomUUID } from 'node:crypto';

import { listAuditRoute, type AuditAction } from '@relief/domain/admin/audit';

import type { Actor } from '../../auth/actor';
import { toIso } from '../../clock';
import { readPage } from '../../db/page';
import type { Transaction } from '../../db/transaction';
import type { Feature } from '../../feature';

/** Logs a use of special powers. Only ids are kept, so a deleted account leaves no name here. */
export async function recordAudit(
  tx: Transaction,
  actor: Actor | null,
  action: AuditAction,
  subjectId: string | null = null,
  reason: string | null = null,
): Promise<void> {
  await tx.db
    .insertInto('audit_log')
    .values({
      id: randomUUID(),
      actor_id: actor?.id ?? null,
      action,
      subject_id: subjectId,
      reason,
      at: tx.now,
    })
    .execute();
}

export const audit: Feature = {
  routes(router, { database }) {
    router.handle(listAuditRoute, async ({ query }) => {
      const newest = database.read
        .selectFrom('audit_log')
        .leftJoin('users as actor', 'actor.id', 'audit_log.actor_id')
        .leftJoin('users as subject', 'subject.id', 'audit_log.subject_id')
        .leftJoin('disasters', 'disasters.id', 'audit_log.subject_id')
        .leftJoin('requests', 'requests.id', 'audit_log.subject_id')
        .select(['audit_log.id', 'action', 'reason', 'at', 'actor.name as actorName'])
        .select(({ fn }) =>
          fn.coalesce('subject.name', 'disasters.name', 'requests.reference').as('subjectName'),
        )
        .orderBy('at', 'desc')
        .orderBy('audit_log.id');
      const { rows, more } = await readPage(newest, query.page);
      return { entries: rows.map((row) => ({ ...row, at: toIso(row.at) })), more };
    });
  },

  reactions: {
    async accountDeleted({ db }, { user }) {
      await db
        .updateTable('audit_log')
        .set({ reason: null })
        .where((entry) => entry.or({ actor_id: user.id, subject_id: user.id }))
        .execute();
    },
  },
};
