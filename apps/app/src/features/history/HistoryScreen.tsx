import { getHistorySummaryRoute } from '@relief/domain/history/routes';
import { MINUTE } from '@relief/domain/limits';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useT } from '../../i18n/useT';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { DateTimeField } from '../../ui/DateTimeField';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { useDisasters } from '../disasters';
import { Charts } from './Charts';
import { ExportButtons } from './ExportButtons';
import { periodOf } from './period';

export default function HistoryScreen() {
  const t = useT();
  const disasters = useDisasters();
  const [chosenId, setChosenId] = useState<string>();
  const [firstDay, setFirstDay] = useState<string | null>(null);
  const [lastDay, setLastDay] = useState<string | null>(null);

  const events = [...(disasters.data?.events ?? [])].sort(
    (first, second) => Number(first.active) - Number(second.active),
  );
  const disaster = events.find(({ id }) => id === chosenId) ?? events[0];
  const eventId = disaster?.id;
  const period = periodOf(firstDay, lastDay);
  const isReversed = Boolean(firstDay && lastDay && lastDay < firstDay);
  // As it was on the first day, in case the clocks have changed since.
  const utcOffset = -new Date(firstDay ?? disaster?.startedAt ?? 0).getTimezoneOffset();
  const query = useRouteQuery(
    getHistorySummaryRoute,
    {
      params: { id: eventId ?? '' },
      query: { ...period, utcOffset },
    },
    { enabled: eventId !== undefined && !isReversed, deadline: 2 * MINUTE },
  );
  const summary = query.data;

  if (!eventId) {
    return (
      <Screen title={t('nav.history')}>
        {disasters.data ? (
          <EmptyState
            icon={ChartColumn}
            title={t('history.noEventsTitle')}
            message={t('history.noEventsMessage')}
          />
        ) : (
          <QueryState query={disasters} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('nav.history')}
      width="wide"
      footer={summary && <ExportButtons eventId={eventId} period={period} summary={summary} />}
    >
      <ChoiceChips
        label={t('history.event')}
        value={eventId}
        onChange={setChosenId}
        options={events.map(({ id, name, active }) => ({
          value: id,
          label: active ? t('history.ongoing', { name }) : name,
        }))}
      />
      <Row wrap gap="lg" align="flex-start">
        <DateTimeField
          mode="date"
          clearable
          label={t('history.from')}
          value={firstDay}
          onChange={setFirstDay}
        />
        <DateTimeField
          mode="date"
          clearable
          label={t('history.to')}
          value={lastDay}
          onChange={setLastDay}
          error={isReversed ? t('history.endsBeforeStart') : undefined}
        />
      </Row>
      {!summary && !isReversed && <QueryState query={query} />}
      {summary?.requests === 0 && (
        <EmptyState
          icon={ChartColumn}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      )}
      {summary && summary.requests > 0 && <Charts summary={summary} />}
      <Notice message={t('history.privacy')} />
    </Screen>
  );
}
