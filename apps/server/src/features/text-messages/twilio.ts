import { createHmac } from 'node:crypto';

import fastifyFormBody from '@fastify/formbody';
import { Refusal } from '@relief/domain/errors';
import escapeXml from 'escape-html';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { isSameSecret } from '../../auth/secrets';
import type { Services } from '../../services';
import { takeText } from './take-text';

export const TWILIO_PATH = '/api/text-messages/twilio';

const fieldsSchema = z.record(z.string(), z.union([z.string(), z.array(z.string())])).catch({});

const messageSchema = z.object({
  MessageSid: z.string().regex(/^\w{1,64}$/),
  From: z.string().max(64),
  Body: z.string().default(''),
});

/** Twilio signs the address with its port on some routes and without it on others. */
function signedUrls(request: FastifyRequest, publicUrl: string | undefined): string[] {
  const { protocol, hostname, port } = new URL(
    publicUrl ?? `${request.protocol}://${request.host}`,
  );
  const ports = ['', `:${port || (protocol === 'https:' ? 443 : 80)}`];
  return ports.map((suffix) => `${protocol}//${hostname}${suffix}${request.url}`);
}

/** The signature covers the address, then every field's name and value in the order of the names. */
function isSigned(request: FastifyRequest, authToken: string, publicUrl?: string): boolean {
  const fields = fieldsSchema.parse(request.body);
  const signedFields = Object.keys(fields)
    .sort()
    .flatMap((name) => [...new Set([fields[name] ?? []].flat())].sort().map((one) => name + one))
    .join('');
  const given = String(request.headers['x-twilio-signature']);
  return signedUrls(request, publicUrl).some((url) =>
    isSameSecret(
      given,
      createHmac('sha1', authToken)
        .update(url + signedFields)
        .digest('base64'),
    ),
  );
}

export async function serveTwilio(app: FastifyInstance, services: Services): Promise<void> {
  const { twilioAuthToken, publicUrl } = services.settings;
  if (!twilioAuthToken) return;
  await app.register(fastifyFormBody);
  app.post(TWILIO_PATH, async (request, reply) => {
    if (!isSigned(request, twilioAuthToken, publicUrl)) throw new Refusal('bad_signature');
    const { MessageSid, From, Body } = messageSchema.parse(request.body);
    // Twilio tries again only when it got no answer, so a repeat gets the same one.
    const taken = await takeText(services, { id: MessageSid, from: From, body: Body });
    const message = taken.reply ? `<Message>${escapeXml(taken.reply)}</Message>` : '';
    return reply
      .type('text/xml; charset=utf-8')
      .send(`<?xml version="1.0" encoding="UTF-8"?><Response>${message}</Response>`);
  });
}
