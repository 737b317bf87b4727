import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import { errorCodeOf, type Engine, type Queries } from './engine';

/** How PostgreSQL lists our connections. */
export const APPLICATION_NAME = 'reliefmap';

const ATTEMPTS = 5;

/**
 * A deadlock, or two writers that inserted the same key. Run again, the command sees the other's
 * row and gives the proper answer.
 */
const LOST_RACE = new Set(['40001', '40P01', '23505']);

function connect(url: string): Queries {
  const types = new pg.TypeOverrides();
  // Times and counts are 64-bit, and far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    application_name: APPLICATION_NAME,
    keepAlive: true,
    types,
    connectionTimeoutMillis: 10_000,
  });
  // A lost connection also fails the query that uses it; unheard, the event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export function openPostgres(url: string): Engine {
  // Two pools, so that writers who wait for one row's lock never keep reads waiting.
  const read = connect(url);
  const write = connect(url);
  return {
    kind: 'postgres',
    read,
    async transact(work) {
      for (let attempt = 1; ; attempt += 1) {
        try {
          return await write.transaction().execute(work);
        } catch (error) {
          if (!LOST_RACE.has(errorCodeOf(error)) || attempt === ATTEMPTS) throw error;
        }
      }
    },
    async close() {
      await Promise.all([read.destroy(), write.destroy()]);
    },
  };
}
