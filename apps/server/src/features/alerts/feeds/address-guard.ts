import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';

import ipaddr from 'ipaddr.js';

import { Unreadable } from '../problem';

/** Gives a host's addresses. It is asked about a host that is written as an address too. */
export type Resolver = (host: string) => Promise<LookupAddress[]>;

export const systemResolver: Resolver = (host) => lookup(host, { all: true });

/** The only part of IPv6 that is given out for the internet. */
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

function isPublic({ address }: LookupAddress): boolean {
  const parsed = ipaddr.process(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6));
}

/**
 * The addresses to connect to for a link. An administrator chose the feed, so its origin may be
 * private. Whatever else it names must be public, or a feed could reach into this server's network.
 */
export async function checkedAddresses(
  link: URL,
  feedOrigin: string,
  resolve: Resolver,
): Promise<LookupAddress[]> {
  if (link.protocol !== 'http:' && link.protocol !== 'https:') throw new Unreadable('not_public');
  const addresses = await resolve(link.hostname.replace(/^\[|\]$/g, ''));
  if (link.origin !== feedOrigin && !addresses.every(isPublic)) throw new Unreadable('not_public');
  return addresses;
}
