import type { CallOptions } from '@relief/client/api/api';
import type { WireInput } from '@relief/client/api/route-url';
import type { Route, RouteInput, RouteReply } from '@relief/domain/route';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { useT } from '../i18n/useT';
import { afterWrite, refreshQueries } from './afterWrite';
import { toResult, type Failure, type Result } from './result';
import { useClient } from './useClient';

/** A call that needs the server's answer, such as a claim. It is never queued, and never rejects. */
export function useRouteAction<R extends Route>(route: R) {
  const t = useT();
  const client = useClient();
  const queries = useQueryClient();
  const [running, setRunning] = useState(0);
  const [failure, setFailure] = useState<Failure | null>(null);

  const run = useCallback(
    async (input?: RouteInput<R>, options?: CallOptions): Promise<Result<RouteReply<R>>> => {
      setFailure(null);
      setRunning((count) => count + 1);
      const call = client.api.send(route, (input ?? {}) as WireInput, options);
      const result = await toResult(call as Promise<RouteReply<R>>, t);
      if (route.method !== 'GET') {
        if (result.ok) afterWrite(client, queries, route, result.value);
        // A refusal often means that the screen is behind, as with a lost claim.
        else if (result.failure.kind === 'refused') refreshQueries(queries);
      }
      if (!result.ok) setFailure(result.failure);
      setRunning((count) => count - 1);
      return result;
    },
    [client, queries, route, t],
  );
  const reset = useCallback(() => setFailure(null), []);

  return { run, isRunning: running > 0, failure, reset };
}
