import { Option, type Command } from 'commander';
import * as z from 'zod';

import { settingsSchema, type Settings } from '../settings';

function variableOf(flag: string): string {
  return `RELIEF_${flag.toUpperCase().replaceAll('-', '_')}`;
}

/** A flag that can also be given as a variable: `--database-url` as `RELIEF_DATABASE_URL`. */
export function option(flags: string, description: string): Option {
  const created = new Option(flags, description);
  return created.env(variableOf(created.name()));
}

/** Adds a subcommand with the flags that all of them take. */
export function addCommand(parent: Command, usage: string, description: string): Command {
  return parent
    .command(usage)
    .description(description)
    .addOption(option('--data <dir>', 'folder of the SQLite database (default: ./data)'))
    .addOption(option('--database-url <url>', 'use PostgreSQL in place of SQLite'));
}

export function readSettings(options: object): Settings {
  // An empty variable, as an unfilled template leaves, is one that was not set.
  const given = Object.entries(options).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const flag = String(issue?.path[0]).replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  throw new Error(`--${flag} (${variableOf(flag)}): ${issue?.message}`);
}

/** For a flag that takes no value. Commander alone would read a variable set to "no" as yes. */
export function isSwitchedOn(command: Command, flag: string): boolean {
  if (command.getOptionValueSource(flag) !== 'env') return command.getOptionValue(flag) === true;
  return z.stringbool().catch(false).parse(process.env[variableOf(flag)]);
}
