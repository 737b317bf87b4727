import type { PermissionRows } from '../row';
import { EVERYONE, SIGNED_IN, type Scene } from '../scene';

const ownersLink = ({ owner }: Scene) => owner.must('PUT', '/api/me/family/link');
const anyAccount = { allowed: SIGNED_IN, harmless: true };

export const familyRows: PermissionRows = {
  'GET /api/me/family': anyAccount,
  'PUT /api/me/family/name': { ...anyAccount, body: () => ({ name: 'Kim Listed' }) },
  'DELETE /api/me/family/name': anyAccount,
  'PUT /api/me/family/link': anyAccount,
  'DELETE /api/me/family/link': anyAccount,
  'POST /api/family/search': {
    ...anyAccount,
    async body({ owner }) {
      await owner.must('PUT', '/api/me/family/name', { name: 'Ola Listed' });
      return { name: 'Ola Listed' };
    },
  },
  'POST /api/family/link': { allowed: EVERYONE, body: ownersLink, harmless: true },
  'POST /api/me/following': {
    allowed: SIGNED_IN.filter((caller) => caller !== 'owner'),
    body: ownersLink,
    refused: { owner: 409 },
    harmless: true,
  },
  'GET /api/me/following': anyAccount,
  'DELETE /api/me/following/:id': { ...anyAccount, on: ({ open }) => open },
};
