import { personName } from '@relief/domain/messages/person-name';
import type { ShipmentNotice } from '@relief/domain/supplies/shipment';
import Truck from 'lucide-react-native/icons/truck';

import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { Fact } from '../../ui/Fact';
import { joinFacts } from '../../ui/joinFacts';
import { describeLoad, describeProgress } from './describeShipment';

export function ShipmentLine({ shipment, to }: { shipment: ShipmentNotice; to?: string | null }) {
  const t = useT();
  const format = useFormat();
  const text = joinFacts(
    to,
    describeLoad(shipment, t, format),
    personName(shipment.organization, t),
    describeProgress(shipment, t, format),
  );
  return <Fact icon={Truck} text={text} />;
}
