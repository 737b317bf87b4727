import type { RoleHolder } from '@relief/domain/accounts/roles';

import { admit } from './access';
import type { NamedLink, ScreenEntry } from './screenEntry';
import type { Links } from './useLinks';

type Listed = Pick<ScreenEntry, 'access' | 'link'> & Pick<NamedLink, 'name'>;

/** A pending account is offered its role's screens too, which then say why they are closed. */
export function arrangeLinks(screens: Listed[], user: RoleHolder | null, isWide: boolean): Links {
  const offered = screens.flatMap(({ name, link, access }) =>
    link && ['admitted', 'pending'].includes(admit(user, access)) ? [{ ...link, name }] : [],
  );
  const isInBar = ({ tab, side }: NamedLink) =>
    isWide ? side : tab === 'everyone' || (user && tab?.includes(user.userType));
  return { bar: offered.filter(isInBar), menu: offered.filter((link) => !isInBar(link)) };
}
