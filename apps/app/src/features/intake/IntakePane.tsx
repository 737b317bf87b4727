import { useState } from 'react';

import { useT } from '../../i18n/useT';
import { Pane } from '../../ui/Pane';
import { EntryPane } from './EntryPane';
import { IntakeList } from './IntakeList';
import type { ChosenEntry } from './useIntakeQueue';

/** The queue in one column, for another screen to embed. A chosen entry takes the list's place. */
export function IntakePane({ onClose }: { onClose?: () => void }) {
  const t = useT();
  const [entry, setEntry] = useState<ChosenEntry>();
  if (entry)
    return <EntryPane entry={entry} inPlaceOf="pane" onClose={() => setEntry(undefined)} />;
  return (
    <Pane title={t('intake.title')} padded={false} onClose={onClose}>
      <IntakeList onSelect={setEntry} />
    </Pane>
  );
}
