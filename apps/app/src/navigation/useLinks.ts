import { createContext, use } from 'react';

import type { NamedLink } from './screenEntry';

/** The screens that this user is offered, split by where they fit at this width. */
export interface Links {
  bar: NamedLink[];
  menu: NamedLink[];
}

export const LinksContext = createContext<Links>({ bar: [], menu: [] });

export function useLinks(): Links {
  return use(LinksContext);
}
