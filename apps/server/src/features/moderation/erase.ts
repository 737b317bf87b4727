import type { Transaction } from '../../db/transaction';
import type { Announcements } from '../../reactions';

/** Reports by and about the user go, with their blocks and any reason that could describe them. */
export async function eraseModeration(
  { db }: Transaction,
  { user: { id } }: Announcements['accountDeleted'],
): Promise<void> {
  const about = db.selectFrom('report_cases').select('id').where('user_id', '=', id);
  const erased = await db
    .deleteFrom('reports')
    .where((report) => report('reporter_id', '=', id).or('case_id', 'in', about))
    .execute();
  if (erased.some(({ numDeletedRows }) => numDeletedRows > 0)) {
    await db
      .deleteFrom('report_cases')
      .where('id', 'not in', db.selectFrom('reports').select('case_id'))
      .execute();
  }
  await db
    .deleteFrom('blocks')
    .where((block) => block.or({ blocker_id: id, blocked_id: id }))
    .execute();
  await db
    .updateTable('hidden_posts')
    .set({ reason: null })
    .where((post) => post.or({ user_id: id, moderator_id: id }))
    .execute();
  const postsOf = (table: 'requests' | 'statuses') =>
    db.selectFrom(table).select('id').where('user_id', '=', id);
  await db
    .updateTable('audit_log')
    .set({ reason: null })
    .where('action', 'in', ['post_hidden', 'post_unhidden'])
    .where('subject_id', 'in', postsOf('requests').unionAll(postsOf('statuses')))
    .execute();
}
