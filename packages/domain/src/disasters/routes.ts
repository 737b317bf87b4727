import * as z from 'zod';

import { idField, idParams, textField } from '../fields';
import { boxSchema } from '../geo/box';
import type { Route } from '../route';
import { DISASTER_KINDS, disasterSchema } from './disaster';

export const listDisastersRoute = {
  method: 'GET',
  path: '/api/events',
  summary: 'Events: active ones first, then newest first',
  access: 'public',
  reply: z.object({ events: z.array(disasterSchema) }),
} as const satisfies Route;

export const createDisasterRoute = {
  method: 'POST',
  path: '/api/events',
  summary: 'Start an event. New posts inside its box are tagged to it.',
  access: ['coordinator', 'admin'],
  body: z.object({
    id: idField,
    name: textField(120),
    kind: z.enum(DISASTER_KINDS),
    bbox: boxSchema,
  }),
  reply: disasterSchema,
} as const satisfies Route;
export type NewDisaster = z.output<typeof createDisasterRoute.body>;

export const closeDisasterRoute = {
  method: 'POST',
  path: '/api/events/:id/close',
  summary: 'Close an event. Its live requests stay on the map.',
  access: ['coordinator', 'admin'],
  params: idParams,
  reply: disasterSchema,
} as const satisfies Route;
