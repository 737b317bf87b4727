import type { Place } from '@relief/domain/places/place';
import { listPlacesRoute, markPlaceSuppliedRoute } from '@relief/domain/places/routes';
import { useState } from 'react';

import { useRouteAction } from '../../data/useRouteAction';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { PLACE_ICONS } from '../../ui/meanings';
import { Notice } from '../../ui/Notice';
import { Pager } from '../../ui/Pager';
import { QueryState } from '../../ui/QueryState';
import { Stack } from '../../ui/Stack';
import { space } from '../../ui/theme';

function StoreCard({ store: { id, name, suppliedAt } }: { store: Place }) {
  const t = useT();
  const format = useFormat();
  const { open } = useNavigator();
  const supply = useRouteAction(markPlaceSuppliedRoute);
  return (
    <Card variant="outlined" gap="md" style={{ paddingTop: space.xs }}>
      <ListRow
        flush
        chevron
        icon={PLACE_ICONS.store}
        title={name}
        subtitle={
          suppliedAt
            ? t('places.supplied', { ago: format.ago(suppliedAt) })
            : t('places.notSupplied')
        }
        onPress={() => open('Place', { id })}
      />
      {supply.failure && <Notice tone="danger" message={supply.failure.message} />}
      <ButtonRow>
        <Button
          grow
          variant="secondary"
          label={t('supplies.shipHere')}
          accessibilityLabel={t('supplies.shipTo', { name })}
          onPress={() => open('LogShipment', { place: id })}
        />
        <Button
          grow
          variant="secondary"
          label={t('places.markSupplied')}
          accessibilityLabel={t('places.markSuppliedNamed', { name })}
          busy={supply.isRunning}
          onPress={() => supply.run({ params: { id } })}
        />
      </ButtonRow>
    </Card>
  );
}

export function MyStores() {
  const t = useT();
  const [page, turnTo] = useState(0);
  const query = useRouteQuery(listPlacesRoute, { query: { mine: 'true', kind: 'store', page } });
  if (!query.data) return <QueryState query={query} />;

  const { places, more } = query.data;
  if (places.length === 0) {
    return (
      <EmptyState
        icon={PLACE_ICONS.store}
        title={t('supplies.noStoresTitle')}
        message={t('supplies.noStoresMessage')}
      />
    );
  }
  return (
    <Stack padded>
      {places.map((store) => (
        <StoreCard key={store.id} store={store} />
      ))}
      <Pager paging={{ page, turnTo, more }} />
    </Stack>
  );
}
