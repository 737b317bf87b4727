import { DAY } from '@relief/domain/limits';
import { expect, it } from 'vitest';

import { testServer } from '../../testing/use-test-server';

const ELSEWHERE = { lat: 39.912345, lng: -89.512345 };

it('moves a responder who is on duty and leaves their status alone', async () => {
  const server = await testServer();
  const responder = await server.user('responder');
  await responder.goOnDuty({ status: 'busy' });

  await responder.must('PUT', '/api/me/responder/position', ELSEWHERE);

  const seen = await server.viewer.get(`/api/responders/${responder.id}`);
  expect(seen.body).toMatchObject({ status: 'busy', lat: 39.912, lng: -89.512 });
});

it('ignores a position that arrives after the responder went off duty', async () => {
  const server = await testServer();
  const responder = await server.user('responder');
  await responder.goOnDuty({ lat: 39.811, lng: -89.644 });
  await responder.must('PUT', '/api/me/responder', { status: 'offline' });

  const reply = await responder.put('/api/me/responder/position', ELSEWHERE);

  expect(reply.body).toMatchObject({ status: 'offline', lat: 39.811, lng: -89.644 });
});

it.each(['offline', 'available'])('forgets where a responder was %s a week ago', async (status) => {
  const server = await testServer();
  const responder = await server.user('responder');
  await responder.goOnDuty();
  await responder.goOnDuty({ status });
  const markers = async () => (await server.viewer.must('GET', '/api/map?age=720')).markers;
  await server.advance(6 * DAY);
  expect(await markers()).toHaveLength(1);

  await server.advance(DAY);

  expect(await markers()).toEqual([]);
  const own = await responder.must('GET', `/api/responders/${responder.id}`);
  expect(own).toMatchObject({ status: 'offline', lat: null, lng: null });
});
