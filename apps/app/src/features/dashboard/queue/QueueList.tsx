import type { QueueEntry } from '@relief/domain/dashboard/routes';
import type { Translate } from '@relief/domain/messages/translator';
import type { RequestState } from '@relief/domain/requests/vocabulary';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';

import { useFormat } from '../../../i18n/useFormat';
import { useT } from '../../../i18n/useT';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Pager } from '../../../ui/Pager';
import { QueryState } from '../../../ui/QueryState';
import { RequestRow } from '../../../ui/RequestRow';
import { Divider, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useRowKeys } from '../../../ui/useRowKeys';
import type { Dashboard } from '../useDashboard';

function markOf({ marker, assignment }: QueueEntry, t: Translate): string | undefined {
  if (marker.state !== 'open') return t(`requestState.${marker.state as RequestState}`);
  if (!assignment || assignment === 'accepted' || assignment === 'withdrawn') return undefined;
  return t(`dashboard.mark.${assignment}`);
}

interface QueueListProps {
  dashboard: Dashboard;
  selectedId: string | undefined;
  onSelect: (requestId: string) => void;
}

export function QueueList({ dashboard: { queue, batch }, selectedId, onSelect }: QueueListProps) {
  const t = useT();
  const format = useFormat();
  const { data } = queue.results;
  const entries = data?.entries ?? [];
  const rowRef = useRowKeys({
    items: entries,
    isCurrent: ({ marker }) => marker.id === selectedId,
    onMove: ({ marker }) => onSelect(marker.id),
    onExtend: batch.add,
  });

  if (!data) return <QueryState query={queue.results} />;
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
      {entries.map((entry, index) => {
        const { marker } = entry;
        return (
          <RequestRow
            key={marker.id}
            ref={rowRef(index)}
            request={marker}
            note={entry.town ?? entry.reference}
            detail={format.age(marker.since ?? marker.at)}
            flag={markOf(entry, t)}
            checked={batch.isOn ? batch.has(entry) : undefined}
            selected={!batch.isOn && marker.id === selectedId}
            onPress={() => (batch.isOn ? batch.toggle(entry) : onSelect(marker.id))}
          />
        );
      })}
      <Pager paging={{ ...queue.paging, more: data.more }} />
    </>
  );
}
