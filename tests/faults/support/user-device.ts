import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { routeUrl, type WireInput } from '@relief/client/api/route-url';
import { Client } from '@relief/client/client';
import { LiveMap } from '@relief/client/map/live-map';
import { ManualClock } from '@relief/client/testing/manual-clock';
import { createTestDevice } from '@relief/client/testing/test-device';
import type { UserType } from '@relief/domain/accounts/roles';
import { signInRoute, signOutRoute, signUpRoute } from '@relief/domain/accounts/routes';
import type { Route } from '@relief/domain/route';
import type { TestServer } from '@relief/server/testing/test-server';

import { TestLink } from './link';

const ADDRESS = 'http://relief.test';
const PASSWORD = 'high ground first';

export const HOUSTON = { lat: 29.76, lng: -95.37 };
export const MAP_VIEW = { box: [-96, 29, -95, 30.5], zoom: 9, filter: {} } as const;

export function requestBody(description = 'Drinking water for four people') {
  return { category: 'water', urgency: 'high', headcount: 4, description, ...HOUSTON } as const;
}

/** One person's device: the real client on storage that outlives it, behind its own link. */
export class UserDevice {
  readonly clock: ManualClock;
  readonly link: TestLink;
  readonly device: ReturnType<typeof createTestDevice>;
  /** The network's own time, which goes on when the app is closed. */
  private readonly networkClock = new ManualClock();
  private readonly running = new Set<{ stop(): void }>();
  client!: Client;
  name = '';

  constructor(
    private readonly server: Pick<TestServer, 'url' | 'now'>,
    random = Math.random,
  ) {
    this.clock = new ManualClock(() => server.now());
    this.link = new TestLink(server.url, this.networkClock);
    this.device = createTestDevice(this.link, { clock: this.clock, random });
  }

  /** Opens the app, or another tab of it. Once killed, it never hears another reply. */
  async openTab(): Promise<Client & { kill(): void }> {
    let isAlive = true;
    const untilKilled = <Value>(value: Value) =>
      isAlive ? Promise.resolve(value) : new Promise<never>(() => undefined);
    const client = new Client(ADDRESS, {
      ...this.device,
      fetch: (url, init) => untilKilled(0).then(() => this.link.fetch(url, init).then(untilKilled)),
    });
    const kill = () => {
      isAlive = false;
      client.stop();
    };
    this.running.add({ stop: kill });
    await client.start();
    return Object.assign(client, { kill });
  }

  /** Kills the app without warning and opens it again. */
  async restart(): Promise<void> {
    this.close();
    this.client = await this.openTab();
  }

  close(): void {
    for (const part of this.running) part.stop();
    this.running.clear();
  }

  async signUp(userType: UserType = 'citizen'): Promise<void> {
    this.name = `Person ${randomUUID()}`;
    await this.enter(signUpRoute, { userType, phone: '+1 713 555 0100' });
  }

  async signIn(name = this.name): Promise<void> {
    this.name = name;
    await this.enter(signInRoute, {});
  }

  get token(): string | undefined {
    const { state } = this.client.session;
    return state.status === 'signed_in' ? state.token : undefined;
  }

  /** Asks the server as this user, past the link and its faults. */
  async read(route: Route, input: WireInput = {}) {
    const headers = this.token ? { authorization: `Bearer ${this.token}` } : {};
    const response = await fetch(this.server.url + routeUrl(route, input), { headers });
    if (!response.ok) throw new Error(`${route.path}: ${await response.text()}`);
    return response.json();
  }

  /** Ends the token on the server, without the device knowing. */
  async expireToken(): Promise<void> {
    const headers = { authorization: `Bearer ${this.token}` };
    await fetch(this.server.url + signOutRoute.path, { method: signOutRoute.method, headers });
  }

  openMap(view = MAP_VIEW): LiveMap {
    const map = new LiveMap(this.client, view);
    this.running.add(map);
    map.start();
    return map;
  }

  /** Lets the device's timers run, then waits for the calls that they started. */
  async pass(duration: number): Promise<void> {
    await this.settle();
    this.networkClock.pass(duration);
    this.clock.pass(duration);
    await this.settle();
  }

  /** Waits until no call is at the server, and the client has dealt with every reply. */
  async settle(): Promise<void> {
    for (let quietTurns = 0; quietTurns < 3; quietTurns++) {
      await setImmediate();
      if (await this.link.whenIdle()) quietTurns = 0;
    }
  }

  private async enter(route: Route, extra: object): Promise<void> {
    const body = { name: this.name, password: PASSWORD, ...extra };
    const signedIn = await this.client.api.send(route, { body }, { token: null });
    await this.client.session.dispatch({ type: 'signed_in', ...signedIn, sharedDevice: false });
  }
}
