import { randomUUID } from 'node:crypto';

import type { TestServer } from '../test-server';

export const SIGNED_IN = [
  'stranger',
  'owner',
  'active',
  'former',
  'pending',
  'responder',
  'coordinator',
  'company',
  'aid',
  'researcher',
  'admin',
] as const;
export const EVERYONE = ['viewer', ...SIGNED_IN] as const;
export type Caller = (typeof EVERYONE)[number];

export const RESPONDERS = ['active', 'former', 'responder'] as const;

const INSIDERS = ['owner', 'active', 'coordinator'] as const;

/** Each private value in the scene, and who may ever get it. A row can add to that. */
export const SECRETS = {
  exactPoint: { pattern: /39\.8012|89\.6543/, for: INSIDERS },
  address: { pattern: /Secret Street/i, for: INSIDERS },
  details: { pattern: /secret details/i, for: INSIDERS },
  someoneElse: { pattern: /Secret Relative/i, for: INSIDERS },
  responderPoint: { pattern: /39\.8112|89\.6443/, for: ['responder', 'coordinator'] },
  signInName: { pattern: /Secretsurname/i, for: ['owner', 'admin'] },
  phone: { pattern: /555.?0177/, for: ['owner'] },
  callback: { pattern: /555.?0188/, for: [] },
  message: { pattern: /secret message/i, for: ['owner', 'active'] },
  offerNote: { pattern: /secret offer/i, for: ['owner', 'aid'] },
  credentials: { pattern: /\$argon2|_hash/, for: [] },
} satisfies Record<string, { pattern: RegExp; for: readonly Caller[] }>;

export type Scene = Awaited<ReturnType<typeof setScene>>;

/** Fresh users, and one of each thing that they can act on. */
export async function setScene(server: TestServer) {
  const name = `Ola Secretsurname ${randomUUID()}`;
  const [stranger, owner, pending] = await Promise.all([
    server.user(),
    server.user('citizen', { name, phone: '555 0177' }),
    server.user('coordinator', { approved: false }),
  ]);
  const [active, former, responder] = await Promise.all([
    server.user('responder'),
    server.user('responder'),
    server.user('responder'),
  ]);
  const [coordinator, company, aid, researcher, admin] = await Promise.all([
    server.user('coordinator'),
    server.user('company'),
    server.user('aid'),
    server.user('researcher'),
    server.user('admin'),
  ]);
  const create = (caller: typeof owner, path: string, body: object) =>
    caller.must('POST', path, { id: randomUUID(), ...body });

  const bbox = [-90, 39, -89, 40];
  const event = await create(coordinator, '/api/events', { name: 'Flood', kind: 'flood', bbox });
  const secrets = { address: '1 Secret Street', privateDetails: 'Some secret details' };
  const onBehalfOf = { name: 'Secret Relative', phone: '555 0188' };
  const ask = (more?: object) => owner.askForHelp({ ...secrets, eventId: event.id, ...more });
  const [open, assigned, claimed, fulfilled, status, store] = await Promise.all([
    ask(),
    ask({ onBehalfOf }),
    ask(),
    ask(),
    owner.postStatus({ address: secrets.address, preset: 'injured' }),
    create(company, '/api/places', { kind: 'store', name: 'Store', lat: 39.7, lng: -89.6 }),
    responder.goOnDuty(),
  ]);

  const step = (caller: typeof owner, { id }: { id: string }, action: string) =>
    caller.must('POST', `/api/requests/${id}/${action}`);
  await Promise.all([step(former, claimed, 'claim'), step(former, fulfilled, 'claim')]);
  await Promise.all([step(former, claimed, 'release'), step(former, fulfilled, 'fulfil')]);
  const load = { destLat: 39.8, destLng: -89.65, items: 'water', quantity: 1 };
  const [assignment, offer] = await Promise.all([
    create(coordinator, `/api/requests/${assigned.id}/assignments`, { responderId: responder.id }),
    create(aid, `/api/requests/${claimed.id}/offers`, { note: 'A secret offer' }),
    create(owner, `/api/requests/${claimed.id}/messages`, { body: 'A secret message' }),
    step(active, claimed, 'claim'),
    create(aid, '/api/shipments', { ...load, eta: '2027-03-01T00:00:00Z' }),
  ]);

  const staff = { pending, coordinator, company, aid, researcher, admin };
  const callers = { viewer: server.viewer, stranger, owner, active, former, responder, ...staff };
  const records = { event, open, assigned, claimed, fulfilled, status, store, assignment, offer };
  return { server, ...callers, ...records };
}
