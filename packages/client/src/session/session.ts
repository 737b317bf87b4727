import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { parseJson } from '../storage/json';
import {
  reduceSession,
  sessionStateSchema,
  tokenOf,
  VIEWER,
  type SessionAction,
  type SessionState,
} from './session-state';

/** The keychain on a phone. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string, options: { sharedDevice: boolean }): Promise<void>;
  clear(): Promise<void>;
}

const storedSession = z.object({ server: z.string(), state: sessionStateSchema });

/** Who is signed in on one server. If it cannot be stored, it lasts until the app closes. */
export class Session {
  readonly store = createStore<SessionState>(() => VIEWER);

  constructor(
    private readonly server: string,
    private readonly tokenStore: TokenStore,
  ) {}

  get state(): SessionState {
    return this.store.getState();
  }

  async load(): Promise<void> {
    this.store.setState(await this.readStored(), true);
  }

  async dispatch(action: SessionAction): Promise<void> {
    const before = this.state;
    const state = reduceSession(before, action);
    if (state === before) return;
    this.store.setState(state, true);
    if (action.type !== 'signed_in') {
      // Another tab may have signed in since, and its token must not be overwritten.
      const storedToken = tokenOf(await this.readStored());
      if (storedToken !== tokenOf(before) && (storedToken || state !== VIEWER)) return;
    }
    await this.writeStored(this.state).catch(() => undefined);
  }

  private async readStored(): Promise<SessionState> {
    const stored = parseJson(storedSession, await this.tokenStore.read().catch(() => null));
    return stored?.server === this.server ? stored.state : VIEWER;
  }

  private writeStored(state: SessionState): Promise<void> {
    if (state.status === 'viewer') return this.tokenStore.clear();
    const { sharedDevice } = state;
    return this.tokenStore.write(JSON.stringify({ server: this.server, state }), { sharedDevice });
  }
}
