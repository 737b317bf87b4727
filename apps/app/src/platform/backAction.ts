import { createContext, use } from 'react';

export const BackActionContext = createContext<(() => void) | undefined>(undefined);

/** What the header's back arrow does. Undefined on a screen that has its own tab. */
export function useBackAction(): (() => void) | undefined {
  return use(BackActionContext);
}
