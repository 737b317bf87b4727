import { SECOND } from '@relief/domain/limits';
import type { Route, RouteInput, RouteReply } from '@relief/domain/route';

import type { Clock } from '../time/clock';
import type { ServerClock } from '../time/server-clock';
import { CallError, toCallError } from './call-error';
import { readError, readReply, readServerTime } from './read-reply';
import { routeUrl, type WireInput } from './route-url';

/** Long enough for 100 kB at 50 kbit/s. */
const DEADLINE = 20 * SECOND;

export interface ApiOptions {
  /** With no trailing slash. */
  server: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  clock: Clock;
  serverClock: ServerClock;
  token: () => string | undefined;
  language: () => string;
  onTokenRefused: (token: string) => void;
  /** Hears after every call whether it was our server that answered. */
  onContact: (isReachable: boolean) => void;
}

export interface CallOptions {
  /** In milliseconds, until the whole reply is read. */
  deadline?: number;
  signal?: AbortSignal;
  /** In place of the present session's. Null sends none. */
  token?: string | null;
  /** Sent as the body, unchanged. */
  file?: { content: NonNullable<RequestInit['body']>; type: string };
}

/** The input may be left out where the route takes none. */
type CallArguments<R extends Route> = keyof RouteInput<R> extends never
  ? [input?: RouteInput<R>, options?: CallOptions]
  : [input: RouteInput<R>, options?: CallOptions];

/** Calls the domain's routes. Every failure is a `CallError`. */
export class Api {
  constructor(private readonly options: ApiOptions) {}

  call<R extends Route>(route: R, ...[input, options]: CallArguments<R>): Promise<RouteReply<R>> {
    return this.send(route, (input ?? {}) as WireInput, options) as Promise<RouteReply<R>>;
  }

  /** `call` for stored input, whose type is no longer known. */
  send(route: Route, input: WireInput, options: CallOptions = {}): Promise<unknown> {
    return this.exchange(route, input, options, async (response) =>
      readReply(route, response, await response.text()),
    );
  }

  /** For a reply that is a file. The deadline ends when its headers arrive. */
  download<R extends Route>(route: R, ...[input, options]: CallArguments<R>): Promise<Response> {
    return this.exchange(route, (input ?? {}) as WireInput, options ?? {}, async (response) => {
      const isPage = response.headers.get('content-type')?.startsWith('text/html');
      if (!response.ok || isPage) throw readError(response, await response.text());
      return response;
    });
  }

  private async exchange<Reply>(
    route: Route,
    input: WireInput,
    options: CallOptions,
    read: (response: Response) => Promise<Reply>,
  ): Promise<Reply> {
    const { clock, serverClock, onContact, onTokenRefused } = this.options;
    const token = options.token === undefined ? this.options.token() : options.token;
    const sentAt = clock.now();
    try {
      const { reply, headers } = await this.withDeadline(options, async (signal) => {
        const url = this.options.server + routeUrl(route, input);
        const init = { ...this.encode(input, options, token), method: route.method, signal };
        const response = await this.options.fetch(url, init);
        return { reply: await read(response), headers: response.headers };
      });
      const serverTime = readServerTime(headers);
      if (serverTime) serverClock.observe(serverTime, sentAt);
      onContact(true);
      return reply;
    } catch (thrown) {
      const error = toCallError(thrown);
      if (!options.signal?.aborted) onContact(error.kind !== 'unreachable');
      if (error.kind === 'unauthorized' && token) onTokenRefused(token);
      throw error;
    }
  }

  private encode({ body }: WireInput, { file }: CallOptions, token: string | null | undefined) {
    const headers: Record<string, string> = { 'accept-language': this.options.language() };
    if (token) headers.authorization = `Bearer ${token}`;
    if (!file && body === undefined) return { headers };
    headers['content-type'] = file?.type ?? 'application/json';
    return { headers, body: file?.content ?? JSON.stringify(body) };
  }

  /** Rejects by itself, since a stuck connection does not always react to being aborted. */
  private withDeadline<Result>(
    { deadline = DEADLINE, signal }: CallOptions,
    task: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const cancelDeadline = this.options.clock.schedule(abort, deadline);
    signal?.addEventListener('abort', abort);
    return new Promise<Result>((resolve, reject) => {
      const fail = (cause: unknown) =>
        reject(
          cause instanceof CallError ? cause : new CallError('unreachable', undefined, { cause }),
        );
      controller.signal.addEventListener('abort', fail);
      if (signal?.aborted) abort();
      task(controller.signal).then(resolve, fail);
    }).finally(() => {
      cancelDeadline();
      signal?.removeEventListener('abort', abort);
    });
  }
}
