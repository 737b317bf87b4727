import { startPostgresCluster } from '@relief/server/testing/postgres-cluster';

/** With this variable set, each test server makes a database of its own in the cluster. */
export async function setup(): Promise<() => Promise<void>> {
  const cluster = await startPostgresCluster();
  process.env.RELIEF_TEST_DATABASE_URL = cluster.url;
  return () => cluster.destroy();
}
