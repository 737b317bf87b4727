import type { AddressInfo } from 'node:net';

import type { Command } from 'commander';
import type { FastifyInstance } from 'fastify';

import { errorCodeOf } from '../db/engine';
import { createSetupCode } from '../features/admin/index';
import { findAddresses } from '../operations/addresses';
import { stopOnSignals } from '../operations/shutdown';
import { welcomeText } from '../operations/welcome';
import { buildServer, type Server } from '../server';
import type { Settings } from '../settings';
import { addCommand, option, readSettings } from './options';

const SERVER_OPTIONS = {
  '--port <port>': 'port to listen on (default: 8080)',
  '--host <host>': 'address to listen on; 0.0.0.0 lets other devices in (default: 127.0.0.1)',
  '--public-url <url>': 'the address that people use, for the printed links and QR code',
  '--tls-cert <file>': 'serve HTTPS with this PEM certificate chain',
  '--tls-key <file>': 'the private key of the certificate',
  '--trust-proxy <addresses>':
    'believe X-Forwarded-* from these addresses or ranges, or "loopback"',
  '--rate-limits <on|off>': 'off lifts rate and socket limits, for benchmarks',
  '--overload-ms <ms>': 'shed map reads while calls wait this long; 0 never sheds (default: 200)',
  '--metrics-token <token>': 'serve /metrics to callers with this bearer token',
  '--log-level <level>': 'silent, error, warn, info (default) or debug',
  '--web-folder <dir>': 'serve another build of the web app',
  '--posthog-key <key>': 'send screen views and counts to PostHog',
  '--posthog-host <url>': 'address of PostHog',
  '--twilio-auth-token <token>': 'take text messages from Twilio, signed with this token',
  '--sms-gateway-key <key>': 'take text messages from SMS Gateway for Android, signed with this key',
  '--sms-gateway-send-url <url>': "reply to them through this address of the gateway's API",
  '--sms-gateway-login <user:password>': 'the credentials for that address',
};

export function addServerOptions(command: Command): Command {
  for (const [flags, text] of Object.entries(SERVER_OPTIONS))
    command.addOption(option(flags, text));
  return command;
}

function explainListenFailure(cause: unknown, { host, port }: Settings): Error {
  const explanations: Record<string, string> = {
    EADDRINUSE: `port ${port} is already in use; choose another with --port`,
    EACCES: `this user may not open port ${port}; choose one above 1023 with --port`,
  };
  const explanation = explanations[errorCodeOf(cause)];
  return explanation ? new Error(explanation) : new Error(`--host: cannot use ${host}`, { cause });
}

/** Fastify would log a line for each address, in the midst of the welcome text. */
async function listenQuietly(app: FastifyInstance, { host, port, logLevel }: Settings) {
  app.log.level = 'silent';
  await app.listen({ host, port }).finally(() => (app.log.level = logLevel));
}

/** Listens until SIGTERM or SIGINT, prints how to reach the server, and returns its address. */
export async function listen({ app }: Server, settings: Settings): Promise<string> {
  try {
    await app.ready();
    await listenQuietly(app, settings).catch((cause) => {
      throw explainListenFailure(cause, settings);
    });
  } catch (error) {
    await app.close();
    throw error;
  }
  stopOnSignals(app);

  const protocol = settings.tlsCert ? 'https' : 'http';
  const addresses = findAddresses(protocol, app.server.address() as AddressInfo);
  if (settings.publicUrl) addresses.shared = [settings.publicUrl];
  console.log(welcomeText(addresses, process.stdout.isTTY));
  return settings.publicUrl ?? addresses.own;
}

export function addServeCommand(program: Command): void {
  const command = addCommand(program, 'serve', 'run the API, the socket and the web app');
  addServerOptions(command).action(async (options) => {
    const settings = readSettings(options);
    const server = await buildServer(settings);
    const setupCode = await server.services.database.write(createSetupCode);
    const address = await listen(server, settings);
    if (setupCode) console.log(`\nBecome its first administrator: ${address}/setup#${setupCode}`);
  });
}
