import type { Database } from '../../db/database';
import { openFeatureDatabase } from '../../features';
import { readSettings } from '../options';

export async function withDatabase<Result>(
  options: object,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openFeatureDatabase(readSettings(options));
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
