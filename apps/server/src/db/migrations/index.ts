import type { Migration } from '../migration';
import { dateAccessChanges } from './access-changes';
import { createAccounts } from './accounts';
import { createAdmin } from './admin';
import { separateAlertSources } from './alert-sources';
import { createAlerts } from './alerts';
import { createAssignments } from './assignments';
import { createChangeLog } from './change-log';
import { indexChangesByRecord } from './changes-by-record';
import { createDisasters } from './disasters';
import { createDuplicates } from './duplicates';
import { indexExpiringCalls } from './expiring-calls';
import { createFamily } from './family';
import { createFollowUps } from './follow-ups';
import { createAddresses } from './geocoding';
import { indexHistory } from './history';
import { createInbox } from './inbox';
import { createIntake } from './intake';
import { createModeration } from './moderation';
import { indexPlacedResponders } from './placed-responders';
import { createPlaces } from './places';
import { createRequests } from './requests';
import { createResponders } from './responders';
import { indexForPruning } from './retention';
import { createStatuses } from './statuses';
import { createSupplies } from './supplies';
import { createTextMessages } from './text-messages';
import { createThreads } from './threads';
import { createUploads } from './uploads';

/** Applied in this order and recorded by name. A released one never changes: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  'change-log': createChangeLog,
  accounts: createAccounts,
  disasters: createDisasters,
  requests: createRequests,
  statuses: createStatuses,
  responders: createResponders,
  places: createPlaces,
  supplies: createSupplies,
  threads: createThreads,
  assignments: createAssignments,
  inbox: createInbox,
  history: indexHistory,
  admin: createAdmin,
  'follow-ups': createFollowUps,
  duplicates: createDuplicates,
  geocoding: createAddresses,
  intake: createIntake,
  'text-messages': createTextMessages,
  alerts: createAlerts,
  moderation: createModeration,
  family: createFamily,
  'access-changes': dateAccessChanges,
  'alert-sources': separateAlertSources,
  'expiring-calls': indexExpiringCalls,
  retention: indexForPruning,
  'placed-responders': indexPlacedResponders,
  uploads: createUploads,
  'changes-by-record': indexChangesByRecord,
};
