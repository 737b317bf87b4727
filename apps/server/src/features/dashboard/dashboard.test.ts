import { randomUUID } from 'node:crypto';

import { HOUR, MINUTE } from '@relief/domain/limits';
import { COORDINATORS_CHANNEL } from '@relief/domain/live/channels';
import { describe, expect, it } from 'vitest';

import { TestSocket } from '../../testing/test-socket';
import { TEST_PASSWORD } from '../../testing/test-users';
import { testServer } from '../../testing/use-test-server';
import { askForCrowd } from './testing/crowd';

async function setScene() {
  const server = await testServer();
  const coordinator = await server.user('coordinator');
  const citizen = await server.user('citizen', { phone: '555 0177' });
  const read = (path: string, query = {}) =>
    coordinator.must('GET', `/api/dashboard${path}?${new URLSearchParams(query).toString()}`);
  return {
    server,
    coordinator,
    citizen,
    read,
    queue: async (query?: object) =>
      (await read('/queue', query)).entries.map(({ marker }) => marker.id),
    onDuty: async (name: string, fields?: object) => {
      const responder = await server.user('responder', { name });
      await responder.goOnDuty(fields);
      return responder;
    },
    assign: (request, responder) =>
      coordinator.must('POST', `/api/requests/${request.id}/assignments`, {
        id: randomUUID(),
        responderId: responder.id,
      }),
  };
}

describe('the counts', () => {
  it('are by state, category, urgency and area, for one event or all', async () => {
    const { coordinator, citizen, read, onDuty } = await setScene();
    const event = { id: randomUUID(), name: 'Flood', kind: 'flood', bbox: [-90, 39, -89, 40] };
    await coordinator.must('POST', '/api/events', event);
    const responder = await onDuty('Jo');
    await onDuty('Far', { lat: 10, lng: 10 });
    await citizen.askForHelp({ urgency: 'life_threatening' });
    await citizen.askForHelp({ category: 'food', headcount: 2 });
    await citizen.askForHelp({ lat: 10, lng: 10 });
    await responder.must('POST', `/api/requests/${(await citizen.askForHelp()).id}/claim`);

    expect(await read('', { eventId: event.id })).toMatchObject({
      byState: { open: 2, claimed: 1, fulfilled: 0 },
      byCategory: { water: 1, food: 1, medical: 0 },
      byUrgency: { life_threatening: 1, high: 1 },
      byArea: [{ town: expect.any(String), count: 2, headcount: 6, lifeThreatening: 1 }],
      respondersAvailable: 1,
    });
    expect(await read('')).toMatchObject({ byState: { open: 3 }, respondersAvailable: 2 });
  });
});

describe('the queue', () => {
  it('puts the most urgent first, then the longest waiting, and follows every change', async () => {
    const { server, citizen, queue, onDuty } = await setScene();
    const old = await citizen.askForHelp();
    await server.advance(HOUR);
    const [recent, low] = [
      await citizen.askForHelp(),
      await citizen.askForHelp({ urgency: 'low' }),
    ];
    expect(await queue()).toEqual([old.id, recent.id, low.id]);

    await citizen.must('PATCH', `/api/requests/${low.id}`, { urgency: 'life_threatening' });
    await citizen.must('POST', `/api/requests/${old.id}/confirm`);
    expect(await queue()).toEqual([low.id, old.id, recent.id]);
    await (await onDuty('Jo')).must('POST', `/api/requests/${old.id}/claim`);
    await citizen.must('POST', `/api/requests/${low.id}/cancel`);
    expect(await queue()).toEqual([recent.id]);
    expect(await queue({ state: 'claimed' })).toEqual([old.id]);
    await server.restart();
    expect(await queue({ state: 'open,claimed' })).toEqual([old.id, recent.id]);
  });

  it('is searched by text, name and address, whatever the accents and case', async () => {
    const { server, citizen, queue } = await setScene();
    const forName = (name: string) => citizen.askForHelp({ onBehalfOf: { name } });
    const [jose, ram] = [await forName('José Núñez'), await forName('राम')];
    await forName('रीमा');
    const zoe = await server.user('citizen', { name: 'Zoë Adams' });
    const own = await zoe.askForHelp({ address: '4 Rue Hélène', description: 'Battery at 5% now' });

    expect(await queue({ search: 'NUNEZ jose' })).toEqual([jose.id]);
    expect(await queue({ search: 'राम' })).toEqual([ram.id]);
    const fatima = await forName('فاطمة');
    expect(await queue({ search: 'فاطمه' })).toEqual([fatima.id]);
    for (const search of ['zoe', 'rue helene', '%'])
      expect(await queue({ search })).toEqual([own.id]);

    await zoe.must('DELETE', '/api/me', { password: TEST_PASSWORD });
    expect(await queue({ search: 'helene' })).toEqual([]);
  });

  it('finds a closed request by its reference, whatever the filters', async () => {
    const { citizen, queue } = await setScene();
    const { id, reference } = await citizen.askForHelp();
    await citizen.must('POST', `/api/requests/${id}/cancel`);
    const search = reference.toLowerCase().replace('-', ' ');
    expect(await queue({ search, category: 'food' })).toEqual([id]);
  });

  it('is filtered by category, urgency and area', async () => {
    const { citizen, queue, read } = await setScene();
    const food = await citizen.askForHelp({ category: 'food' });
    const low = await citizen.askForHelp({ urgency: 'low' });
    const far = await citizen.askForHelp({ lat: -33.9, lng: 151.2 });
    expect(await queue({ category: 'food,medical' })).toEqual([food.id]);
    expect(await queue({ urgency: 'low' })).toEqual([low.id]);
    expect(await queue({ area: (await read('')).byArea[1].id })).toEqual([far.id]);
  });

  it('pages through thousands, each once', async () => {
    const { server, coordinator, read, queue } = await setScene();
    await askForCrowd(server, coordinator, 2100);
    expect(await read('/queue')).toMatchObject({ total: 2100, more: true });
    expect(await read('/queue', { page: 41 })).toMatchObject({ more: false });
    const shelter = await Promise.all(
      [0, 1, 2, 3, 4, 5].map((page) => queue({ page, category: 'shelter' })),
    );
    expect(new Set(shelter.flat()).size).toBe(262);
  });

  it('marks offered, declined and lapsed assignments, and tells every coordinator', async () => {
    const { server, citizen, read, onDuty, assign } = await setScene();
    const [request, responder] = [await citizen.askForHelp(), await onDuty('Jo')];
    const colleague = await TestSocket.open(await server.user('coordinator'));
    await colleague.subscribe(COORDINATORS_CHANNEL);
    const mark = async () => (await read('/queue')).entries[0].assignment;

    const { id } = await assign(request, responder);
    expect(await mark()).toBe('pending');
    await responder.must('POST', `/api/assignments/${id}/decline`);
    expect(await mark()).toBe('declined');
    await colleague.change({ id, state: 'declined' });
    await server.advance(MINUTE);
    await assign(request, responder);
    await server.advance(30 * MINUTE);
    expect(await mark()).toBe('expired');
    colleague.close();
  });
});

