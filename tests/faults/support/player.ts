import type { LiveMap } from '@relief/client/map/live-map';
import type { Kind } from '@relief/client/outbox/kinds';
import { claimRequestRoute } from '@relief/domain/requests/routes';
import { PRESETS } from '@relief/domain/statuses/status';
import type { TestServer } from '@relief/server/testing/test-server';

import type { Dice } from './random';
import { HOUSTON, requestBody, UserDevice } from './user-device';

/** Something that the app called "saved". Each has a text of its own, to find it by. */
interface Saved {
  id: string;
  kind: Kind;
  text: string;
  requestId: string | undefined;
}

/** A user who does something plausible at each turn, and notes what the app promised. */
export class Player extends UserDevice {
  readonly saved: Saved[] = [];
  /** Every claim that the server granted, also those that have ended. */
  readonly claims: { requestId: string; claimId: string }[] = [];
  map!: LiveMap;

  constructor(
    server: TestServer,
    readonly dice: Dice,
  ) {
    super(server, dice.split().random);
  }

  get ownRequestIds(): string[] {
    return this.saved.filter(({ kind }) => kind === 'request').map(({ id }) => id);
  }

  get isBusy(): boolean {
    return !this.token || this.client.outbox.items.some((item) => !this.isStuck(item.id));
  }

  /** Refused with a reason, or waiting for a request that was. */
  isStuck(id: string): boolean {
    const { items } = this.client.outbox;
    const item = items.find((other) => other.id === id);
    const isRefused = (itemId?: string) =>
      items.some((other) => other.id === itemId && other.refusal);
    return item !== undefined && (isRefused(id) || isRefused(item.requestId));
  }

  override async restart(): Promise<void> {
    await super.restart();
    this.map = this.openMap();
  }

  async signInAgain(): Promise<void> {
    if (this.token) return;
    const { decide } = this.link;
    this.link.decide = (call) => (call.path === '/api/sessions' ? 'pass' : decide(call));
    await this.signIn();
    this.link.decide = decide;
  }

  async act(players: Player[]): Promise<void> {
    if (!this.token && this.dice.random() < 0.5) return this.signInAgain();
    if (this.client.session.state.user.userType === 'responder') return this.respond(players);
    const kinds = { request: 6, status: 3, message: 4, edit: 3, confirm: 2, cancel: 1 };
    const kind = this.dice.weigh(kinds);
    const text = `${this.name}, item ${this.saved.length}`;
    const requestId = this.dice.pick(this.ownRequestIds.slice(-3));
    if (kind === 'status') {
      return this.queue(kind, text, undefined, {
        preset: this.dice.pick(PRESETS),
        note: text,
        ...HOUSTON,
      });
    }
    if (kind === 'request' || !requestId)
      return this.queue('request', text, undefined, requestBody(text));
    const bodies = {
      message: { body: text },
      edit: { privateDetails: text },
      confirm: {},
      cancel: {},
    };
    return this.queue(kind, text, requestId, bodies[kind]);
  }

  private async respond(players: Player[]): Promise<void> {
    const kind = this.dice.weigh({ claim: 5, en_route: 2, message: 2, fulfil: 1, release: 1 });
    const text = `${this.name}, item ${this.saved.length}`;
    const held = this.claims.at(-1);
    if (kind !== 'claim' && held) {
      const body = kind === 'message' ? { body: text } : { claimId: held.claimId };
      return this.queue(kind, text, held.requestId, body);
    }
    const id = this.dice.pick(players.flatMap(({ ownRequestIds }) => ownRequestIds.slice(-2)));
    if (!id) return;
    // Both responders go for it at once. Nobody waits: the answer may take many turns, or not come.
    for (const rival of players.filter(({ ownRequestIds }) => ownRequestIds.length === 0)) {
      rival.client.api
        .call(claimRequestRoute, { params: { id }, body: { operationId: rival.device.newId() } })
        .then(({ claimId }) => claimId && rival.claims.push({ requestId: id, claimId }))
        .catch(() => undefined);
    }
  }

  private async queue(kind: Kind, text: string, requestId: string | undefined, body: object) {
    const params = requestId ? { id: requestId } : undefined;
    const { id } = await this.client.outbox.queue(kind, { params, body });
    this.saved.push({ id, kind, text, requestId });
  }
}
