import { randomUUID } from 'node:crypto';

import { HOUR, MINUTE } from '@relief/domain/limits';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

import { toActor } from '../../auth/actor';
import { requestBody } from '../../testing/test-caller';
import { testServer } from '../../testing/use-test-server';
import { findUserByName } from '../accounts/index';
import { createRequests } from '../requests/index';

async function scene(name = 'Flood') {
  const server = await testServer();
  const [coordinator, researcher] = [
    await server.user('coordinator'),
    await server.user('researcher'),
  ];
  const body = { id: randomUUID(), name, kind: 'flood', bbox: [-100, -10, 10, 50] };
  const path = `/api/events/${(await coordinator.must('POST', '/api/events', body)).id}`;
  const csv = (query = '') => researcher.must('GET', `${path}/export.csv?${query}`);
  const rows = async (query?: string) => parse(await csv(query), { columns: true });
  const summary = (query = '') => researcher.must('GET', `${path}/summary?${query}`);
  return { server, coordinator, researcher, path, csv, rows, summary };
}

test('an export holds no name, id or text, and is coarse in place and time', async () => {
  const { server, csv, rows, summary } = await scene();
  const [owner, responder] = [
    await server.user('citizen', { name: 'Ana' }),
    await server.user('responder'),
  ];
  const request = await owner.askForHelp({
    description: 'Ana Ruiz, 555 0100',
    address: '1 Elm St',
  });
  await owner.postStatus({ note: 'Ana is fine', lat: -0.001, lng: 0.004 });
  await server.advance(20 * MINUTE);
  await responder.must('POST', `/api/requests/${request.id}/claim`);
  await server.advance(HOUR);
  await responder.must('POST', `/api/requests/${request.id}/fulfil`);

  const both = (await csv()) + (await csv('records=statuses'));
  for (const text of ['Ana', '555', 'Elm', request.id, request.reference, owner.id]) {
    expect(both).not.toContain(text);
  }
  const wholeHour = expect.stringMatching(/T\d\d:00:00Z$/);
  expect(await rows()).toMatchObject([
    {
      lat: '39.80',
      lng: '-89.65',
      written_at: wholeHour,
      minutes_to_claim: '20',
      minutes_to_fulfil: '80',
    },
  ]);
  expect(await rows('records=statuses')).toMatchObject([
    { lat: '0.00', lng: '0.00', status: 'safe' },
  ]);
  expect(await summary()).toMatchObject({
    requests: 1,
    statuses: 1,
    medianMinutesToFulfil: 80,
    byFulfilBand: [0, 1, 0, 0, 0, 0, 0],
  });
});

test.each([
  ['=1+1', "'=1+1"],
  ['Flood, "north"\nside', 'Flood, "north"\nside'],
])('an event named %j stays one harmless cell', async (name, cell) => {
  const { coordinator, rows } = await scene(name);
  await coordinator.askForHelp();
  expect(await rows()).toMatchObject([{ event: cell, lng: '-89.65' }]);
});

test('a day in UTC-10 holds its own late posts, and the count equals the rows', async () => {
  const { coordinator, researcher, path, rows, summary } = await scene();
  for (const time of ['02-28T23:30', '03-01T00:00', '03-01T23:30', '03-02T00:30']) {
    await coordinator.askForHelp({ writtenAt: `2025-${time}:00-10:00` });
  }
  const day = 'from=2025-03-01T00:00:00-10:00&to=2025-03-01T23:59:59.999-10:00';
  expect(await rows(day)).toHaveLength(2);
  const { requests, timeline } = await summary(`${day}&utcOffset=-600`);
  expect([requests, timeline.steps.length, timeline.steps[0].start]).toEqual([
    2,
    24,
    '2025-03-01T10:00:00.000Z',
  ]);

  expect(await rows('from=2025-03-02&to=2025-03-02')).toHaveLength(2);
  expect(await rows('from=&to=')).toHaveLength(4);
  const reversed = await researcher.get(`${path}/export.csv?from=2025-03-02&to=2025-03-01`);
  expect([reversed.status, reversed.body.error.field]).toEqual([400, 'to']);
});

test('requests written in the same millisecond are each exported once across pages', async () => {
  const { server, coordinator, rows } = await scene();
  const { database } = server.services;
  const author = toActor(await findUserByName(database.read, coordinator.name));
  const call = { onBehalfOf: { name: 'Caller' }, writtenAt: '2025-03-01T00:00:00Z' };
  for (let batch = 0; batch < 5; batch += 1) {
    const submissions = Array.from({ length: 450 }, () => ({ author, input: requestBody(call) }));
    await database.write((tx) => createRequests(tx, submissions));
  }
  expect(await rows()).toHaveLength(2250);
});