describe('assigning', () => {
  it('suggests available responders within 50 km by fit, then distance and load', async () => {
    const { citizen, read, onDuty, assign } = await setScene();
    const request = await citizen.askForHelp({ lat: 39, lng: -89, needs: ['boat'] });
    const at = (km: number, fields = {}) => ({ lat: 39 + km / 111.195, lng: -89, ...fields });
    const boat = { equipment: ['boat'] };
    await onDuty('Walker', at(0.1));
    const loaded = await onDuty('Loaded', at(1, boat));
    const free = await onDuty('Free', at(3, boat));
    await onDuty('Edge', at(49.98, boat));
    await onDuty('Beyond', at(50.02, boat));
    await onDuty('Busy', at(1, { ...boat, status: 'busy' }));
    await assign(await citizen.askForHelp({ lat: 39, lng: -89 }), loaded);
    const suggested = async () =>
      (await read('/responders', { requests: request.id })).candidates.map(
        ({ responder, load, lacks }) => [responder.displayName, load, ...lacks].join(' '),
      );

    expect(await suggested()).toEqual(['Free 0', 'Loaded 1', 'Edge 0', 'Walker 0 boat']);
    await free.must('POST', `/api/assignments/${(await assign(request, free)).id}/decline`);
    expect((await suggested()).at(-1)).toBe('Free 0');
  });

  it('offers several at once, names those refused, and can be sent twice', async () => {
    const { coordinator, citizen, onDuty } = await setScene();
    const responder = await onDuty('Jo');
    const far = await citizen.askForHelp({ lat: 41 });
    const requests = [await citizen.askForHelp(), far, await citizen.askForHelp()];
    const assignments = requests.map(({ id }) => ({ id: randomUUID(), requestId: id }));
    const send = () =>
      coordinator.must('POST', '/api/dashboard/assignments', {
        responderId: responder.id,
        assignments,
      });
    const refused = [
      { requestId: far.id, code: 'responder_too_far', message: expect.stringContaining('50') },
    ];

    expect([await send(), await send()]).toEqual([{ refused }, { refused }]);
    expect((await responder.must('GET', '/api/me/assignments')).assignments).toHaveLength(2);
  });

  it("puts callback numbers on a sheet and logs them, but never a profile's number", async () => {
    const { coordinator, citizen } = await setScene();
    const onBehalfOf = { name: 'Rosa', phone: '555 0188' };
    const requests = [
      await citizen.askForHelp({ onBehalfOf }),
      await citizen.askForHelp({ onBehalfOf, phoneWithheld: true }),
      await citizen.askForHelp(),
    ];
    const requestIds = requests.map(({ id }) => id);
    const { lines } = await coordinator.must('POST', '/api/dashboard/sheet', { requestIds });
    expect(lines.map(({ phone }) => phone)).toEqual(['555 0188', null, null]);
    const logged = await citizen.must('GET', `/api/requests/${requestIds[0]}/contact/readings`);
    expect(logged.readings).toHaveLength(1);
  });
});
