import type { DuplicatePair } from '@relief/domain/duplicates/routes';
import { unbreakable } from '@relief/domain/requests/reference';
import CopyCheck from 'lucide-react-native/icons/copy-check';

import { usePage } from '../../data/usePage';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { EmptyState } from '../../ui/EmptyState';
import { joinFacts } from '../../ui/joinFacts';
import { Pager } from '../../ui/Pager';
import { QueryState } from '../../ui/QueryState';
import { RequestRow } from '../../ui/RequestRow';
import { useRowKeys } from '../../ui/useRowKeys';
import { useDuplicates } from './useDuplicates';

interface DuplicateListProps {
  eventId: string | undefined;
  isSelected: (pair: DuplicatePair) => boolean;
  onSelect: (pair: DuplicatePair) => void;
}

export function DuplicateList({ eventId, isSelected, onSelect }: DuplicateListProps) {
  const t = useT();
  const format = useFormat();
  const paging = usePage(eventId);
  const query = useDuplicates(eventId, paging.page);
  const pairs = query.data?.pairs ?? [];
  const rowRef = useRowKeys({ items: pairs, isCurrent: isSelected, onMove: onSelect });

  if (!query.data) return <QueryState query={query} />;
  if (query.data.total === 0) {
    return (
      <EmptyState
        icon={CopyCheck}
        title={t('duplicates.empty')}
        message={t('duplicates.emptyHint')}
      />
    );
  }
  return (
    <>
      {pairs.map((pair, index) => (
        <RequestRow
          key={pair.survivor.id + pair.duplicate.id}
          ref={rowRef(index)}
          request={pair.survivor}
          note={joinFacts(
            t(`duplicates.reason.${pair.reason}`),
            unbreakable(pair.duplicate.reference),
          )}
          detail={format.age(pair.duplicate.waitingSince)}
          selected={isSelected(pair)}
          onPress={() => onSelect(pair)}
        />
      ))}
      <Pager paging={{ ...paging, more: query.data.more }} />
    </>
  );
}
