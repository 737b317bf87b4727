import { errorReply } from '@relief/domain/errors';
import { SOCKET_PATH } from '@relief/domain/live/frames';
import type { Route } from '@relief/domain/route';
import * as z from 'zod';

import type { Router } from './router';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema: _dialect, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return rest;
}

function jsonContent(schema: z.ZodType, io: 'input' | 'output') {
  return { 'application/json': { schema: jsonSchema(schema, io) } };
}

function parameters(schema: z.ZodType | undefined, place: 'path' | 'query') {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function successes(route: Route, creates: boolean) {
  if (!route.reply) {
    return route.method === 'GET'
      ? { 200: { description: 'The file' } }
      : { 204: { description: 'Done' } };
  }
  const content = jsonContent(route.reply, 'output');
  if (!creates) return { 200: { description: 'Success', content } };
  return {
    200: { description: 'A repeat: the record as it now stands', content },
    201: { description: 'Created', content },
  };
}

function operation(route: Route, creates: boolean) {
  const { access, body } = route;
  return {
    summary: route.summary,
    description: typeof access === 'string' ? undefined : `For: ${access.join(', ')}.`,
    security: access === 'public' ? [{}, { token: [] }] : [{ token: [] }],
    parameters: [...parameters(route.params, 'path'), ...parameters(route.query, 'query')],
    requestBody: body && {
      required: !body.safeParse({}).success,
      content: jsonContent(body, 'input'),
    },
    responses: { ...successes(route, creates), default: { $ref: '#/components/responses/error' } },
  };
}

function plainGet(summary: string, status: number, description: string) {
  return { get: { summary, security: [], responses: { [status]: { description } } } };
}

/** Served beside the router, since they are not JSON calls on behalf of a user. */
const OTHER_PATHS = {
  '/health': plainGet('Whether this server can reach its database', 200, 'Ready'),
  '/lite': plainGet('The pages that need no JavaScript', 200, 'HTML'),
  [SOCKET_PATH]: plainGet('The live feed, as a WebSocket of JSON frames', 101, 'Upgraded'),
};

/** OpenAPI 3.1 for every route that the router serves, from their zod schemas. */
export function describeApi(router: Router) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const route of router.routes) {
    const path = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    path[route.method.toLowerCase()] = operation(route, router.creates.has(route));
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Relief Map', version: '1' },
    paths: { ...paths, ...OTHER_PATHS },
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { error: { description: 'Refused', content: jsonContent(errorReply, 'output') } },
    },
  };
}
