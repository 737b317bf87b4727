import { View } from 'react-native';

import { useT } from '../../i18n/useT';
import { Tabs } from '../../ui/Tabs';
import { space } from '../../ui/theme';
import { useDuplicates } from '../duplicates';
import { useFollowUps } from '../follow-ups';
import { useIntakeQueue } from '../intake';
import type { Tab } from './useChoices';
import type { Dashboard } from './useDashboard';

const MARGINS = { paddingHorizontal: space.sm, paddingVertical: space.xs };

interface WorkTabsProps {
  dashboard: Dashboard;
  onChoose: (tab: Tab) => void;
}

export function WorkTabs({ dashboard: { eventId, tab: current }, onChoose }: WorkTabsProps) {
  const t = useT();
  const followUps = useFollowUps({ eventId }).data?.total;
  const duplicates = useDuplicates(eventId).data?.total;
  const intake = useIntakeQueue().data?.total;

  const option = (value: Tab, count?: number) => ({
    value,
    label: t(`dashboard.tab.${value}`),
    count,
  });
  const options = [
    option('queue'),
    option('followUps', followUps),
    option('duplicates', duplicates),
  ];
  if (intake || current === 'intake') options.push(option('intake', intake));
  return (
    <View style={MARGINS}>
      <Tabs label={t('dashboard.tabs')} options={options} value={current} onChange={onChoose} />
    </View>
  );
}
