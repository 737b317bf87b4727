import type { Translate } from '@relief/domain/messages/translator';
import type { Responder } from '@relief/domain/responders/responder';

import { joinFacts } from '../../ui/joinFacts';

/** "Boat · Medical training · 4 seats", or nothing. */
export function describeEquipment(
  { equipment, seats }: Pick<Responder, 'equipment' | 'seats'>,
  t: Translate,
): string {
  return joinFacts(
    ...equipment.map((item) => t(`equipment.${item}`)),
    seats > 0 && t('responders.seatCount', { count: seats }),
  );
}
