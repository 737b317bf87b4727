import type { QueueEntry } from '@relief/domain/dashboard/routes';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useLayoutEffect, useRef } from 'react';

import { useFormat } from '../../../i18n/useFormat';
import { useT } from '../../../i18n/useT';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Pager } from '../../../ui/Pager';
import { QueryState } from '../../../ui/QueryState';
import { Divider, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useRowKeys } from '../../../ui/useRowKeys';
import type { Dashboard } from '../useDashboard';
import { QueueRow } from './QueueRow';

interface QueueListProps {
  dashboard: Dashboard;
  selectedId: string | undefined;
  onSelect: (requestId: string) => void;
}

export function QueueList({ dashboard, selectedId, onSelect }: QueueListProps) {
  const { queue, results, batch } = dashboard;
  const t = useT();
  const format = useFormat();
  const { data } = results;
  const entries = data?.entries ?? [];
  const rowRef = useRowKeys({
    items: entries,
    isCurrent: ({ marker }) => marker.id === selectedId,
    onMove: ({ marker }) => onSelect(marker.id),
    onExtend: batch.add,
  });

  const press = (entry: QueueEntry) =>
    batch.isOn ? batch.toggle(entry) : onSelect(entry.marker.id);
  // One function for all renders, so that a row which has not changed is skipped.
  const latestPress = useRef(press);
  useLayoutEffect(() => void (latestPress.current = press));
  const onPress = useCallback((entry: QueueEntry) => latestPress.current(entry), []);

  if (!data) return <QueryState query={results} />;
  if (data.total === 0) {
    return queue.isNarrowed ? (
      <EmptyState
        icon={SearchX}
        title={t('dashboard.noMatch')}
        message={t('dashboard.noMatchHint')}
        action={{ label: t('map.filter.clearAll'), onPress: queue.clear }}
      />
    ) : (
      <EmptyState
        icon={CircleCheck}
        title={t('dashboard.empty')}
        message={t('dashboard.emptyHint')}
      />
    );
  }
  return (
    <>
      <Row spread style={{ paddingHorizontal: space.lg }}>
        <Text variant="small" muted>
          {batch.isOn
            ? t('dashboard.selected', { count: batch.entries.length })
            : t('dashboard.total', { count: data.total, number: format.number(data.total) })}
        </Text>
        <Button
          variant="link"
          label={t(batch.isOn ? 'dashboard.stopSelecting' : 'dashboard.selectSeveral')}
          onPress={batch.isOn ? batch.stop : () => batch.add([])}
        />
      </Row>
      <Divider />
      {entries.map((entry, index) => (
        <QueueRow
          key={entry.marker.id}
          entry={entry}
          index={index}
          refFor={rowRef}
          checked={batch.isOn ? batch.has(entry) : undefined}
          selected={!batch.isOn && entry.marker.id === selectedId}
          onPress={onPress}
        />
      ))}
      <Pager paging={{ ...queue.paging, more: data.more }} />
    </>
  );
}
