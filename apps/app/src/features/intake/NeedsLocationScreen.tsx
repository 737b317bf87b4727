import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';

import { useT } from '../../i18n/useT';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { useIsWide } from '../../ui/useIsWide';
import { EntryPane } from './EntryPane';
import { IntakeList } from './IntakeList';
import { useIntakeQueue, type ChosenEntry } from './useIntakeQueue';

export default function NeedsLocationScreen() {
  const t = useT();
  const isWide = useIsWide();
  const total = useIntakeQueue().data?.total;
  // The entry itself is kept, so that a half-filled form outlives changes to the queue.
  const [entry, setEntry] = useState<ChosenEntry>();
  const close = () => setEntry(undefined);

  const list = (
    <Screen
      title={t('intake.title')}
      subtitle={total ? t('intake.waiting', { count: total }) : undefined}
      padded={false}
    >
      <IntakeList selectedId={entry?.id} onSelect={setEntry} />
    </Screen>
  );
  if (!isWide) return entry ? <EntryPane entry={entry} inPlaceOf="screen" onClose={close} /> : list;
  if (!total && !entry) return list;
  return (
    <SplitView start={list}>
      {entry ? (
        <EntryPane key={entry.id} entry={entry} onClose={close} />
      ) : (
        <EmptyState icon={MapPinned} title={t('intake.choose')} message={t('intake.chooseHint')} />
      )}
    </SplitView>
  );
}
