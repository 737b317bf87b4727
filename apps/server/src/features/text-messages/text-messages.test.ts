import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { DAY, MINUTE } from '@relief/domain/limits';
import twilio from 'twilio';
import { expect, onTestFinished, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';
import { suggestPlace } from './suggest-place';
import {
  gatewayEvent,
  postAsGateway,
  postAsTwilio,
  PROVIDER_SETTINGS,
  SENDER,
  twilioFields,
  twilioSignature,
} from './testing/providers';

const PLACEMENT = { category: 'water', urgency: 'high', headcount: 3, lat: 39.8, lng: -89.65 };

async function setUp(settings = {}) {
  const server = await testServer({ ...PROVIDER_SETTINGS, logLevel: 'silent', ...settings });
  const coordinator = await server.user('coordinator');
  const queue = async () => (await coordinator.must('GET', '/api/intake')).entries;
  return { server, coordinator, queue };
}

/** Stands in for the gateway's sending API. */
async function listenAsGateway(status) {
  const sent = [];
  const phone = createServer((request, response) => {
    void json(request).then((body) => {
      sent.push({ authorization: request.headers.authorization, ...body });
      response.writeHead(status).end('{}');
    });
  });
  await once(phone.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void phone.close());
  const smsGatewaySendUrl = `http://127.0.0.1:${phone.address().port}/message`;
  return { sent, settings: { smsGatewaySendUrl, smsGatewayLogin: 'sms:secret' } };
}

test('both webhooks are absent until they are configured', async () => {
  const server = await testServer();
  expect((await postAsTwilio(server, twilioFields('Help'))).status).toBe(404);
  expect(await postAsGateway(server, gatewayEvent({ message: 'Help' }))).toBe(404);
});

test('a text that Twilio delivers three times is queued once, and gets one same answer', async () => {
  const { server, queue } = await setUp();
  await (
    await server.user('admin')
  ).must('PUT', '/api/admin/emergency-number', { emergencyNumber: '911' });
  const fields = twilioFields('We are 3 people at 100 Main St, Springfield IL. Sin agua ñ & 水');
  const answers = await Promise.all([postAsTwilio(server, fields), postAsTwilio(server, fields)]);
  await server.restart();
  answers.push(await postAsTwilio(server, fields));

  const entries = await queue();
  expect(entries).toMatchObject([
    { phone: SENDER, texts: [{ body: fields.Body }], suggestion: { lat: 39.8, lng: -89.65 } },
  ]);
  const words = `Relief Map ref ${entries[0].reference}. Nobody may read this in time. Not monitored by emergency services; call 911. Reply with address and town.`;
  const twiml = new twilio.twiml.MessagingResponse();
  twiml.message(words);
  expect(answers).toEqual(Array(3).fill({ status: 200, text: twiml.toString() }));
});

test('unsigned, altered and misdirected Twilio calls are refused', async () => {
  const { server, queue } = await setUp();
  const fields = twilioFields('Help');
  for (const signature of [
    '',
    twilioSignature(server.url, { ...fields, Body: 'Other' }),
    twilioSignature('https://other.example', fields),
  ]) {
    expect((await postAsTwilio(server, fields, { signature })).status).toBe(403);
  }
  expect(await queue()).toEqual([]);
});

test('behind a proxy the public address is what is signed, with or without its port', async () => {
  const { server } = await setUp({ publicUrl: 'https://relief.example' });
  for (const origin of ['https://relief.example', 'https://relief.example:443']) {
    const [fields, query] = [twilioFields('Help'), '?line=a%20b'];
    const signature = twilioSignature(origin, fields, query);
    expect((await postAsTwilio(server, fields, { signature, query })).status).toBe(200);
  }
});

test("one number's texts stay together, keep the finest place, and get three replies", async () => {
  const { server, queue } = await setUp();
  const bodies = ['No water', '100 Main St, Springfield IL', 'Springfield', '', 'Hello\0?'];
  const replies = [];
  for (const body of bodies) replies.push((await postAsTwilio(server, twilioFields(body))).text);
  await postAsTwilio(server, twilioFields('Roof gone', '+12175550199'));

  const [first, second] = await queue();
  expect(first.texts).toHaveLength(5);
  expect(first.suggestion.precision).toBe('address');
  expect(second.reference).not.toBe(first.reference);
  expect(replies.map((text) => text.includes(first.reference))).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
  // One part, so that it arrives whole on a failing network.
  for (const text of replies) expect(text.replace(/<.*?>/g, '').length).toBeLessThanOrEqual(160);
});

test('the request carries the reference, and neither number nor words become public', async () => {
  const { server, coordinator, queue } = await setUp();
  const fields = twilioFields('Rosa needs insulin');
  await postAsTwilio(server, fields);
  const [entry] = await queue();
  expect((await (await server.user('responder')).get('/api/intake')).status).toBe(403);

  const { id, reference } = await coordinator.must(
    'POST',
    `/api/intake/${entry.id}/place`,
    PLACEMENT,
  );
  expect(reference).toBe(entry.reference);
  for (const path of [`/api/requests/${id}`, `/lite/requests/${id}`]) {
    const shown = JSON.stringify(await server.viewer.must('GET', path));
    expect(shown).toContain(reference);
    expect(shown).not.toMatch(/5550142|Rosa|insulin/);
  }
  expect(await coordinator.must('GET', `/api/requests/${id}/contact`)).toEqual({ phone: SENDER });

  await postAsTwilio(server, fields);
  expect(await queue()).toEqual([]);
  await postAsTwilio(server, twilioFields('Water is rising'));
  expect(await queue()).toMatchObject([{ liveRequest: { id, reference } }]);
});

test("the gateway's retry a day later adds nothing and is not answered twice", async () => {
  const { sent, settings } = await listenAsGateway(202);
  const { server, queue } = await setUp(settings);
  const event = gatewayEvent({ message: 'نحتاج ماء' });
  expect(await postAsGateway(server, event)).toBe(204);
  await server.advance(DAY);
  expect(await postAsGateway(server, event)).toBe(204);

  const entries = await queue();
  expect(entries).toMatchObject([
    { texts: [{ body: 'نحتاج ماء', at: '2025-03-01T08:46:11.000Z' }] },
  ]);
  expect(sent).toMatchObject([
    {
      authorization: `Basic ${btoa('sms:secret')}`,
      phoneNumbers: [SENDER],
      textMessage: { text: expect.stringContaining(entries[0].reference) },
    },
  ]);
});

test('two senders with one messageId are both queued, even when replies fail', async () => {
  const { server, queue } = await setUp((await listenAsGateway(500)).settings);
  for (const sender of ['+12175550111', '+12175550112']) {
    expect(await postAsGateway(server, gatewayEvent({ message: 'Help', sender }))).toBe(204);
  }
  expect(await queue()).toHaveLength(2);
});

test('unsigned, wrongly signed and stale gateway calls are refused; other events pass by', async () => {
  const { server, queue } = await setUp();
  const event = gatewayEvent({ message: 'Help' });
  for (const options of [{ key: '' }, { key: 'another' }, { at: server.now() - 6 * MINUTE }]) {
    expect(await postAsGateway(server, event, options)).toBe(403);
  }
  expect(await postAsGateway(server, '{')).toBe(400);
  expect(await postAsGateway(server, gatewayEvent({}, 'system:ping'))).toBe(204);
  expect(await postAsGateway(server, gatewayEvent({ message: 'Top up', sender: 'Carrier' }))).toBe(
    204,
  );
  expect(await queue()).toEqual([]);
});

test('a place is suggested from an address, a town, coordinates or a link, or not at all', async () => {
  const { geocoder } = (await testServer()).services;
  const suggest = async (text) => (await suggestPlace(geocoder, text))?.matchedAddress;
  expect(await suggest('2 kids, come to 100 Main St. Springfield IL please')).toMatch(/^100 MAIN/);
  expect(await suggest('Stuck on the roof in Asheville NC')).toMatch(/^Asheville/);
  expect(await suggest('we are at 35.5951, -82.5515 hurry')).toBe('35.59510, -82.55150');
  expect(await suggest('Here https://maps.example/?q=35.6,-82.5')).toBe('35.60000, -82.50000');
  for (const text of ['Please help we need water', 'Hope someone can come', 'HELP', '']) {
    expect(await suggest(text)).toBeUndefined();
  }
});

test.each([
  ['dismiss', {}, 204],
  ['place', { ...PLACEMENT, privateDetails: 'Said hello' }, 200],
])('a text that arrives just before "%s" is not erased unread', async (action, body, status) => {
  const { server, coordinator, queue } = await setUp();
  await postAsTwilio(server, twilioFields('Hello'));
  const [{ id }] = await queue();
  await postAsTwilio(server, twilioFields('Trapped on the roof'));

  const path = `/api/intake/${id}/${action}`;
  const early = await coordinator.post(path, { ...body, textsSeen: 1 });
  expect(early.body?.error?.code).toBe('unread_text');
  expect((await queue())[0].texts).toHaveLength(2);
  expect((await coordinator.post(path, { ...body, textsSeen: 2 })).status).toBe(status);
});

test('a reply is in the language that the server was given', async () => {
  const { server } = await setUp({ smsLanguage: 'es' });
  expect((await postAsTwilio(server, twilioFields('Ayuda'))).text).toContain('Responda con calle');
});
