import type { FastifyBaseLogger } from 'fastify';

import type { Authenticate } from './auth/tokens';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { MarkerSource } from './db/marker-scan';
import type { AlertInForce, FeedPoller } from './features/alerts/index';
import type { Geocoder } from './features/geocoding/index';
import type { Feed } from './live/feed';
import type { MapIndex } from './live/map-index/map-index';
import type { Settings } from './settings';

/** What a running server hands to each feature. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  database: Database;
  geocoder: Geocoder;
  alertFeeds: FeedPoller;
  readAlerts: () => Promise<AlertInForce[]>;
  authenticate: Authenticate;
  feed: Feed;
  mapIndex: MapIndex;
  markerSources: readonly MarkerSource[];
}
