import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';

const KERALA = { lat: 9.98, lng: 76.28 };
const HOUSTON = { lat: 29.76, lng: -95.37 };

async function scene() {
  const server = await testServer();
  const [owner, coordinator] = [await server.user(), await server.user('coordinator')];
  const startEvent = async ({ lat, lng }) => {
    const bbox = [lng - 1, lat - 1, lng + 1, lat + 1];
    const event = { id: randomUUID(), name: 'Flood', kind: 'flood', bbox };
    return (await coordinator.must('POST', '/api/events', event)).id;
  };
  const edit = (request, body) => owner.must('PATCH', `/api/requests/${request.id}`, body);
  return { server, owner, coordinator, startEvent, edit };
}

test('a corrected pin takes the request to the event of its new place', async () => {
  const { server, owner, startEvent, edit } = await scene();
  const [wrong, right] = [await startEvent(HOUSTON), await startEvent(KERALA)];
  const request = await owner.askForHelp(HOUSTON);
  await server.settle();
  const { cursor } = await server.viewer.must('GET', '/api/map');

  expect((await edit(request, KERALA)).eventId).toBe(right);
  await server.settle();
  const heard = async (channel: string) => {
    const path = `/api/changes?channel=map:${channel}&cursor=${cursor}`;
    return (await server.viewer.must('GET', path)).changes.map(({ state }) => state);
  };
  expect(await heard(wrong)).toEqual(['removed']);
  expect(await heard(right)).toEqual(['open']);
  expect(await heard('all')).toEqual(['open']);
  const shown = async (id: string) =>
    (await server.viewer.must('GET', `/api/map?eventId=${id}`)).markers.length;
  expect([await shown(wrong), await shown(right)]).toEqual([0, 1]);
});

test('a follow-up moves to the other event with its request', async () => {
  const { server, owner, coordinator, startEvent, edit } = await scene();
  const right = await startEvent(KERALA);
  const request = await owner.askForHelp({ ...HOUSTON, urgency: 'life_threatening' });
  await (await server.user('responder')).must('POST', `/api/requests/${request.id}/claim`);
  await edit(request, KERALA);
  await server.advance(31 * 60_000);
  expect((await coordinator.must('GET', `/api/follow-ups?eventId=${right}`)).total).toBe(1);
});

test('an event that was chosen by hand stays when the pin moves', async () => {
  const { owner, startEvent, edit } = await scene();
  const chosen = await startEvent(HOUSTON);
  await startEvent(KERALA);
  const far = await owner.askForHelp({ eventId: chosen });
  const untagged = await owner.askForHelp({ ...HOUSTON, eventId: null });
  expect((await edit(far, KERALA)).eventId).toBe(chosen);
  expect((await edit(untagged, KERALA)).eventId).toBeNull();
});

test('a misheard callback number can be corrected, and a new name keeps the number', async () => {
  const { owner, coordinator, edit } = await scene();
  const request = await owner.askForHelp({ onBehalfOf: { name: 'Ama', phone: '555 0100' } });
  await edit(request, { onBehalfOf: { name: 'Ama', phone: '555 0199' } });
  expect((await edit(request, { onBehalfOf: { name: 'Amma' } })).onBehalfOf.name).toBe('Amma');
  const contact = await coordinator.must('GET', `/api/requests/${request.id}/contact`);
  expect(contact.phone).toBe('555 0199');

  const own = `/api/requests/${(await owner.askForHelp()).id}`;
  const { status, body } = await owner.patch(own, { onBehalfOf: { name: 'Ama' } });
  expect([status, body.error.field]).toEqual([400, 'onBehalfOf']);
});

test('a reply holds only the latest steps of a very long history', async () => {
  const { server, owner } = await scene();
  const { id } = await owner.askForHelp();
  await server.services.database.write(async ({ db, now }) => {
    const renewal = { request_id: id, action: 'confirmed', from_state: 'open', to_state: 'open' };
    const steps = Array.from({ length: 600 }, (_, index) => ({
      ...renewal,
      version: index + 2,
      actor_id: owner.id,
      at: now,
    }));
    await db.insertInto('request_history').values(steps).execute();
    await db.updateTable('requests').set({ version: 601 }).where('id', '=', id).execute();
  });
  const { history } = await owner.must('POST', `/api/requests/${id}/cancel`);
  expect(history).toHaveLength(501);
  expect([history[0].action, history.at(-1).action]).toEqual(['created', 'cancelled']);
});
