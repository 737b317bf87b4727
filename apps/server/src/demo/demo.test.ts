import { DEMO_ROLES } from '@relief/domain/demo/routes';
import { expect, onTestFinished, test } from 'vitest';

import { settingsSchema } from '../settings';
import { temporaryFolder } from '../testing/temporary-folder';
import { TestCaller } from '../testing/test-caller';
import { testServer } from '../testing/use-test-server';
import { buildDemoServer } from './demo';

test('the demo is labelled, plays on, and has something for each role', async () => {
  const settings = settingsSchema.parse({ data: temporaryFolder(), logLevel: 'error' });
  const { app } = await buildDemoServer(settings);
  onTestFinished(() => app.close());
  const viewer = new TestCaller(await app.listen({ host: '127.0.0.1', port: 0 }));
  const as = {};
  for (const role of DEMO_ROLES) {
    const { token } = await viewer.must('POST', '/api/demo/sessions', { role });
    as[role] = new TestCaller(viewer.url, token);
  }

  expect((await viewer.must('GET', '/api/config')).demo).toBe(true);
  const { events } = await viewer.must('GET', '/api/events');
  expect(events).toMatchObject([{ active: true }, { active: false }]);
  const { cursor, markers } = await viewer.must('GET', '/api/map?type=request,responder');
  expect(markers.map(({ state }) => state)).toEqual(
    expect.arrayContaining(['open', 'en_route', 'fulfilled', 'available']),
  );
  expect((await as.citizen.must('GET', '/api/me/requests')).requests[0].state).toBe('en_route');
  expect((await as.responder.must('GET', '/api/me/assignments')).assignments).toHaveLength(1);
  expect((await as.coordinator.must('GET', '/api/duplicates')).total).toBeGreaterThan(0);
  expect((await as.coordinator.must('GET', '/api/follow-ups')).total).toBeGreaterThan(2);
  expect((await as.company.must('GET', '/api/places?mine=true')).places).not.toEqual([]);
  expect((await as.admin.must('GET', '/api/admin/users?show=pending')).users).toHaveLength(3);

  const isNew = ({ type, version }) => type === 'request' && version === 1;
  const changes = async () =>
    (await viewer.must('GET', `/api/changes?channel=map:all&cursor=${cursor}`)).changes;
  await expect.poll(async () => (await changes()).some(isNew)).toBe(true);
});

test('a real server has no demo sign-in and no made-up data', async () => {
  const { viewer } = await testServer();
  expect((await viewer.post('/api/demo/sessions', { role: 'admin' })).status).toBe(404);
  expect((await viewer.must('GET', '/api/map')).markers).toEqual([]);
});
