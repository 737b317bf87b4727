import type { Person } from '../accounts/user';
import type { Translate } from './translator';

/** What to call someone, also after their account is deleted or their post has faded. */
export function personName(person: Person, t: Translate): string {
  if (person.former) return t('user.former');
  return person.displayName || t(`userType.${person.userType}`);
}
