import type { Point } from '@relief/domain/geo/point';
import type { ImportTally } from '@relief/domain/imports/routes';
import type { ImportField } from '@relief/domain/imports/vocabulary';
import type { Translate } from '@relief/domain/messages/translator';
import { v5 as uuidFromName } from 'uuid';

import type { Actor } from '../../../auth/actor';
import type { Transaction } from '../../../db/transaction';
import type { Geocoder } from '../../geocoding/index';
import type { TimeSettings } from '../cells/times';

/** A row's text for a field; empty where the file has no such column. */
export type Cells = (field: ImportField) => string;

export interface LoaderContext {
  /** Null for a command that names nobody. */
  actor: Actor | null;
  geocoder: Geocoder;
  times: TimeSettings;
  t: Translate;
  /** Tells the user, once, of something that was assumed. */
  note: (text: string) => void;
}

/** What differs between addresses, places and call logs. */
export interface RowLoader<Item = unknown> {
  /** Rows in one transaction: few enough that other writes wait only some milliseconds. */
  batchSize: number;
  /** Throws a `CellProblem`, or a validation error whose path ends in a field. */
  read(cell: Cells): Item | Promise<Item>;
  /** Whatever is not counted here was known already. */
  save(tx: Transaction, items: Item[]): Promise<Pick<ImportTally, 'added' | 'queued'>>;
}

const ID_NAMESPACE = '5b0c7a52-6f0e-4c53-9d0b-3f6a1e8c2d47';

/** The same values give the same id, wherever the row stands and whoever imports it. */
export function idOfContent(...values: unknown[]): string {
  return uuidFromName(JSON.stringify(values), ID_NAMESPACE);
}

/** About a metre: a spreadsheet that saves fewer digits does not make a row new. */
export function pointKey(point: Point | undefined): string {
  return point ? `${point.lat.toFixed(5)},${point.lng.toFixed(5)}` : '';
}
