import type { ReportCase } from '@relief/domain/moderation/routes';

import type { Actor } from '../../auth/actor';
import { People } from '../../auth/people';
import { toIso } from '../../clock';
import type { Queries } from '../../db/engine';
import { readPage } from '../../db/page';

const CASES_PER_PAGE = 20;
const REPORTS_SHOWN = 5;

function selectCases(db: Queries) {
  return db
    .selectFrom('report_cases')
    .innerJoin('users', 'users.id', 'report_cases.user_id')
    .leftJoin('hidden_posts', (join) =>
      join.onRef('post_id', '=', 'subject_id').onRef('post_type', '=', 'subject_type'),
    )
    .selectAll('report_cases')
    .select(['users.suspended', 'post_id as hidden_id'])
    .select((row) =>
      row
        .selectFrom('reports')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('case_id', '=', 'report_cases.id')
        .as('count'),
    );
}

function readLatestReports(db: Queries, caseId: string) {
  const query = db.selectFrom('reports').selectAll().where('case_id', '=', caseId);
  return query.orderBy('at', 'desc').orderBy('reporter_id').limit(REPORTS_SHOWN).execute();
}

/** A moderator never sees the reports about themselves, or who sent them. */
export async function listCases(db: Queries, actor: Actor, isOpen: boolean, page: number) {
  const ordered = selectCases(db)
    .where('outcome', isOpen ? 'is' : 'is not', null)
    .where('report_cases.user_id', '!=', actor.id)
    .orderBy('changed_at', isOpen ? 'asc' : 'desc')
    .orderBy('report_cases.id');
  const { rows, more } = await readPage(ordered, page, CASES_PER_PAGE);
  const reports = (await Promise.all(rows.map(({ id }) => readLatestReports(db, id)))).flat();
  const people = await People.load(db, [
    ...rows.map((row) => row.user_id),
    ...reports.map((report) => report.reporter_id),
  ]);
  const cases = rows.map((row): ReportCase => ({
    id: row.id,
    subject: { type: row.subject_type, id: row.subject_id },
    person: people.person(row.user_id),
    excerpt: row.excerpt,
    hidden: row.hidden_id !== null,
    suspended: row.suspended === 1,
    outcome: row.outcome,
    count: row.count ?? 0,
    latest: reports
      .filter((report) => report.case_id === row.id)
      .map(({ reporter_id, reason, note, at }) => ({
        reporter: people.person(reporter_id),
        reason,
        note,
        at: toIso(at),
      })),
  }));
  return { cases, more };
}

export async function listHiddenPosts(db: Queries, page: number) {
  const ordered = db
    .selectFrom('hidden_posts')
    .leftJoin('requests', (join) =>
      join.onRef('requests.id', '=', 'post_id').on('post_type', '=', 'request'),
    )
    .leftJoin('statuses', (join) =>
      join.onRef('statuses.id', '=', 'post_id').on('post_type', '=', 'status'),
    )
    .selectAll('hidden_posts')
    .select(({ fn }) => fn.coalesce('requests.description', 'statuses.note').as('excerpt'))
    .orderBy('at', 'desc')
    .orderBy('post_id');
  const { rows, more } = await readPage(ordered, page);
  const people = await People.load(
    db,
    rows.map((row) => row.user_id),
  );
  const posts = rows.map((row) => ({
    post: { type: row.post_type, id: row.post_id },
    person: people.person(row.user_id),
    excerpt: row.excerpt,
    reason: row.reason,
    at: toIso(row.at),
  }));
  return { posts, more };
}
