import { randomUUID } from 'node:crypto';

interface TestReply {
  status: number;
  headers: Headers;
  /** Parsed when the reply is JSON. Tests read whatever they expect to be there. */
  body: ReturnType<typeof JSON.parse>;
}

/** A valid body for `POST /api/requests`. */
export function requestBody(fields: object = {}) {
  return {
    id: randomUUID(),
    category: 'water',
    urgency: 'high',
    headcount: 4,
    description: 'No drinking water since Tuesday.',
    lat: 39.801234,
    lng: -89.654321,
    ...fields,
  };
}

/** A valid body for `POST /api/statuses`. */
export function statusBody(fields: object = {}) {
  return { id: randomUUID(), preset: 'safe', lat: 39.801234, lng: -89.654321, ...fields };
}

/** Calls the API over HTTP, as one user or as a viewer. */
export class TestCaller {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async call(method: string, path: string, body?: unknown): Promise<TestReply> {
    const headers = new Headers();
    if (this.token) headers.set('authorization', `Bearer ${this.token}`);
    if (body !== undefined) headers.set('content-type', 'application/json');
    const response = await fetch(this.url + path, { method, headers, body: JSON.stringify(body) });
    const isJson = response.headers.get('content-type')?.includes('json');
    const content = isJson ? await response.json() : await response.text();
    return { status: response.status, headers: response.headers, body: content };
  }

  get = (path: string) => this.call('GET', path);
  post = (path: string, body?: unknown) => this.call('POST', path, body);
  put = (path: string, body?: unknown) => this.call('PUT', path, body);
  patch = (path: string, body?: unknown) => this.call('PATCH', path, body);
  delete = (path: string, body?: unknown) => this.call('DELETE', path, body);

  /** For setting a scene: the reply's body, or an exception if the call was refused. */
  async must(method: string, path: string, body?: unknown): Promise<TestReply['body']> {
    const reply = await this.call(method, path, body);
    if (reply.status < 300) return reply.body;
    throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
  }

  askForHelp = (fields?: object) => this.must('POST', '/api/requests', requestBody(fields));
  postStatus = (fields?: object) => this.must('POST', '/api/statuses', statusBody(fields));
  goOnDuty = (fields?: object) =>
    this.must('PUT', '/api/me/responder', {
      status: 'available',
      lat: 39.811234,
      lng: -89.644321,
      ...fields,
    });
}
