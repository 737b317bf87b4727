import { randomUUID } from 'node:crypto';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

test('news is shown by the browser while the tab is hidden, and kept in the inbox', async ({
  server,
  open,
}) => {
  const [citizen, responder] = [await server.user('citizen'), await server.user('responder')];
  const { id, reference } = await citizen.askForHelp();
  const page = await open('/menu', {
    as: citizen,
    size: 'desktop',
    permissions: ['notifications'],
  });
  // The real thing is still made; the test only gets to see it.
  await page.addInitScript(() => {
    const shown: Notification[] = [];
    const Watched = class extends Notification {
      constructor(title: string, options: NotificationOptions) {
        super(title, options);
        shown.push(this);
      }
    };
    Object.assign(window, { shown, Notification: Watched });
  });
  await page.goto('/inbox');
  await expect(screenOf(page)).toContainText('Nothing yet');
  await expect(screenOf(page)).toContainText('Alerts arrive only while Relief Map is running');

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await responder.must('POST', `/api/requests/${id}/claim`);
  await responder.must('POST', `/api/requests/${id}/messages`, {
    id: randomUUID(),
    body: 'Coming',
  });
  await expect(page.getByRole('tab', { name: 'Inbox, 2 unread' })).toBeVisible();
  await expect(screenOf(page)).toContainText(`Request ${reference}`);
  await expect
    .poll(() => page.evaluate('shown.map(({ title }) => title).sort()'))
    .toEqual(['A responder claimed your request', 'New message']);
  await saveScreenshots(page, 'inbox');

  await page.evaluate(
    "shown.find(({ title }) => title === 'New message').dispatchEvent(new Event('click'))",
  );
  await expect(screenOf(page)).toContainText('Coming');
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('news appears in the app when the browser will not show it', async ({ server, open }) => {
  const citizen = await server.user('citizen');
  const { id } = await citizen.askForHelp();
  const page = await open('/inbox', { as: citizen });
  await expect(screenOf(page)).toContainText('Nothing yet');
  await page.getByRole('tab', { name: 'Menu' }).click();

  await (await server.user('responder')).must('POST', `/api/requests/${id}/claim`);
  await expect(page.getByRole('listitem')).toHaveText('A responder claimed your request');
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
  await saveScreenshots(page, 'toast');
});
