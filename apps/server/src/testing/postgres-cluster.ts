import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

import { freePort } from './free-port';

const run = promisify(execFile);

/** Debian keeps PostgreSQL's server programs off the PATH, in a folder for each version. */
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface PostgresCluster {
  /** Of the `postgres` database, from which others can be created. */
  url: string;
  /** Cuts every connection and keeps the data. */
  stop(): Promise<void>;
  /** Starts a stopped cluster on the same port. */
  start(): Promise<void>;
  restart(): Promise<void>;
  /** Stops the cluster and deletes its files. */
  destroy(): Promise<void>;
}

function findPrograms(): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.sort((a, b) => +b - +a).map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!folder) throw new Error('PostgreSQL is not installed: initdb is not on the PATH');
  return folder;
}

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
async function unprivilegedUser(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (flag: string) => Number((await run('id', [flag, 'nobody'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

/** Returns the address of a new database in the cluster at `clusterUrl`: empty, or a copy. */
export async function createPostgresDatabase(
  clusterUrl: string,
  template = 'template1',
): Promise<string> {
  const name = `relief_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  try {
    await client.query(`create database ${name} template ${template}`);
  } finally {
    await client.end();
  }
  return new URL(`/${name}`, clusterUrl).href;
}

/**
 * Starts a throw-away cluster on loopback from the installed PostgreSQL. Benchmarks pass `durable`
 * so that commits wait for the disk, as they do in production.
 */
export async function startPostgresCluster({ durable = false } = {}): Promise<PostgresCluster> {
  const programs = findPrograms();
  const user = await unprivilegedUser();
  const folder = await mkdtemp(join(tmpdir(), 'relief-postgres-'));
  if (user) await chown(folder, user.uid, user.gid);
  const port = await freePort();

  const call = async (program: string, ...flags: string[]) => {
    await run(join(programs, program), ['-D', 'cluster', ...flags], { ...user, cwd: folder });
  };
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 300,
    fsync: durable ? 'on' : 'off',
  }).map(([name, value]) => `-c ${name}=${value}`);

  let running = false;
  const start = async () => {
    await call('pg_ctl', 'start', '--wait', '--log=server.log', '-o', options.join(' '));
    running = true;
  };
  const stop = async () => {
    if (running) await call('pg_ctl', 'stop', '--wait', '--mode=fast');
    running = false;
  };

  await call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    restart: () => stop().then(start),
    destroy: () => stop().then(() => rm(folder, { recursive: true, force: true })),
  };
}
