import { useT } from '../../i18n/useT';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { Dialog } from '../../ui/Dialog';
import type { Dashboard } from './useDashboard';

export function EventDialog({ dashboard, onClose }: { dashboard: Dashboard; onClose: () => void }) {
  const t = useT();
  const options = [
    { value: null, label: t('map.filter.allEvents') },
    ...dashboard.events.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Dialog title={t('map.filter.event')} onClose={onClose}>
      <ChoiceChips
        label={t('map.filter.event')}
        hideLabel
        options={options}
        value={dashboard.eventId ?? null}
        onChange={(id: string | null) => {
          dashboard.chooseEvent(id);
          onClose();
        }}
      />
    </Dialog>
  );
}
