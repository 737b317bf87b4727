import { setImmediate, setTimeout } from 'node:timers/promises';

import type Sqlite from 'better-sqlite3';

import { errorCodeOf } from './engine';

/** A group ends after this long, so that reads and sockets get their turn. */
const GROUP_MS = 20;
const LOCK_RETRY_MS = 2;
const LOCK_ATTEMPTS = 5000;

interface Job {
  work(): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Runs commands one after another, each under a savepoint, and syncs the disk once for all that
 * were waiting. No command is answered before that commit.
 */
export function createGroupCommit(connection: Sqlite.Database) {
  const waiting: Job[] = [];
  let draining: Promise<void> | null = null;

  /** Another process, such as an import, may hold the write lock. */
  async function begin(): Promise<void> {
    for (let attempt = 1; ; attempt += 1) {
      try {
        connection.exec('begin immediate');
        return;
      } catch (error) {
        if (!errorCodeOf(error).startsWith('SQLITE_BUSY') || attempt === LOCK_ATTEMPTS) throw error;
        await setTimeout(LOCK_RETRY_MS);
      }
    }
  }

  /** Returns the answer to give once the group is committed. */
  async function runJob(job: Job): Promise<() => void> {
    connection.exec('savepoint command');
    try {
      const result = await job.work();
      connection.exec('release command');
      return () => job.resolve(result);
    } catch (error) {
      // On a full disk SQLite may have rolled the whole group back by itself.
      if (!connection.inTransaction) throw error;
      connection.exec('rollback to command; release command');
      return () => job.reject(error);
    }
  }

  async function commitGroup(): Promise<void> {
    const answers: (() => void)[] = [];
    try {
      await begin();
      const deadline = performance.now() + GROUP_MS;
      for (const job of waiting) {
        answers.push(await runJob(job));
        if (performance.now() > deadline) break;
      }
      connection.exec('commit');
      waiting.splice(0, answers.length);
      for (const answer of answers) answer();
    } catch (error) {
      if (connection.open && connection.inTransaction) connection.exec('rollback');
      for (const job of waiting.splice(0)) job.reject(error);
    }
  }

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      await setImmediate();
      await commitGroup();
    }
    draining = null;
  }

  return {
    run<Result>(work: () => Promise<Result>): Promise<Result> {
      return new Promise<Result>((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      });
    },
    idle: async () => await draining,
  };
}
