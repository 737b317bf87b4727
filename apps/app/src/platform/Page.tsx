import type { ReactNode } from 'react';

export interface PageProps {
  isFocused: boolean;
  appName: string;
  children: ReactNode;
}

/** A phone's native screens already hide what is behind them and move a screen reader's focus. */
export function Page({ children }: PageProps): ReactNode {
  return children;
}

/** All of a phone app's code is installed, so drawing a failed screen again is enough. */
export async function reloadPage(): Promise<void> {}
