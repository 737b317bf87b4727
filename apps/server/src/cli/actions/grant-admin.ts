import { requireExisting } from '../../db/database';
import { findUserByName } from '../../features/accounts/index';
import { grantAdministrator } from '../../features/admin/index';
import { readSettings } from '../options';
import { withDatabase } from './with-database';

export function grantAdmin(name: string, options: object): Promise<void> {
  requireExisting(readSettings(options));
  return withDatabase(options, async (database) => {
    const user = await findUserByName(database.read, name);
    if (!user) throw new Error(`no account is named "${name}"; create it in the app first`);
    await database.write((tx) => grantAdministrator(tx, null, user.id));
    console.log(`${user.name} is now an administrator`);
  });
}
