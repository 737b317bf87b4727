import { hasRole } from '@relief/domain/accounts/roles';
import { boxAround } from '@relief/domain/geo/box';
import type { Marker } from '@relief/domain/live/change';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { Stack } from '../../ui/Stack';
import { Tabs } from '../../ui/Tabs';
import { space } from '../../ui/theme';
import { useIsWide } from '../../ui/useIsWide';
import { useHereabouts } from '../location';
import { DetailPane, LiveMapPane } from '../map';
import { AreaList } from './AreaList';
import { MyShipments } from './MyShipments';
import { MyStores } from './MyStores';
import { RequestList } from './RequestList';
import { scopeQuery, type Scope } from './scope';
import { ScopeControls } from './ScopeControls';

const TABS = ['areas', 'requests', 'shipments', 'stores'] as const;
const DEFAULT_RADIUS_KM = 100;

export default function SuppliesScreen({ tab }: { tab?: string }) {
  const t = useT();
  const wide = useIsWide();
  const { open, setParams } = useNavigator();
  const isCompany = hasRole(useSession().user, 'company');
  const tabs = TABS.filter((name) => name !== 'stores' || isCompany);
  const shown = tabs.find((name) => name === tab) ?? 'areas';

  const [chosen, setChosen] = useState<Partial<Scope>>({});
  const { point } = useHereabouts({ preferEvent: true });
  const scope: Scope = { center: point, radiusKm: DEFAULT_RADIUS_KM, categories: [], ...chosen };
  const [selected, setSelected] = useState<Pick<Marker, 'type' | 'id'>>();
  const filter = useMemo(
    () => ({ type: ['request' as const, 'place' as const], category: chosen.categories }),
    [chosen.categories],
  );

  const board = (
    <ScrollView>
      <Stack padded gap="sm" style={{ paddingBottom: space.xs }}>
        <Tabs
          label={t('supplies.view')}
          value={shown}
          onChange={(name) => setParams({ tab: name })}
          options={tabs.map((value) => ({ value, label: t(`supplies.tab.${value}`) }))}
        />
        {(shown === 'areas' || shown === 'requests') && (
          <ScopeControls scope={scope} onChange={(change) => setChosen({ ...chosen, ...change })} />
        )}
      </Stack>
      {shown === 'areas' && <AreaList scope={scope} />}
      {shown === 'requests' && (
        <RequestList
          key={JSON.stringify(scopeQuery(scope))}
          scope={scope}
          selectedId={selected?.id}
          onOpen={(id) => (wide ? setSelected({ type: 'request', id }) : open('Request', { id }))}
        />
      )}
      {shown === 'shipments' && <MyShipments />}
      {shown === 'stores' && <MyStores />}
    </ScrollView>
  );
  const action =
    shown === 'stores' ? (
      <Button icon={Plus} label={t('supplies.addStore')} onPress={() => open('NewPlace')} />
    ) : (
      <Button icon={Plus} label={t('shipments.log')} onPress={() => open('LogShipment')} />
    );

  return (
    <Screen
      title={t('supplies.title')}
      scroll={false}
      width="full"
      actions={wide && action}
      footer={!wide && action}
    >
      {wide ? (
        <SplitView
          start={board}
          end={selected && <DetailPane marker={selected} onClose={() => setSelected(undefined)} />}
        >
          <LiveMapPane
            filter={filter}
            focus={{ box: boxAround(scope.center, scope.radiusKm) }}
            onSelect={(marker) => setSelected(marker ?? undefined)}
          />
        </SplitView>
      ) : (
        board
      )}
    </Screen>
  );
}
