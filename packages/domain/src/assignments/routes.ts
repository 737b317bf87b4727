import * as z from 'zod';

import { personSchema } from '../accounts/user';
import { idField, idParams, timestamp } from '../fields';
import { requestSchema } from '../requests/request';
import type { Route } from '../route';

export const ASSIGNMENT_STATES = [
  'pending',
  'accepted',
  'declined',
  'expired',
  'withdrawn',
] as const;
export type AssignmentState = (typeof ASSIGNMENT_STATES)[number];

export const assignmentSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  responderId: z.string(),
  responder: personSchema,
  coordinatorId: z.string(),
  state: z.enum(ASSIGNMENT_STATES),
  createdAt: timestamp,
  expiresAt: timestamp,
  /** When it reached its present state. */
  at: timestamp,
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const assignRequestRoute = {
  method: 'POST',
  path: '/api/requests/:id/assignments',
  summary: 'Offer an open request to an available responder within 50 km',
  access: ['coordinator'],
  params: idParams,
  body: z.object({ id: idField, responderId: idField }),
  reply: assignmentSchema,
} as const satisfies Route;

export const listAssignmentsRoute = {
  method: 'GET',
  path: '/api/requests/:id/assignments',
  summary: "A request's assignments, newest first",
  access: ['coordinator'],
  params: idParams,
  reply: z.object({ assignments: z.array(assignmentSchema) }),
} as const satisfies Route;

export const listMyAssignmentsRoute = {
  method: 'GET',
  path: '/api/me/assignments',
  summary: "The assignments that wait for the caller's answer",
  access: 'signed_in',
  reply: z.object({ assignments: z.array(assignmentSchema.extend({ request: requestSchema })) }),
} as const satisfies Route;

function answerRoute(answer: string, summary: string, role: 'responder' | 'coordinator') {
  return {
    method: 'POST',
    path: `/api/assignments/:id/${answer}`,
    summary,
    access: [role],
    params: idParams,
    reply: assignmentSchema,
  } as const satisfies Route;
}

export const acceptAssignmentRoute = answerRoute('accept', 'Accept, and so claim', 'responder');
export const declineAssignmentRoute = answerRoute('decline', 'Decline', 'responder');
export const withdrawAssignmentRoute = answerRoute('withdraw', 'Take it back', 'coordinator');
