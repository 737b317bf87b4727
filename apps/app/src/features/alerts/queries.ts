import { getAlertRoute } from '@relief/domain/alerts/routes';
import { SECOND } from '@relief/domain/limits';
import { ALERTS_CHANNEL } from '@relief/domain/live/channels';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useLanguage } from '../../i18n/useLanguage';

/** A feed can bring a hundred alerts within a minute. */
export const ALERT_CHANGES = { channel: ALERTS_CHANNEL, throttleMs: 5 * SECOND };

/** A copy stays on the device and shows until the server says that the alert has ended. */
export function useAlert(id: string, { live }: { live: boolean }) {
  return useRouteQuery(
    getAlertRoute,
    { params: { id }, query: { language: useLanguage().code } },
    { persist: true, once: true, live: live ? ALERT_CHANGES : undefined },
  );
}
