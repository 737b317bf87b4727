import { expect, test } from 'vitest';

import { RATE_LIMITS } from '../../operations/rate-limits';
import { TEST_PASSWORD } from '../../testing/test-users';
import { testServer } from '../../testing/use-test-server';
import { LiteBrowser } from './testing/lite-browser';

const SECRETS = {
  address: '12 Hidden Lane',
  point: '39.80123',
  details: 'Key under the mat',
  message: 'Come round the back',
  phone: '555 0142',
};

test('each person sees on the pages only what the rules give them', async () => {
  const server = await testServer();
  const owner = await server.user('citizen', { phone: '217 555 0142' });
  const { id } = await owner.askForHelp({
    address: SECRETS.address,
    privateDetails: SECRETS.details,
  });
  await owner.must('POST', `/api/requests/${id}/messages`, { id, body: SECRETS.message });
  const [former, active] = [await server.user('responder'), await server.user('responder')];
  await former.must('POST', `/api/requests/${id}/claim`);
  await former.must('POST', `/api/requests/${id}/release`);
  await server.settle();
  const list = await (await LiteBrowser.signedIn(owner)).open('/lite?near=39.8,-89.65');
  expect(list.markup).toContain('No drinking water');
  expect(Object.values(SECRETS).filter((secret) => list.markup.includes(secret))).toEqual([]);
  await active.must('POST', `/api/requests/${id}/claim`);

  async function seenBy(user) {
    const browser = user ? await LiteBrowser.signedIn(user) : new LiteBrowser(server.url);
    const path = `/lite/requests/${id}`;
    const pages = [];
    for (const one of [path, `${path}/messages`, '/lite/mine']) pages.push(await browser.open(one));
    const [, proof] = /name="proof" value="([^"]+)"/.exec(pages[2].markup);
    pages.push(await browser.open(path, { proof, step: 'contact' }));
    for (const { response } of pages)
      expect(response.headers.get('cache-control')).toBe('no-store');
    const markup = pages.map((page) => page.markup).join('');
    return Object.keys(SECRETS).filter((name) => markup.includes(SECRETS[name]));
  }
  const place = ['address', 'point', 'details'];
  expect(await seenBy(null)).toEqual([]);
  expect(await seenBy(await server.user())).toEqual([]);
  expect(await seenBy(former)).toEqual([]);
  expect(await seenBy(await server.user('coordinator', { approved: false }))).toEqual([]);
  expect(await seenBy(await server.user('coordinator'))).toEqual(place);
  expect(await seenBy(owner)).toEqual([...place, 'message']);
  expect(await seenBy(active)).toEqual([...place, 'message', 'phone']);
});

test("a post that lacks this browser's proof does nothing, signed in or out", async () => {
  const server = await testServer();
  const owner = await server.user();
  const { id } = await owner.askForHelp();
  const [browser, guest] = [await LiteBrowser.signedIn(owner), new LiteBrowser(server.url)];
  const foreign = await new LiteBrowser(server.url).open('/lite/sign-in');
  for (const proof of ['', /name="proof" value="([^"]+)"/.exec(foreign.markup)[1]]) {
    const cancel = await browser.open(`/lite/requests/${id}`, {
      proof,
      step: 'cancel',
      operationId: id,
    });
    const signIn = await guest.open('/lite/sign-in', {
      proof,
      name: owner.name,
      password: TEST_PASSWORD,
    });
    expect([cancel.response.status, signIn.response.status]).toEqual([403, 403]);
  }
  expect((await owner.must('GET', `/api/requests/${id}`)).state).toBe('open');
  expect(guest.cookies.has('relief_session')).toBe(false);
});

test('the session cookie works on plain HTTP, for these pages alone, until sign-out', async () => {
  const server = await testServer();
  const browser = new LiteBrowser(server.url);
  const form = await browser.open('/lite/sign-up?next=//elsewhere.example');
  const account = { name: 'Ana', password: TEST_PASSWORD, userType: 'citizen', shared: 'shared' };
  const home = await form.submit('Create account', account);
  expect(home.path).toBe('/lite');
  expect(browser.cookieHeaders.at(-1)).toMatch(
    /^relief_session=[\w-]+; Path=\/lite; HttpOnly; SameSite=Lax$/,
  );
  expect((await browser.open('/api/me')).response.status).toBe(401);

  const token = browser.cookies.get('relief_session');
  await home.submit('Sign out');
  expect(await server.services.authenticate(token)).toBeNull();
});

test('wrong passwords are limited as in the API, and are never sent back', async () => {
  const server = await testServer({ rateLimits: 'on' });
  const { name } = await server.user();
  const form = await new LiteBrowser(server.url).open('/lite/sign-in');
  const { max } = RATE_LIMITS.wrongPasswordsByName;
  for (let guess = 1; guess < max; guess += 1) {
    await server.viewer.post('/api/sessions', { name, password: 'not this one' });
  }
  const wrong = await form.submit('Sign in', { name, password: 'not this one' });
  const limited = await form.submit('Sign in', { name, password: 'not this one' });
  expect([wrong.response.status, limited.response.status]).toEqual([401, 429]);
  expect(limited.markup).toContain(`value="${name}"`);
  expect(wrong.markup + limited.markup).not.toContain('not this one');
});

test('an unknown page or request is answered with a page', async () => {
  const browser = new LiteBrowser((await testServer()).url);
  for (const path of [
    '/lite/nothing',
    '/lite/requests/7',
    `/lite/requests/${crypto.randomUUID()}`,
  ]) {
    const { response, markup } = await browser.open(path);
    expect(response.status).toBe(404);
    expect(markup).toContain('Go to the first page');
  }
  expect((await browser.open('/lite?near=%00&page=x')).markup).toContain('was not found');
});
