import type { FollowUp } from '@relief/domain/follow-ups/routes';
import { personName } from '@relief/domain/messages/person-name';
import { unbreakable } from '@relief/domain/requests/reference';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { usePage } from '../../data/usePage';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { PRESET_ICONS } from '../../ui/meanings';
import { Pager } from '../../ui/Pager';
import { QueryState } from '../../ui/QueryState';
import { RequestRow } from '../../ui/RequestRow';
import { useRowKeys } from '../../ui/useRowKeys';
import { useFollowUps } from './useFollowUps';

interface FollowUpListProps {
  eventId: string | undefined;
  /** The id of a request or a status. */
  selectedId: string | undefined;
  onSelect: (entry: FollowUp) => void;
}

export function FollowUpList({ eventId, selectedId, onSelect }: FollowUpListProps) {
  const t = useT();
  const format = useFormat();
  const paging = usePage(eventId);
  const query = useFollowUps({ eventId, page: paging.page });
  const entries = query.data?.entries ?? [];
  const isCurrent = ({ request, status }: FollowUp) => (request ?? status)?.id === selectedId;
  const rowRef = useRowKeys({ items: entries, isCurrent, onMove: onSelect });

  if (!query.data) return <QueryState query={query} />;
  if (query.data.total === 0) {
    return (
      <EmptyState
        icon={ShieldCheck}
        title={t('followUps.empty')}
        message={t('followUps.emptyHint')}
      />
    );
  }
  return (
    <>
      {entries.map((entry, index) => {
        const { id, kind, since, request, status } = entry;
        const row = {
          ref: rowRef(index),
          detail: format.age(since),
          flag: t(`followUps.kind.${kind}`),
          selected: isCurrent(entry),
          onPress: () => onSelect(entry),
        };
        if (request)
          return (
            <RequestRow key={id} {...row} request={request} note={unbreakable(request.reference)} />
          );
        return (
          status && (
            <ListRow
              key={id}
              {...row}
              leading={<IconTile icon={PRESET_ICONS[status.preset]} />}
              title={t(`preset.${status.preset}`)}
              subtitle={personName(status.author, t)}
            />
          )
        );
      })}
      <Pager paging={{ ...paging, more: query.data.more }} />
    </>
  );
}
