import { afterAll, beforeAll, expect, test } from 'vitest';

import { leaks } from '../../testing/permissions/leaks';
import type { PermissionRow } from '../../testing/permissions/row';
import { EVERYONE, setScene, SIGNED_IN, type Scene } from '../../testing/permissions/scene';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { SCREENS } from './index';
import { LiteBrowser } from './testing/lite-browser';
import { validForm } from './testing/valid-form';

const everyone = { allowed: EVERYONE };
const signedIn = { allowed: SIGNED_IN };

/** `:id` is the scene's claimed request, and the post to its own page asks for the phone number. */
const ROWS: Record<string, Pick<PermissionRow, 'allowed' | 'reveals'>> = {
  'GET /lite': everyone,
  'GET /lite/alerts': everyone,
  'GET /lite/alerts/:id': { allowed: [] },
  'GET /lite/sign-up': { allowed: ['viewer'] },
  'GET /lite/sign-in': { allowed: ['viewer'] },
  'GET /lite/ask': signedIn,
  'POST /lite/ask': signedIn,
  'GET /lite/status': signedIn,
  'POST /lite/status': signedIn,
  'GET /lite/mine': signedIn,
  'GET /lite/requests/:id': everyone,
  'POST /lite/requests/:id': { allowed: ['active'], reveals: { phone: ['active'] } },
  'GET /lite/requests/:id/edit': { allowed: ['owner'] },
  'POST /lite/requests/:id/edit': { allowed: ['owner'] },
  'GET /lite/requests/:id/messages': { allowed: ['owner', 'active'] },
  // Writing makes a coordinator a member of the thread.
  'POST /lite/requests/:id/messages': {
    allowed: ['owner', 'active', 'coordinator'],
    reveals: { message: ['coordinator'] },
  },
};

/** They hold nobody's data. Signing in and out is in `safety.test.ts`. */
const LEFT_OUT = /^POST \/lite\/sign-|\/\*?$/;

let server: TestServer;
let unspoiled: Scene | undefined;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('every page and form has a row', () => {
  const names = SCREENS.flatMap(({ path, show, submit }) => [
    ...(show ? [`GET ${path}`] : []),
    ...(submit ? [`POST ${path}`] : []),
  ]);
  expect(Object.keys(ROWS).sort()).toEqual(names.filter((name) => !LEFT_OUT.test(name)).sort());
});

test.each(Object.entries(ROWS))('%s', async (name, row) => {
  const [method, template] = name.split(' ');
  const scene = (unspoiled ??= await setScene(server));
  if (method === 'POST') unspoiled = undefined;
  await server.settle();
  const path = `${template.replace(':id', scene.claimed.id)}?near=39.8,-89.65`;
  const [seen, expected] = [{}, {}];
  for (const caller of EVERYONE) {
    const browser = LiteBrowser.of(scene[caller]);
    const form = { ...validForm(), step: 'contact' };
    const page = await (method === 'GET' ? browser.open(path) : browser.post(path, form));
    const isLetIn = page.response.ok && (method === 'POST' || page.path === path);
    seen[caller] = [isLetIn, leaks(page.markup, caller, row.reveals)];
    expected[caller] = [row.allowed.includes(caller), []];
  }
  expect(seen).toEqual(expected);
});
