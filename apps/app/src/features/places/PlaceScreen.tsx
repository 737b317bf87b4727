import type { Place } from '@relief/domain/places/place';
import {
  editPlaceRoute,
  getPlaceRoute,
  markPlaceSuppliedRoute,
} from '@relief/domain/places/routes';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';

import { useRecordWatch } from '../../data/useRecordWatch';
import { useRouteAction } from '../../data/useRouteAction';
import { useRouteQuery, type RouteQuery } from '../../data/useRouteQuery';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { openDirections } from '../../platform/links';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailFrame, type Embedding, MapSlot } from '../../ui/DetailFrame';
import { Fact } from '../../ui/Fact';
import { IconTile } from '../../ui/Icon';
import { joinFacts } from '../../ui/joinFacts';
import { DetailMap } from '../../ui/map/DetailMap';
import { PLACE_ICONS } from '../../ui/meanings';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { Row, Section, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeFacilities, placeItem } from './describePlace';
import { useNearestPlaces } from './useNearestPlaces';

/** From the server, or else from the list that is kept for when there is no network. */
function usePlace(id: string): RouteQuery<Place> {
  const query = useRouteQuery(getPlaceRoute, { params: { id } });
  const kept = useNearestPlaces(null);
  useRecordWatch(getPlaceRoute, id, query.data);
  if (query.failure?.kind === 'refused') return { ...query, data: undefined };
  if (query.data) return query;
  return {
    ...query,
    data: kept.places.find((place) => place.id === id),
    updatedAt: kept.query.updatedAt,
  };
}

function PlaceFacts({ place }: { place: Place }) {
  const t = useT();
  const format = useFormat();
  const { suppliedAt } = place;
  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile icon={PLACE_ICONS[place.kind]} />
          <Stack grow gap="none">
            <Text variant="heading">{t(`places.state.${place.state}`)}</Text>
            <Text variant="small" muted>
              {joinFacts(
                t(`placeKind.${place.kind}`),
                t('places.confirmed', { ago: format.ago(place.confirmedAt) }),
              )}
            </Text>
          </Stack>
        </Row>
      </Card>
      <MapSlot />
      {place.address ? <Fact icon={MapPin} text={place.address} /> : null}
      {describeFacilities(place, t).map((fact) => (
        <Fact key={fact.text} {...fact} />
      ))}
      {suppliedAt ? (
        <Fact icon={Package} text={t('places.supplied', { ago: format.ago(suppliedAt) })} />
      ) : null}
      {(['needed', 'surplus'] as const).map((field) =>
        place[field] ? (
          <Section key={field} title={t(`places.${field}`)}>
            <Text selectable>{place[field]}</Text>
          </Section>
        ) : null,
      )}
    </>
  );
}

function PlaceActions({ place }: { place: Place }) {
  const t = useT();
  const { open } = useNavigator();
  const [stranded, setStranded] = useState(false);
  const confirm = useRouteAction(editPlaceRoute);
  const supply = useRouteAction(markPlaceSuppliedRoute);
  const params = { id: place.id };
  const isStore = place.kind === 'store';
  const problem = stranded
    ? t('places.cannotNavigate')
    : (confirm.failure ?? supply.failure)?.message;
  return (
    <>
      {problem ? <Notice tone="danger" message={problem} /> : null}
      <Button
        icon={Navigation}
        label={t('places.directions')}
        onPress={async () => setStranded(!(await openDirections(place)))}
      />
      {place.editable && (
        <ButtonRow>
          <Button
            grow
            variant="secondary"
            label={t('places.edit')}
            onPress={() => open('EditPlace', params)}
          />
          <Button
            grow
            variant="secondary"
            label={t(isStore ? 'places.markSupplied' : 'places.confirm')}
            busy={confirm.isRunning || supply.isRunning}
            onPress={() => (isStore ? supply.run({ params }) : confirm.run({ params, body: {} }))}
          />
        </ButtonRow>
      )}
    </>
  );
}

function PlaceDetail({ id, ...frame }: Embedding & { id: string }) {
  const t = useT();
  const query = usePlace(id);
  const place = query.data;
  return (
    <DetailFrame
      {...frame}
      title={place?.name ?? t('places.one')}
      banner={<SavedCopyNotice query={query} />}
      map={place && <DetailMap label={t('places.mapLabel')} items={[placeItem(place)]} />}
      footer={place && <PlaceActions place={place} />}
    >
      {place ? <PlaceFacts place={place} /> : <QueryState query={query} />}
    </DetailFrame>
  );
}

export default function PlaceScreen({ id }: { id: string }) {
  return <PlaceDetail id={id} />;
}

/** The same detail beside a map. */
export function PlacePane(props: { id: string; onClose?: () => void }) {
  return <PlaceDetail {...props} embedded />;
}
