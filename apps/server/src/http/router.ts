import { Refusal } from '@relief/domain/errors';
import type { ParsedRouteInput, Route, RouteReply } from '@relief/domain/route';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';

import { requireAccess } from '../auth/access';
import type { Actor } from '../auth/actor';
import type { Authenticate } from '../auth/tokens';
import type { Created } from '../db/transaction';
import { readInput } from './read-input';

declare module 'fastify' {
  interface FastifyContextConfig {
    route?: Route;
  }
  interface FastifyRequest {
    /** Set on declared routes, before the body is read. */
    user: Actor | null;
  }
}

export type Call<R extends Route> = ParsedRouteInput<R> & {
  user: R['access'] extends 'public' ? Actor | null : Actor;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Returns the route's reply, or `reply` after sending something else through it. */
type Handler<R extends Route> = (
  call: Call<R>,
) => RouteReply<R> | FastifyReply | Promise<RouteReply<R> | FastifyReply>;

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Serves the domain's route declarations: checks the caller, then the input, then calls on. */
export class Router {
  readonly routes: Route[] = [];
  /** The routes that answer 201 the first time. */
  readonly creates = new Set<Route>();

  constructor(
    readonly app: FastifyInstance,
    private readonly authenticate: Authenticate,
  ) {
    app.decorateRequest('user', null);
  }

  handle<R extends Route>(
    route: R,
    handler: Handler<R>,
    options: RouteShorthandOptions = {},
  ): void {
    this.routes.push(route);
    this.app.route({
      ...options,
      method: route.method,
      url: route.path,
      config: { ...options.config, route },
      onRequest: async (request) => {
        request.user = route.startsSession ? null : await this.identify(request);
        requireAccess(route.access, request.user);
      },
      handler: async (request, reply) => {
        const result = await handler({
          ...readInput(route, request),
          user: request.user,
          request,
          reply,
        } as unknown as Call<R>);
        // Awaiting `reply` gives undefined once it has been sent.
        return result === undefined && !reply.sent ? reply.code(204).send() : result;
      },
    });
  }

  /** For a record with a client's id: 201 the first time, 200 for a repeat. */
  create<R extends Route>(
    route: R,
    handler: (call: Call<R>) => Promise<Created<RouteReply<R>>>,
  ): void {
    this.creates.add(route);
    this.handle(route, async (call) => {
      const { record, created } = await handler(call);
      call.reply.code(created ? 201 : 200);
      return record;
    });
  }

  /** A token that is no longer good is refused on public routes too, so the app learns of it. */
  private async identify(request: FastifyRequest): Promise<Actor | null> {
    if (!request.headers.authorization) return null;
    const token = bearerToken(request);
    const user = token ? await this.authenticate(token) : null;
    if (!user) throw new Refusal('unauthorized');
    return user;
  }
}
