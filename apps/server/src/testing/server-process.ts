import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { packagePath } from '../package-path';

const START_DEADLINE_MS = 90_000;
const PRINTED_ADDRESS = /https?:\/\/(?:127\.0\.0\.1|localhost):\d+/;

interface ProcessOptions {
  env?: Record<string, string>;
  cwd?: string;
  /** Another copy of the program, such as an installed one. The default is the last build. */
  program?: string;
}

export interface CommandResult {
  /** Null when a signal ended the process. */
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Everything printed so far. */
  output(): string;
  /** SIGTERM, then waits for the exit. */
  stop(): Promise<CommandResult>;
  /** SIGKILL, then waits for the exit. */
  kill: () => Promise<void>;
}

function spawnProgram(args: string[], { env, cwd, program }: ProcessOptions) {
  // The developer's own settings must not point a test at real data.
  const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith('RELIEF_'));
  const child = spawn(process.execPath, [program ?? packagePath('bin/reliefmap.js'), ...args], {
    cwd,
    env: { ...Object.fromEntries(inherited), ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const printed = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (printed.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (printed.stderr += text));

  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const ended = once(child, 'close').then((): CommandResult => {
    process.off('exit', killChild);
    return { exitCode: child.exitCode, ...printed };
  });
  return { child, printed, ended };
}

/** Runs one `reliefmap` command to its end. */
export function runCommand(args: string[], options: ProcessOptions = {}): Promise<CommandResult> {
  return spawnProgram(args, options).ended;
}

/**
 * Starts the real program, as in `startServerProcess(['serve', '--data', folder])`, on a free port
 * unless one is given, and resolves once it has printed its address.
 */
export async function startServerProcess(
  args: string[],
  options: ProcessOptions = {},
): Promise<ServerProcess> {
  const env = { RELIEF_PORT: '0', ...options.env };
  const { child, printed, ended } = spawnProgram(args, { ...options, env });
  const output = () => printed.stdout + printed.stderr;
  const end = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return ended;
  };

  const deadline = setTimeout(() => child.kill('SIGKILL'), START_DEADLINE_MS);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function lookForAddress() {
      const address = PRINTED_ADDRESS.exec(printed.stdout)?.[0];
      if (!address) return;
      child.stdout.off('data', lookForAddress);
      resolve(address);
    });
    ended.then(() => reject(new Error(`reliefmap did not start:\n${output()}`)), reject);
  }).finally(() => clearTimeout(deadline));

  return {
    url,
    pid: child.pid,
    output,
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL').then(() => undefined),
  };
}
