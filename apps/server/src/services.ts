import type { FastifyBaseLogger } from 'fastify';

import type { Authenticate } from './auth/tokens';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Settings } from './settings';

/** What a running server hands to each feature. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  database: Database;
  authenticate: Authenticate;
}
