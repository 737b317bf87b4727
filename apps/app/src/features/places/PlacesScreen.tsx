import { hasRole } from '@relief/domain/accounts/roles';
import { boxOfPoints } from '@relief/domain/geo/box';
import type { Point } from '@relief/domain/geo/point';
import { PLACE_KEEPERS, PLACE_KINDS, type PlaceKind } from '@relief/domain/places/place';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { useSession } from '../../data/useSession';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { EmptyState } from '../../ui/EmptyState';
import { joinFacts } from '../../ui/joinFacts';
import { ListRow } from '../../ui/ListRow';
import { MapView } from '../../ui/map/MapView';
import { PLACE_ICONS } from '../../ui/meanings';
import { QueryState } from '../../ui/QueryState';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { Stack } from '../../ui/Stack';
import { useIsWide } from '../../ui/useIsWide';
import { PlaceSearch, useHereabouts } from '../location';
import { describeFacilities, placeItem } from './describePlace';
import { PlacePane } from './PlaceScreen';
import { useNearestPlaces } from './useNearestPlaces';

const PLACES_IN_VIEW = 12;
const REGION_ZOOM = 10;

export default function PlacesScreen() {
  const t = useT();
  const format = useFormat();
  const wide = useIsWide();
  const { open } = useNavigator();
  const canAdd = hasRole(useSession().user, ...PLACE_KEEPERS);
  const [searched, setSearched] = useState<Point>();
  const [kind, setKind] = useState<PlaceKind | 'all'>('all');
  const [selectedId, setSelectedId] = useState<string>();
  const { point, isDevice } = useHereabouts();
  const around = searched ?? point;
  const { query, places: all } = useNearestPlaces(around, { live: true });
  const places = all.filter((place) => kind === 'all' || place.kind === kind);

  const list = (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Stack padded>
        <PlaceSearch label={t('places.search')} onChoose={setSearched} />
        <ChoiceChips
          hideLabel
          label={t('places.kind')}
          value={kind}
          onChange={setKind}
          options={[
            { value: 'all' as const, label: t('places.all') },
            ...PLACE_KINDS.map((value) => ({ value, label: t(`placeKind.${value}`) })),
          ]}
        />
      </Stack>
      {!query.data && <QueryState query={query} />}
      {query.data && places.length === 0 && (
        <EmptyState
          icon={PLACE_ICONS.shelter}
          title={t('places.emptyTitle')}
          message={t('places.emptyMessage')}
        />
      )}
      {places.map((place) => (
        <ListRow
          key={place.id}
          icon={PLACE_ICONS[place.kind]}
          title={place.name}
          subtitle={joinFacts(
            t(`placeKind.${place.kind}`),
            ...describeFacilities(place, t).map(({ text }) => text),
            t('places.confirmed', { ago: format.ago(place.confirmedAt) }),
          )}
          // A distance from the middle of a map would be taken for a distance from here.
          detail={searched || isDevice ? format.km(place.distanceKm) : undefined}
          flag={t(`places.state.${place.state}`)}
          selected={place.id === selectedId}
          onPress={() => (wide ? setSelectedId(place.id) : open('Place', { id: place.id }))}
        />
      ))}
    </ScrollView>
  );
  const add = canAdd && (
    <Button icon={Plus} label={t('places.add')} onPress={() => open('NewPlace')} />
  );
  const box = places.length > 1 && boxOfPoints(places.slice(0, PLACES_IN_VIEW));

  return (
    <Screen
      title={t('nav.places')}
      scroll={false}
      width="full"
      banner={<SavedCopyNotice query={query} />}
      actions={wide && add}
      footer={!wide && add}
    >
      {wide ? (
        <SplitView
          start={list}
          end={
            selectedId && (
              <PlacePane
                key={selectedId}
                id={selectedId}
                onClose={() => setSelectedId(undefined)}
              />
            )
          }
        >
          <MapView
            label={t('places.mapLabel')}
            focus={box ? { box } : { center: places[0] ?? around, zoom: REGION_ZOOM }}
            items={places.map(placeItem)}
            selectedId={selectedId}
            onSelect={setSelectedId}
          />
        </SplitView>
      ) : (
        list
      )}
    </Screen>
  );
}
