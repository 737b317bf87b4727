import { randomUUID } from 'node:crypto';

import { CAPS, DAY } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { TEST_PASSWORD } from '../../testing/test-users';
import { testServer } from '../../testing/use-test-server';

async function scene() {
  const server = await testServer();
  const [author, reader, coordinator, admin] = await Promise.all([
    server.user('responder', { name: 'Zebedee' }),
    server.user(),
    server.user('coordinator'),
    server.user('admin'),
  ]);
  const report = (by, type: string, { id }, more?: object) =>
    by.post('/api/reports', { type, id, reason: 'scam', ...more });
  const cases = async (show = 'open', as = coordinator) =>
    (await as.must('GET', `/api/reports?show=${show}`)).cases;
  const hide = (type: string, { id }, hidden = true, reason = 'Zebedee sells seats') =>
    coordinator.post('/api/hidden-posts', { type, id, hidden, reason });
  return { server, author, reader, coordinator, admin, report, cases, hide };
}

test('reports gather in one case that keeps the text, and never hide the post', async () => {
  const { server, author, reader, coordinator, report, cases } = await scene();
  const request = await author.askForHelp({ description: 'Send gift cards for a boat' });
  const crowd = await Promise.all(Array.from({ length: 11 }, () => server.user()));
  await Promise.all([reader, reader, ...crowd].map((by) => report(by, 'request', request)));
  await author.must('PATCH', `/api/requests/${request.id}`, { description: 'Nothing to see here' });

  const [found, ...others] = await cases();
  expect([found, others]).toMatchObject([{ count: 12, excerpt: 'Send gift cards for a boat' }, []]);
  expect((await server.viewer.must('GET', `/api/requests/${request.id}`)).hidden).toBe(false);
  expect((await author.must('GET', '/api/me/notifications')).notifications).toEqual([]);

  await coordinator.must('POST', `/api/reports/${found.id}/dismiss`, { reason: 'Mended' });
  expect([await cases(), await cases('closed')]).toMatchObject([[], [{ outcome: 'dismissed' }]]);
  await report(reader, 'request', request);
  expect(await cases()).toMatchObject([{ id: found.id }]);
});

test('a hidden post leaves every public output, its author is told, and it can return', async () => {
  const { server, author, reader, coordinator, admin, report, cases, hide } = await scene();
  const researcher = await server.user('researcher');
  const event = { id: randomUUID(), name: 'Flood', kind: 'flood', bbox: [-90, 39, -89, 40] };
  await coordinator.must('POST', '/api/events', event);
  const { cursor } = await server.viewer.must('GET', '/api/changes?channel=map:all');
  const [request, status] = [await author.askForHelp(), await author.postStatus()];
  await report(reader, 'request', request);
  const box = 'bbox=-90,39,-89,40&zoom=12';
  const outputs = {
    [`/api/map?${box}`]: status.id,
    [`/api/map/list?${box}`]: request.id,
    '/api/nearby?lat=39.8&lng=-89.65': request.id,
    '/api/open-data.geojson': request.id,
    [`/api/requests/${request.id}`]: request.reference,
    [`/api/statuses/${status.id}`]: status.id,
    [`/lite/requests/${request.id}`]: request.reference,
    [`/api/events/${event.id}/export.csv`]: '39.80',
  };
  async function showing() {
    await server.advance(60_000);
    await server.settle();
    const shown = Object.entries(outputs).map(async ([path, sign]) =>
      JSON.stringify((await researcher.get(path)).body).includes(sign) ? path : [],
    );
    return (await Promise.all(shown)).flat();
  }
  expect(await showing()).toEqual(Object.keys(outputs));

  expect((await hide('request', request, true, ' ')).status).toBe(400);
  await hide('request', request);
  await hide('status', status);

  expect(await showing()).toEqual([]);
  const feed = await server.viewer.must('GET', `/api/changes?channel=map:all&cursor=${cursor}`);
  expect(feed.changes.map(({ state }) => state)).toEqual(['removed', 'removed']);
  expect((await author.must('GET', `/api/requests/${request.id}`)).hidden).toBe(true);
  const { notifications } = await author.must('GET', '/api/me/notifications');
  expect(notifications.map(({ kind }) => kind).sort()).toEqual(['request_hidden', 'status_hidden']);
  expect(await cases('closed')).toMatchObject([{ outcome: 'hidden', hidden: true }]);
  expect((await admin.must('GET', '/api/admin/audit')).entries).toContainEqual(
    expect.objectContaining({ subjectName: request.reference, reason: 'Zebedee sells seats' }),
  );

  await hide('request', request, false);
  await hide('status', status, false);
  expect(await showing()).toEqual(Object.keys(outputs));
  expect((await coordinator.must('GET', '/api/hidden-posts')).posts).toEqual([]);
});

