import {
  cancelRequestRoute,
  checkInRequestRoute,
  confirmRequestRoute,
  createRequestRoute,
  editRequestRoute,
  enRouteRequestRoute,
  fulfilRequestRoute,
  releaseRequestRoute,
} from '@relief/domain/requests/routes';
import { postStatusRoute } from '@relief/domain/statuses/routes';
import { sendMessageRoute } from '@relief/domain/threads/routes';
import type * as z from 'zod';

/** Posts make a record, and the server knows a repeat by its `id`. */
const POST_ROUTES = {
  status: postStatusRoute,
  request: createRequestRoute,
  message: sendMessageRoute,
};

/** Steps change a request, and the server knows a repeat by its `operationId`. */
const STEP_ROUTES = {
  edit: editRequestRoute,
  en_route: enRouteRequestRoute,
  fulfil: fulfilRequestRoute,
  check_in: checkInRequestRoute,
  confirm: confirmRequestRoute,
  release: releaseRequestRoute,
  cancel: cancelRequestRoute,
};

/** All that can wait for a connection. The keys are stored on devices: never rename one. */
export const QUEUED_ROUTES = { ...POST_ROUTES, ...STEP_ROUTES };

export type Kind = keyof typeof QUEUED_ROUTES;
export type PostKind = keyof typeof POST_ROUTES;
export type StepKind = keyof typeof STEP_ROUTES;

export const KINDS = Object.keys(QUEUED_ROUTES) as Kind[];

export function isPostKind(kind: Kind): kind is PostKind {
  return kind in POST_ROUTES;
}

type RouteOf<K extends Kind> = (typeof QUEUED_ROUTES)[K];
type ParamsOf<K extends Kind> = K extends 'status' | 'request'
  ? unknown
  : { params: { id: string } };

/** What a screen passes. The outbox adds the ids and the time. */
export type QueueBody<K extends Kind> = Omit<z.input<RouteOf<K>['body']>, 'id'> & { id?: string };
export type QueueInput<K extends Kind> = ParamsOf<K> & { body: QueueBody<K> };

export type QueuedInput<K extends Kind> = ParamsOf<K> & { body: z.output<RouteOf<K>['body']> };
