import { Refusal } from '@relief/domain/errors';
import { idParams } from '@relief/domain/fields';
import { createFormat, type Format } from '@relief/domain/messages/format';
import { formatLocale } from '@relief/domain/messages/languages';
import type { Translate } from '@relief/domain/messages/translator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { Actor } from '../../auth/actor';
import { languageFor, translatorFor } from '../../http/language';
import type { Services } from '../../services';
import { readEmergencyNumber } from '../config/index';
import { createFormProof } from './cookies';

export type Values = Record<string, string | undefined>;

/** Everything that a page needs to know about one request for it. */
export interface Visit {
  request: FastifyRequest;
  reply: FastifyReply;
  services: Services;
  user: Actor | null;
  t: Translate;
  format: Format;
  emergencyNumber: string | null;
  proof: string;
  query: Values;
  /** What a posted form held. */
  typed: Values;
  /** What is wrong with it, by field. */
  problems: Map<string, string>;
}

const valuesSchema = z.record(z.string(), z.string().optional().catch(undefined)).catch({});

/** Browsers send a line break as two characters, which would count double against a limit. */
function readTyped(body: unknown): Values {
  const fields = Object.entries(valuesSchema.parse(body));
  return Object.fromEntries(fields.map(([name, text]) => [name, text?.replaceAll('\r\n', '\n')]));
}

export async function startVisit(
  request: FastifyRequest,
  reply: FastifyReply,
  services: Services,
): Promise<Visit> {
  const t = translatorFor(request);
  return {
    request,
    reply,
    services,
    user: request.user,
    t,
    format: createFormat({ locale: formatLocale(languageFor(request).code), t }, services.clock()),
    // A form must come back with its text even while the database is away.
    emergencyNumber: await readEmergencyNumber(services.database.read).catch(() => null),
    proof: createFormProof(request, reply),
    query: valuesSchema.parse(request.query),
    typed: readTyped(request.body),
    problems: new Map(),
  };
}

export function requireUser({ user }: Visit): Actor {
  if (!user) throw new Refusal('unauthorized');
  return user;
}

export function pageNumber({ query }: Visit): number {
  return z.coerce.number().int().min(0).max(999).catch(0).parse(query.page);
}

export function pathId({ request }: Visit): string {
  const id = idParams.safeParse(request.params).data?.id;
  if (!id) throw new Refusal('not_found');
  return id;
}
