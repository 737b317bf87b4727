import { Option, type Command } from 'commander';

import type { Database } from '../db/database';
import { openFeatureDatabase } from '../features';
import { settingsSchema, type Settings } from '../settings';

/** A flag that can also be given as a variable: `--database-url` as `RELIEF_DATABASE_URL`. */
export function option(flags: string, description: string): Option {
  const created = new Option(flags, description);
  return created.env(`RELIEF_${created.name().toUpperCase().replaceAll('-', '_')}`);
}

/** Adds a subcommand with the flags that all of them take. */
export function addCommand(parent: Command, usage: string, description: string): Command {
  return parent
    .command(usage)
    .description(description)
    .addOption(option('--data <dir>', 'folder of the SQLite database (default: ./data)'))
    .addOption(option('--database-url <url>', 'use PostgreSQL in place of SQLite'));
}

export function readSettings(options: unknown): Settings {
  const result = settingsSchema.safeParse(options);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const flag = String(issue?.path[0]).replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  throw new Error(`--${flag}: ${issue?.message}`);
}

export async function withDatabase<Result>(
  options: unknown,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openFeatureDatabase(readSettings(options));
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
