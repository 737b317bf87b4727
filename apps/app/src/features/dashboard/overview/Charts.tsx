import type { DashboardCounts } from '@relief/domain/dashboard/routes';
import { CATEGORIES, REQUEST_STATES, URGENCIES } from '@relief/domain/requests/vocabulary';

import { useT } from '../../../i18n/useT';
import { BarChart, type ChartDatum } from '../../../ui/BarChart';
import { URGENCY_COLORS } from '../../../ui/palette';
import { QueryState } from '../../../ui/QueryState';
import { Section } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { Dashboard } from '../useDashboard';
import { AreaList } from './AreaList';

const AREAS_SHOWN = 5;

function Chart({ title, data }: { title: string; data: ChartDatum[] }) {
  return (
    <Section title={title}>
      <BarChart label={title} data={data} />
    </Section>
  );
}

export function CategoryChart({ counts }: { counts: DashboardCounts }) {
  const t = useT();
  const data = CATEGORIES.map((category) => ({
    label: t(`category.${category}`),
    value: counts.byCategory[category],
  })).sort((one, other) => other.value - one.value);
  return <Chart title={t('dashboard.byCategory')} data={data} />;
}

export function Charts({
  dashboard,
  onFiltered,
}: {
  dashboard: Dashboard;
  onFiltered?: () => void;
}) {
  const t = useT();
  const counts = dashboard.counts.data;
  if (!counts) return <QueryState query={dashboard.counts} />;
  const urgencies = [...URGENCIES].reverse().map((urgency) => ({
    label: t(`urgency.${urgency}`),
    value: counts.byUrgency[urgency],
    fill: URGENCY_COLORS[urgency],
  }));
  const states = REQUEST_STATES.map((state) => ({
    label: t(`requestState.${state}`),
    value: counts.byState[state],
  }));
  return (
    <>
      <CategoryChart counts={counts} />
      <Section title={t('dashboard.byArea')}>
        <AreaList
          areas={counts.byArea.slice(0, AREAS_SHOWN)}
          queue={dashboard.queue}
          onFiltered={onFiltered}
        />
      </Section>
      <Chart title={t('dashboard.byUrgency')} data={urgencies} />
      <Chart title={t('dashboard.byState')} data={states} />
      <Text variant="small" muted>
        {t('dashboard.byStateHint')}
      </Text>
    </>
  );
}
