import type { UserType } from '@relief/domain/accounts/roles';
import { listMyRequestsRoute } from '@relief/domain/requests/routes';
import { listMyStatusesRoute } from '@relief/domain/statuses/routes';
import { startTestServer, type TestServer } from '@relief/server/testing/test-server';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';

import { requestBody, UserDevice } from './user-device';

/** One real server for a test file, and devices that close when their test ends. */
export function setUpScene() {
  const scene = {
    server: undefined as unknown as TestServer,
    /** With no user type, nobody is signed in. */
    async device(userType?: UserType): Promise<UserDevice> {
      const device = new UserDevice(scene.server);
      onTestFinished(() => device.close());
      await device.restart();
      if (userType) await device.signUp(userType);
      return device;
    },
  };
  beforeAll(async () => void (scene.server = await startTestServer()));
  afterAll(() => scene.server.close());
  return scene;
}

export async function postRequest(device: UserDevice, description?: string): Promise<string> {
  const { id } = await device.client.outbox.queue('request', { body: requestBody(description) });
  await device.settle();
  return id;
}

/** Lets the device's timers run until nothing waits to be sent. */
export async function drain(device: UserDevice): Promise<void> {
  const waiting = () => device.client.outbox.items.filter(({ state }) => state === 'waiting');
  for (let minutes = 0; minutes < 20 && waiting().length > 0; minutes++) await device.pass(60_000);
  expect(waiting()).toEqual([]);
}

export async function storedRequests(device: UserDevice) {
  return (await device.read(listMyRequestsRoute)).requests;
}

export async function storedStatuses(device: UserDevice) {
  return (await device.read(listMyStatusesRoute)).statuses;
}
