import type { HelpRequest } from '@relief/domain/requests/request';
import { listRequestShipmentsRoute } from '@relief/domain/supplies/routes';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useT } from '../../i18n/useT';
import { Section } from '../../ui/Stack';
import { ShipmentLine } from './ShipmentLine';

/** A shipment that names a request raises its version, so that is when to look again. */
export function RequestShipments({ request: { id, version } }: { request: HelpRequest }) {
  const t = useT();
  const query = useRouteQuery(
    listRequestShipmentsRoute,
    { params: { id } },
    { enabled: version > 1, once: true },
  );
  const loaded = useRef(version);
  const refetch = useEffectEvent(() => void query.refetch());
  useEffect(() => {
    if (loaded.current !== version) refetch();
    loaded.current = version;
  }, [version]);

  if (!query.data?.shipments.length) return null;
  return (
    <Section title={t('shipments.onRequest')}>
      {query.data.shipments.map((shipment) => (
        <ShipmentLine key={shipment.id} shipment={shipment} />
      ))}
    </Section>
  );
}
