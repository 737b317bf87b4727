import { randomUUID } from 'node:crypto';

import { Refusal } from '@relief/domain/errors';
import { CAPS, DAY, PERIODS } from '@relief/domain/limits';
import { COORDINATORS_CHANNEL } from '@relief/domain/live/channels';
import type { NewReport } from '@relief/domain/moderation/routes';
import type { CaseOutcome } from '@relief/domain/moderation/subject';

import { lockActor, lockUser, type Actor } from '../../auth/actor';
import type { ReportCaseRow } from '../../db/rows/moderation';
import type { Transaction } from '../../db/transaction';
import { actOnUser } from '../admin/index';
import { recordAudit } from '../audit/index';
import { notifyAdministrators } from '../inbox/index';
import { readSubject } from './subjects';

function tellCoordinators(tx: Transaction, state: CaseOutcome | 'open'): void {
  tx.publish.signal(COORDINATORS_CHANNEL, { type: 'report', id: randomUUID(), state });
}

async function requireBelowCap(tx: Transaction, actor: Actor): Promise<void> {
  const query = tx.db.selectFrom('reports').select('at').where('reporter_id', '=', actor.id);
  const today = await query.where('at', '>', tx.now - DAY).execute();
  const limit = CAPS.reportsPerDay;
  if (today.length >= limit) throw new Refusal('too_many_reports', { values: { limit } });
}

/** A dismissal stands against those whom it answered. With no text to compare, it does for a time. */
async function requireSomethingNew(
  tx: Transaction,
  actor: Actor,
  earlier: ReportCaseRow,
  excerpt: string | null,
): Promise<void> {
  if (earlier.outcome !== 'dismissed' || earlier.excerpt !== excerpt) return;
  const isAboutPerson = earlier.subject_type === 'responder' || earlier.subject_type === 'follower';
  if (isAboutPerson && tx.now - earlier.changed_at >= PERIODS.personReportedAgain) return;
  const own = await tx.db
    .selectFrom('reports')
    .select('at')
    .where((row) => row.and({ case_id: earlier.id, reporter_id: actor.id }))
    .executeTakeFirst();
  if (own) throw new Refusal('report_reviewed');
}

/** A report opens its subject's case, or opens it again. It changes nothing else. */
export async function fileReport(tx: Transaction, actor: Actor, report: NewReport): Promise<void> {
  await lockActor(tx, actor);
  const { user, excerpt } = await readSubject(tx.db, actor, report);
  if (!(await lockUser(tx, user.id))) throw new Refusal('not_found');
  await requireBelowCap(tx, actor);

  const subject = { subject_type: report.type, subject_id: report.id };
  const query = tx.db.selectFrom('report_cases').selectAll();
  const earlier = await tx.lock(query.where((row) => row.and(subject))).executeTakeFirst();
  if (earlier) await requireSomethingNew(tx, actor, earlier, excerpt);
  const id = earlier?.id ?? randomUUID();
  if (earlier?.outcome !== null) {
    const opened = { excerpt, outcome: null, changed_at: tx.now };
    await tx.db
      .insertInto('report_cases')
      .values({ id, ...subject, user_id: user.id, ...opened })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(opened))
      .execute();
    await notifyAdministrators(tx, 'report_received');
  }
  const said = { reason: report.reason, note: report.note ?? null, at: tx.now };
  await tx.db
    .insertInto('reports')
    .values({ case_id: id, reporter_id: actor.id, ...said })
    .onConflict((conflict) => conflict.columns(['case_id', 'reporter_id']).doUpdateSet(said))
    .execute();
  tellCoordinators(tx, 'open');
}

/** Closes the open cases that have these values. */
export async function closeCases(
  tx: Transaction,
  match: Partial<Pick<ReportCaseRow, 'id' | 'user_id' | 'subject_type' | 'subject_id'>>,
  outcome: CaseOutcome,
): Promise<void> {
  await tx.db
    .updateTable('report_cases')
    .set({ outcome, changed_at: tx.now })
    .where((row) => row.and(match))
    .where('outcome', 'is', null)
    .execute();
  tellCoordinators(tx, outcome);
}

/** Nobody decides on a report about themselves. */
async function readCase(tx: Transaction, actor: Actor, id: string): Promise<ReportCaseRow> {
  const query = tx.db.selectFrom('report_cases').selectAll().where('id', '=', id);
  const row = await query.executeTakeFirstOrThrow(() => new Refusal('not_found'));
  if (row.user_id === actor.id) throw new Refusal('about_yourself');
  return row;
}

export async function dismissCase(tx: Transaction, actor: Actor, id: string, reason: string) {
  const { outcome, user_id } = await readCase(tx, actor, id);
  if (outcome !== null) throw new Refusal('wrong_state');
  await closeCases(tx, { id }, 'dismissed');
  await recordAudit(tx, actor, 'report_dismissed', user_id, reason);
}

export async function suspendReported(tx: Transaction, actor: Actor, id: string, reason: string) {
  const { user_id } = await readCase(tx, actor, id);
  await actOnUser(tx, actor, user_id, 'suspend', reason);
}
