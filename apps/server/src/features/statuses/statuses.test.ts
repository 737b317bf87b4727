import { DAY, HOUR } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { statusBody } from '../../testing/test-caller';
import { testServer } from '../../testing/use-test-server';

test('the status written last is current, whichever arrives last', async () => {
  const server = await testServer();
  const user = await server.user();
  const hoursAgo = (hours: number) => new Date(server.now() - hours * HOUR).toISOString();
  await user.postStatus({ preset: 'home_destroyed', writtenAt: hoursAgo(5) });
  await user.postStatus({ preset: 'injured', writtenAt: hoursAgo(1) });
  await user.postStatus({ preset: 'safe', writtenAt: hoursAgo(3) });

  expect((await user.must('GET', '/api/me/statuses')).statuses).toMatchObject([
    { preset: 'injured', current: true },
    { preset: 'safe', current: false },
    { preset: 'home_destroyed', current: false },
  ]);
});

test('a repeat changes nothing, and statuses sent at once leave one current', async () => {
  const server = await testServer();
  const user = await server.user();
  const bodies = [statusBody(), statusBody(), statusBody()];
  const replies = await Promise.all(
    [...bodies, ...bodies].map((body) => user.post('/api/statuses', body)),
  );

  expect(replies.filter(({ status }) => status === 201)).toHaveLength(3);
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(3);
  const { statuses } = await user.must('GET', '/api/me/statuses');
  expect(statuses.filter(({ current }) => current)).toHaveLength(1);
  expect((await (await server.user()).post('/api/statuses', bodies[0])).status).toBe(409);
});

test('a status fades seven days after it is replaced; the current one does not', async () => {
  const server = await testServer();
  const user = await server.user();
  const old = await user.postStatus({ note: 'At the school' });
  const current = await user.postStatus({ note: 'At my sister’s' });
  await server.advance(7 * DAY);

  const read = ({ id }) => server.viewer.must('GET', `/api/statuses/${id}`);
  expect(await read(old)).toMatchObject({ note: null, lat: 39.8, author: { displayName: '' } });
  expect(await read(current)).toMatchObject({ note: 'At my sister’s', lat: 39.801, lng: -89.654 });
});
