import { randomUUID } from 'node:crypto';

import { DAY, HOUR, MINUTE } from '@relief/domain/limits';
import { describe, expect, it } from 'vitest';

import { TEST_PASSWORD } from '../../testing/test-users';
import { testServer } from '../../testing/use-test-server';

async function setScene() {
  const server = await testServer();
  const [coordinator, owner] = [await server.user('coordinator'), await server.user()];
  const entries = async () => (await coordinator.must('GET', '/api/follow-ups')).entries;
  return {
    server,
    coordinator,
    owner,
    listed: async () =>
      (await entries()).map(({ kind, request, status }) => [kind, (request ?? status).id]),
    /** The path of an action on the first entry. */
    pathOf: async (action: string) => `/api/follow-ups/${(await entries())[0].id}/${action}`,
  };
}

async function step(caller, request, ...actions: string[]) {
  for (const action of actions) await caller.must('POST', `/api/requests/${request.id}/${action}`);
  return request;
}

describe('an urgent request that expires', () => {
  it('is listed until it is dealt with, however long that takes', async () => {
    const { server, coordinator, owner, listed, pathOf } = await setScene();
    const urgent = await owner.askForHelp();
    await owner.askForHelp({ urgency: 'medium' });
    await server.advance(72 * HOUR);
    await server.advance(30 * DAY);
    expect(await listed()).toEqual([['expired', urgent.id]]);

    const clear = await pathOf('clear');
    await coordinator.must('POST', clear);
    expect(await listed()).toEqual([]);
    expect((await coordinator.post(clear)).body.error.code).toBe('already_handled');
  });

  it('is posted again for its owner once, who keeps it and is told', async () => {
    const { server, coordinator, owner, listed, pathOf } = await setScene();
    const old = await owner.askForHelp();
    await server.advance(72 * HOUR);
    const [path, id] = [await pathOf('repost'), randomUUID()];
    expect((await coordinator.post(path, { id: old.id })).body.error.code).toBe('id_taken');
    const replies = [await coordinator.post(path, { id }), await coordinator.post(path, { id })];
    expect(replies.map(({ status }) => status)).toEqual([201, 200]);
    expect((await coordinator.post(path, { id: randomUUID() })).status).toBe(409);

    expect(await listed()).toEqual([]);
    expect(await owner.must('GET', `/api/requests/${id}`)).toMatchObject({
      state: 'open',
      waitingSince: old.waitingSince,
      standing: { owner: true },
    });
    const { notifications } = await owner.must('GET', '/api/me/notifications');
    expect(notifications).toContainEqual(
      expect.objectContaining({ kind: 'request_opened_for_you' }),
    );
  });

  it('is not posted again for a suspended owner, and goes with a deleted one', async () => {
    const { server, coordinator, owner, listed, pathOf } = await setScene();
    await owner.askForHelp();
    await server.advance(72 * HOUR);
    await owner.must('DELETE', '/api/me', { password: TEST_PASSWORD });
    expect(await listed()).toEqual([]);

    const other = await server.user();
    await other.askForHelp();
    await server.advance(72 * HOUR);
    await (
      await server.user('admin')
    ).must('POST', `/api/admin/users/${other.id}/suspend`, { reason: 'Spam' });
    expect((await coordinator.post(await pathOf('repost'), { id: randomUUID() })).status).toBe(409);
  });
});

it('lists a life-threatening claim after each 30 minutes with no progress', async () => {
  const { server, coordinator, owner, listed, pathOf } = await setScene();
  const responder = await server.user('responder', { verified: true });
  const request = await step(
    responder,
    await owner.askForHelp({ urgency: 'life_threatening' }),
    'claim',
  );
  await step(responder, await owner.askForHelp(), 'claim');
  async function expectListedAfterHalfAnHour() {
    await server.advance(28 * MINUTE);
    expect(await listed()).toEqual([]);
    await server.advance(2 * MINUTE);
    expect(await listed()).toEqual([['stalled', request.id]]);
  }

  await expectListedAfterHalfAnHour();
  await step(responder, request, 'check-in');
  await expectListedAfterHalfAnHour();
  await coordinator.must('POST', await pathOf('clear'));
  await expectListedAfterHalfAnHour();
  await step(responder, request, 'fulfil');
  expect(await listed()).toEqual([]);
});

describe('a fulfilment', () => {
  it('by an unverified responder is listed until the owner confirms it', async () => {
    const { server, coordinator, owner, listed } = await setScene();
    const responder = await server.user('responder');
    const request = await step(responder, await owner.askForHelp(), 'claim', 'fulfil');
    await step(responder, await owner.askForHelp({ urgency: 'low' }), 'claim', 'fulfil');
    await step(coordinator, await step(responder, await owner.askForHelp(), 'claim'), 'fulfil');
    expect(await listed()).toEqual([['unconfirmed', request.id]]);
    await owner.must('POST', `/api/requests/${request.id}/outcome`, { outcome: 'helped' });
    expect(await listed()).toEqual([]);
  });

  it('by a verified responder is listed once that account is deleted', async () => {
    const { server, owner, listed } = await setScene();
    const responder = await server.user('responder', { verified: true });
    const request = await step(responder, await owner.askForHelp(), 'claim', 'fulfil');
    expect(await listed()).toEqual([]);
    await responder.must('DELETE', '/api/me', { password: TEST_PASSWORD });
    expect(await listed()).toEqual([['unconfirmed', request.id]]);
  });

  it('that did not happen lists the repost until that is settled', async () => {
    const { server, owner, listed } = await setScene();
    const responder = await server.user('responder', { verified: true });
    const { id } = await step(
      responder,
      await owner.askForHelp({ urgency: 'low' }),
      'claim',
      'fulfil',
    );
    const { repostedAs } = await owner.must('POST', `/api/requests/${id}/outcome`, {
      outcome: 'not_arrived',
    });
    await step(responder, { id: repostedAs }, 'claim');
    expect(await listed()).toEqual([['not_arrived', repostedAs]]);
    await step(responder, { id: repostedAs }, 'fulfil');
    expect(await listed()).toEqual([]);
  });
});

describe('a distress status', () => {
  it('is listed while it is current and its author has no request of their own', async () => {
    const { owner, listed } = await setScene();
    const earlier = await owner.askForHelp({ urgency: 'low' });
    const status = await owner.postStatus({ preset: 'need_evacuation' });
    expect(await listed()).toEqual([]);
    await step(owner, earlier, 'cancel');
    await owner.askForHelp({ onBehalfOf: { name: 'A neighbour' } });
    expect(await listed()).toEqual([['distress', status.id]]);
    await owner.postStatus({ preset: 'safe' });
    expect(await listed()).toEqual([]);
  });

  it("becomes its author's request at its exact place, and does not return afterwards", async () => {
    const { coordinator, owner, listed, pathOf } = await setScene();
    await owner.postStatus({ preset: 'injured', address: '4 Mill Lane' });
    const content = {
      category: 'medical',
      urgency: 'high',
      headcount: 1,
      description: 'Reported as injured.',
    };
    expect((await coordinator.post(await pathOf('repost'), { id: randomUUID() })).status).toBe(409);
    const { id } = await coordinator.must('POST', await pathOf('request'), {
      id: randomUUID(),
      ...content,
    });

    expect((await owner.must('GET', '/api/me/requests')).requests).toMatchObject([
      { id, ...content, lat: 39.801234, address: '4 Mill Lane' },
    ]);
    expect(await listed()).toEqual([]);
    await step(owner, { id }, 'cancel');
    expect(await listed()).toEqual([]);
  });
});
