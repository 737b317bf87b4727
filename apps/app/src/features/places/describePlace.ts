import type { Translate } from '@relief/domain/messages/translator';
import type { Place } from '@relief/domain/places/place';
import Accessibility from 'lucide-react-native/icons/accessibility';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Users from 'lucide-react-native/icons/users';

import type { MapItem } from '../../ui/map/mapItem';

export function placeItem({ id, lat, lng, name, kind }: Place): MapItem {
  return { id, lat, lng, label: name, look: { type: 'place', kind } };
}

/** What is known of a place's room and access; what nobody has said is left out. */
export function describeFacilities({ capacity, pets, stepFree }: Place, t: Translate) {
  return [
    capacity !== null && { icon: Users, text: t('places.roomFor', { count: capacity }) },
    pets !== null && { icon: PawPrint, text: t(pets ? 'places.petsYes' : 'places.petsNo') },
    stepFree !== null && {
      icon: Accessibility,
      text: t(stepFree ? 'places.stepFreeYes' : 'places.stepFreeNo'),
    },
  ].filter((fact) => fact !== false);
}
