import { listMyRequestsRoute } from '@relief/domain/requests/routes';
import { releasedSample } from '@relief/server/testing/released';
import { testServer } from '@relief/server/testing/use-test-server';
import { expect, it, onTestFinished } from 'vitest';

import { drain } from './support/scene';
import { UserDevice } from './support/user-device';

it('sends every kind of item that 0.1.0 left on a device, once', async () => {
  const sample = releasedSample('0.1.0');
  sample.returnToItsDay();
  const server = await testServer(sample.sqliteFolder());
  const phone = new UserDevice(server);
  onTestFinished(() => phone.close());
  const { session, outbox } = sample.readDevice();
  await phone.device.tokenStore.write(JSON.stringify(session), { sharedDevice: false });
  for (const item of outbox) await phone.device.stores.outbox.write(item.id, JSON.stringify(item));

  phone.link.cut();
  await phone.restart();
  const { items } = phone.client.outbox;
  expect(items.map(({ id }) => id)).toEqual(outbox.map(({ id }) => id));

  await phone.client.outbox.confirm(items[0].id);
  phone.link.heal();
  await drain(phone);

  expect(phone.device.stores.outbox.values.size).toBe(0);
  expect((await phone.read(listMyRequestsRoute)).requests).toMatchObject([
    { state: 'open', description: 'Written before signing in.' },
    { state: 'cancelled', headcount: 5 },
  ]);
  // The check-in had arrived before the upgrade, and its reply was lost.
  const { requestId } = items.find(({ kind }) => kind === 'check_in');
  const { history } = await server.viewer.must('GET', `/api/requests/${requestId}`);
  expect(history.map(({ action }) => action).join()).toBe(
    'created,claimed,checked_in,en_route,fulfilled',
  );
});
