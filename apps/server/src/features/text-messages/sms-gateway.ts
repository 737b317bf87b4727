import { createHmac } from 'node:crypto';

import { Refusal } from '@relief/domain/errors';
import { timeField } from '@relief/domain/fields';
import { HOUR, MINUTE, SECOND } from '@relief/domain/limits';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { isSameSecret } from '../../auth/secrets';
import type { Services } from '../../services';
import { takeText } from './take-text';

export const SMS_GATEWAY_PATH = '/api/text-messages/sms-gateway';

/** The phone signs each attempt afresh, so a retry after a day offline still passes. */
const CLOCK_TOLERANCE = 5 * MINUTE;
/** Well within the 30 s that the phone waits for this server. */
const REPLY_TIMEOUT = 10 * SECOND;
const REPLY_LIFETIME = 6 * HOUR;

const eventSchema = z.object({ event: z.string(), payload: z.unknown() });

const receivedSchema = z.object({
  message: z.string(),
  /** Older releases of the app give only `phoneNumber`. */
  sender: z.string().nullish(),
  phoneNumber: z.string().nullish(),
  receivedAt: z.string(),
});

const sign = (key: string, text: string) => createHmac('sha256', key).update(text).digest('hex');

function readEvent(body: string) {
  try {
    return eventSchema.parse(JSON.parse(body));
  } catch {
    throw new Refusal('invalid');
  }
}

/** The text is safe by now, so a reply that fails is only logged. */
async function sendReply({ settings, log }: Services, to: string, text: string): Promise<void> {
  const { smsGatewaySendUrl, smsGatewayLogin = '' } = settings;
  if (!smsGatewaySendUrl) return;
  try {
    const response = await fetch(smsGatewaySendUrl, {
      method: 'POST',
      headers: {
        authorization: `Basic ${Buffer.from(smsGatewayLogin).toString('base64')}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({
        textMessage: { text },
        phoneNumbers: [to],
        ttl: REPLY_LIFETIME / SECOND,
      }),
      redirect: 'error',
      signal: AbortSignal.timeout(REPLY_TIMEOUT),
    });
    await response.body?.cancel();
    if (!response.ok) log.warn({ status: response.status }, 'the SMS gateway refused a reply');
  } catch (error) {
    log.warn({ err: error }, 'the SMS gateway could not be reached for a reply');
  }
}

export function serveSmsGateway(app: FastifyInstance, services: Services): void {
  const key = services.settings.smsGatewayKey;
  if (!key) return;
  // The signature covers the body exactly as it was sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );

  app.post<{ Body?: string }>(SMS_GATEWAY_PATH, async ({ body = '', headers, log }, reply) => {
    const timestamp = String(headers['x-timestamp']);
    const signature = String(headers['x-signature']).toLowerCase();
    if (!isSameSecret(signature, sign(key, body + timestamp))) throw new Refusal('bad_signature');
    if (!(Math.abs(services.clock() - Number(timestamp) * SECOND) <= CLOCK_TOLERANCE)) {
      log.warn("a text was refused: the gateway phone's clock and this server's are too far apart");
      throw new Refusal('bad_signature');
    }

    // Anything but a 2xx makes the phone try again, so other events are acknowledged too.
    const { event, payload } = readEvent(body);
    if (event === 'sms:received') {
      const { message, sender, phoneNumber, receivedAt } = receivedSchema.parse(payload);
      const from = sender ?? phoneNumber ?? '';
      const taken = await takeText(services, {
        // Its makers warn that `messageId` is not unique. The key keeps the number out of reach.
        id: sign(key, JSON.stringify([from, receivedAt, message])),
        from,
        body: message,
        sentAt: timeField.safeParse(receivedAt).data,
      });
      if (taken.reply && !taken.isRepeat) await sendReply(services, from, taken.reply);
    }
    return reply.code(204).send();
  });
}
