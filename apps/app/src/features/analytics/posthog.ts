import { PostHogCoreStateless, type PostHogFetchOptions } from '@posthog/core';
import type { Config } from '@relief/domain/config/routes';

import { newId } from '../../platform/ids';

/**
 * PostHog's own client, without the layer that adds URLs, device details and a lasting id. Nothing
 * is queued, stored or retried: on a bad network the bandwidth belongs to requests for help.
 */
export class AnonymousPostHog extends PostHogCoreStateless {
  /** Lasts until the app closes, and is tied to no account. */
  private readonly visitId = newId();

  constructor({ key, host }: NonNullable<Config['posthog']>) {
    super(key, { host, fetchRetryCount: 0, disableGeoip: true, disableCompression: true });
  }

  send(event: string, properties: Record<string, string>): Promise<void> {
    const anonymous = { ...properties, $process_person_profile: false };
    return this.captureStatelessImmediate(this.visitId, event, anonymous);
  }

  fetch(url: string, options: PostHogFetchOptions) {
    return fetch(url, options as RequestInit);
  }

  getLibraryId() {
    return 'reliefmap';
  }

  getLibraryVersion() {
    return '1';
  }

  getCustomUserAgent() {}

  getPersistedProperty() {
    return undefined;
  }

  setPersistedProperty() {}
}
