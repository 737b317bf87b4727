import type { Clock } from './clock';
import { openDatabase, type Database, type Storage } from './db/database';
import type { Feature } from './feature';
import { accounts } from './features/accounts/index';
import { admin } from './features/admin/index';
import { alerts } from './features/alerts/index';
import { assignments } from './features/assignments/index';
import { audit } from './features/audit/index';
import { config } from './features/config/index';
import { dashboard } from './features/dashboard/index';
import { disasters } from './features/disasters/index';
import { duplicates } from './features/duplicates/index';
import { family } from './features/family/index';
import { feedback } from './features/feedback/index';
import { followUps } from './features/follow-ups/index';
import { geocoding } from './features/geocoding/index';
import { history } from './features/history/index';
import { imports } from './features/imports/index';
import { inbox } from './features/inbox/index';
import { intake } from './features/intake/index';
import { lite } from './features/lite/index';
import { map } from './features/map/index';
import { moderation } from './features/moderation/index';
import { nearby } from './features/nearby/index';
import { openData } from './features/open-data/index';
import { places } from './features/places/index';
import { requests } from './features/requests/index';
import { responders } from './features/responders/index';
import { statuses } from './features/statuses/index';
import { supplies } from './features/supplies/index';
import { textMessages } from './features/text-messages/index';
import { threads } from './features/threads/index';
import { tiles } from './features/tiles/index';

/** Reactions run in this order. The inbox is last, so that a deletion leaves nothing in it. */
export const FEATURES: readonly Feature[] = [
  config,
  accounts,
  admin,
  audit,
  feedback,
  disasters,
  statuses,
  requests,
  responders,
  places,
  map,
  nearby,
  assignments,
  threads,
  history,
  supplies,
  openData,
  dashboard,
  duplicates,
  followUps,
  tiles,
  alerts,
  geocoding,
  intake,
  textMessages,
  imports,
  lite,
  moderation,
  family,
  inbox,
];

export const LISTENERS = FEATURES.flatMap((feature) => feature.reactions ?? []);

/** The database with every feature listening, for the server and for commands alike. */
export function openFeatureDatabase(storage: Storage, clock: Clock = Date.now): Promise<Database> {
  return openDatabase(storage, clock, LISTENERS);
}
