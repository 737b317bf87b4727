import type { Format } from '@relief/domain/messages/format';
import type { Translate } from '@relief/domain/messages/translator';
import type { ShipmentNotice } from '@relief/domain/supplies/shipment';

/** "400 × cases of water" */
export function describeLoad({ quantity, items }: ShipmentNotice, t: Translate, format: Format) {
  return t('shipments.load', { quantity: format.number(quantity), items });
}

export function describeProgress({ state, eta }: ShipmentNotice, t: Translate, format: Format) {
  return t(`shipments.${state}`, { time: format.dateTime(eta) });
}
