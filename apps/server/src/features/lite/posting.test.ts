import { expect, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';
import { LiteBrowser } from './testing/lite-browser';

const NEED = {
  category: 'water',
  urgency: 'high',
  headcount: '٣',
  description: 'No drinking water since Tuesday.',
  address: '100 Main St, Springfield IL',
};

async function setUp() {
  const server = await testServer();
  const citizen = await server.user();
  const browser = await LiteBrowser.signedIn(citizen);
  const stored = async () => (await citizen.must('GET', '/api/me/requests')).requests;
  return { server, citizen, browser, stored, form: await browser.open('/lite/ask') };
}

test('a form that is sent three times makes one request', async () => {
  const { form, stored } = await setUp();
  const send = () => form.submit('Send request', { ...NEED, oxygen: 'oxygen' });
  const [first, second] = await Promise.all([send(), send()]);
  expect(first.markup + second.markup).toContain('Sent. Your request is on the public map.');
  expect((await send()).markup).toContain('nothing new was posted');
  expect(await stored()).toMatchObject([
    { headcount: 3, lat: 39.8, lng: -89.65, address: NEED.address, needs: ['oxygen'] },
  ]);
});

test('a town is used only once the person chooses it, and the typed address is kept', async () => {
  const { form, stored } = await setUp();
  const need = { ...NEED, address: 'behind the old mill, Asheville NC' };
  const asked = await form.submit('Send request', need);
  const [radio, match] = /name="match" value="([^"]+)"[^>]*>/.exec(asked.markup);
  expect(radio).not.toContain('checked');
  expect((await asked.submit('Send request', need)).markup).toContain('This is required.');
  await asked.submit('Send request', { ...need, match, address: 'the old mill, Boone NC' });
  const unknown = await asked.submit('Send request', { ...need, match, address: 'zzqx qqzx' });
  expect(unknown.markup).toContain('That place was not found');
  expect(await stored()).toEqual([]);

  await asked.submit('Send request', { ...need, match });
  expect(await stored()).toMatchObject([
    {
      address: need.address,
      lat: expect.closeTo(35.6, 0),
      privateDetails: expect.stringContaining('not exact'),
    },
  ]);
});

test('the emergency notice and a public phone number are raised before anything is posted', async () => {
  const { form, stored } = await setUp();
  const description = 'Trapped by water, ring 217 555 0142';
  const need = { ...NEED, urgency: 'life_threatening', description, address: '9.98, 76.28' };
  const asked = await form.submit('Send request', need);
  expect(asked.markup).toContain('Is a life in danger?');
  expect(await stored()).toEqual([]);

  await asked.submit('I understand, post it', { ...need, removePhone: 'removePhone' });
  expect(await stored()).toMatchObject([
    {
      lat: 9.98,
      lng: 76.28,
      description: 'Trapped by water, ring',
      privateDetails: '217 555 0142',
    },
  ]);
});

test('what was typed comes back, as text, after a mistake, a refusal and a lost session', async () => {
  const { form, citizen, browser } = await setUp();
  const need = { ...NEED, description: '</textarea><script>"Help" us</script>' };
  const failures = [await form.submit('Send request', { ...need, headcount: '0' })];
  expect(failures[0].markup).toContain('Enter 1 or more.');
  for (let count = 0; count < 10; count += 1) await citizen.askForHelp();
  failures.push(await form.submit('Send request', need));
  await (await browser.open('/lite')).submit('Sign out');
  const signedOut = await form.submit('Send request', need);
  failures.push(signedOut, await signedOut.submit('Send request', need));

  expect(failures.map(({ response }) => response.status)).toEqual([400, 409, 403, 401]);
  for (const { markup } of failures) {
    expect(markup).toContain('>&lt;/textarea&gt;&lt;script&gt;&quot;Help&quot; us');
    expect(markup).toContain(`value="${NEED.address}"`);
    expect(markup).toMatch(/value="water" checked/);
    expect(markup).not.toContain('<script');
  }
});

test('a status is posted once, and an injury leads on to a request', async () => {
  const { browser, citizen } = await setUp();
  const form = await browser.open('/lite/status');
  const status = { preset: 'injured', address: '39.81, -89.64', note: 'Cut my leg' };
  expect((await form.submit('Post status', status)).markup).toContain(
    'A status alone brings nobody',
  );
  await form.submit('Post status', status);
  const { statuses } = await citizen.must('GET', '/api/me/statuses');
  expect(statuses).toMatchObject([{ preset: 'injured', lat: 39.81, note: 'Cut my leg' }]);
});

