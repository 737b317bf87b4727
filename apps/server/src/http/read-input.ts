import { Refusal } from '@relief/domain/errors';
import type { Route } from '@relief/domain/route';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';

/** A field that holds `nothing`, and has no use for it, is read as if it had been left out. */
function parseLeniently(schema: z.ZodType, input: unknown, nothing: '' | null): unknown {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const refused = new Set(result.error.issues.map(({ path }) => path[0]));
  const fields = Object.entries(input as object);
  const given = fields.filter(([name, value]) => value !== nothing || !refused.has(name));
  if (given.length === fields.length) throw result.error;
  return schema.parse(Object.fromEntries(given));
}

/** Programs write "none" as `?bbox=` or as `null`. In an edit, `null` asks to blank the field. */
export function readInput({ method, params, query, body }: Route, request: FastifyRequest) {
  const sent = request.body ?? {};
  const path = params?.safeParse(request.params);
  if (path?.error) throw new Refusal('not_found');
  return {
    params: path?.data,
    query: query && parseLeniently(query, request.query, ''),
    body: body && (method === 'PATCH' ? body.parse(sent) : parseLeniently(body, sent, null)),
  };
}
