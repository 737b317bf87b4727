import { randomUUID } from 'node:crypto';

import { USER_ACTIONS } from '@relief/domain/admin/routes';

import { TEST_PASSWORD as password } from '../../test-users';
import type { PermissionRow, PermissionRows } from '../row';
import { EVERYONE, SIGNED_IN } from '../scene';

const own = (row: Partial<PermissionRow> = {}) => ({ allowed: SIGNED_IN, harmless: true, ...row });
const anyone = (row: Partial<PermissionRow> = {}) => own({ allowed: EVERYONE, ...row });
const admin = (row: Partial<PermissionRow> = {}) => own({ allowed: ['admin'], ...row });
const onNewUser = admin({ on: ({ server }) => server.user() });

export const accountRows: PermissionRows = {
  'GET /api/config': anyone(),
  'POST /api/accounts': anyone({ body: () => ({ name: randomUUID(), password, userType: 'aid' }) }),
  'POST /api/sessions': anyone({ body: ({ stranger }) => ({ name: stranger.name, password }) }),
  'POST /api/accounts/recover': anyone({
    body: ({ owner }) => ({ name: owner.name, recoveryCode: 'a guess', password }),
    passes: 403,
  }),
  'DELETE /api/sessions/current': { allowed: SIGNED_IN },
  'GET /api/me': own(),
  'PATCH /api/me': own({ body: () => ({ displayName: 'Renamed' }) }),
  'DELETE /api/me': { allowed: SIGNED_IN, body: () => ({ password }) },
  'PUT /api/me/password': own({ body: () => ({ password, newPassword: password }) }),
  'POST /api/me/recovery-code': own({ body: () => ({ password }) }),
  'GET /api/me/notifications': own(),
  'POST /api/me/notifications/read': own(),
  'POST /api/setup': { allowed: [], body: () => ({ code: 'a guess' }) },
  'POST /api/feedback': anyone({ body: () => ({ id: randomUUID(), kind: 'idea', body: 'Boats' }) }),

  'GET /api/admin/setup': admin(),
  'GET /api/admin/users': admin(),
  'GET /api/admin/audit': admin(),
  'GET /api/admin/feedback': admin(),
  'PUT /api/admin/emergency-number': admin({ body: () => ({ emergencyNumber: '112' }) }),
  'POST /api/admin/users/:id/reset-password': onNewUser,
  ...Object.fromEntries(
    USER_ACTIONS.map((name) => [`POST /api/admin/users/:id/${name}`, onNewUser]),
  ),
};
