import {
  DATE_ORDERS,
  IMPORT_FIELDS,
  IMPORT_KINDS,
  type ImportKind,
} from '@relief/domain/imports/vocabulary';
import { InvalidArgumentError, type Command } from 'commander';

import type { Flags } from './actions/import-tables';
import { addCommand, option } from './options';

const DESCRIPTIONS: Record<ImportKind, string> = {
  requests: 'load a call log (CSV or .xlsx) as requests that a coordinator took',
  places: 'load shelters and other places (CSV or .xlsx)',
  addresses: 'load street addresses (OpenAddresses CSV, or .xlsx)',
};

function addColumn(pair: string, earlier: Record<string, string> = {}): Record<string, string> {
  const [, field, header = ''] = /^([^=]+)=(.*)$/.exec(pair) ?? [];
  if (!field) throw new InvalidArgumentError('Write it as FIELD=HEADER.');
  return { ...earlier, [field.trim()]: header.trim() };
}

export function addTableImportCommands(parent: Command): void {
  for (const kind of IMPORT_KINDS) {
    const fields = IMPORT_FIELDS[kind].join(', ');
    const command = addCommand(parent, `${kind} <files...>`, DESCRIPTIONS[kind])
      .addOption(
        option(
          '--column <field=header>',
          `read a field from this column; repeat as needed. Fields: ${fields}`,
        ).argParser(addColumn),
      )
      .addOption(
        option('--sheet <name>', 'sheet of an .xlsx file (default: the one that fits best)'),
      )
      .addOption(
        option('--encoding <name>', 'of a CSV file, such as windows-1252 (default: UTF-8)'),
      )
      .action(async (files: string[], flags: Flags) =>
        (await import('./actions/import-tables')).importTables(kind, files, flags),
      );
    if (kind !== 'requests') continue;
    command
      .addOption(option('--as <name>', 'the coordinator who took the calls').makeOptionMandatory())
      .addOption(option('--time-zone <zone>', "of times that name none (default: this machine's)"))
      .addOption(
        option('--date-order <order>', 'of dates such as 01/02/2027').choices(DATE_ORDERS),
      );
  }
}
