import { expect, test } from 'vitest';

import { captureLog } from '../testing/captured-log';
import { TestCaller } from '../testing/test-caller';
import { TEST_PASSWORD } from '../testing/test-users';
import { testServer } from '../testing/use-test-server';

test('even the fullest log holds no name, text, position, phone, token or query', async () => {
  const log = captureLog();
  const server = await testServer({ logLevel: 'debug' });
  const account = { name: 'Zephyrine', password: TEST_PASSWORD, userType: 'citizen' };
  const { token } = await server.viewer.must('POST', '/api/accounts', {
    ...account,
    phone: '217 555 0142',
  });
  const citizen = new TestCaller(server.url, token);
  const { id } = await citizen.askForHelp({ address: 'Zephyrine Lane' });
  await citizen.get(`/api/requests/${id}`);
  await citizen.get('/geocode?address=Zephyrine');
  await citizen.get('/api/Zephyrine/%ff');
  const fault = Object.assign(new Error('no\n    at Zephyrine'), {
    code: '22P02',
    detail: 'Zephyrine',
  });
  server.services.log.error(fault);
  server.services.log.error({ err: fault });

  const entries = log.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ route: '/api/requests/:id', status: 200 }),
  );
  expect(entries.at(-1).err).toMatchObject({
    message: '22P02',
    stack: expect.stringContaining('watching'),
  });
  for (const secret of ['Zephyrine', 'drinking', '39.80', '555 0142', token, id, TEST_PASSWORD]) {
    expect(log.join('')).not.toContain(secret);
  }
});

test('metrics count calls by route, for the holder of their token alone', async () => {
  const metricsToken = 'a-long-enough-token';
  const server = await testServer({ metricsToken });
  const admin = await server.user('admin');
  await admin.askForHelp();

  expect((await server.viewer.get('/metrics')).status).toBe(401);
  expect((await admin.get('/metrics')).status).toBe(401);
  const { body } = await new TestCaller(server.url, metricsToken).get('/metrics');
  expect(body).toContain('_count{method="POST",route="/api/requests",status="201"} 1');
  expect(body).toMatch(/^relief_open_connections [1-9]/m);
});
