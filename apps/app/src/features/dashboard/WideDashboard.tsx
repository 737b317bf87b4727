import Calendar from 'lucide-react-native/icons/calendar';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useConnection } from '../../data/useConnection';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { useKeys } from '../../platform/useKeys';
import { Chip } from '../../ui/Chip';
import { Pane } from '../../ui/Pane';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { SplitView } from '../../ui/SplitView';
import { Divider, Row, Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useIsRoomy } from '../../ui/useIsWide';
import { IntakePane } from '../intake';
import { BatchWork, batchTitle } from './assign/BatchWork';
import { DashboardMap } from './DashboardMap';
import { Detail } from './Detail';
import { EventDialog } from './EventDialog';
import { CategoryChart, Charts } from './overview/Charts';
import { KeyGuide } from './overview/KeyGuide';
import { Totals } from './overview/Totals';
import { FilterChips } from './queue/FilterChips';
import { SearchBox } from './queue/SearchBox';
import { isSomething, NOTHING, type Selection } from './selection';
import { WorkList, type WorkListProps } from './WorkList';
import { WorkTabs } from './WorkTabs';

/** From this many pixels there is room for a chart under the queue. */
const TALL_FROM = 860;

function SidePane({ dashboard, selection, onSelect }: WorkListProps) {
  const t = useT();
  const { batch } = dashboard;
  if (batch.isOn) {
    return (
      <Pane title={batchTitle(batch, t)} onClose={batch.stop}>
        <BatchWork batch={batch} />
      </Pane>
    );
  }
  if (isSomething(selection)) {
    return <Detail selection={selection} onSelect={onSelect} onClose={() => onSelect(NOTHING)} />;
  }
  return (
    <Pane title={t('dashboard.overview')}>
      <Charts dashboard={dashboard} />
      <KeyGuide />
    </Pane>
  );
}

/** List, map and detail side by side, under the totals. */
export function WideDashboard({ dashboard, selection }: Omit<WorkListProps, 'onSelect'>) {
  const t = useT();
  const navigator = useNavigator();
  const { online } = useConnection();
  const isRoomy = useIsRoomy();
  const fitsChart = useWindowDimensions().height >= TALL_FROM && isRoomy;
  const [choosesEvent, setChoosesEvent] = useState(false);
  const { tab, counts, queue, batch } = dashboard;
  const onSelect = useCallback(
    (next: Selection) => navigator.setParams({ ...NOTHING, ...next }),
    [navigator],
  );
  const work = { dashboard, selection, onSelect };
  useKeys({ Escape: batch.isOn ? batch.stop : () => onSelect(NOTHING) });

  const eventName = dashboard.event?.name ?? t('map.filter.allEvents');
  const overviewIsHidden = batch.isOn || isSomething(selection);
  // A pair to merge must not stay open beside a list that it is not in.
  const tabs = (
    <WorkTabs
      dashboard={dashboard}
      onChoose={(next) => {
        if (next !== tab) onSelect(NOTHING);
        dashboard.setTab(next);
      }}
    />
  );
  const filters = <FilterChips dashboard={dashboard} />;
  const lists = (
    <>
      {isRoomy && tabs}
      {tab === 'intake' ? (
        <IntakePane />
      ) : (
        <ScrollView key={`${tab} ${queue.paging.page}`} contentContainerStyle={styles.list}>
          <WorkList {...work} />
        </ScrollView>
      )}
      {tab === 'queue' && fitsChart && overviewIsHidden && counts.data && (
        <Stack style={styles.chart}>
          <Divider />
          <View style={styles.inset}>
            <CategoryChart counts={counts.data} />
          </View>
        </Stack>
      )}
    </>
  );

  return (
    <>
      <Row wrap style={styles.header}>
        <Heading level={1} variant="title">
          {t('nav.dashboard')}
        </Heading>
        <Chip
          icon={Calendar}
          label={eventName}
          accessibilityLabel={t('map.filter.chosen', {
            filter: t('map.filter.event'),
            choice: eventName,
          })}
          onPress={() => setChoosesEvent(true)}
        />
        <Text grow variant="small" muted>
          {online && counts.data && !counts.failure ? t('dashboard.live') : ''}
        </Text>
        <View style={styles.search}>
          <SearchBox dashboard={dashboard} onSubmit={(request) => onSelect({ request })} />
        </View>
        {isRoomy && filters}
      </Row>
      <Divider />
      <SavedCopyNotice query={counts} />
      <Totals counts={counts.data} />
      {/* Beside a rail the list is too narrow for the tabs, and the header for the filters. */}
      {!isRoomy && (
        <>
          <Row wrap spread style={styles.toolbar}>
            <View style={styles.tabs}>{tabs}</View>
            {filters}
          </Row>
          <Divider />
        </>
      )}
      <SplitView start={lists} end={<SidePane {...work} />}>
        <DashboardMap
          event={dashboard.event}
          filters={queue.filters}
          selection={selection}
          onSelect={onSelect}
        />
      </SplitView>
      {choosesEvent && <EventDialog dashboard={dashboard} onClose={() => setChoosesEvent(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  toolbar: { paddingEnd: space.lg },
  tabs: { minWidth: 380 },
  search: { flexGrow: 1, flexBasis: 300, maxWidth: 360 },
  list: { flexGrow: 1 },
  chart: { paddingBottom: space.md },
  inset: { paddingHorizontal: space.lg },
});
