import { useT } from '../../i18n/useT';
import { Dialog } from '../Dialog';
import { ListRow } from '../ListRow';
import type { MapItem } from './mapItem';
import { MarkerSample } from './MarkerSample';

interface SpotDialogProps {
  items: MapItem[];
  onSelect: (id: string) => void;
  onClose: () => void;
}

/** Markers on one spot, which no zoom can pull apart. */
export function SpotDialog({ items, onSelect, onClose }: SpotDialogProps) {
  const t = useT();
  return (
    <Dialog title={t('map.spot', { count: items.length })} padded={false} onClose={onClose}>
      {items.map(({ id, label, look }) => (
        <ListRow
          key={id}
          title={label}
          leading={<MarkerSample look={look} />}
          onPress={() => {
            onClose();
            onSelect(id);
          }}
        />
      ))}
    </Dialog>
  );
}
