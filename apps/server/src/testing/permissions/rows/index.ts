import type { PermissionRows } from '../row';
import { accountRows } from './accounts';
import { alertRows } from './alerts';
import { dashboardRows } from './dashboard';
import { historyRows } from './history';
import { importRows } from './imports';
import { mapRows } from './map';
import { requestRows } from './requests';
import { supplyRows } from './supplies';

export const PERMISSION_ROWS: PermissionRows = {
  ...accountRows,
  ...alertRows,
  ...dashboardRows,
  ...historyRows,
  ...importRows,
  ...mapRows,
  ...requestRows,
  ...supplyRows,
};
