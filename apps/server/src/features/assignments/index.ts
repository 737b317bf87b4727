import {
  acceptAssignmentRoute,
  assignRequestRoute,
  declineAssignmentRoute,
  listAssignmentsRoute,
  listMyAssignmentsRoute,
  withdrawAssignmentRoute,
  type Assignment,
} from '@relief/domain/assignments/routes';

import { People } from '../../auth/people';
import { toIso } from '../../clock';
import type { AssignmentRow } from '../../db/rows/assignments';
import type { Feature } from '../../feature';
import { readRequest, viewRequest } from '../requests/index';
import {
  answerAssignment,
  assignRequest,
  expiryOf,
  selectAssignments,
  selectPending,
} from './commands';
import { assignmentReactions, expireAssignments } from './endings';

export { answerAssignment, assignRequest } from './commands';

const ANSWERS = [
  [acceptAssignmentRoute, 'accepted'],
  [declineAssignmentRoute, 'declined'],
  [withdrawAssignmentRoute, 'withdrawn'],
] as const;

function presentAssignment(row: AssignmentRow, people: People): Assignment {
  return {
    id: row.id,
    requestId: row.request_id,
    responderId: row.responder_id,
    responder: people.person(row.responder_id),
    coordinatorId: row.coordinator_id,
    state: row.state,
    createdAt: toIso(row.created_at),
    expiresAt: toIso(expiryOf(row)),
    at: toIso(row.updated_at),
  };
}

export const assignments: Feature = {
  routes(router, { database }) {
    const view = async (row: AssignmentRow) =>
      presentAssignment(row, await People.load(database.read, [row.responder_id]));

    router.create(assignRequestRoute, async ({ user, params, body }) => {
      const result = await database.write((tx) => assignRequest(tx, user, params.id, body));
      return { ...result, record: await view(result.record) };
    });
    for (const [route, answer] of ANSWERS) {
      router.handle(route, async ({ user, params }) =>
        view(await database.write((tx) => answerAssignment(tx, user, params.id, answer))),
      );
    }

    router.handle(listAssignmentsRoute, async ({ params }) => {
      const rows = await selectAssignments(database.read)
        .where('request_id', '=', params.id)
        .orderBy('created_at', 'desc')
        .orderBy('updated_at', 'desc')
        .execute();
      return { assignments: await Promise.all(rows.map(view)) };
    });

    router.handle(listMyAssignmentsRoute, async ({ user }) => {
      const db = database.read;
      const rows = await selectPending(db)
        .where('responder_id', '=', user.id)
        .orderBy('created_at')
        .execute();
      const withRequest = async (row: AssignmentRow) => ({
        ...presentAssignment(row, People.of(user)),
        request: await viewRequest(db, await readRequest(db, row.request_id), user),
      });
      return { assignments: await Promise.all(rows.map(withRequest)) };
    });
  },
  timers: [expireAssignments],
  reactions: assignmentReactions,
};
