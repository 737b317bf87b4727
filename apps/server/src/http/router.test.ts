import { expect, test } from 'vitest';

import { requestBody, TestCaller } from '../testing/test-caller';
import { TEST_PASSWORD } from '../testing/test-users';
import { testServer } from '../testing/use-test-server';

test('a blank parameter counts as left out, and never as 0', async () => {
  const { viewer } = await testServer();
  for (const path of [
    '/api/changes?channel=map:all&cursor=&bbox=',
    '/api/map?bbox=&zoom=&type=&category=&urgency=&age=',
    '/api/places?bbox=&page=',
    '/geocode?address=&near=',
  ]) {
    expect([path, (await viewer.get(path)).status]).toEqual([path, 200]);
  }
  const { status, body } = await viewer.get('/api/nearby?lat=&lng=');
  expect([status, body.error.field]).toEqual([400, 'lat']);
});

test('null counts as left out, except where it has a meaning or would blank a field', async () => {
  const server = await testServer();
  const [owner, responder] = [await server.user(), await server.user('responder')];
  const path = `/api/requests/${(await owner.askForHelp({ needs: null, phoneWithheld: null })).id}`;
  const offline = await responder.goOnDuty({ status: 'offline', lat: null, lng: null });
  expect(offline.status).toBe('offline');

  const nowhere = await owner.post('/api/requests', requestBody({ lat: null, needs: null }));
  expect([nowhere.status, nowhere.body.error.field]).toEqual([400, 'lat']);
  expect((await owner.patch(path, { description: null })).status).toBe(400);

  const cancelled = await owner.post(`${path}/cancel`, { reason: null, operationId: null });
  expect([cancelled.status, cancelled.body.state]).toEqual([200, 'cancelled']);
});

test('an empty body is no body whatever its label, and any other must be labelled JSON', async () => {
  const server = await testServer();
  const owner = await server.user();
  const url = `${server.url}/api/requests/${(await owner.askForHelp()).id}/confirm`;
  const post = (type: string, body: string) => {
    const headers = { authorization: `Bearer ${owner.token}`, 'content-type': type };
    return fetch(url, { method: 'POST', headers, body });
  };
  for (const type of ['application/x-www-form-urlencoded', 'text/plain;charset=UTF-8']) {
    expect((await post(type, '')).status).toBe(200);
    const refused = await post(type, '{}');
    expect(refused.status).toBe(400);
    expect((await refused.json()).error.message).toContain('application/json');
  }
});

test('a program that still sends its ended token can sign in again', async () => {
  const server = await testServer();
  const { name, id } = await server.user();
  const stale = new TestCaller(server.url, 'ended');
  expect((await stale.get('/api/map')).status).toBe(401);
  const { status, body } = await stale.post('/api/sessions', { name, password: TEST_PASSWORD });
  expect([status, body.user?.id]).toEqual([200, id]);
});

test('the API description lists the addresses that are not JSON calls too', async () => {
  const { viewer } = await testServer();
  const { paths } = await viewer.must('GET', '/api/openapi.json');
  expect(Object.keys(paths)).toEqual(expect.arrayContaining(['/health', '/lite', '/api/live']));
});

test('an id that is no UUID is not found, like any other unknown id', async () => {
  const { status, body } = await (await testServer()).viewer.get('/api/requests/42');
  expect([status, body.error.code]).toEqual([404, 'not_found']);
});
