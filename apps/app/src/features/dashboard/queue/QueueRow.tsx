import type { QueueEntry } from '@relief/domain/dashboard/routes';
import type { Translate } from '@relief/domain/messages/translator';
import { unbreakable } from '@relief/domain/requests/reference';
import type { RequestState } from '@relief/domain/requests/vocabulary';
import { memo, type Ref } from 'react';
import type { View } from 'react-native';

import { useFormat } from '../../../i18n/useFormat';
import { useT } from '../../../i18n/useT';
import { RequestRow } from '../../../ui/RequestRow';

function markOf({ marker, assignment }: QueueEntry, t: Translate): string | undefined {
  if (marker.state !== 'open') return t(`requestState.${marker.state as RequestState}`);
  if (!assignment || assignment === 'accepted' || assignment === 'withdrawn') return undefined;
  return t(`dashboard.mark.${assignment}`);
}

interface QueueRowProps {
  entry: QueueEntry;
  index: number;
  refFor: (index: number) => Ref<View>;
  checked: boolean | undefined;
  selected: boolean;
  onPress: (entry: QueueEntry) => void;
}

/** The dashboard renders at each new count, and its fifty rows would be most of that. */
export const QueueRow = memo(function QueueRow(props: QueueRowProps) {
  const { entry, index, refFor, checked, selected, onPress } = props;
  const { marker } = entry;
  const t = useT();
  const format = useFormat();
  return (
    <RequestRow
      ref={refFor(index)}
      request={marker}
      note={entry.town ?? unbreakable(entry.reference)}
      detail={format.age(marker.since ?? marker.at)}
      flag={markOf(entry, t)}
      checked={checked}
      selected={selected}
      onPress={() => onPress(entry)}
    />
  );
});
