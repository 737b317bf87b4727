import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { test as base, expect, screenOf } from './support/fixtures';

interface Report {
  event: string;
  distinct_id: string;
  properties: Record<string, unknown>;
}

/** Stands where PostHog would, and keeps what its client library sends. */
async function startReceiver() {
  const reports: Report[] = [];
  const receiver = createServer(async (request, response) => {
    if (request.method === 'POST')
      reports.push(...((await json(request)) as { batch: Report[] }).batch);
    response.writeHead(200, {
      'access-control-allow-origin': '*',
      'access-control-allow-headers': '*',
    });
    response.end('{"status":1}');
  });
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(receiver.address() as AddressInfo).port}`;
  return { url, reports, stop: () => receiver.close().closeAllConnections() };
}

const test = base.extend<{ key: string; posthog: Awaited<ReturnType<typeof startReceiver>> }>({
  key: ['phc_test', { option: true }],
  // oxlint-disable-next-line no-empty-pattern
  async posthog({}, provide) {
    const receiver = await startReceiver();
    await provide(receiver);
    receiver.stop();
  },
  settings: ({ key, posthog }, provide) =>
    provide({ posthogKey: key || undefined, posthogHost: posthog.url }),
});

test('reports screen views, posts and claims, and nothing about the user', async ({
  server,
  open,
  posthog,
}) => {
  const request = await (await server.user('citizen')).askForHelp();
  const responder = await server.user('responder');
  const page = await open(`/requests/${request.id}`, { as: responder });
  await expect.poll(() => posthog.reports).not.toHaveLength(0);
  await page.getByRole('button', { name: 'Claim' }).click();
  await expect(screenOf(page)).toContainText('You claimed this request');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Post status' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('At the school on Elm Street');
  await expect(screenOf(page)).toContainText('Your location');
  await page.getByRole('button', { name: 'Post: Safe' }).click();

  const summarise = ({ event, properties }: Report) =>
    [event, properties.$screen_name ?? properties.kind].join(' ').trim();
  await expect
    .poll(() => posthog.reports.map(summarise).sort())
    .toEqual([
      '$screen Map',
      '$screen Map',
      '$screen PostStatus',
      '$screen Request',
      'claim',
      'post_created status',
    ]);

  const fields = new Set(posthog.reports.flatMap(({ properties }) => Object.keys(properties)));
  expect([...fields].sort()).toEqual([
    '$geoip_disable',
    '$lib',
    '$lib_version',
    '$process_person_profile',
    '$screen_name',
    'kind',
  ]);
  for (const secret of [request.id, responder.id, responder.token, 'Elm Street', '-89.65']) {
    expect(JSON.stringify(posthog.reports)).not.toContain(secret);
  }
});

test('carries on without a word when PostHog cannot be reached', async ({ open, posthog }) => {
  posthog.stop();
  const page = await open('/menu');
  const failure = page.waitForEvent('requestfailed', (call) => call.url().startsWith(posthog.url));
  await page.getByRole('button', { name: 'Send idea / Contact' }).click();
  await failure;
  await expect(page.getByRole('textbox', { name: 'Your message' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test.describe('with no key', () => {
  test.use({ key: '' });

  test('neither reports nor downloads the library', async ({ open, posthog }) => {
    const page = await open('/menu');
    await page.getByRole('button', { name: 'Send idea / Contact' }).click();
    await page.getByRole('textbox', { name: 'Your message' }).fill('Nothing to report');
    await page.getByRole('button', { name: 'Send', exact: true }).click();
    await expect(page).toHaveURL('/menu');

    const downloads = await page.evaluate(() =>
      performance.getEntriesByType('resource').map(({ name }) => name),
    );
    expect(downloads.filter((name) => name.includes('posthog'))).toEqual([]);
    expect(posthog.reports).toEqual([]);
  });
});
