import type { Command } from 'commander';

import { addCommand, option } from './options';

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
  '--sms-gateway-key <key>':
    'take text messages from SMS Gateway for Android, signed with this key',
  '--sms-gateway-send-url <url>': "reply to them through this address of the gateway's API",
  '--sms-gateway-login <user:password>': 'the credentials for that address',
  '--sms-language <code>': 'reply to text messages in en (default), es, fr or ar',
};

export function addServerOptions(command: Command): Command {
  for (const [flags, text] of Object.entries(SERVER_OPTIONS))
    command.addOption(option(flags, text));
  return command;
}

export function addServeCommand(program: Command): void {
  const command = addCommand(program, 'serve', 'run the API, the socket and the web app');
  addServerOptions(command).action(async (options) =>
    (await import('./actions/serve')).serve(options),
  );
}
