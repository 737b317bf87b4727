import type * as z from 'zod';

import type { Role } from './accounts/roles';

/**
 * Who may call a route at all. Rules that depend on the record ("its owner") are checked by the
 * command. On a `public` route a token is optional, and widens what the reply holds.
 */
export type Access = 'public' | 'signed_in' | readonly Role[];

/** One HTTP call. The server registers it, the client calls it and OpenAPI describes it. */
export interface Route {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each field of `params`. */
  readonly path: string;
  readonly summary: string;
  readonly access: Access;
  /** It gives out a token, so one that is sent along is not looked at. */
  readonly startsSession?: true;
  readonly params?: z.ZodType;
  readonly query?: z.ZodType;
  readonly body?: z.ZodType;
  /** Absent where the reply is 204, or is not JSON. */
  readonly reply?: z.ZodType;
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };

/** What a handler receives, after validation. */
export type ParsedRouteInput<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };

export type RouteReply<R extends Route> = R['reply'] extends z.ZodType
  ? z.output<R['reply']>
  : void;
