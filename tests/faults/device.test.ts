import { DAY, HOUR, MINUTE } from '@relief/domain/limits';
import {
  claimRequestRoute,
  getRequestRoute,
  releaseRequestRoute,
} from '@relief/domain/requests/routes';
import { listMessagesRoute } from '@relief/domain/threads/routes';
import { describe, expect, it } from 'vitest';

import { drain, postRequest, setUpScene, storedRequests, storedStatuses } from './support/scene';
import { HOUSTON, requestBody, type UserDevice } from './support/user-device';

const scene = setUpScene();

async function postStatus(device: UserDevice, preset: string) {
  await device.client.outbox.queue('status', { body: { preset, ...HOUSTON } });
  await device.settle();
}

async function currentPreset(device: UserDevice) {
  return (await storedStatuses(device)).find(({ current }) => current).preset;
}

describe('an outbox belongs to one account', () => {
  it('sends three items after their token is refused and the same user signs in', async () => {
    const ana = await scene.device('citizen');
    await ana.expireToken();
    for (let count = 0; count < 3; count++) await postRequest(ana);
    expect(ana.client.session.state.status).toBe('expired');
    expect(ana.client.outbox.items).toHaveLength(3);
    await ana.restart();
    await ana.signIn();
    await ana.settle();
    expect(await storedRequests(ana)).toHaveLength(3);
  });

  it('drops what a claim revealed when the token is refused, as on a suspension', async () => {
    const ana = await scene.device('responder');
    const { cache, drafts } = ana.device.stores;
    await ana.client.cache.write('contact', { value: '+1 713 555 0199', savedAt: 0 });
    await drafts.write('request', 'Half written');
    await ana.expireToken();
    await postRequest(ana);
    expect([cache.values.size, drafts.values.size]).toEqual([0, 1]);
  });

  it('shows and sends nothing of one user for the next, and keeps it for the first', async () => {
    const phone = await scene.device('citizen');
    const { name: firstUser } = phone;
    const params = { id: await postRequest(phone) };
    phone.link.cut();
    await phone.client.outbox.queue('message', { params, body: { body: 'Key under the mat' } });
    await phone.client.cache.write('contact', { value: '+1 713 555 0199', savedAt: 0 });
    await phone.device.stores.drafts.write('request', 'Half written');
    await phone.client.signOut();
    await phone.settle();

    phone.link.heal();
    phone.link.calls.length = 0;
    await phone.signUp();
    await phone.pass(5 * MINUTE);
    expect(phone.client.outbox.items).toEqual([]);
    expect(phone.link.calls.filter(({ path }) => path.includes('messages'))).toEqual([]);
    expect(phone.device.stores.cache.values.size + phone.device.stores.drafts.values.size).toBe(0);

    await phone.client.signOut();
    await phone.signIn(firstUser);
    await drain(phone);
    expect((await phone.read(listMessagesRoute, { params })).messages).toHaveLength(1);
  });

  it('signs out of every tab with no network, and lets the user sign in again', async () => {
    const ana = await scene.device('citizen');
    const otherTab = await ana.openTab();
    ana.link.cut();
    await postRequest(ana);
    await ana.client.signOut();
    await ana.settle();
    expect([otherTab.session.state.status, otherTab.outbox.items]).toEqual(['viewer', []]);

    ana.link.heal();
    await ana.signIn();
    await ana.device.stores.preferences.write('language', '"es"');
    await drain(ana);
    expect(await storedRequests(ana)).toHaveLength(1);
  });

  it('holds a request written with no account until its writer confirms it', async () => {
    const phone = await scene.device();
    const id = await postRequest(phone);
    await phone.signUp();
    await phone.pass(5 * MINUTE);
    expect(phone.client.outbox.items).toMatchObject([{ id, state: 'unconfirmed' }]);
    expect(await storedRequests(phone)).toEqual([]);
    await phone.client.outbox.confirm(id);
    await drain(phone);
    expect(await storedRequests(phone)).toMatchObject([{ id }]);
  });

  it('never lets a queued step alter a later claim', async () => {
    const ana = await scene.device('citizen');
    const ben = await scene.device('responder');
    const input = { params: { id: await postRequest(ana) }, body: {} };
    const { claimId } = await ben.client.api.call(claimRequestRoute, input);
    ben.link.decide = ({ path }) => (path.endsWith('/fulfil') ? 'drop_request' : 'pass');
    await ben.client.outbox.queue('fulfil', { ...input, body: { claimId } });
    await ana.client.api.call(releaseRequestRoute, input);
    await ben.client.api.call(claimRequestRoute, input);
    ben.link.heal();
    await drain(ben);
    expect(ben.client.outbox.items).toMatchObject([{ refusal: { code: 'claim_ended' } }]);
    expect(await ana.read(getRequestRoute, input)).toMatchObject({ state: 'claimed' });
  });
});

