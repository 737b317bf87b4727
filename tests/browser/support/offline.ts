import { expect, type BrowserContext, type Page } from '@playwright/test';
import type { TestServer } from '@relief/server/testing/test-server';
import type { TestUser } from '@relief/server/testing/test-users';

/** The server stops too, so that nothing can reach the page by way of the service worker. */
export async function goOffline(context: BrowserContext, server: TestServer): Promise<void> {
  await context.setOffline(true);
  await server.stop();
}

export async function goOnline(context: BrowserContext, server: TestServer): Promise<void> {
  await server.start();
  await context.setOffline(false);
}

export async function waitUntilInstalled(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 90_000 })
    .toBe('activated');
}

export async function openTab(context: BrowserContext, path: string): Promise<Page> {
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

/** Everything in one of the app's IndexedDB stores, as text. */
export function readStore(page: Page, name: 'outbox' | 'cache' | 'drafts'): Promise<string> {
  return page.evaluate(async (databaseName) => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some((known) => known.name === databaseName)) return '';
    const database = await done(indexedDB.open(databaseName));
    const values = await done(database.transaction('entries').objectStore('entries').getAll());
    database.close();
    return values.join('\n');
  }, `relief-${name}`);
}

export async function descriptionsOf(user: TestUser): Promise<string[]> {
  const { requests } = await user.must('GET', '/api/me/requests');
  return requests.map(({ description }) => description).sort();
}
