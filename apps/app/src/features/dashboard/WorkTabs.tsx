import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { useDuplicates } from '../duplicates';
import { useFollowUps } from '../follow-ups';
import { useIntakeQueue } from '../intake';
import type { Tab } from './useChoices';
import type { Dashboard } from './useDashboard';

const TABS = { columnGap: 6, paddingStart: space.lg, paddingVertical: space.xs };

interface WorkTabsProps {
  dashboard: Dashboard;
  onChoose: (tab: Tab) => void;
}

export function WorkTabs({ dashboard: { eventId, tab: current }, onChoose }: WorkTabsProps) {
  const t = useT();
  const format = useFormat();
  const followUps = useFollowUps({ eventId }).data?.total;
  const duplicates = useDuplicates(eventId).data?.total;
  const intake = useIntakeQueue().data?.total;

  function chip(tab: Tab, waiting = 0) {
    const label = t(`dashboard.tab.${tab}`);
    return (
      <Chip
        role="radio"
        label={waiting ? t('dashboard.tabCount', { label, number: format.number(waiting) }) : label}
        selected={tab === current}
        onPress={() => onChoose(tab)}
      />
    );
  }

  return (
    <Row wrap gap="none" role="radiogroup" aria-label={t('dashboard.tabs')} style={TABS}>
      {chip('queue')}
      {chip('followUps', followUps)}
      {chip('duplicates', duplicates)}
      {(Boolean(intake) || current === 'intake') && chip('intake', intake)}
    </Row>
  );
}
