import { getMeRoute, signOutRoute } from '@relief/domain/accounts/routes';
import { getConfigRoute } from '@relief/domain/config/routes';
import { SOCKET_PATH } from '@relief/domain/live/frames';

import { Api, type ApiOptions } from './api/api';
import { Feed } from './feed/feed';
import type { Socket } from './feed/socket-connection';
import { Link } from './link';
import { Courier } from './outbox/courier';
import { Outbox } from './outbox/outbox';
import type { SenderOptions } from './outbox/sender';
import { shareSignOuts } from './session/other-tabs';
import { Session, type TokenStore } from './session/session';
import { accountIdOf, tokenOf, type SessionState } from './session/session-state';
import { OfflineCache } from './storage/offline-cache';
import type { Store, StoreName } from './storage/store';
import type { Cancel, Clock } from './time/clock';
import { ServerClock } from './time/server-clock';

const SKEW_KEY = 'clock-skew';

/** All that the client needs of a device. */
export interface Device {
  fetch: ApiOptions['fetch'];
  openSocket: (url: string) => Socket;
  stores: Record<StoreName, Store>;
  tokenStore: TokenStore;
  clock: Clock;
  random: () => number;
  newId: () => string;
  language: () => string;
}

/** One device's dealings with one server. It runs once, from `start` to `stop`. */
export class Client {
  readonly clock: Clock;
  readonly random: () => number;
  readonly serverClock: ServerClock;
  readonly session: Session;
  readonly link: Link;
  readonly api: Api;
  readonly cache: OfflineCache;
  readonly outbox: Outbox;
  readonly feed: Feed;
  private readonly cleanUps: Cancel[] = [];
  private isStopped = false;
  private listensWhileHidden = false;

  constructor(
    readonly server: string,
    readonly device: Device,
    onSent: SenderOptions['onSent'] = () => undefined,
  ) {
    const { clock, random, stores } = device;
    const serverClock = new ServerClock(clock);
    const session = new Session(server, device.tokenStore);
    const token = () => tokenOf(session.state);
    const api = new Api({
      ...device,
      server,
      serverClock,
      token,
      onTokenRefused: (refused) => void session.dispatch({ type: 'token_refused', token: refused }),
      onContact: (isReachable) => this.link.report(isReachable),
    });
    this.clock = clock;
    this.random = random;
    this.serverClock = serverClock;
    this.session = session;
    this.api = api;
    this.link = new Link(clock, random, () => this.probe());
    this.cache = new OfflineCache(stores.cache);
    this.outbox = new Outbox(stores.outbox, {
      ...device,
      server,
      courier: new Courier(api, serverClock, stores.preferences),
      session,
      serverClock,
      onSent,
    });
    this.feed = new Feed({
      ...device,
      api,
      token,
      openSocket: () => device.openSocket(server.replace(/^http/, 'ws') + SOCKET_PATH),
      mayPoll: () => this.link.state.isVisible,
      waitForTurn: () => this.outbox.sender.whenIdle(),
      onContact: () => this.link.report(true),
      onDoubt: () => void this.refreshUser(),
    });
  }

  /** Resolves once what is stored has been read. It does not wait for the network. */
  async start(): Promise<void> {
    const { stores } = this.device;
    const [skew] = await Promise.all([
      stores.preferences.read(SKEW_KEY).catch(() => undefined),
      this.session.load(),
      this.outbox.shelf.read().catch(() => undefined),
    ]);
    if (this.isStopped) return;
    this.serverClock.restore(Number(skew) || 0);
    this.cleanUps.push(
      this.serverClock.skew.subscribe((measured) => {
        stores.preferences.write(SKEW_KEY, String(measured)).catch(() => undefined);
      }),
      this.serverClock.watch(() => {
        if (this.link.state.isOnline && this.link.state.isVisible) this.probe();
      }),
      shareSignOuts(this.session, stores.preferences, this.device.newId),
      stores.outbox.watch(() => void this.adoptOtherTabsItems()),
      this.session.store.subscribe((state, before) => this.followSession(state, before)),
      this.link.store.subscribe((state, before) => {
        if (!this.isListening) this.feed.pause();
        if (state.isOnline || state.isVisible !== before.isVisible) this.wake();
      }),
    );
    this.wake();
  }

  /** Keeps the socket open behind other apps and tabs, for notifications. It still does not poll. */
  listenWhileHidden(isWanted: boolean): void {
    this.listensWhileHidden = isWanted;
    if (!this.isListening) this.feed.pause();
    else if (!this.link.state.isVisible) this.wake();
  }

  stop(): void {
    this.isStopped = true;
    for (const cleanUp of this.cleanUps) cleanUp();
    this.outbox.sender.stop();
    this.feed.pause();
    this.link.stop();
  }

  /** The device says that its network came or went. Either way, the server's answer decides. */
  noteNetworkChange(isConnected: boolean): void {
    if (!isConnected) this.link.report(false);
    this.probe();
    this.wake();
  }

  /** Picks up an approval or a suspension, and finds out whether the token is still good. */
  async refreshUser(): Promise<void> {
    if (this.session.state.status !== 'signed_in') return;
    const user = await this.api.call(getMeRoute).catch(() => undefined);
    if (user) await this.session.dispatch({ type: 'user_changed', user });
  }

  /** Works with no network. Waiting items stay, unseen, until the same account returns. */
  async signOut(): Promise<void> {
    if (tokenOf(this.session.state)) this.api.call(signOutRoute).catch(() => undefined);
    await this.session.dispatch({ type: 'signed_out' });
  }

  /** After the account was deleted on the server. */
  async forgetAccount(): Promise<void> {
    const accountId = accountIdOf(this.session.state);
    await this.session.dispatch({ type: 'signed_out' });
    if (accountId) await this.outbox.discardAll(accountId);
  }

  private wake(): void {
    this.outbox.sender.wake();
    if (this.isListening && !this.isStopped) this.feed.resume();
  }

  private get isListening(): boolean {
    return this.link.state.isVisible || this.listensWhileHidden;
  }

  private probe(): void {
    this.api.call(getConfigRoute, {}, { token: null }).catch(() => undefined);
  }

  /** The tab that wrote an item may close before it is sent. */
  private async adoptOtherTabsItems(): Promise<void> {
    await this.outbox.shelf.read().catch(() => undefined);
    this.outbox.sender.wakeLater();
  }

  private followSession(state: SessionState, before: SessionState): void {
    const earlierAccount = accountIdOf(before);
    const hasLeft = earlierAccount !== null && earlierAccount !== accountIdOf(state);
    // A refused token may mean a suspension or a deletion, which ends every claim unannounced.
    if (hasLeft || state.status === 'expired') void this.cache.clear();
    if (hasLeft) this.device.stores.drafts.clear().catch(() => undefined);
    if (tokenOf(state) === tokenOf(before)) return;
    this.outbox.sender.wake();
    this.feed.restart();
  }
}
