import { CAPS, MINUTE, SECOND } from '@relief/domain/limits';
import { createRequestRoute, getRequestRoute } from '@relief/domain/requests/routes';
import { listMessagesRoute } from '@relief/domain/threads/routes';
import { describe, expect, it } from 'vitest';

import { errorReply, loginPage } from './support/link';
import { drain, postRequest, setUpScene, storedRequests, storedStatuses } from './support/scene';
import { HOUSTON, requestBody } from './support/user-device';

const scene = setUpScene();
const SAFE = { body: { preset: 'safe', ...HOUSTON } } as const;

describe('a post on a bad link', () => {
  it('is stored once when two creates with one id arrive together', async () => {
    const ana = await scene.device('citizen');
    const body = { id: ana.device.newId(), ...requestBody() };
    const send = () => ana.client.api.call(createRequestRoute, { body });
    expect(await Promise.all([send(), send()])).toMatchObject([{ id: body.id }, { id: body.id }]);
    expect(await storedRequests(ana)).toHaveLength(1);
  });

  it('is stored once when its reply is lost and the app restarts three times', async () => {
    const ana = await scene.device('citizen');
    ana.link.decide = () => 'drop_reply';
    const id = await postRequest(ana);
    for (let restarts = 0; restarts < 3; restarts++) {
      await ana.restart();
      await ana.settle();
      expect(ana.client.outbox.items).toMatchObject([{ id, state: 'waiting' }]);
    }
    ana.link.heal();
    await drain(ana);
    expect(await storedRequests(ana)).toMatchObject([{ id }]);
    expect(ana.device.stores.outbox.values.size).toBe(0);
  });

  it.each([200, 401])(
    'is not sent, nor its user signed out, by a login page with %i',
    async (status) => {
      const ana = await scene.device('citizen');
      ana.link.decide = () => loginPage(status);
      await postRequest(ana);
      await ana.pass(5 * MINUTE);
      expect(ana.client.outbox.items).toMatchObject([{ state: 'waiting' }]);
      expect(ana.client.session.state.status).toBe('signed_in');
      expect(ana.client.link.state.isOnline).toBe(false);
    },
  );

  it('is not sent by a valid reply that names another request', async () => {
    const ana = await scene.device('citizen');
    const other = await ana.read(getRequestRoute, { params: { id: await postRequest(ana) } });
    ana.link.decide = () => Response.json(other);
    const id = await postRequest(ana);
    expect(ana.client.outbox.items).toMatchObject([{ id, state: 'waiting' }]);
  });

  it('is sent again after a call that hangs for ever', async () => {
    const ana = await scene.device('citizen');
    ana.link.decide = () => 'hang';
    const id = await postRequest(ana);
    ana.link.heal();
    await drain(ana);
    expect(await storedRequests(ana)).toMatchObject([{ id }]);
  });

  it('is sent while the device claims to be offline', async () => {
    const ana = await scene.device('citizen');
    ana.client.noteNetworkChange(false);
    const id = await postRequest(ana);
    expect(await storedRequests(ana)).toMatchObject([{ id }]);
    expect(ana.client.link.state.isOnline).toBe(true);
  });

  it('waits out a Retry-After, whatever else prompts a send', async () => {
    const ana = await scene.device('citizen');
    ana.link.decide = () => errorReply(429, 'rate_limited', { 'retry-after': '120' });
    await postRequest(ana);
    ana.link.heal();
    ana.client.noteNetworkChange(true);
    await ana.client.outbox.queue('status', SAFE);
    await ana.pass(119 * SECOND);
    expect(ana.client.outbox.items).toHaveLength(2);
    await ana.pass(5 * SECOND);
    expect(ana.client.outbox.items).toEqual([]);
  });

  it('goes before any map traffic', async () => {
    const ana = await scene.device('citizen');
    ana.link.cut();
    await postRequest(ana);
    await ana.client.outbox.queue('status', SAFE);
    await ana.settle();
    ana.link.heal();
    ana.link.calls.length = 0;
    await ana.restart();
    ana.openMap();
    await ana.settle();
    const paths = ana.link.calls.map(({ path }) => path.split('?')[0]);
    const order = paths.filter((path) => path !== '/api/config').slice(0, 3);
    expect(order).toEqual(['/api/requests', '/api/statuses', '/api/map']);
  });
});

