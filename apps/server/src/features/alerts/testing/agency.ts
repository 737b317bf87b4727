import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { ALERT_LIMITS } from '@relief/domain/alerts/alert';
import type { AlertFeed } from '@relief/domain/alerts/routes';

import type { TestCaller } from '../../../testing/test-caller';
import type { TestServer } from '../../../testing/test-server';

type Page = string | Buffer | ((reply: ServerResponse) => void);

/** A publisher on loopback, under a name that only the test server's resolver knows. */
export async function startAgency(server: TestServer, host = 'agency.test') {
  const pages = new Map<string, Page>();
  const asked: string[] = [];
  const listener = createServer(({ url = '' }, reply) => {
    asked.push(url);
    const page = pages.get(url);
    if (typeof page === 'function') page(reply);
    else reply.writeHead(page ? 200 : 404).end(page);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  server.hosts.add(host);
  return {
    url: `http://${host}:${(listener.address() as AddressInfo).port}`,
    pages,
    asked,
    close() {
      listener.close();
      listener.closeAllConnections();
    },
  };
}

export function atomFeed(...links: string[]): string {
  const entries = links.map((link) => `<entry><link href="${link}"/></entry>`);
  return `<feed xmlns="http://www.w3.org/2005/Atom">${entries.join('')}</feed>`;
}

export function addFeed(admin: TestCaller, url: string): Promise<AlertFeed> {
  return admin.must('POST', '/api/admin/alert-feeds', { id: randomUUID(), url });
}

/** Lets every feed fall due and be read, and gives the results. */
export async function readFeeds(server: TestServer, admin: TestCaller): Promise<AlertFeed[]> {
  await server.services.alertFeeds.idle();
  await server.advance(ALERT_LIMITS.pollInterval);
  await server.services.alertFeeds.idle();
  return (await admin.must('GET', '/api/admin/alert-feeds')).feeds;
}
