import type { Category } from '@relief/domain/requests/vocabulary';
import type { ResponderStatus } from '@relief/domain/responders/responder';
import type { Preset } from '@relief/domain/statuses/status';
import Baby from 'lucide-react-native/icons/baby';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import Cross from 'lucide-react-native/icons/cross';
import Droplet from 'lucide-react-native/icons/droplet';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Navigation from 'lucide-react-native/icons/navigation';
import Package from 'lucide-react-native/icons/package';
import Pause from 'lucide-react-native/icons/pause';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Store from 'lucide-react-native/icons/store';
import Tent from 'lucide-react-native/icons/tent';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import Utensils from 'lucide-react-native/icons/utensils';

import type { Glyph } from './Icon';

export const CATEGORY_ICONS: Record<Category, Glyph> = {
  food: Utensils,
  water: Droplet,
  baby_supplies: Baby,
  medical: Cross,
  shelter: Tent,
  animal_rescue: PawPrint,
  transport: Car,
  other: Ellipsis,
};

export const PRESET_ICONS: Record<Preset, Glyph> = {
  safe: Check,
  going_to_rally_point: Footprints,
  home_destroyed: BrickWall,
  injured: HeartPulse,
  need_evacuation: LifeBuoy,
};

export const RESPONDER_ICONS: Record<ResponderStatus, Glyph> = {
  available: UserCheck,
  en_route: Navigation,
  busy: Pause,
  offline: User,
};

export const PLACE_ICONS = {
  shelter: House,
  rally_point: Flag,
  distribution_point: Package,
  store: Store,
} satisfies Record<string, Glyph>;
