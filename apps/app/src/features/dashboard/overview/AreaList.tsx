import type { AreaCount } from '@relief/domain/dashboard/routes';
import { areaCenter } from '@relief/domain/geo/area';

import { useFormat } from '../../../i18n/useFormat';
import { useT } from '../../../i18n/useT';
import { joinFacts } from '../../../ui/joinFacts';
import { ListRow } from '../../../ui/ListRow';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { QueueSearch } from '../queue/useQueueSearch';

/** A town can cover several areas, and then the middle of each tells them apart. */
export function areaName(id: string, areas: readonly AreaCount[]): string {
  const town = areas.find((area) => area.id === id)?.town;
  if (town && areas.every((other) => other.id === id || other.town !== town)) return town;
  const { lat, lng } = areaCenter(id);
  return joinFacts(town, `${lat.toFixed(2)}, ${lng.toFixed(2)}`);
}

interface AreaListProps {
  areas: readonly AreaCount[];
  queue: QueueSearch;
  onFiltered?: () => void;
}

/** Pressing an area adds it to the queue's filter, or takes it out. */
export function AreaList({ areas, queue, onFiltered }: AreaListProps) {
  const t = useT();
  const format = useFormat();
  const chosen = queue.filters.area;

  function toggle(id: string) {
    queue.filter({
      area: chosen.includes(id) ? chosen.filter((each) => each !== id) : [...chosen, id],
    });
    onFiltered?.();
  }

  if (areas.length === 0) return <Text muted>{t('dashboard.noAreas')}</Text>;
  return (
    <Stack gap="none">
      {areas.map(({ id, count, headcount, lifeThreatening }) => (
        <ListRow
          key={id}
          flush={!chosen.includes(id)}
          title={areaName(id, areas)}
          subtitle={joinFacts(
            t('people', { count: headcount }),
            lifeThreatening > 0 && t('dashboard.criticalCount', { count: lifeThreatening }),
          )}
          flag={format.number(count)}
          selected={chosen.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
    </Stack>
  );
}
