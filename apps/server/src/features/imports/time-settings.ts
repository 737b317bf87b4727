import { Refusal } from '@relief/domain/errors';
import type { ImportOptions } from '@relief/domain/imports/routes';
import type { DateOrder } from '@relief/domain/imports/vocabulary';
import { IANAZone, SystemZone } from 'luxon';

import { dateOrderShownBy, type TimeSettings } from './cells/times';
import type { Table } from './table/open-table';

/** Bounds the wait for a preview; a date after the 12th usually comes far sooner. */
const MOST_ROWS_SEARCHED = 20_000;

/** One date such as 25/08/2017 settles the order for the whole file. */
async function findDateOrder(table: Table, column: number): Promise<DateOrder | undefined> {
  try {
    for await (const { number, cells } of table.rows()) {
      const order = dateOrderShownBy(cells[column] ?? '');
      if (order || number > MOST_ROWS_SEARCHED) return order;
    }
  } catch (error) {
    // The import itself reports a fault in the file, after loading the rows before it.
    if (!(error instanceof Refusal)) throw error;
  }
  return undefined;
}

export async function readTimeSettings(
  table: Table,
  dateColumn: number | undefined,
  { timeZone = SystemZone.instance.name, dateOrder }: ImportOptions,
): Promise<TimeSettings> {
  if (dateColumn === undefined) return { zone: timeZone, dateOrder };
  if (!IANAZone.isValidZone(timeZone)) {
    const values = { value: timeZone, choices: 'UTC, America/Chicago, Europe/Madrid' };
    throw new Refusal('option_unknown', { field: 'timeZone', values });
  }
  return { zone: timeZone, dateOrder: dateOrder ?? (await findDateOrder(table, dateColumn)) };
}
