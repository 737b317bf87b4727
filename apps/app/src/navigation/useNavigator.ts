import type { Role } from '@relief/domain/accounts/roles';
import { createContext, use } from 'react';

import type { Destination } from './screenParams';

export interface Navigator {
  /** Switches to a tab, or opens any other screen on top of this one. */
  open: (...destination: Destination) => void;
  /** Leaves this screen out of the history, as after a form is sent. */
  replace: (...destination: Destination) => void;
  /** Goes to the map when there is nothing to go back to. */
  back: () => void;
  /** Forgets the history and starts again, as after signing out. */
  restart: (...destination: Destination) => void;
  /** Starts again at the screen where this role works: its own tab, or else the map. */
  restartFor: (role: Role) => void;
  /** Closes the screens of the way in, and returns to what sent the user there, or to the map. */
  enter: () => void;
  /** Changes this screen's own params, and with them its URL. */
  setParams: (params: Record<string, string | undefined>) => void;
}

export const NavigatorContext = createContext<Navigator | null>(null);

export function useNavigator(): Navigator {
  const navigator = use(NavigatorContext);
  if (!navigator) throw new Error('useNavigator needs to be inside AppNavigator');
  return navigator;
}
