import type { PermissionRows } from '../row';
import { accountRows } from './accounts';
import { alertRows } from './alerts';
import { dashboardRows } from './dashboard';
import { familyRows } from './family';
import { historyRows } from './history';
import { importRows } from './imports';
import { mapRows } from './map';
import { moderationRows } from './moderation';
import { requestRows } from './requests';
import { supplyRows } from './supplies';

export const PERMISSION_ROWS: PermissionRows = {
  ...accountRows,
  ...alertRows,
  ...dashboardRows,
  ...historyRows,
  ...importRows,
  ...familyRows,
  ...mapRows,
  ...moderationRows,
  ...requestRows,
  ...supplyRows,
};
