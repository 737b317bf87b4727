import { type ReactNode, useEffect, useState } from 'react';

/**
 * Draws new children only after their parent has committed, in a render that React cannot abandon.
 * FlashList needs this inside a transition: it changes its own state while it renders, and after
 * an abandoned render asks for rows that are not in its data.
 */
export function Uninterrupted({ children }: { children: ReactNode }) {
  const [committed, setCommitted] = useState(children);
  // oxlint-disable-next-line react/set-state-in-effect -- the second render is its whole purpose
  useEffect(() => setCommitted(children), [children]);
  return committed;
}
