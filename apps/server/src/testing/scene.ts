import { randomUUID } from 'node:crypto';

import type { TestServer } from './test-server';

export type Scene = Awaited<ReturnType<typeof playScene>>;

/** Text that a careless copy would change. */
const AWKWARD_TEXT = 'Núñez "राम"\n\\N\t\u2028 🙂 needs water';

/** A little of everything, made through the API: each role, and records in several states. */
export async function playScene(server: TestServer) {
  const users = {
    citizen: await server.user('citizen', { phone: '+1 217 555 0142' }),
    responder: await server.user('responder', { verified: true }),
    coordinator: await server.user('coordinator'),
    company: await server.user('company'),
    aid: await server.user('aid'),
    researcher: await server.user('researcher'),
    admin: await server.user('admin'),
  };
  const { citizen, responder, coordinator } = users;
  const create = async (user: typeof citizen, path: string, fields: object): Promise<string> =>
    (await user.must('POST', path, { id: randomUUID(), ...fields })).id;

  const bbox = [-90, 39, -89, 40];
  const event = await create(coordinator, '/api/events', { name: 'Flood', kind: 'flood', bbox });
  const status = await citizen.postStatus({ note: AWKWARD_TEXT });
  await responder.goOnDuty();
  const open = await citizen.askForHelp({ description: AWKWARD_TEXT, address: '100 Main St' });
  const claimed = await citizen.askForHelp({ urgency: 'life_threatening', lat: 39.7123456789 });
  await responder.must('POST', `/api/requests/${claimed.id}/claim`);
  await create(citizen, `/api/requests/${claimed.id}/messages`, { body: AWKWARD_TEXT });
  const assignment = await create(coordinator, `/api/requests/${open.id}/assignments`, {
    responderId: responder.id,
  });
  const offer = await create(users.aid, `/api/requests/${open.id}/offers`, {
    note: 'We have water.',
  });

  /** By the part of an address that comes before the id. */
  const ids: Record<string, string[]> = {
    events: [event],
    statuses: [status.id],
    requests: [claimed.id, open.id],
    assignments: [assignment],
    offers: [offer],
    responders: [responder.id],
    users: [citizen.id, responder.id],
  };
  return { users, ids };
}
