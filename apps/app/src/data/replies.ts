import type { CallError } from '@relief/client/api/call-error';
import { routeUrl, type WireInput } from '@relief/client/api/route-url';
import type { Client } from '@relief/client/client';
import { accountIdOf } from '@relief/client/session/session-state';
import type { Cached } from '@relief/client/storage/offline-cache';
import type { Route } from '@relief/domain/route';

/** A refusal is kept as data, so that it replaces what the user may no longer see. */
export type Answer = Cached<unknown> | { refusal: CallError };

/** Names a reply in memory and on the device. It is never shared across accounts or servers. */
export function replyKey(client: Client, route: Route, input: WireInput): string {
  const account = accountIdOf(client.session.state) ?? 'viewer';
  // A read with a body, such as an import's preview, has another answer for each body.
  const body = input.body === undefined ? '' : ` ${JSON.stringify(input.body)}`;
  return `${account} ${client.server}${routeUrl(route, input)}${body}`;
}

export const answerQueryKey = (key: string) => ['answer', key] as const;
export const savedQueryKey = (key: string) => ['saved', key] as const;

/** A shared device forgets its user when it closes, so it keeps nothing of theirs to read. */
export function isSharedDevice({ session: { state } }: Client): boolean {
  return state.status !== 'viewer' && state.sharedDevice;
}

/** Does nothing if the account has changed since `key` was made. */
export function saveReply(client: Client, key: string, entry: Cached<unknown>): void {
  const account = accountIdOf(client.session.state) ?? 'viewer';
  if (key.startsWith(`${account} `) && !isSharedDevice(client)) void client.cache.write(key, entry);
}
