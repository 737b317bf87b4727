import type { IntakeEntry } from '@relief/domain/intake/routes';
import type { Translate } from '@relief/domain/messages/translator';
import { unbreakable } from '@relief/domain/requests/reference';
import { excerpt } from '@relief/domain/text';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState } from 'react';

import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Pager } from '../../ui/Pager';
import { QueryState } from '../../ui/QueryState';
import { RequestRow } from '../../ui/RequestRow';
import { useIntakeQueue, type ChosenEntry } from './useIntakeQueue';

interface IntakeListProps {
  selectedId?: string;
  onSelect: (entry: ChosenEntry) => void;
}

const EXCERPT_LENGTH = 40;

function factsOf({ reference, name, address, texts }: IntakeEntry, t: Translate): string[] {
  const count = texts.length > 1 ? t('textMessages.count', { count: texts.length }) : '';
  const start = (text?: string | null) => excerpt(text ?? '', EXCERPT_LENGTH);
  return [unbreakable(reference ?? ''), start(name), count, start(address ?? texts[0]?.body)];
}

export function IntakeList({ selectedId, onSelect }: IntakeListProps) {
  const t = useT();
  const format = useFormat();
  const navigator = useNavigator();
  const [page, setPage] = useState(0);
  const queue = useIntakeQueue(page);
  if (!queue.data) return <QueryState query={queue} />;

  const { entries, total, more } = queue.data;
  if (total === 0) {
    return (
      <EmptyState
        icon={MapPinCheck}
        title={t('intake.empty')}
        message={t('intake.emptyHint')}
        action={{
          label: t('intake.importCalls'),
          onPress: () => navigator.open('Import', { kind: 'requests' }),
        }}
      />
    );
  }
  return (
    <>
      {queue.failure && <Notice banner tone="warning" message={queue.failure.message} />}
      {entries.map((entry) => (
        <RequestRow
          key={entry.id}
          request={entry}
          note={factsOf(entry, t)}
          detail={format.age(entry.writtenAt)}
          selected={entry.id === selectedId}
          onPress={() => onSelect({ ...entry, page })}
        />
      ))}
      <Pager paging={{ page, more, turnTo: setPage }} />
    </>
  );
}
