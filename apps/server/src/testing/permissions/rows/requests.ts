import { randomUUID } from 'node:crypto';

import { requestBody, statusBody } from '../../test-caller';
import type { PermissionRow, PermissionRows } from '../row';
import { EVERYONE, RESPONDERS, SIGNED_IN, type Caller, type Scene } from '../scene';

type Target = 'open' | 'assigned' | 'claimed' | 'fulfilled' | 'assignment' | 'offer' | 'status';

function on(target: Target, allowed: readonly Caller[], fields?: object): PermissionRow {
  return {
    allowed,
    on: (scene) => scene[target],
    body: fields && (() => ({ id: randomUUID(), ...fields })),
  };
}

const elsewhere = { lat: 1, lng: 2 };
const toResponder = ({ responder }: Scene) => ({ id: randomUUID(), responderId: responder.id });

export const requestRows: PermissionRows = {
  'POST /api/requests': { allowed: SIGNED_IN, body: () => requestBody(elsewhere), harmless: true },
  'GET /api/requests/:id': on('claimed', EVERYONE),
  'PATCH /api/requests/:id': on('claimed', ['owner'], { headcount: 2 }),
  'POST /api/requests/:id/claim': {
    ...on('open', RESPONDERS),
    reveals: { exactPoint: RESPONDERS, address: RESPONDERS, details: RESPONDERS },
  },
  'POST /api/requests/:id/crew': on('open', ['coordinator']),
  'POST /api/requests/:id/en-route': on('claimed', ['active', 'coordinator']),
  'POST /api/requests/:id/fulfil': on('claimed', ['active', 'coordinator']),
  'POST /api/requests/:id/check-in': on('claimed', ['active']),
  'POST /api/requests/:id/release': on('claimed', ['active', 'owner', 'coordinator']),
  'POST /api/requests/:id/confirm': on('claimed', ['owner']),
  'POST /api/requests/:id/cancel': on('claimed', ['owner', 'coordinator'], { reason: 'duplicate' }),
  'POST /api/requests/:id/repost': on('fulfilled', ['owner'], {}),
  'POST /api/requests/:id/outcome': on('fulfilled', ['owner'], { outcome: 'helped' }),
  'GET /api/requests/:id/contact': { ...on('claimed', ['active']), reveals: { phone: ['active'] } },
  'GET /api/requests/:id/contact/readings': on('claimed', ['owner']),
  'GET /api/me/requests': { allowed: SIGNED_IN },
  'GET /api/me/claims': { allowed: SIGNED_IN },

  'GET /api/requests/:id/messages': on('claimed', ['owner', 'active']),
  'POST /api/requests/:id/messages': on('claimed', ['owner', 'active', 'coordinator'], {
    body: 'Hello',
  }),
  'POST /api/requests/:id/join': on('claimed', ['coordinator']),
  'GET /api/requests/:id/offers': on('claimed', SIGNED_IN),
  'POST /api/requests/:id/offers': {
    ...on(
      'open',
      SIGNED_IN.filter((caller) => caller !== 'owner'),
      { note: 'I have a van' },
    ),
    harmless: true,
  },
  'PUT /api/offers/:id': on('offer', ['owner'], { state: 'admitted' }),
  'POST /api/requests/:id/send': { ...on('open', ['owner']), body: toResponder },

  'POST /api/requests/:id/assignments': { ...on('open', ['coordinator']), body: toResponder },
  'GET /api/requests/:id/assignments': on('assigned', ['coordinator']),
  'GET /api/me/assignments': { allowed: SIGNED_IN },
  'POST /api/assignments/:id/accept': on('assignment', ['responder']),
  'POST /api/assignments/:id/decline': on('assignment', ['responder']),
  'POST /api/assignments/:id/withdraw': on('assignment', ['coordinator']),

  'POST /api/statuses': { allowed: SIGNED_IN, body: () => statusBody(elsewhere), harmless: true },
  'GET /api/statuses/:id': on('status', EVERYONE),
  'GET /api/me/statuses': { allowed: SIGNED_IN },

  'PUT /api/me/responder': { allowed: RESPONDERS, body: () => ({ status: 'busy', ...elsewhere }) },
  'PUT /api/me/responder/position': { allowed: RESPONDERS, body: () => elsewhere },
  'GET /api/responders/:id': { allowed: EVERYONE, on: ({ responder }) => responder },
  'PUT /api/responders/:id/verified': {
    allowed: ['coordinator', 'admin'],
    on: ({ responder }) => responder,
    body: () => ({ verified: true }),
    harmless: true,
  },
};
