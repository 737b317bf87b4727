import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

async function decide(page: Page, action: string, reason: string) {
  await press(page, action);
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await saveScreenshots(page, `decide-${action}`);
  await dialog.getByRole('button', { name: action }).click();
  await expect(dialog).toBeHidden();
}

test('an abusive responder is reported, blocked, hidden and suspended, and the next is verified', async ({
  server,
  open,
}) => {
  test.slow();
  const [ana, pat, sam] = await Promise.all([
    server.user('citizen', { name: 'Ana' }),
    server.user('responder', { name: 'Pat' }),
    server.user('responder', { name: 'Sam' }),
  ]);
  const path = `/requests/${(await ana.askForHelp()).id}`;
  await pat.must('POST', `/api${path}/claim`);
  const body = 'Pay me 200 first or I will not come, and nobody else will either.';
  await pat.must('POST', `/api${path}/messages`, { id: randomUUID(), body });
  const advert = await pat.postStatus({ note: 'Boat seats for sale' });
  const coordinator = await open('/reports', {
    as: await server.user('coordinator'),
    size: 'desktop',
  });
  await expect(screenOf(coordinator)).toContainText('No reports to review');

  const owner = await open(`${path}/messages`, { as: ana });
  await expect(screenOf(owner)).toContainText(body);
  await saveScreenshots(owner, 'thread');
  await press(owner, 'Report or block Pat');
  await choose(owner, 'Scam or spam');
  await owner.getByRole('textbox', { name: 'Details (optional)' }).fill('He wants money.');
  await saveScreenshots(owner, 'report');
  await press(owner, 'Send report');
  await expect(screenOf(owner)).toContainText('Report sent');
  await press(owner, 'Block Pat');
  await expect(screenOf(owner)).toContainText('Pat is blocked');
  expect((await pat.must('GET', `/api${path}`)).state).toBe('open');
  expect((await pat.post(`/api${path}/claim`)).status).toBe(409);

  await sam.must('POST', '/api/reports', { type: 'status', id: advert.id, reason: 'scam' });
  await expect(screenOf(coordinator)).toContainText(body);
  await expect(screenOf(coordinator)).toContainText('Boat seats for sale');
  await saveScreenshots(coordinator, 'reports');
  await decide(coordinator, 'Hide post', 'Sells rescue');
  expect((await sam.get(`/api/statuses/${advert.id}`)).status).toBe(404);
  await choose(coordinator, 'Hidden posts');
  await expect(screenOf(coordinator)).toContainText('Sells rescue');

  const admin = await open('/reports', { as: await server.user('admin') });
  await expect(screenOf(admin)).toContainText('Message from Pat');
  await saveScreenshots(admin, 'reports-admin');
  await decide(admin, 'Suspend account', 'Extortion');
  await expect(screenOf(admin)).toContainText('No reports to review');
  expect((await pat.get('/api/me')).status).toBe(401);

  await owner.goto(`${server.url}/blocked`);
  await expect(screenOf(owner)).toContainText('Pat');
  await saveScreenshots(owner, 'blocked');
  await press(owner, 'Unblock Pat');
  await expect(screenOf(owner)).toContainText('You have blocked nobody');

  await sam.must('POST', `/api${path}/claim`);
  await owner.goto(server.url + path);
  await expect(screenOf(owner)).toContainText('Volunteer, not verified');
  await coordinator.goto(`${server.url}/responders/${sam.id}`);
  await press(coordinator, 'Verify this responder');
  await coordinator
    .getByRole('dialog')
    .getByRole('button', { name: /^Verify/ })
    .click();
  await expect(screenOf(owner)).toContainText('Verified volunteer');
  await owner.getByRole('button', { name: 'Report or block Sam' }).scrollIntoViewIfNeeded();
  await saveScreenshots(owner, 'request-foot');
});
