import { isPostKind, type Kind, type QueueInput } from '@relief/client/outbox/kinds';
import type { Queued } from '@relief/client/outbox/outbox';
import { useCallback, useRef } from 'react';

import { useT } from '../i18n/useT';
import { newId } from '../platform/ids';
import { toResult, type Result } from './result';
import { useClient } from './useClient';

/** Saves a post or a step for sending. On a failure it is nowhere: the form must keep its text. */
export function useQueue() {
  const t = useT();
  const { outbox } = useClient();
  // A failed direct send may have arrived all the same, so the form's next try uses the same id.
  const unsettledIds = useRef(new Map<string, string>());

  return useCallback(
    async <K extends Kind>(kind: K, input: QueueInput<K>): Promise<Result<Queued>> => {
      // A post can be reworded under its id. A step with other values is another step.
      const slot = kind + JSON.stringify(isPostKind(kind) ? { ...input, body: null } : input);
      const id = input.body.id ?? unsettledIds.current.get(slot) ?? newId();
      unsettledIds.current.delete(slot);
      const result = await toResult(outbox.queue(kind, input, id), t);
      if (!result.ok) unsettledIds.current.set(slot, id);
      return result;
    },
    [outbox, t],
  );
}
