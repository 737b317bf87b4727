import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import { freePort } from '@relief/server/testing/free-port';
import {
  runCommand,
  startServerProcess,
  type ServerProcess,
} from '@relief/server/testing/server-process';

/** The built program as an operator runs it: its own process and data folder, with its limits on. */
export class Installation {
  private process!: ServerProcess;
  private readonly data: string;
  private readonly backup: string;

  private constructor(
    private readonly folder: string,
    private readonly port: number,
  ) {
    this.data = join(folder, 'data');
    this.backup = join(folder, 'tonight.backup');
  }

  static async create(): Promise<Installation> {
    const folder = await mkdtemp(join(tmpdir(), 'relief-drill-'));
    const installation = new Installation(folder, await freePort());
    await installation.start();
    return installation;
  }

  get url(): string {
    return this.process.url;
  }

  async start(): Promise<void> {
    // A busy test machine looks like an overloaded server, so shedding is off.
    const flags = ['--data', this.data, '--port', String(this.port), '--overload-ms', '0'];
    this.process = await startServerProcess(['serve', ...flags]);
  }

  async printedSetupLink(): Promise<string> {
    const find = () => /\/setup#\S+/.exec(this.process.output())?.[0] ?? '';
    await expect.poll(find).not.toBe('');
    return find();
  }

  backUp = () => this.run('backup');
  restore = () => this.run('restore');

  /** The power goes, and takes the disk with it. */
  async die(): Promise<void> {
    await this.process.kill();
    await rm(this.data, { recursive: true });
  }

  async remove(): Promise<void> {
    await this.process.kill();
    await rm(this.folder, { recursive: true, force: true });
  }

  private async run(command: 'backup' | 'restore'): Promise<void> {
    const { exitCode, stderr } = await runCommand([command, this.backup, '--data', this.data]);
    expect(exitCode, stderr).toBe(0);
  }
}
