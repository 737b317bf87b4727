import type { Client } from '@relief/client/client';
import { accountIdOf } from '@relief/client/session/session-state';
import { parseJson } from '@relief/client/storage/json';
import { useEffect, useMemo, useState } from 'react';
import * as z from 'zod';

import { passingDrafts } from '../platform/passingDrafts';
import { isSharedDevice } from './replies';
import { stores } from './stores';
import { useAccountId, useClient } from './useClient';

const draftsOf = (client: Client) => (isSharedDevice(client) ? passingDrafts : stores.drafts);

/**
 * A half-written form that survives a restart. `draft` is what was stored when the form opened.
 * A draft is a convenience, so a storage failure is not reported.
 */
export function useDraft<Draft>(name: string) {
  const client = useClient();
  const accountId = useAccountId();
  const key = `${accountId ?? 'viewer'} ${name}`;
  const [loaded, setLoaded] = useState<{ key: string; draft: Draft | undefined }>();

  useEffect(() => {
    let isCurrent = true;
    void draftsOf(client)
      .read(key)
      .catch(() => undefined)
      .then(
        (text) => isCurrent && setLoaded({ key, draft: parseJson(z.unknown(), text) as Draft }),
      );
    return () => {
      isCurrent = false;
    };
  }, [client, key]);

  const actions = useMemo(() => {
    let latest: string | undefined;
    let isWriting = false;
    // Keystrokes that arrive during a write are stored together by the next one.
    async function store(text: string | undefined): Promise<void> {
      latest = text;
      if (isWriting || accountIdOf(client.session.state) !== accountId) return;
      isWriting = true;
      const drafts = draftsOf(client);
      const writing = text === undefined ? drafts.remove(key) : drafts.write(key, text);
      await writing.catch(() => undefined);
      isWriting = false;
      if (latest !== text) await store(latest);
    }
    return {
      save(draft: Draft): void {
        void store(JSON.stringify(draft));
      },
      clear(): void {
        void store(undefined);
        // The form may have been started before signing in.
        if (accountId) stores.drafts.remove(`viewer ${name}`).catch(() => undefined);
      },
    };
  }, [client, accountId, key, name]);

  const isLoaded = loaded?.key === key;
  return { isLoaded, draft: isLoaded ? loaded.draft : undefined, ...actions };
}
