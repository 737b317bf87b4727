import * as z from 'zod';

import { idField, textField, timestamp } from '../fields';
import { TEXT_LENGTHS } from '../limits';
import { pageQuery } from '../paging';
import type { Route } from '../route';

export const FEEDBACK_KINDS = ['idea', 'contact'] as const;

export const sendFeedbackRoute = {
  method: 'POST',
  path: '/api/feedback',
  summary: 'Send an idea or a message to the people who run this server',
  access: 'public',
  body: z.object({
    id: idField,
    kind: z.enum(FEEDBACK_KINDS),
    body: textField(TEXT_LENGTHS.feedback),
  }),
  reply: z.object({ id: z.string() }),
} as const satisfies Route;

export const listFeedbackRoute = {
  method: 'GET',
  path: '/api/admin/feedback',
  summary: 'The feedback inbox, newest first',
  access: ['admin'],
  query: pageQuery,
  reply: z.object({
    feedback: z.array(
      z.object({
        id: z.string(),
        kind: z.enum(FEEDBACK_KINDS),
        body: z.string(),
        sender: z.object({ name: z.string() }).nullable(),
        createdAt: timestamp,
      }),
    ),
    more: z.boolean(),
  }),
} as const satisfies Route;
