import Calendar from 'lucide-react-native/icons/calendar';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { BatchWork, batchTitle } from './assign/BatchWork';
import { Detail } from './Detail';
import { EventDialog } from './EventDialog';
import { Charts } from './overview/Charts';
import { Totals } from './overview/Totals';
import { FilterChips } from './queue/FilterChips';
import { SearchBox } from './queue/SearchBox';
import { isSomething, NOTHING, type Selection } from './selection';
import { WorkList, type WorkListProps } from './WorkList';
import { WorkTabs } from './WorkTabs';

/** One list at a time. Charts and the work on several requests come up as sheets. */
export function NarrowDashboard({ dashboard, selection }: Omit<WorkListProps, 'onSelect'>) {
  const t = useT();
  const navigator = useNavigator();
  const scroller = useRef<ScrollView>(null);
  const [sheet, setSheet] = useState<'event' | 'overview' | 'batch'>();
  const { tab, counts, queue, batch } = dashboard;
  const close = () => setSheet(undefined);
  const open = (next: Selection) => navigator.open('DashboardDetail', next);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [queue.paging.page]);

  // Another screen, or a link, has named what to work on.
  if (isSomething(selection)) {
    const select = (next: Selection) => navigator.setParams({ ...NOTHING, ...next });
    return <Detail selection={selection} onSelect={select} onClose={() => select(NOTHING)} />;
  }

  const actions = (
    <Row gap="none" style={styles.actions}>
      <IconButton icon={Calendar} label={t('map.filter.event')} onPress={() => setSheet('event')} />
      <IconButton
        icon={ChartBar}
        label={t('dashboard.overview')}
        onPress={() => setSheet('overview')}
      />
      <IconButton
        icon={Phone}
        label={t('nav.takeCall')}
        onPress={() => navigator.open('TakeCall')}
      />
    </Row>
  );
  return (
    <Screen
      title={t('nav.dashboard')}
      subtitle={dashboard.event?.name ?? t('map.filter.allEvents')}
      actions={actions}
      padded={false}
      width="full"
      scrollRef={scroller}
      banner={<SavedCopyNotice query={counts} />}
      footer={
        batch.entries.length > 0 && (
          <Button label={t('dashboard.assignOrPrint')} onPress={() => setSheet('batch')} />
        )
      }
    >
      <Totals brief counts={counts.data} />
      <WorkTabs
        dashboard={dashboard}
        onChoose={(next) =>
          next === 'intake' ? navigator.open('NeedsLocation') : dashboard.setTab(next)
        }
      />
      {tab === 'queue' && (
        <View style={styles.search}>
          <SearchBox dashboard={dashboard} />
          <FilterChips dashboard={dashboard} />
        </View>
      )}
      <WorkList dashboard={dashboard} selection={NOTHING} onSelect={open} />

      {sheet === 'event' && <EventDialog dashboard={dashboard} onClose={close} />}
      {sheet === 'overview' && (
        <Dialog title={t('dashboard.overview')} onClose={close}>
          <Charts dashboard={dashboard} onFiltered={close} />
        </Dialog>
      )}
      {sheet === 'batch' && (
        <Dialog title={batchTitle(batch, t)} onClose={close}>
          <BatchWork batch={batch} onDone={close} />
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginEnd: -space.md },
  search: { gap: space.xs, paddingTop: space.xs, paddingHorizontal: space.lg },
});
