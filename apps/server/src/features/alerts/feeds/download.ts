import type { LookupAddress } from 'node:dns';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import type { LookupFunction } from 'node:net';

import { ALERT_LIMITS } from '@relief/domain/alerts/alert';

import { Unreadable } from '../problem';
import { readLimited } from '../read-limited';
import { checkedAddresses, type Resolver } from './address-guard';

const HEADERS = {
  accept: 'application/cap+xml, application/atom+xml, application/rss+xml, */*;q=0.5',
  'accept-encoding': 'identity',
  'user-agent': 'ReliefMap',
};

export interface Source {
  feedOrigin: string;
  resolve: Resolver;
  signal: AbortSignal;
}

/** Connects to the addresses that were checked. A second look-up could give others. */
function get(url: URL, addresses: LookupAddress[], signal: AbortSignal): Promise<IncomingMessage> {
  const lookup: LookupFunction = (_host, _options, done) => process.nextTick(done, null, addresses);
  // With `autoSelectFamily` the look-up gives a list. With no agent, no socket is shared.
  const options = { lookup, autoSelectFamily: true, agent: false, headers: HEADERS, signal };
  return new Promise((resolve, reject) => {
    (url.protocol === 'https:' ? https : http).get(url, options, resolve).on('error', reject);
  });
}

async function follow(start: URL, { feedOrigin, resolve, signal }: Source) {
  let url = start;
  for (let redirects = 0; redirects <= ALERT_LIMITS.redirects; redirects++) {
    signal.throwIfAborted();
    const reply = await get(url, await checkedAddresses(url, feedOrigin, resolve), signal);
    const { statusCode = 0, headers } = reply;
    if (statusCode === 200) return { url, bytes: await readLimited(reply) };
    reply.destroy();
    if (statusCode < 300 || statusCode > 399 || !headers.location) break;
    url = new URL(headers.location, url);
  }
  throw new Unreadable('refused');
}

/** The bytes, and the address that gave them after any redirects. Every step is checked. */
export async function download(url: URL, source: Source): Promise<{ url: URL; bytes: Buffer }> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), ALERT_LIMITS.fetchDeadline);
  const signal = AbortSignal.any([source.signal, deadline.signal]);
  try {
    return await follow(url, { ...source, signal });
  } catch (error) {
    if (error instanceof Unreadable) throw error;
    throw new Unreadable(signal.aborted ? 'timed_out' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}
