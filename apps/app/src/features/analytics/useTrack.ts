import type { Config } from '@relief/domain/config/routes';
import { useCallback } from 'react';

import { useConfig } from '../../data/useConfig';
import type { AnonymousPostHog } from './posthog';

/** Everything that is ever reported. No field here can hold a position or a user's words. */
type Report =
  | [event: '$screen', properties: { $screen_name: string }]
  | [event: 'post_created', properties: { kind: 'request' | 'status' }]
  | [event: 'claim'];

const clients = new Map<string, Promise<AnonymousPostHog>>();

/** The library is fetched only by apps whose server has a key. */
function getClient(settings: NonNullable<Config['posthog']>): Promise<AnonymousPostHog> {
  const project = `${settings.host} ${settings.key}`;
  const client =
    clients.get(project) ??
    import('./posthog').then(({ AnonymousPostHog }) => new AnonymousPostHog(settings));
  clients.set(project, client);
  return client;
}

/** Does nothing until the server's operator sets a PostHog key, and never fails. */
export function useTrack(): (...report: Report) => void {
  const { key, host } = useConfig()?.posthog ?? {};
  return useCallback(
    (...[event, properties = {}]) => {
      if (!key || !host) return;
      getClient({ key, host })
        .then((client) => client.send(event, properties))
        .catch(() => undefined);
    },
    [key, host],
  );
}
