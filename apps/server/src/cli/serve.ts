import type { Command } from 'commander';

import { createSetupCode } from '../features/admin/index';
import { buildServer, type Server } from '../server';
import type { Settings } from '../settings';
import { addCommand, option, readSettings } from './options';

export function addServerOptions(command: Command): Command {
  return command
    .addOption(option('--port <port>', 'port to listen on (default: 8080)'))
    .addOption(option('--host <host>', 'address to listen on (default: 127.0.0.1)'))
    .addOption(option('--rate-limits <on|off>', 'off lifts rate and socket limits, for benchmarks'))
    .addOption(option('--log-level <level>', 'silent, error, warn, info (default) or debug'))
    .addOption(option('--posthog-key <key>', 'send screen views and counts to PostHog'))
    .addOption(option('--posthog-host <url>', 'address of PostHog'));
}

/** Listens until SIGTERM or SIGINT. Returns the address. */
export async function listen({ app }: Server, { host, port }: Settings): Promise<string> {
  try {
    const address = await app.listen({ host, port });
    for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void app.close());
    return address;
  } catch (error) {
    await app.close();
    throw error;
  }
}

export function addServeCommand(program: Command): void {
  const command = addCommand(program, 'serve', 'run the API, the socket and the web app');
  addServerOptions(command).action(async (options) => {
    const settings = readSettings(options);
    const server = await buildServer(settings);
    const setupCode = await server.services.database.write(createSetupCode);
    const address = await listen(server, settings);
    const lines = [`Relief Map is running at ${address}`];
    if (setupCode) lines.push(`Become its first administrator: ${address}/setup#${setupCode}`);
    console.log(lines.join('\n'));
  });
}
