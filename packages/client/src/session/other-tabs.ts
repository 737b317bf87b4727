import type { Store } from '../storage/store';
import type { Cancel } from '../time/clock';
import type { Session } from './session';
import { accountIdOf } from './session-state';

const KEY = 'last-sign-out';

/** Signing out in one tab signs the same account out of the others, with or without a network. */
export function shareSignOuts(session: Session, store: Store, newId: () => string): Cancel {
  const read = () => store.read(KEY).catch(() => undefined);
  let known = read();
  let isFollowing = false;

  async function follow(earlier: Promise<string | undefined>) {
    const before = await earlier;
    const notice = await read();
    if (notice !== before && notice?.startsWith(`${accountIdOf(session.state)} `)) {
      isFollowing = true;
      void session.dispatch({ type: 'signed_out' });
      isFollowing = false;
    }
    return notice ?? before;
  }

  const stopWatching = store.watch(() => void (known = follow(known)));
  const stopTelling = session.store.subscribe((state, before) => {
    if (state.status !== 'viewer' || isFollowing) return;
    const notice = `${accountIdOf(before)} ${newId()}`;
    known = store.write(KEY, notice).then(() => notice, read);
  });
  return () => {
    stopWatching();
    stopTelling();
  };
}
