import type { Command } from 'commander';

import { requireExisting } from '../db/database';
import { findUserByName } from '../features/accounts/index';
import { grantAdministrator } from '../features/admin/index';
import { addCommand, readSettings, withDatabase } from './options';

export function addAdminCommands(program: Command): void {
  const admin = program.command('admin').description('manage administrators');
  addCommand(admin, 'grant <name>', 'make an account an administrator').action(
    (name: string, options) => {
      requireExisting(readSettings(options));
      return withDatabase(options, async (database) => {
        const user = await findUserByName(database.read, name);
        if (!user) throw new Error(`no account is named "${name}"; create it in the app first`);
        await database.write((tx) => grantAdministrator(tx, null, user.id));
        console.log(`${user.name} is now an administrator`);
      });
    },
  );
}
