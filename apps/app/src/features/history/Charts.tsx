import { FULFIL_BAND_HOURS, type HistorySummary } from '@relief/domain/history/routes';
import { HOUR, MINUTE } from '@relief/domain/limits';
import type { Translate } from '@relief/domain/messages/translator';
import { CATEGORIES } from '@relief/domain/requests/vocabulary';

import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { BarChart } from '../../ui/BarChart';
import { ColumnChart } from '../../ui/ColumnChart';
import { Row, Section, Stack } from '../../ui/Stack';
import { Stat, StatRow } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useIsWide } from '../../ui/useIsWide';

function bandLabel(index: number, t: Translate): string {
  const from = FULFIL_BAND_HOURS[index - 1];
  const to = FULFIL_BAND_HOURS[index];
  if (from && to) return t('history.between', { from, to });
  return to ? t('history.under', { hours: to }) : t('history.over', { hours: from ?? 0 });
}

export function Charts({ summary }: { summary: HistorySummary }) {
  const t = useT();
  const format = useFormat();
  const wide = useIsWide();
  const { timeline, medianMinutesToFulfil: median } = summary;
  const formatStart = timeline.stepHours < 24 ? format.dateTime : format.date;

  const barCharts = [
    {
      title: t('history.timeToFulfil'),
      data: summary.byFulfilBand.map((value, index) => ({ label: bandLabel(index, t), value })),
    },
    {
      title: t('history.byCategory'),
      data: CATEGORIES.map((name) => ({
        label: t(`category.${name}`),
        value: summary.byCategory[name],
      })).sort((first, second) => second.value - first.value),
    },
  ].map(({ title, data }) => (
    <Stack key={title} grow={wide}>
      <Section title={title}>
        <BarChart label={title} data={data} />
      </Section>
    </Stack>
  ));

  return (
    <>
      <Stack style={!wide && { marginHorizontal: -space.lg }}>
        <StatRow>
          <Stat label={t('history.requests')} value={summary.requests} />
          <Stat label={t('history.people')} value={summary.people} />
          <Stat label={t('history.fulfilled')} value={summary.fulfilled} />
          <Stat
            label={t('history.median')}
            value={median === null ? '–' : format.duration(median * MINUTE)}
          />
          <Stat label={t('history.statuses')} value={summary.statuses} />
        </StatRow>
      </Stack>
      <Section title={t('history.overTime')}>
        <ColumnChart
          label={t('history.overTime')}
          data={timeline.steps.map(({ start, count }) => ({
            label: formatStart(start),
            value: count,
          }))}
        />
        <Text variant="small" muted>
          {t('history.eachStep', { duration: format.duration(timeline.stepHours * HOUR) })}
        </Text>
      </Section>
      {wide ? (
        <Row gap="xl" align="flex-start">
          {barCharts}
        </Row>
      ) : (
        barCharts
      )}
    </>
  );
}
