import { formatCoordinates } from '@relief/domain/geo/coordinates';
import { SUPPLIERS_CHANNEL } from '@relief/domain/live/channels';
import { CATEGORIES } from '@relief/domain/requests/vocabulary';
import { getSupplyBoardRoute, type AreaNeed } from '@relief/domain/supplies/routes';
import type { Shipment } from '@relief/domain/supplies/shipment';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Truck from 'lucide-react-native/icons/truck';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Fact } from '../../ui/Fact';
import { Icon } from '../../ui/Icon';
import { joinFacts } from '../../ui/joinFacts';
import { CATEGORY_ICONS } from '../../ui/meanings';
import { QueryState } from '../../ui/QueryState';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { Divider, Row, Section, Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { ShipmentLine } from '../shipments';
import { requestChangesIn, scopeQuery, type Scope } from './scope';

export function NothingOpen() {
  const t = useT();
  return (
    <EmptyState
      icon={PackageCheck}
      title={t('supplies.emptyTitle')}
      message={t('supplies.emptyMessage')}
    />
  );
}

function AreaCard({ area, incoming }: { area: AreaNeed; incoming: Shipment[] }) {
  const t = useT();
  const format = useFormat();
  const { open } = useNavigator();
  const { count, headcount, headcountByCategory: byCategory } = area;
  const name = area.town ?? t('supplies.unnamedArea', { point: formatCoordinates(area) });
  const needs = CATEGORIES.filter((category) => byCategory[category] > 0).sort(
    (first, second) => byCategory[second] - byCategory[first],
  );
  return (
    <Card variant="outlined" gap="sm">
      <Row spread>
        <Stack grow gap="none">
          <Heading>{name}</Heading>
          <Text variant="small" muted>
            {joinFacts(t('people', { count: headcount }), t('supplies.requests', { count }))}
          </Text>
        </Stack>
        <Button
          variant="secondary"
          label={t('supplies.shipHere')}
          accessibilityLabel={t('supplies.shipTo', { name })}
          onPress={() => open('LogShipment', { lat: String(area.lat), lng: String(area.lng) })}
        />
      </Row>
      <Row wrap gap="xs" style={{ columnGap: space.md }}>
        {needs.map((category) => (
          <Row key={category} gap="xs" style={{ minWidth: '47%', maxWidth: '100%' }}>
            <Icon icon={CATEGORY_ICONS[category]} size={16} />
            <Text variant="small">
              {t('supplies.categoryFor', {
                category: t(`category.${category}`),
                people: format.number(byCategory[category]),
              })}
            </Text>
          </Row>
        ))}
      </Row>
      <Divider />
      {incoming.length === 0 && <Fact muted icon={Truck} text={t('supplies.nothingComing')} />}
      {incoming.map((shipment) => (
        <ShipmentLine key={shipment.id} shipment={shipment} />
      ))}
    </Card>
  );
}

export function AreaList({ scope }: { scope: Scope }) {
  const t = useT();
  const query = useRouteQuery(
    getSupplyBoardRoute,
    { query: scopeQuery(scope) },
    { keepPrevious: true, live: [requestChangesIn(scope), { channel: SUPPLIERS_CHANNEL }] },
  );
  if (!query.data) return <QueryState query={query} />;

  const { count, headcount, areas, incoming } = query.data;
  const elsewhere = incoming.filter(({ area }) => !areas.some(({ id }) => id === area));
  return (
    <>
      <SavedCopyNotice query={query} />
      {count === 0 && <NothingOpen />}
      <Stack padded style={{ paddingTop: space.xs }}>
        {count > 0 && (
          <Text variant="label" muted>
            {joinFacts(t('people', { count: headcount }), t('supplies.requests', { count }))}
          </Text>
        )}
        {areas.map((area) => (
          <AreaCard
            key={area.id}
            area={area}
            incoming={incoming.filter((one) => one.area === area.id)}
          />
        ))}
        {elsewhere.length > 0 && (
          <Section title={t('supplies.elsewhere')}>
            {elsewhere.map((shipment) => (
              <ShipmentLine
                key={shipment.id}
                shipment={shipment}
                to={shipment.place?.name ?? shipment.town}
              />
            ))}
          </Section>
        )}
      </Stack>
    </>
  );
}
