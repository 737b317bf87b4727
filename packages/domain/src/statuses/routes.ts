import * as z from 'zod';

import { addressField, idField, idParams, optionalTextField, timeField } from '../fields';
import { pointFields } from '../geo/point';
import { TEXT_LENGTHS } from '../limits';
import { pageQuery } from '../paging';
import type { Route } from '../route';
import { PRESETS, statusSchema } from './status';

export const postStatusRoute = {
  method: 'POST',
  path: '/api/statuses',
  summary: "Post a status. The one written last is the user's current one.",
  access: 'signed_in',
  body: z.object({
    id: idField,
    preset: z.enum(PRESETS),
    note: optionalTextField(TEXT_LENGTHS.statusNote),
    ...pointFields,
    address: addressField,
    eventId: idField.nullish(),
    placeId: idField.nullish(),
    writtenAt: timeField.nullish(),
  }),
  reply: statusSchema,
} as const satisfies Route;
export type NewStatus = z.output<typeof postStatusRoute.body>;

export const getStatusRoute = {
  method: 'GET',
  path: '/api/statuses/:id',
  summary: 'A status, as the caller may see it',
  access: 'public',
  params: idParams,
  reply: statusSchema,
} as const satisfies Route;

export const listMyStatusesRoute = {
  method: 'GET',
  path: '/api/me/statuses',
  summary: "The caller's statuses, latest written first",
  access: 'signed_in',
  query: pageQuery,
  reply: z.object({ statuses: z.array(statusSchema), more: z.boolean() }),
} as const satisfies Route;
