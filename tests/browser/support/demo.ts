import type { Role } from '@relief/domain/accounts/roles';
import { buildDemoServer } from '@relief/server/demo/demo';
import { TestCaller } from '@relief/server/testing/test-caller';
import type { TestServer } from '@relief/server/testing/test-server';
import type { TestUser } from '@relief/server/testing/test-users';

export const PANAMA_CITY = { lat: 30.185, lng: -85.645 };

const LONG_WORD = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';

/** Puts the demo, standing still, in the place of a test's empty server. The caller closes it. */
export async function startDemo(server: TestServer) {
  await server.stop();
  const { app } = await buildDemoServer(server.settings, { isPaused: true });
  await app.listen({ host: '127.0.0.1', port: Number(new URL(server.url).port) });
  return app;
}

export async function demoUser(server: TestServer, role: Role): Promise<TestUser> {
  const { token, user } = await server.viewer.must('POST', '/api/demo/sessions', { role });
  const account = { id: user.id, name: user.name, token, user };
  return Object.assign(new TestCaller(server.url, token), account);
}

/** One record of each kind, and a request of the longest words that a layout has to hold. */
export async function recordIds(server: TestServer): Promise<Record<string, string>> {
  const citizen = await demoUser(server, 'citizen');
  const aid = await demoUser(server, 'aid');
  const { requests } = await citizen.must('GET', '/api/me/requests');
  const { statuses } = await citizen.must('GET', '/api/me/statuses');
  const { places } = await aid.must('GET', '/api/places?mine=true&kind=shelter');
  const longRequest = await citizen.askForHelp({
    ...PANAMA_CITY,
    category: 'animal_rescue',
    urgency: 'life_threatening',
    headcount: 500,
    description: `Stuck at ${LONG_WORD}`,
    privateDetails: LONG_WORD,
    address: LONG_WORD,
  });
  const { alerts } = await citizen.must('GET', '/api/alerts');
  const { secret } = await citizen.must('PUT', '/api/me/family/link');
  return {
    alert: alerts[0].id,
    secret,
    request: requests[0].id,
    longRequest: longRequest.id,
    status: statuses[0].id,
    place: places[0].id,
    responder: (await demoUser(server, 'responder')).id,
  };
}
