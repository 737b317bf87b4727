import { hasRole } from '@relief/domain/accounts/roles';
import type { Disaster } from '@relief/domain/disasters/disaster';
import { createDisasterRoute } from '@relief/domain/disasters/routes';
import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { MapView } from '../../ui/map/MapView';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { Section } from '../../ui/Stack';
import { useIsWide } from '../../ui/useIsWide';
import { DisasterRow } from './DisasterRow';
import { useDisasters } from './useDisasters';

const PHONE_MAP_HEIGHT = 200;

function DisasterList({
  disasters,
  canManage,
}: {
  disasters: [Disaster, ...Disaster[]];
  canManage: boolean;
}) {
  const t = useT();
  const wide = useIsWide();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = disasters.find(({ id }) => id === selectedId) ?? disasters[0];
  const areas = useMemo(() => [{ id: selected.id, box: selected.bbox }], [selected]);

  const sections = [
    { title: t('disasters.active'), rows: disasters.filter(({ active }) => active) },
    { title: t('disasters.past'), rows: disasters.filter(({ active }) => !active) },
  ].filter(({ rows }) => rows.length > 0);
  const list = (
    <ScrollView>
      {sections.map(({ title, rows }) => (
        <Section key={title} inset title={title}>
          {rows.map((disaster) => (
            <DisasterRow
              key={disaster.id}
              disaster={disaster}
              selected={disaster === selected}
              canClose={canManage}
              onPress={() => setSelectedId(disaster.id)}
            />
          ))}
        </Section>
      ))}
    </ScrollView>
  );
  const map = (
    <MapView
      label={t('disasters.areaOf', { name: selected.name })}
      focus={{ box: selected.bbox }}
      areas={areas}
    />
  );

  if (wide) return <SplitView start={list}>{map}</SplitView>;
  return (
    <>
      <View style={{ height: PHONE_MAP_HEIGHT }}>{map}</View>
      {list}
    </>
  );
}

export default function DisastersScreen() {
  const t = useT();
  const wide = useIsWide();
  const navigator = useNavigator();
  const query = useDisasters();
  const canManage = hasRole(useSession().user, ...createDisasterRoute.access);
  const [first, ...others] = query.data?.events ?? [];
  const create = canManage && (
    <Button icon={Plus} label={t('disasters.new')} onPress={() => navigator.open('NewEvent')} />
  );
  return (
    <Screen
      title={t('disasters.title')}
      scroll={false}
      width="full"
      actions={wide && create}
      footer={!wide && create}
    >
      {!query.data && <QueryState query={query} />}
      {query.data && !first && (
        <EmptyState
          icon={Calendar}
          title={t('disasters.emptyTitle')}
          message={t(canManage ? 'disasters.emptyManager' : 'disasters.emptyMessage')}
        />
      )}
      {first && <DisasterList disasters={[first, ...others]} canManage={canManage} />}
    </Screen>
  );
}
