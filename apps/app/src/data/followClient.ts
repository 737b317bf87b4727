import type { Client } from '@relief/client/client';
import { accountIdOf, tokenOf, type SessionState } from '@relief/client/session/session-state';
import { actingType } from '@relief/domain/accounts/roles';
import type { QueryClient } from '@tanstack/react-query';

import { passingDrafts } from '../platform/passingDrafts';
import { refreshQueries } from './afterWrite';

/** Keeps the queries in step with the connection, the account and the outbox. */
export function followClient(client: Client, queries: QueryClient): (() => void)[] {
  return [
    client.link.store.subscribe(({ isOnline, isVisible }) => {
      if (!isOnline || !isVisible) return;
      void client.outbox.sender.whenIdle().then(() =>
        queries.refetchQueries(
          {
            type: 'active',
            predicate: ({ state, meta }) =>
              state.status === 'error' || meta?.refreshOnReturn === true,
          },
          { cancelRefetch: false },
        ),
      );
    }),
    client.session.store.subscribe((state, before) => {
      const earlier = accountIdOf(before) ?? 'viewer';
      if (earlier !== (accountIdOf(state) ?? 'viewer')) {
        passingDrafts.clear().catch(() => undefined);
        queries.removeQueries({
          predicate: ({ queryKey }) => String(queryKey[1]).startsWith(`${earlier} `),
        });
      } else if (
        tokenOf(state) &&
        (tokenOf(state) !== tokenOf(before) || hasNewRole(state, before))
      ) {
        refreshQueries(queries);
      }
    }),
    // An item that left may have been sent by another tab, or refused because things have changed.
    client.outbox.shelf.records.subscribe((records, before) => {
      const waiting = (all: typeof records) => all.filter(({ refusal }) => !refusal).length;
      if (waiting(records) >= waiting(before)) return;
      refreshQueries(queries, { cancelRefetch: false });
    }),
  ];
}

function hasNewRole(state: SessionState, before: SessionState): boolean {
  if (state.status === 'viewer' || before.status === 'viewer') return false;
  const now = state.user;
  const then = before.user;
  return actingType(now) !== actingType(then) || now.admin !== then.admin;
}
