import type { UserType } from '@relief/domain/accounts/roles';
import type { Translate } from '@relief/domain/messages/translator';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Headset from 'lucide-react-native/icons/headset';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';

import type { Glyph } from '../../ui/Icon';

const ICONS: Record<UserType, Glyph> = {
  citizen: User,
  responder: HandHelping,
  coordinator: Headset,
  company: Store,
  aid: Package,
  researcher: ChartColumn,
};

export function userTypeOptions<Type extends UserType>(types: readonly Type[], t: Translate) {
  return types.map((value) => {
    const userType: UserType = value;
    return { value, label: t(`userType.${userType}`), icon: ICONS[userType] };
  });
}
