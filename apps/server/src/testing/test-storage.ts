import type { Storage } from '../db/database';
import { createPostgresDatabase } from './postgres-cluster';
import { temporaryFolder } from './temporary-folder';

/** An unused place for a database, of the kind that this run of the tests is on. */
export async function emptyStorage(): Promise<Storage> {
  const cluster = process.env.RELIEF_TEST_DATABASE_URL;
  const databaseUrl = cluster ? await createPostgresDatabase(cluster) : undefined;
  return { data: temporaryFolder(), databaseUrl };
}
