import { type AddressInfo, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

export interface Addresses {
  /** Works on the machine itself. */
  own: string;
  /** For other devices, the likeliest first. Empty when the server listens on loopback. */
  shared: string[];
}

const EVERY_INTERFACE = ['0.0.0.0', '::'];
const LOOPBACK = /^(127\.|::1$)/;

/** Wi-Fi routers and hotspots hand out the first two; containers and dead links use the last two. */
const LIKELIHOOD = [/^192\.168\./, /^10\./, /^(?!172\.1[78]\.|169\.254\.)/, /^172\./, /^169\./];

function likeliestFirst(one: string, other: string): number {
  const rank = (address: string) => LIKELIHOOD.findIndex((pattern) => pattern.test(address));
  return rank(one) - rank(other);
}

export function findAddresses(
  protocol: 'http' | 'https',
  { address, port }: AddressInfo,
  interfaces = networkInterfaces(),
): Addresses {
  const url = (host: string) => `${protocol}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  if (!EVERY_INTERFACE.includes(address)) {
    return { own: url(address), shared: LOOPBACK.test(address) ? [] : [url(address)] };
  }
  const outward = Object.values(interfaces)
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map((entry) => entry.address);
  return { own: url('127.0.0.1'), shared: outward.sort(likeliestFirst).map(url) };
}