test('a responder claims, writes and finishes; the owner follows, and repeats change nothing', async () => {
  const { server, citizen, browser } = await setUp();
  const { id } = await citizen.askForHelp();
  const path = `/lite/requests/${id}`;
  const sam = await LiteBrowser.signedIn(await server.user('responder', { name: 'Sam' }));
  const late = await (await LiteBrowser.signedIn(await server.user('responder'))).open(path);
  const waiting = await browser.open(path);
  await waiting.submit('Still needed');
  await waiting.submit('Still needed');

  const claimed = await (await sam.open(path)).submit('Claim');
  expect((await late.submit('Claim')).markup).toContain('already claimed');
  await claimed.submit('Mark en route');
  const onTheWay = await claimed.submit('Mark en route');
  expect((await browser.open(path)).markup).toContain('Sam is on the way');

  const thread = await sam.open(`${path}/messages`);
  await thread.submit('Send', { body: 'Ten minutes away' });
  await thread.submit('Send', { body: 'Ten minutes away' });
  expect((await browser.open(`${path}/messages`)).markup.match(/Ten minutes/g)).toHaveLength(1);

  await onTheWay.submit('Yes, it is fulfilled');
  await (await browser.open(path)).submit('Yes, help came');
  const { history } = await citizen.must('GET', `/api/requests/${id}`);
  expect(history.map(({ action }) => action).join(' ')).toBe(
    'created confirmed claimed en_route fulfilled helped',
  );
});

test('the owner cancels with a reason, and can repost', async () => {
  const { citizen, browser, stored } = await setUp();
  const page = await browser.open(`/lite/requests/${(await citizen.askForHelp()).id}`);
  const cancelled = await page.submit('Yes, cancel it', { reason: 'got_help_elsewhere' });
  await cancelled.submit('Repost');
  await cancelled.submit('Repost');
  expect(await stored()).toMatchObject([{ state: 'open' }, { cancelReason: 'got_help_elsewhere' }]);
});

test('every phone number in public text is raised and moved, not only the first', async () => {
  const { form, stored } = await setUp();
  const need = { ...NEED, description: 'No water, ring 217 555 0142 or else 217 555 0199' };
  const asked = await form.submit('Send request', need);
  await asked.submit('Send request', { ...need, removePhone: 'removePhone' });
  const [request] = await stored();
  expect(request.description).not.toMatch(/\d/);
  expect(request.privateDetails).toBe('217 555 0142\n217 555 0199');
});

test('nobody is reported safe without choosing to be', async () => {
  const { browser } = await setUp();
  const form = await browser.open('/lite/status');
  expect(form.markup).toContain('name="preset" value="safe"');
  expect(form.markup).not.toMatch(/name="preset"[^>]*checked/);
});

test('a request for someone else carries their name and number, and asks for a name', async () => {
  const { server, form, stored } = await setUp();
  const nameless = await form.submit('Send request', { ...NEED, theirPhone: '217 555 0100' });
  expect(nameless.markup).toMatch(/<details open>.*This is required/s);

  await nameless.submit('Send request', { ...NEED, theirName: 'Rosa', theirPhone: '217 555 0100' });
  const [{ id, onBehalfOf }] = await stored();
  const contact = await (await server.user('coordinator')).get(`/api/requests/${id}/contact`);
  expect([onBehalfOf, contact.body]).toEqual([{ name: 'Rosa' }, { phone: '217 555 0100' }]);
});

test('an edit keeps the pin and the number unless new ones are given, and warns when raised', async () => {
  const { server, citizen, browser, stored } = await setUp();
  const onBehalfOf = { name: 'Rosa', phone: '217 555 0100' };
  const { id, lat } = await citizen.askForHelp({
    address: 'The mill',
    needs: ['oxygen'],
    onBehalfOf,
  });
  const open = () => browser.open(`/lite/requests/${id}/edit`);
  const form = await open();
  expect(form.markup).toMatch(/value="Rosa".*No drinking water.*value="oxygen" checked/s);

  const edit = {
    ...NEED,
    urgency: 'life_threatening',
    address: '',
    theirName: 'Rosa M',
    theirPhone: '',
  };
  const warned = await form.submit('Save changes', edit);
  expect(await stored()).toMatchObject([{ urgency: 'high' }]);
  await warned.submit('Save changes', edit);
  expect(await stored()).toMatchObject([
    {
      urgency: 'life_threatening',
      lat,
      address: 'The mill',
      needs: [],
      onBehalfOf: { name: 'Rosa M' },
    },
  ]);
  const contact = await (await server.user('coordinator')).get(`/api/requests/${id}/contact`);
  expect(contact.body.phone).toBe(onBehalfOf.phone);

  await (await open()).submit('Save changes', { ...edit, address: '39.5, -89.5' });
  expect(await stored()).toMatchObject([{ lat: 39.5, lng: -89.5, address: null }]);
});

test('an edit form that is sent again is applied once, unless it was changed meanwhile', async () => {
  const { citizen, browser } = await setUp();
  const { id } = await citizen.askForHelp();
  const form = await browser.open(`/lite/requests/${id}/edit`);
  for (const headcount of ['7', '7', '8']) {
    await form.submit('Save changes', { ...NEED, address: '', headcount });
  }

  const { headcount, history } = await citizen.must('GET', `/api/requests/${id}`);
  expect(headcount).toBe(8);
  expect(history.map(({ action }) => action)).toEqual(['created', 'edited', 'edited']);
});

test('a message form that is sent again adds nothing, unless it holds other words', async () => {
  const { citizen, browser } = await setUp();
  const { id } = await citizen.askForHelp();
  const form = await browser.open(`/lite/requests/${id}/messages`);
  for (const body of ['Blue door', 'Blue door', 'Now upstairs'])
    await form.submit('Send', { body });

  const { messages } = await citizen.must('GET', `/api/requests/${id}/messages`);
  expect(messages.map(({ body }) => body)).toEqual(['Blue door', 'Now upstairs']);
});
