import {
  listMyShipmentsRoute,
  updateShipmentRoute,
  type ShipmentUpdate,
} from '@relief/domain/supplies/routes';
import type { Shipment } from '@relief/domain/supplies/shipment';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';

import { useRouteAction } from '../../data/useRouteAction';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { Dialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';
import { joinFacts } from '../../ui/joinFacts';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Pager } from '../../ui/Pager';
import { QueryState } from '../../ui/QueryState';
import { describeLoad, describeProgress } from '../shipments';

function ShipmentDialog({ shipment, onClose }: { shipment: Shipment; onClose: () => void }) {
  const t = useT();
  const format = useFormat();
  const [eta, setEta] = useState<string | null>(shipment.eta);
  const { run, isRunning, failure } = useRouteAction(updateShipmentRoute);
  async function update(body: ShipmentUpdate) {
    if ((await run({ params: { id: shipment.id }, body })).ok) onClose();
  }
  const footer = (
    <>
      {failure && <Notice tone="danger" message={failure.message} />}
      {eta && eta !== shipment.eta ? (
        <Button label={t('shipments.changeEta')} busy={isRunning} onPress={() => update({ eta })} />
      ) : (
        <Button
          label={t('shipments.markDelivered')}
          busy={isRunning}
          onPress={() => update({ state: 'delivered' })}
        />
      )}
      <Button
        variant="secondary"
        label={t('shipments.cancel')}
        disabled={isRunning}
        onPress={() => update({ state: 'cancelled' })}
      />
    </>
  );
  return (
    <Dialog title={describeLoad(shipment, t, format)} onClose={onClose} footer={footer}>
      <DateTimeField label={t('shipments.eta')} value={eta} onChange={setEta} />
    </Dialog>
  );
}

export function MyShipments() {
  const t = useT();
  const format = useFormat();
  const [page, turnTo] = useState(0);
  const [opened, setOpened] = useState<Shipment>();
  const query = useRouteQuery(listMyShipmentsRoute, { query: { page } }, { persist: page === 0 });
  if (!query.data) return <QueryState query={query} />;

  const { shipments, more } = query.data;
  if (shipments.length === 0) {
    return (
      <EmptyState
        icon={Truck}
        title={t('supplies.noShipmentsTitle')}
        message={t('supplies.noShipmentsMessage')}
      />
    );
  }
  return (
    <>
      {shipments.map((shipment) => (
        <ListRow
          key={shipment.id}
          icon={Truck}
          title={describeLoad(shipment, t, format)}
          subtitle={joinFacts(
            shipment.place?.name ?? shipment.town,
            shipment.requestIds.length > 0 &&
              t('supplies.requests', { count: shipment.requestIds.length }),
            describeProgress(shipment, t, format),
          )}
          chevron={shipment.state === 'planned'}
          onPress={shipment.state === 'planned' ? () => setOpened(shipment) : undefined}
        />
      ))}
      <Pager paging={{ page, turnTo, more }} />
      {opened && <ShipmentDialog shipment={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
