import { useEffect, useRef } from 'react';

import type { PageProps } from './Page';

const STYLE = { flex: 1, flexDirection: 'column', minHeight: 0, outline: 'none' } as const;

/** Does for a screen what loading a page would: hides the last one, takes the focus, names the tab. */
export function Page({ isFocused, appName, children }: PageProps) {
  const ref = useRef<HTMLElement>(null);
  const lastControl = useRef<HTMLElement>(null);

  useEffect(() => {
    const page = ref.current;
    if (!isFocused || !page) return undefined;
    // On the way back, a keyboard carries on from the row or button that led away.
    lastControl.current?.focus({ preventScroll: true });
    if (!page.contains(document.activeElement)) page.focus({ preventScroll: true });

    const nameTab = () => {
      const heading = page.querySelector('h1')?.textContent;
      const title = heading && heading !== appName ? `${heading} · ${appName}` : appName;
      if (document.title !== title) document.title = title;
    };
    nameTab();
    const observer = new MutationObserver(nameTab);
    observer.observe(page, { subtree: true, childList: true, characterData: true });
    return () => observer.disconnect();
  }, [isFocused, appName]);

  return (
    <main
      ref={ref}
      tabIndex={-1}
      onFocus={({ target }) => {
        lastControl.current = target.matches('[role=button]') ? target : null;
      }}
      style={{ ...STYLE, display: isFocused ? 'flex' : 'none' }}
    >
      {children}
    </main>
  );
}

/**
 * A browser remembers that a module failed to load until the page is loaded again, and a new
 * version has other files. With no server, reloading could leave the browser's error in its place.
 */
export async function reloadPage(): Promise<void> {
  const answer = await fetch('/', { method: 'HEAD', cache: 'no-store' }).catch(() => undefined);
  if (answer?.ok) location.reload();
}
