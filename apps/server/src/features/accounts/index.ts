import { PERIODS } from '@relief/domain/limits';

import type { Feature, Timer } from '../../feature';
import { registerAccountRoutes } from './routes';

export {
  changeAccount,
  createAccount,
  deleteAccount,
  findUserByName,
  presentUser,
  startSession,
} from './commands';
export { createRecoveryCode, signIn, signUp } from './credentials';

const dropIdleTokens: Timer = async ({ database, clock }) => {
  const idle = await database.read
    .selectFrom('tokens')
    .select('hash')
    .where('last_used_at', '<=', clock() - PERIODS.tokenIdle)
    .limit(500)
    .execute();
  if (idle.length === 0) return false;
  const hashes = idle.map(({ hash }) => hash);
  await database.write((tx) => tx.db.deleteFrom('tokens').where('hash', 'in', hashes).execute());
  return true;
};

export const accounts: Feature = { routes: registerAccountRoutes, timers: [dropIdleTokens] };
