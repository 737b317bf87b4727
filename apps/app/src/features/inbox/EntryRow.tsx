import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Users from 'lucide-react-native/icons/users';

import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import type { Glyph } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import type { Entry } from './entries';

const ICONS: Partial<Record<Entry['kind'], Glyph>> = {
  assignment_new: ClipboardList,
  assignment_accepted: CircleCheck,
  assignment_expired: Clock,
  request_claimed: HandHelping,
  request_en_route: Navigation,
  request_fulfilled: CircleCheck,
  request_expiring: Clock,
  request_expired: Clock,
  calls_expiring: Clock,
  calls_expired: Clock,
  message: MessageSquare,
  offer_received: HandHelping,
  offer_admitted: MessageSquare,
  account_approved: BadgeCheck,
  followed_status: Users,
  nearby: MapPin,
};

export function EntryRow({ entry }: { entry: Entry }) {
  const t = useT();
  const format = useFormat();
  const { open } = useNavigator();
  return (
    <ListRow
      icon={ICONS[entry.kind] ?? Bell}
      title={entry.title}
      subtitle={entry.body}
      detail={format.age(entry.at)}
      flag={entry.read ? undefined : t('inbox.new')}
      onPress={() => open(...entry.destination)}
    />
  );
}
