import { randomUUID } from 'node:crypto';

import { DAY, PERIODS } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { TestCaller } from '../../testing/test-caller';
import { TEST_PASSWORD } from '../../testing/test-users';
import { testServer } from '../../testing/use-test-server';

test('old bookkeeping goes, and a step that is sent again after any time applies once', async () => {
  const server = await testServer();
  const [first, responder] = [await server.user(), await server.user('responder')];
  const path = `/api/requests/${(await first.askForHelp()).id}`;
  const edit = { operationId: randomUUID(), headcount: 9 };
  await first.patch(path, edit);
  await first.patch(path, { headcount: 2 });
  await responder.must('POST', `${path}/claim`);
  const count = async (table) =>
    (await server.services.database.read.selectFrom(table).selectAll().execute()).length;
  const counts = () => Promise.all(['notifications', 'claims', 'operations'].map(count));
  async function sendAgain() {
    const session = { name: first.name, password: TEST_PASSWORD };
    const { token } = await server.viewer.must('POST', '/api/sessions', session);
    return (await new TestCaller(server.url, token).patch(path, edit)).status;
  }
  expect(await counts()).toEqual([1, 1, 1]);

  // The claim lapses only now, which tells both sides and leaves the request live.
  await server.advance(PERIODS.operationKept + DAY);
  expect(await counts()).toEqual([2, 0, 1]);
  expect(await sendAgain()).toBe(200);

  await server.advance(PERIODS.requestExpiry);
  await server.advance(PERIODS.notificationKept + DAY);
  expect(await counts()).toEqual([0, 0, 0]);
  expect(await sendAgain()).toBe(409);
  expect((await server.viewer.must('GET', path)).headcount).toBe(2);
});
