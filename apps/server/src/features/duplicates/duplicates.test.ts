import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { testServer } from '../../testing/use-test-server';

async function setScene() {
  const server = await testServer();
  const [coordinator, citizen] = [await server.user('coordinator'), await server.user()];
  const pairs = async () =>
    (await coordinator.must('GET', '/api/duplicates')).pairs.map(
      ({ survivor, duplicate, reason }) => [survivor.id, duplicate.id, reason],
    );
  const call = (phone: string, fields = {}) =>
    coordinator.askForHelp({ onBehalfOf: { name: 'Rosa', phone }, ...fields });
  return { server, coordinator, citizen, pairs, call };
}

const idsOf = ({ requests }) => requests.map(({ id }) => id);

describe('while a request is being written', () => {
  it('anyone is shown live ones of its category nearby, nearest first, at their public points', async () => {
    const { server, citizen } = await setScene();
    const further = await citizen.askForHelp({ lat: 39.803, urgency: 'life_threatening' });
    const nearest = await citizen.askForHelp({ urgency: 'low' });
    await citizen.askForHelp({ lat: 39.81 });
    await citizen.askForHelp({ category: 'food' });
    await citizen.must('POST', `/api/requests/${(await citizen.askForHelp()).id}/cancel`);
    await server.settle();

    const path = '/api/duplicates/nearby?category=water&lat=39.801234&lng=-89.654321';
    const reply = await server.viewer.must('GET', path);
    expect(idsOf(reply)).toEqual([nearest.id, further.id]);
    expect(reply.requests[0]).toMatchObject({ lat: 39.801, lng: -89.654 });
  });

  it('a coordinator is shown those with its callback number, however it is written', async () => {
    const { coordinator, call } = await setScene();
    const { id } = await call('+61 412 345 678', { category: 'food' });
    await call('0412 345 678', { phoneWithheld: true });
    await call('112');
    const find = async (phone: string) =>
      idsOf(await coordinator.must('POST', '/api/duplicates/callback', { phone }));
    expect(await find('0412-345678')).toEqual([id]);
    expect(await find('٠٤١٢٣٤٥٦٧٨')).toEqual([id]);
    expect([await find('0412 345 679'), await find('112')]).toEqual([[], []]);
  });
});

describe('the queue of duplicates', () => {
  it('pairs one category by place or number, and keeps the more urgent', async () => {
    const { server, citizen, pairs, call } = await setScene();
    const [mild, grave] = [
      await citizen.askForHelp({ urgency: 'low' }),
      await citizen.askForHelp({ urgency: 'life_threatening', lat: 39.8015 }),
    ];
    await citizen.askForHelp({ category: 'food' });
    await citizen.askForHelp({ lat: 39.8025 });
    const first = await call('217 555 0142', { lat: 38 });
    await server.advance(1000);
    const again = await call('+1 (217) 555-0142', { lat: 38.2 });
    await call('217 555 0142', { lat: 38.4, category: 'medical' });

    expect(await pairs()).toEqual([
      [grave.id, mild.id, 'same_place'],
      [first.id, again.id, 'same_callback'],
    ]);
  });

  it('drops a merged pair, and does not propose it again after a repost', async () => {
    const { server, coordinator, citizen, pairs } = await setScene();
    const survivor = await (await server.user()).askForHelp();
    const { id } = await citizen.askForHelp();
    expect(await pairs()).toHaveLength(1);
    await coordinator.must('POST', `/api/requests/${id}/cancel`, { duplicateOf: survivor.id });
    expect(await pairs()).toEqual([]);
    expect((await citizen.must('GET', `/api/requests/${id}`)).duplicateOf).toBe(survivor.id);

    await citizen.must('POST', `/api/requests/${id}/repost`, { id: randomUUID() });
    expect(await pairs()).toEqual([]);
  });

  it('remembers two that were kept, and still pairs a third with them', async () => {
    const { server, coordinator, citizen, pairs } = await setScene();
    const requestIds = [(await citizen.askForHelp()).id, (await citizen.askForHelp()).id];
    expect(await pairs()).toHaveLength(1);
    await coordinator.must('POST', '/api/duplicates/dismiss', { requestIds });
    expect(await pairs()).toEqual([]);
    await server.restart();
    const third = await citizen.askForHelp({ urgency: 'low' });
    expect(await pairs()).toEqual([[expect.any(String), third.id, 'same_place']]);
  });
});