describe("the device's storage", () => {
  it('gets the items of two tabs sent once each, though one closes at once', async () => {
    const ana = await scene.device('citizen');
    const otherTab = await ana.openTab();
    ana.link.cut();
    const queued = await Promise.all(
      [ana.client, otherTab].map(({ outbox }) => outbox.queue('request', { body: requestBody() })),
    );
    otherTab.kill();
    ana.link.heal();
    await drain(ana);
    const storedIds = (await storedRequests(ana)).map(({ id }) => id);
    expect(storedIds.sort()).toEqual(queued.map(({ id }) => id).sort());
  });

  it('sends an item in the first format after the cache is cleared, and keeps a newer one', async () => {
    const ana = await scene.device('citizen');
    const { stores, newId } = ana.device;
    const id = newId();
    const record = {
      format: 1,
      id,
      server: ana.client.server,
      accountId: ana.client.session.state.user.id,
      position: 1,
      revision: 0,
      kind: 'request',
      input: { body: { id, ...requestBody() } },
      writtenAt: scene.server.now(),
    };
    await stores.outbox.write(id, JSON.stringify(record));
    await stores.outbox.write('newer', JSON.stringify({ ...record, id: 'newer', format: 2 }));
    await Promise.all([stores.cache.clear(), stores.preferences.clear()]);
    await ana.restart();
    await drain(ana);
    expect(await storedRequests(ana)).toMatchObject([{ id }]);
    expect([...stores.outbox.values.keys()]).toEqual(['newer']);
  });

  it('sends directly when it is full, and never says "saved"', async () => {
    const ana = await scene.device('citizen');
    ana.device.stores.outbox.isFull = true;
    const { id, outcome } = await ana.client.outbox.queue('request', { body: requestBody() });
    expect(outcome).toBe('sent');
    expect(await storedRequests(ana)).toMatchObject([{ id }]);
  });

  it('reports a post that is neither saved nor sent, and stores the next try once', async () => {
    const ana = await scene.device('citizen');
    const id = ana.device.newId();
    const queue = (text: string) =>
      ana.client.outbox.queue('request', { body: requestBody(text) }, id);
    ana.device.stores.outbox.isFull = true;
    ana.link.decide = () => 'drop_reply';
    await expect(queue('The first wording')).rejects.toThrow('not_saved');
    ana.link.heal();
    await queue('The second wording');
    expect(await storedRequests(ana)).toMatchObject([{ id, description: 'The second wording' }]);
  });

  it('still sends what it holds once it has filled up', async () => {
    const ana = await scene.device('citizen');
    ana.link.cut();
    await postRequest(ana);
    await postRequest(ana);
    ana.device.stores.outbox.isFull = true;
    ana.link.heal();
    await drain(ana);
    expect(await storedRequests(ana)).toHaveLength(2);
  });
});

describe("the device's clock", () => {
  it('keeps "Injured" current when an earlier "Safe" arrives after it', async () => {
    const phone = await scene.device('citizen');
    const laptop = await scene.device();
    await laptop.signIn(phone.name);
    phone.link.cut();
    await postStatus(phone, 'safe');
    await scene.server.advance(2 * HOUR);
    await postStatus(laptop, 'injured');
    phone.link.heal();
    await drain(phone);
    expect(await currentPreset(laptop)).toBe('injured');
  });

  it.each([
    ['ahead', DAY],
    ['behind', -DAY],
  ])('dates a post rightly when it was set a day %s with the app closed', async (_way, error) => {
    const ana = await scene.device('citizen');
    ana.link.cut();
    ana.clock.error = error;
    await ana.restart();
    const writtenAt = scene.server.now();
    await postStatus(ana, 'safe');
    await scene.server.advance(HOUR);
    ana.link.heal();
    await drain(ana);
    const [status] = await storedStatuses(ana);
    expect(Math.abs(Date.parse(status.writtenAt) - writtenAt)).toBeLessThan(MINUTE);
    expect(Math.abs(ana.client.serverClock.now() - scene.server.now())).toBeLessThan(MINUTE);
  });

  it('gives a viewer the right time from the map alone', async () => {
    const viewer = await scene.device();
    viewer.clock.error = DAY;
    viewer.openMap();
    await viewer.settle();
    expect(Math.abs(viewer.client.serverClock.now() - scene.server.now())).toBeLessThan(MINUTE);
  });

  it('keeps the later status current when the clock is set back between two', async () => {
    const ana = await scene.device('citizen');
    await postStatus(ana, 'safe');
    await scene.server.advance(MINUTE);
    ana.clock.error = -DAY;
    await postStatus(ana, 'injured');
    expect(await currentPreset(ana)).toBe('injured');
  });
});
