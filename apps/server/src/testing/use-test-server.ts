import { onTestFinished } from 'vitest';

import type { SettingsInput } from '../settings';
import { startTestServer, type TestServer } from './test-server';

/** A server for the running test, closed when it ends. */
export async function testServer(settings?: SettingsInput): Promise<TestServer> {
  const server = await startTestServer(settings);
  onTestFinished(() => server.close());
  return server;
}
