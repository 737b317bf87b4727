import {
  addAlertFeedRoute,
  getAlertRoute,
  listAlertFeedsRoute,
  listAlertOutlinesRoute,
  listAlertsRoute,
  removeAlertFeedRoute,
} from '@relief/domain/alerts/routes';
import { Refusal } from '@relief/domain/errors';

import { slicePage } from '../../db/page';
import type { Feature, Timer } from '../../feature';
import { addFeed, presentFeed, removeFeed, selectFeeds } from './feeds/commands';
import { outlinesInBox, outlinesOfAlert } from './outlines';
import { announceDueAlerts } from './store';
import { presentAlerts, presentParts } from './view';

export type { CapMessage } from './cap/message';
export { systemResolver, type Resolver } from './feeds/address-guard';
export { FeedPoller } from './feeds/poller';
export { importAlertFile } from './import-file';
export { createAlertReader, type AlertInForce } from './in-force';
export { presentAlerts, presentParts } from './view';
export { Unreadable } from './problem';
export { saveAlert, type SaveOutcome } from './store';

const startDueFeeds: Timer = async ({ alertFeeds }) => {
  await alertFeeds.startDue();
  return false;
};

/** No route takes an alert: this server passes on what agencies issue, and issues none. */
export const alerts: Feature = {
  routes(router, { database, readAlerts }) {
    router.handle(listAlertsRoute, async ({ query: { lat, lng, language, page } }) => {
      const point = lat === undefined || lng === undefined ? undefined : { lat, lng };
      const { rows, more } = slicePage(presentAlerts(await readAlerts(), language, point), page);
      return { alerts: rows, more };
    });
    router.handle(getAlertRoute, async ({ params, query }) => {
      const alert = (await readAlerts()).find(({ id }) => id === params.id);
      if (!alert) throw new Refusal('not_found');
      return { parts: presentParts(alert, query.language), outlines: outlinesOfAlert(alert) };
    });
    router.handle(listAlertOutlinesRoute, async ({ query }) => ({
      outlines: outlinesInBox(await readAlerts(), query.bbox),
    }));

    router.handle(listAlertFeedsRoute, async () => ({
      feeds: (await selectFeeds(database.read).execute()).map(presentFeed),
    }));
    router.create(addAlertFeedRoute, ({ user, body }) =>
      database.write((tx) => addFeed(tx, user, body)),
    );
    router.handle(removeAlertFeedRoute, ({ user, params }) =>
      database.write((tx) => removeFeed(tx, user, params.id)),
    );
  },
  timers: [startDueFeeds, announceDueAlerts],
};
