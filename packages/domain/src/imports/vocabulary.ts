import { hasRole, type RoleHolder } from '../accounts/roles';
import { MINUTE } from '../limits';

export const IMPORT_KINDS = ['requests', 'places', 'addresses'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const LOCATION_FIELDS = ['lat', 'lng', 'address', 'town', 'region', 'postcode'] as const;

/** What a column can be read as. */
export const IMPORT_FIELDS = {
  requests: [
    'reported',
    'time',
    'category',
    'urgency',
    'headcount',
    'description',
    'notes',
    'name',
    'phone',
    ...LOCATION_FIELDS,
    'id',
  ],
  places: ['name', 'kind', ...LOCATION_FIELDS, 'status', 'capacity', 'pets', 'stepFree'],
  addresses: ['number', 'street', 'town', 'region', 'postcode', 'lat', 'lng'],
} as const satisfies Record<ImportKind, readonly string[]>;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

/** Whether 01/02/2027 is in February or in January. */
export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MEGABYTE = 1_000_000;

export const IMPORT_LIMITS = {
  /** The command takes a CSV file of any size. */
  uploadBytes: 200 * MEGABYTE,
  uploadsAtOnce: 8,
  /** From an upload's last use until its file and report are dropped. */
  uploadIdle: 30 * MINUTE,
  rowBytes: 100_000,
  columns: 500,
  /** Title rows and blank rows above the column names. */
  rowsAboveHeader: 30,
  /** An .xlsx file, unpacked. Its distinct texts are the one part that is held in memory. */
  sheetBytes: 2000 * MEGABYTE,
  sharedTextBytes: 32 * MEGABYTE,
  sheets: 50,
  /** An upload's report keeps this many bad rows and counts the rest. The command prints all. */
  listedProblems: 1000,
} as const;

export function inMegabytes(bytes: number): number {
  return Math.round(bytes / MEGABYTE);
}

/** A call log becomes requests that a coordinator holds for other people. */
export function mayImport(user: RoleHolder | null | undefined, kind: ImportKind): boolean {
  return kind === 'requests' ? hasRole(user, 'coordinator') : hasRole(user, 'coordinator', 'admin');
}
