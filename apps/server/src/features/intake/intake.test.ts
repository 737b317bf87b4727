import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { testServer } from '../../testing/use-test-server';
import { importFile } from '../imports/testing/import-file';
import { queueMessage } from './index';

const LOG = `reported,name,phone,urgency,description,address
2020-03-01T09:00Z,Ben,,low,Out of rice,
2020-03-01T10:00Z,Ana,808 555 0100,critical,Roof is gone,"Blue house, Lahaina"`;
const PLACEMENT = {
  category: 'shelter',
  urgency: 'high',
  headcount: 3,
  lat: 20.871234,
  lng: -156.671234,
};

async function scene() {
  const server = await testServer();
  const coordinator = await server.user('coordinator');
  await importFile(coordinator, 'requests', LOG);
  const queue = () => coordinator.must('GET', '/api/intake');
  const [ana] = (await queue()).entries;
  const stored = async () =>
    JSON.stringify(
      await server.services.database.read.selectFrom('intake_entries').selectAll().execute(),
    );
  return { server, coordinator, queue, stored, ana, path: `/api/intake/${ana.id}` };
}

it('lists the most urgent first, with a suggested place, for coordinators alone', async () => {
  const { server, queue } = await scene();
  expect(await queue()).toMatchObject({
    total: 2,
    entries: [
      {
        name: 'Ana',
        texts: [{ body: 'Roof is gone' }],
        suggestion: { matchedAddress: 'Lahaina, HI' },
      },
      { name: 'Ben', suggestion: null },
    ],
  });
  expect((await (await server.user('responder')).get('/api/intake')).status).toBe(403);
});

it('turns an entry into a request in one step, once, and keeps no copy', async () => {
  const { server, coordinator, stored, ana, path } = await scene();
  const request = await coordinator.must('POST', `${path}/place`, PLACEMENT);
  expect(request).toMatchObject({
    ...PLACEMENT,
    state: 'open',
    writtenAt: '2020-03-01T10:00:00.000Z',
    privateDetails: 'Roof is gone',
    onBehalfOf: { name: 'Ana' },
  });
  expect(JSON.stringify((await server.viewer.get(`/api/requests/${ana.id}`)).body)).not.toMatch(
    /Ana|Roof|Blue/,
  );
  expect((await coordinator.post(`${path}/place`, PLACEMENT)).body.id).toBe(request.id);
  expect((await coordinator.post(`${path}/dismiss`)).status).toBe(409);
  expect(await stored()).not.toMatch(/Ana|Roof|Blue|555 0100/);
  expect((await importFile(coordinator, 'requests', LOG)).tally.known).toBe(2);
});

it('lets one of two coordinators place an entry', async () => {
  const { server, coordinator, path } = await scene();
  const both = [coordinator, await server.user('coordinator')];
  const replies = await Promise.all(both.map((one) => one.post(`${path}/place`, PLACEMENT)));
  expect(
    replies.map((reply) => reply.body.error?.code ?? 'placed').sort((a, b) => a.localeCompare(b)),
  ).toEqual(['already_handled', 'placed']);
});

it('erases a dismissed entry, which a second import does not bring back', async () => {
  const { coordinator, queue, stored, path } = await scene();
  expect((await coordinator.post(`${path}/dismiss`)).status).toBe(204);
  await importFile(coordinator, 'requests', LOG);
  expect((await queue()).entries).toMatchObject([{ name: 'Ben' }]);
  expect(await stored()).not.toMatch(/Ana|Roof|Blue|555 0100/);
});

it('keeps the texts of one number together while its entry waits', async () => {
  const { server, coordinator, queue } = await scene();
  const send = (phone: string, text: string, urgency: 'low' | 'life_threatening') =>
    server.services.database.write((tx) =>
      queueMessage(tx, {
        id: randomUUID(),
        source: 'text_message',
        phone,
        text,
        category: 'other',
        urgency,
        headcount: 1,
      }),
    );
  const first = await send('+1 808 555 0199', 'Help', 'life_threatening');
  expect((await send('+18085550199', 'By the church', 'low')).id).toBe(first.id);
  expect((await queue()).entries[1]).toMatchObject({
    urgency: 'life_threatening',
    texts: [{ body: 'Help' }, { body: 'By the church' }],
  });
  await coordinator.must('POST', `/api/intake/${first.id}/place`, PLACEMENT);
  expect((await send('+18085550199', 'Also food', 'low')).id).not.toBe(first.id);
});
