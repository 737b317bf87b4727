import type { PermissionRows } from '../row';
import { SIGNED_IN, type Caller, type Scene } from '../scene';

const MODERATORS = ['coordinator', 'admin'] as const;
const BUT_OWNER = SIGNED_IN.filter((caller) => caller !== 'owner');
const decision = () => ({ reason: 'Checked by phone' });
const openRequest = ({ open }: Scene) => ({ type: 'request', id: open.id });

/** About a new user each time, since the decision may suspend them. */
async function openCase({ server, admin }: Scene, caller: Caller) {
  if (!MODERATORS.some((moderator) => moderator === caller)) return { id: admin.id };
  const { id } = await (await server.user()).postStatus();
  await admin.must('POST', '/api/reports', { type: 'status', id, reason: 'false' });
  const query = server.services.database.read.selectFrom('report_cases').select('id');
  return query.where('subject_id', '=', id).executeTakeFirstOrThrow();
}

export const moderationRows: PermissionRows = {
  'GET /api/reports/subject': {
    allowed: ['owner'],
    query: ({ offer }) => `type=offer&id=${offer.id}`,
    refused: Object.fromEntries(BUT_OWNER.map((caller) => [caller, 404])),
  },
  'POST /api/reports': {
    allowed: BUT_OWNER,
    body: (scene) => ({ ...openRequest(scene), reason: 'false' }),
    refused: { owner: 409 },
    harmless: true,
  },
  'GET /api/reports': { allowed: MODERATORS },
  'POST /api/reports/:id/dismiss': {
    allowed: MODERATORS,
    on: openCase,
    body: decision,
    harmless: true,
  },
  'POST /api/reports/:id/suspend': {
    allowed: ['admin'],
    on: openCase,
    body: decision,
    harmless: true,
  },
  'POST /api/hidden-posts': {
    allowed: MODERATORS,
    body: (scene) => ({ ...openRequest(scene), ...decision(), hidden: true }),
  },
  'GET /api/hidden-posts': { allowed: MODERATORS },
  'POST /api/me/blocks': {
    allowed: SIGNED_IN.filter((caller) => caller !== 'coordinator'),
    body: async ({ server }) => ({ type: 'responder', id: (await server.user('responder')).id }),
    refused: { coordinator: 409 },
    harmless: true,
  },
  'GET /api/me/blocks': { allowed: SIGNED_IN },
  'DELETE /api/me/blocks/:id': { allowed: SIGNED_IN, on: ({ open }) => open, harmless: true },
};
