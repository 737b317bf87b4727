import { HOUR } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { captureLog } from '../../testing/captured-log';
import { TEST_PASSWORD } from '../../testing/test-users';
import { testServer } from '../../testing/use-test-server';

/** José is followed by his sister, who searched, and by his aunt, who has his link. */
async function scene(settings?: object) {
  const server = await testServer(settings);
  const [jose, sister, aunt] = await Promise.all([server.user(), server.user(), server.user()]);
  await jose.must('PUT', '/api/me/family/name', { name: 'José Núñez' });
  const link = await jose.must('PUT', '/api/me/family/link');
  const search = async (as = sister) =>
    (await as.must('POST', '/api/family/search', { name: 'jose nunez' })).people;
  const [{ listingId }] = await search();
  await sister.must('POST', '/api/me/following', { listingId });
  await aunt.must('POST', '/api/me/following', link);
  const open = (as = server.viewer) => as.post('/api/family/link', link);
  return { server, jose, sister, aunt, link, listingId, search, open };
}
const followed = async (user) => (await user.must('GET', '/api/me/following')).people;
const notices = async (user) =>
  (await user.must('GET', '/api/me/notifications')).notifications.map(({ kind }) => kind);

test('a link shows the latest status at its public point to anyone, and is in no log', async () => {
  const log = captureLog();
  const { server, jose, link, open } = await scene({ logLevel: 'debug' });
  expect((await open()).body).toMatchObject({ name: 'José Núñez', status: null });
  await jose.postStatus({ preset: 'injured' });
  await jose.postStatus({ note: 'At the school', address: '1 Elm St' });

  for (const caller of [server.viewer, await server.user('coordinator')]) {
    const { body } = await open(caller);
    expect(body.status).toMatchObject({ note: 'At the school', lat: 39.801, lng: -89.654 });
    expect(JSON.stringify(body)).not.toMatch(new RegExp(`Elm|${jose.id}`));
  }
  expect(await jose.must('PUT', '/api/me/family/link')).toEqual(link);
  expect(log.join('')).toContain('/api/family/link');
  expect(log.join('')).not.toContain(link.secret);
});

test('followers are told of a new status, but not of an older one that arrives late', async () => {
  const { server, jose, sister, aunt } = await scene();
  await jose.postStatus();
  const writtenAt = new Date(server.services.clock() - HOUR).toISOString();
  await jose.postStatus({ preset: 'injured', writtenAt });

  for (const follower of [sister, aunt]) {
    expect(await notices(follower)).toEqual(['followed_status']);
    expect(await followed(follower)).toMatchObject([{ status: { preset: 'safe' } }]);
  }
});

test('opting out and revoking each end the following that came that way', async () => {
  const { jose, sister, aunt, link, listingId, search, open } = await scene();
  await jose.must('DELETE', '/api/me/family/name');
  expect([await search(), await followed(sister)]).toEqual([[], []]);
  expect((await sister.post('/api/me/following', { listingId })).status).toBe(404);
  expect(await followed(aunt)).toHaveLength(1);

  await jose.must('DELETE', '/api/me/family/link');
  expect(await jose.must('PUT', '/api/me/family/link')).not.toEqual(link);
  await jose.postStatus();
  expect((await open()).status).toBe(404);
  expect([await followed(aunt), await notices(aunt), await notices(sister)]).toEqual([[], [], []]);
});

test('a blocked follower loses him, and only a follower ends their own following', async () => {
  const { jose, sister, aunt, link, listingId, search, open } = await scene();
  const [{ followId }] = await followed(sister);
  await aunt.must('DELETE', `/api/me/following/${followId}`);
  expect((await jose.must('GET', '/api/me/family')).followers).toHaveLength(2);

  await jose.must('POST', '/api/me/blocks', { type: 'follower', id: followId });

  expect([await search(), await followed(sister)]).toEqual([[], []]);
  expect((await open(sister)).status).toBe(404);
  for (const way of [link, { listingId }]) {
    expect((await sister.post('/api/me/following', way)).status).toBe(404);
  }
  await aunt.must('DELETE', `/api/me/following/${(await followed(aunt))[0].followId}`);
  expect((await jose.must('GET', '/api/me/family')).followers).toEqual([]);
});

test('a hidden status is not shown to family', async () => {
  const { server, jose, open } = await scene();
  const hiding = { type: 'status', id: (await jose.postStatus()).id, hidden: true, reason: 'Spam' };
  await (await server.user('coordinator')).must('POST', '/api/hidden-posts', hiding);
  expect((await open()).body).toMatchObject({ status: null, town: null });
});

test('deleting an account erases its name, link and follows, and leaves a namesake findable', async () => {
  const { server, jose, sister, aunt, search } = await scene();
  await aunt.must('PUT', '/api/me/family/name', { name: 'Josie Núñez' });
  await jose.must('POST', '/api/me/following', await sister.must('PUT', '/api/me/family/link'));

  await jose.must('DELETE', '/api/me', { password: TEST_PASSWORD });

  expect(await search()).toMatchObject([{ name: 'Josie Núñez' }]);
  await aunt.must('DELETE', '/api/me/family/name');
  await sister.must('DELETE', '/api/me/family/link');
  for (const table of ['listings', 'name_keys', 'name_spellings', 'status_links', 'follows']) {
    expect(await server.services.database.read.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});
