import * as z from 'zod';

import { idParams } from '../fields';
import { latitude, longitude } from '../geo/point';
import { CAPS } from '../limits';
import type { Route } from '../route';
import { EQUIPMENT, RESPONDER_STATUSES, responderSchema } from './responder';

export const setResponderRoute = {
  method: 'PUT',
  path: '/api/me/responder',
  summary: 'Set own status and position. Offline takes no position: the last one on duty stays.',
  access: ['responder'],
  body: z
    .object({
      status: z.enum(RESPONDER_STATUSES),
      lat: latitude.optional(),
      lng: longitude.optional(),
      equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length).optional(),
      seats: z.int().min(0).max(CAPS.headcount).optional(),
    })
    .check(({ value, issues }) => {
      for (const field of ['lat', 'lng'] as const) {
        if (value.status === 'offline' || value[field] !== undefined) continue;
        issues.push({ code: 'custom', path: [field], message: 'invalid.required', input: value });
      }
    }),
  reply: responderSchema,
} as const satisfies Route;
export type ResponderUpdate = z.output<typeof setResponderRoute.body>;

export const getResponderRoute = {
  method: 'GET',
  path: '/api/responders/:id',
  summary: 'A responder, as the caller may see them',
  access: 'public',
  params: idParams,
  reply: responderSchema,
} as const satisfies Route;

export const verifyResponderRoute = {
  method: 'PUT',
  path: '/api/responders/:id/verified',
  summary: 'Verify a responder, or take that back',
  access: ['coordinator', 'admin'],
  params: idParams,
  body: z.object({ verified: z.boolean() }),
  reply: responderSchema,
} as const satisfies Route;

export const moveResponderRoute = {
  method: 'PUT',
  path: '/api/me/responder/position',
  summary: 'Report own position. It never changes the status, and off duty it is ignored.',
  access: ['responder'],
  body: z.object({ lat: latitude, lng: longitude }),
  reply: responderSchema,
} as const satisfies Route;
