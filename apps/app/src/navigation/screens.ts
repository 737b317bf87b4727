import type { Role } from '@relief/domain/accounts/roles';

import type { ScreenEntry } from './screenEntry';
import type { ScreenName } from './screenParams';
import { screenTable } from './screenTable';

export type NamedScreen = ScreenEntry & { name: ScreenName };

export const screens = Object.entries(screenTable).map(
  ([name, entry]) => ({ ...entry, name }) as NamedScreen,
);

/** The stack screen that holds the tabs. */
export const HOME = 'Home';

/** Sections sit side by side in the tab navigator; every other screen is stacked on top of it. */
export function isSection(name: string): boolean {
  const link = screenTable[name as ScreenName]?.link;
  return Boolean(link?.tab ?? link?.side);
}

export function workplaceOf(role: Role): ScreenName {
  if (role === 'admin') return 'Admin';
  const own = screens.find(
    ({ access, link }) =>
      Array.isArray(access) && link?.tab !== 'everyone' && link?.tab?.includes(role),
  );
  return own?.name ?? 'Map';
}

export function isEntrance(name: string): boolean {
  return Boolean(screenTable[name as ScreenName]?.entrance);
}