describe('an item that the server does not take', () => {
  it('stays with its reason when refused, lets a status pass, and can be mended', async () => {
    const ana = await scene.device('citizen');
    const first = await postRequest(ana);
    for (let open = 1; open < CAPS.openRequestsPerUser; open++) await postRequest(ana);
    ana.link.cut();
    const id = await postRequest(ana);
    await ana.client.outbox.queue('message', { params: { id }, body: { body: 'Blue door' } });
    await ana.client.outbox.queue('status', SAFE);
    ana.link.heal();
    await ana.pass(MINUTE);

    expect(await storedStatuses(ana)).toMatchObject([{ preset: 'safe' }]);
    const refusal = { code: 'too_many_open_requests', message: expect.stringContaining('10 open') };
    expect(ana.client.outbox.items).toMatchObject([{ id, refusal }, { state: 'waiting' }]);

    await ana.client.outbox.queue('cancel', { params: { id: first }, body: {} });
    await ana.settle();
    await ana.client.outbox.edit(id, { headcount: 7 });
    await drain(ana);
    expect(await ana.read(getRequestRoute, { params: { id } })).toMatchObject({ headcount: 7 });
    const { messages } = await ana.read(listMessagesRoute, { params: { id } });
    expect(messages).toMatchObject([{ body: 'Blue door' }]);
  });

  it.each([403, 413, 502])('lets others pass while a proxy answers it with %i', async (status) => {
    const ana = await scene.device('citizen');
    ana.link.decide = ({ path }) => (path === '/api/requests' ? loginPage(status) : 'pass');
    const id = await postRequest(ana);
    await ana.client.outbox.queue('status', SAFE);
    await ana.pass(MINUTE);

    expect(await storedStatuses(ana)).toHaveLength(1);
    expect(ana.client.outbox.items).toMatchObject([{ id, state: 'waiting' }]);
    expect(ana.client.link.state.isOnline).toBe(true);
    ana.link.heal();
    await drain(ana);
    expect(await storedRequests(ana)).toMatchObject([{ id }]);
  });

  it('keeps its turn while a proxy answers every call with 502', async () => {
    const ana = await scene.device('citizen');
    ana.link.decide = () => loginPage(502);
    await postRequest(ana);
    await ana.client.outbox.queue('status', SAFE);
    await ana.pass(MINUTE);

    expect(ana.link.calls.map(({ path }) => path)).not.toContain('/api/statuses');
  });

  it('outlasts fifty 500s, holding back only what depends on it', async () => {
    const ana = await scene.device('citizen');
    let faults = 0;
    ana.link.decide = ({ path }) =>
      path === '/api/requests' && faults++ < 50 ? errorReply(500, 'internal') : 'pass';
    const id = await postRequest(ana);
    await ana.client.outbox.queue('message', { params: { id }, body: { body: 'Blue door' } });
    await ana.client.outbox.queue('status', SAFE);
    await ana.settle();
    expect(await storedStatuses(ana)).toHaveLength(1);
    while (faults < 50) {
      expect(ana.client.outbox.items).toMatchObject([{ state: 'waiting' }, { state: 'waiting' }]);
      await ana.pass(MINUTE);
    }
    await drain(ana);
    expect((await ana.read(listMessagesRoute, { params: { id } })).messages).toHaveLength(1);
  });
});

describe('changing a post that may have arrived unnoticed', () => {
  it('gets the edit to the server, as one request', async () => {
    const ana = await scene.device('citizen');
    ana.link.decide = () => 'drop_reply';
    const id = await postRequest(ana);
    await ana.client.outbox.edit(id, { headcount: 9 });
    ana.link.heal();
    await drain(ana);
    expect(await storedRequests(ana)).toMatchObject([{ id, headcount: 9 }]);
  });

  it('gets a corrected callback number to the server, though no reply shows it', async () => {
    const ana = await scene.device('citizen');
    ana.link.decide = () => 'drop_reply';
    const body = { ...requestBody(), onBehalfOf: { name: 'Rosa', phone: '217 555 0100' } };
    const { id } = await ana.client.outbox.queue('request', { body });
    await ana.settle();
    await ana.client.outbox.edit(id, { onBehalfOf: { name: 'Rosa', phone: '217 555 0199' } });
    ana.link.heal();
    await drain(ana);
    const stored = scene.server.services.database.read.selectFrom('requests').where('id', '=', id);
    expect(await stored.select('behalf_phone').execute()).toEqual([
      { behalf_phone: '217 555 0199' },
    ]);
  });

  it('makes the edited status the current one', async () => {
    const ana = await scene.device('citizen');
    ana.link.decide = () => 'drop_reply';
    const { id } = await ana.client.outbox.queue('status', SAFE);
    await ana.settle();
    await ana.client.outbox.edit(id, { preset: 'injured' });
    ana.link.heal();
    await drain(ana);
    const current = (await storedStatuses(ana)).filter((status) => status.current);
    expect(current).toMatchObject([{ preset: 'injured' }]);
  });

  it.each([
    ['had arrived', 'drop_reply', [{ state: 'cancelled' }]],
    ['arrives afterwards', { delay: 45 * SECOND }, [{ state: 'cancelled' }]],
    ['never arrives', 'drop_request', []],
  ])('leaves no live request when a withdrawn one %s', async (_when, fate, stored) => {
    const ana = await scene.device('citizen');
    ana.link.decide = () => fate;
    const id = await postRequest(ana);
    await ana.client.outbox.queue('message', { params: { id }, body: { body: 'Blue door' } });
    await ana.settle();
    ana.link.cut();
    await ana.client.outbox.withdraw(id);
    expect(ana.client.outbox.items).toEqual([]);
    ana.link.heal();
    for (let step = 0; step < 60; step++) await ana.pass(10 * SECOND);
    expect(await storedRequests(ana)).toMatchObject(stored);
    expect(ana.device.stores.outbox.values.size).toBe(0);
  });

  it('says so when the post has been sent in the meantime', async () => {
    const ana = await scene.device('citizen');
    const id = await postRequest(ana);
    await expect(ana.client.outbox.edit(id, { headcount: 9 })).rejects.toThrow('already_sent');
  });
});
