import { randomUUID } from 'node:crypto';

import { HOUSTON, requestBody } from './user-device';

export const NO_RATE_LIMITS = { env: { RELIEF_RATE_LIMITS: 'off' } };

/** Writes straight to a server process, and notes each write that it acknowledges. */
export class Writer {
  /** The state that each acknowledged record must have reached, by its path. */
  readonly acknowledged = new Map<string, 'stored' | 'cancelled'>();
  writes = 0;
  private token = '';

  constructor(private readonly url: () => string) {}

  async signUp(): Promise<this> {
    const body = { name: randomUUID(), password: 'high ground first', userType: 'citizen' };
    this.token = (await (await this.post('/api/accounts', body)).json()).token;
    return this;
  }

  post(path: string, body: object): Promise<Response> {
    const headers = new Headers({ 'content-type': 'application/json' });
    if (this.token) headers.set('authorization', `Bearer ${this.token}`);
    return fetch(this.url() + path, { method: 'POST', headers, body: JSON.stringify(body) });
  }

  /** A status, a request and its cancellation. Rejects when the server has gone. */
  async writeRound(): Promise<void> {
    const [statusId, id] = [randomUUID(), randomUUID()];
    const status = await this.post('/api/statuses', { id: statusId, preset: 'safe', ...HOUSTON });
    await this.note(status, `/api/statuses/${statusId}`, 'stored');
    const request = await this.post('/api/requests', { id, ...requestBody() });
    await this.note(request, `/api/requests/${id}`, 'stored');
    if (!request.ok) return;
    await this.note(
      await this.post(`/api/requests/${id}/cancel`, {}),
      `/api/requests/${id}`,
      'cancelled',
    );
  }

  /** The acknowledged writes that the server does not hold. */
  async findLost(): Promise<string[]> {
    const lost = [];
    for (const [path, expected] of this.acknowledged) {
      const response = await fetch(this.url() + path);
      const { state } = await response.json();
      if (!response.ok || (expected === 'cancelled' && state !== expected)) lost.push(path);
    }
    return lost;
  }

  private async note(response: Response, path: string, state: 'stored' | 'cancelled') {
    if (response.ok) {
      this.acknowledged.set(path, state);
      this.writes += 1;
    }
    await response.arrayBuffer();
  }
}
