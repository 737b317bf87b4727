import type { Socket } from '@relief/client/feed/socket-connection';
import type { Clock } from '@relief/client/time/clock';
import { WebSocket } from 'ws';

interface Call {
  method: string;
  path: string;
  body: string | undefined;
  token: string | undefined;
}

/** What happens to one call. A `Response` answers in the server's place. */
export type Fate =
  | 'pass'
  | 'drop_request'
  | 'drop_reply'
  | 'hang'
  | Response
  /** The request reaches the server this much later, even if its sender has given up. */
  | { delay: number }
  /** The request passes, and a copy reaches the server this much later. */
  | { duplicateAfter: number };

export function loginPage(status: number): Response {
  const page = '<!doctype html><title>Guest Wi-Fi</title><form>Accept the terms</form>';
  return new Response(page, { status, headers: { 'content-type': 'text/html' } });
}

export function errorReply(status: number, code: string, headers = {}): Response {
  return Response.json({ error: { code, message: code } }, { status, headers });
}

/** The network between one device and a real server on loopback. */
export class TestLink {
  decide: (call: Call) => Fate = () => 'pass';
  /** `silent` sockets look open and carry nothing. */
  sockets: 'working' | 'refused' | 'silent' = 'working';
  /** Stands for the far end of the link. */
  forward: (url: string, init: RequestInit) => Promise<Response> = fetch;
  readonly calls: Call[] = [];
  readonly openSockets = new Set<WebSocket>();
  socketsOpened = 0;
  /** Calls that are at the server now. */
  private readonly inFlight = new Set<Promise<unknown>>();

  constructor(
    private readonly serverUrl: string,
    private readonly clock: Clock,
  ) {}

  cut(): void {
    this.decide = () => 'drop_request';
    this.sockets = 'refused';
    this.breakSockets();
  }

  heal(): void {
    this.decide = () => 'pass';
    this.sockets = 'working';
  }

  breakSockets(): void {
    for (const socket of this.openSockets) socket.terminate();
  }

  async fetch(url: string, init: RequestInit): Promise<Response> {
    const { pathname, search } = new URL(url);
    const token = new Headers(init.headers).get('authorization')?.replace('Bearer ', '');
    const call = { method: init.method, path: pathname + search, body: init.body, token } as Call;
    this.calls.push(call);
    const send = () => this.reachServer(call.path, init);
    const sendAfter = (delay: number) =>
      new Promise<void>((resolve) => this.clock.schedule(resolve, delay)).then(send);

    const fate = this.decide(call);
    if (fate instanceof Response) return fate;
    if (fate === 'hang') return new Promise(() => undefined);
    if (fate === 'drop_reply') await send();
    if (fate === 'drop_reply' || fate === 'drop_request') throw new TypeError('fetch failed');
    if (fate === 'pass') return send();
    if ('delay' in fate) return sendAfter(fate.delay);
    sendAfter(fate.duplicateAfter).catch(() => undefined);
    return send();
  }

  openSocket(url: string): Socket {
    this.socketsOpened += 1;
    if (this.sockets === 'refused') throw new Error('No route to the server');
    const socket = new WebSocket(this.serverUrl.replace('http', 'ws') + new URL(url).pathname);
    this.openSockets.add(socket);
    socket.on('close', () => this.openSockets.delete(socket));
    return {
      send: (text) => this.sockets === 'silent' || socket.send(text),
      close: () => socket.terminate(),
      addEventListener: (type, listener) =>
        socket.addEventListener(type, (event) => this.sockets === 'silent' || listener(event)),
    };
  }

  /** Resolves to whether any call was at the server. */
  async whenIdle(): Promise<boolean> {
    return (await Promise.allSettled(this.inFlight)).length > 0;
  }

  private reachServer(path: string, init: RequestInit): Promise<Response> {
    const exchange = this.forward(this.serverUrl + path, { ...init, signal: null })
      .then(async (response) => new Response((await response.text()) || null, response))
      .finally(() => this.inFlight.delete(exchange));
    this.inFlight.add(exchange);
    return exchange;
  }
}
