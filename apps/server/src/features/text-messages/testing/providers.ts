import { createHmac, randomBytes } from 'node:crypto';

import twilio from 'twilio';

import type { TestServer } from '../../../testing/test-server';
import { SMS_GATEWAY_PATH } from '../sms-gateway';
import { TWILIO_PATH } from '../twilio';

export const PROVIDER_SETTINGS = {
  twilioAuthToken: '0123456789abcdef0123456789abcdef',
  smsGatewayKey: 'k3Yf8sQw',
};
export const SENDER = '+12175550142';

export function twilioFields(Body: string, From = SENDER): Record<string, string> {
  const MessageSid = `SM${randomBytes(16).toString('hex')}`;
  return { To: '+12175550100', From, Body, MessageSid, NumMedia: '0', FromCity: '' };
}

/** By Twilio's own SDK. */
export function twilioSignature(origin: string, fields: object, query = ''): string {
  const url = origin + TWILIO_PATH + query;
  return twilio.getExpectedTwilioSignature(PROVIDER_SETTINGS.twilioAuthToken, url, fields);
}

export async function postAsTwilio(
  server: TestServer,
  fields: Record<string, string>,
  { signature = twilioSignature(server.url, fields), query = '' } = {},
) {
  const response = await fetch(server.url + TWILIO_PATH + query, {
    method: 'POST',
    headers: signature ? { 'x-twilio-signature': signature } : {},
    body: new URLSearchParams(fields),
  });
  return { status: response.status, text: await response.text() };
}

/** As the gateway's documentation describes it. Its spacing would not survive being parsed. */
export function gatewayEvent(payload: object, event = 'sms:received'): string {
  const usual = {
    messageId: 'a1b2',
    phoneNumber: SENDER,
    receivedAt: '2025-03-01T15:46:11.000+07:00',
  };
  const id = randomBytes(12).toString('base64url');
  return JSON.stringify(
    { deviceId: 'phone', event, id, payload: { ...usual, ...payload } },
    null,
    1,
  );
}

export async function postAsGateway(
  server: TestServer,
  body: string,
  { key = PROVIDER_SETTINGS.smsGatewayKey, at = server.now() } = {},
): Promise<number> {
  const timestamp = String(Math.floor(at / 1000));
  const signature = createHmac('sha256', key)
    .update(body + timestamp)
    .digest('hex');
  const signed = key && { 'x-timestamp': timestamp, 'x-signature': signature };
  const response = await fetch(server.url + SMS_GATEWAY_PATH, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...signed },
    body,
  });
  await response.text();
  return response.status;
}
