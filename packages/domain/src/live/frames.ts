import * as z from 'zod';

import { boxParameter, boxSchema } from '../geo/box';
import { changeSchema } from './change';

export const SOCKET_PATH = '/api/live';

export const channelField = z.string().max(80).toLowerCase();
export const cursorField = z.string().max(80);

export const clientFrameSchema = z.discriminatedUnion('op', [
  z.object({ op: z.literal('auth'), token: z.string() }),
  z.object({
    op: z.literal('subscribe'),
    channel: channelField,
    bbox: z.union([boxSchema, boxParameter]).nullish(),
    cursor: cursorField.nullish(),
  }),
  z.object({ op: z.literal('unsubscribe'), channel: channelField }),
  z.object({ op: z.literal('ping') }),
]);
export type ClientFrame = z.output<typeof clientFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('op', [
  z.object({ op: z.literal('subscribed'), channel: z.string(), cursor: z.string() }),
  z.object({ op: z.literal('error'), code: z.string(), channel: z.string().optional() }),
  z.object({ op: z.literal('pong') }),
  z.object({
    op: z.literal('changes'),
    channel: z.string(),
    cursor: z.string(),
    changes: z.array(changeSchema),
  }),
  z.object({ op: z.literal('reset'), channel: z.string().optional() }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