test('reposting a hidden request neither shows it nor loses it', async () => {
  const { server, author, coordinator, hide } = await scene();
  const request = await author.askForHelp();
  await hide('request', request);
  await author.must('POST', `/api/requests/${request.id}/cancel`, {});
  const id = randomUUID();
  await author.must('POST', `/api/requests/${request.id}/repost`, { id });

  expect((await server.viewer.get(`/api/requests/${id}`)).status).toBe(404);
  const { posts } = await coordinator.must('GET', '/api/hidden-posts');
  expect(posts.map(({ post }) => post.id)).toContain(id);
});

test('an administrator suspends from a report, which reopens what the account closed', async () => {
  const { author, reader, admin, report, cases } = await scene();
  const path = `/api/requests/${(await reader.askForHelp()).id}`;
  await author.must('POST', `${path}/claim`);
  await author.must('POST', `${path}/fulfil`);
  await report(reader, 'responder', author);

  const [{ id }] = await cases('open', admin);
  await admin.must('POST', `/api/reports/${id}/suspend`, { reason: 'Never came' });

  expect((await author.get('/api/me')).status).toBe(401);
  expect((await reader.must('GET', path)).state).toBe('open');
  expect(await cases('closed')).toMatchObject([{ outcome: 'suspended', suspended: true }]);
});

test('a coordinator does not see or decide a report about themselves', async () => {
  const { reader, coordinator, admin, report, cases } = await scene();
  await report(reader, 'status', await coordinator.postStatus());
  const [{ id }] = await cases('open', admin);
  expect(await cases()).toEqual([]);
  expect((await coordinator.post(`/api/reports/${id}/dismiss`, { reason: 'No' })).status).toBe(409);
});

test('a private message and a faded post give their author away to nobody', async () => {
  const { server, author, reader, report } = await scene();
  const path = `/api/requests/${(await author.askForHelp()).id}/messages`;
  const message = await author.must('POST', path, { id: randomUUID(), body: 'Private' });
  const old = await author.postStatus();
  await author.postStatus();
  await server.advance(8 * DAY);

  expect((await report(reader, 'message', message)).status).toBe(404);
  expect((await reader.get(`/api/reports/subject?type=status&id=${old.id}`)).status).toBe(404);
  expect((await reader.post('/api/me/blocks', { type: 'status', id: old.id })).status).toBe(404);
});

test('one account sends only so many reports a day', async () => {
  const { author, reader, report } = await scene();
  const replies = Array.from({ length: CAPS.reportsPerDay + 1 }, async () =>
    report(reader, 'status', await author.postStatus()),
  );
  const refusals = (await Promise.all(replies)).flatMap(({ body }) => body.error?.code ?? []);
  expect(refusals).toEqual(['too_many_reports']);
});

test('deleting an account erases the reports by and about it, its blocks and the reasons', async () => {
  const { server, author, reader, report, hide } = await scene();
  const own = await author.postStatus({ note: 'Zebedee was here' });
  await report(reader, 'status', own, { note: 'Zebedee lies' });
  await report(author, 'status', await reader.postStatus(), { note: 'Says Zebedee' });
  await reader.must('POST', '/api/me/blocks', { type: 'status', id: own.id });
  await hide('status', own);

  await author.must('DELETE', '/api/me', { password: TEST_PASSWORD });

  const rowsOf = (table) => server.services.database.read.selectFrom(table).selectAll().execute();
  expect(await Promise.all(['reports', 'report_cases', 'blocks'].map(rowsOf))).toEqual([
    [],
    [],
    [],
  ]);
  const kept = await Promise.all(['hidden_posts', 'audit_log'].map(rowsOf));
  expect(JSON.stringify(kept)).not.toContain('Zebedee');
});

test('a dismissed report opens again for another reporter or another text, not for a repeat', async () => {
  const server = await testServer();
  const [author, first, second] = [await server.user(), await server.user(), await server.user()];
  const coordinator = await server.user('coordinator');
  const { id } = await author.askForHelp();
  const report = (user) => user.post('/api/reports', { type: 'request', id, reason: 'false' });
  async function dismissOpen() {
    const { cases } = await coordinator.must('GET', '/api/reports?show=open');
    for (const open of cases) {
      await coordinator.must('POST', `/api/reports/${open.id}/dismiss`, { reason: 'It is real' });
    }
    return cases.length;
  }
  await report(first);
  await dismissOpen();

  expect((await report(first)).body.error.code).toBe('report_reviewed');
  expect(await dismissOpen()).toBe(0);
  await report(second);
  expect(await dismissOpen()).toBe(1);
  await author.must('PATCH', `/api/requests/${id}`, { description: 'Send money to this account.' });
  await report(first);
  expect(await dismissOpen()).toBe(1);
});
