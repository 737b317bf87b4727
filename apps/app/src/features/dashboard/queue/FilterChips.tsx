import { LIVE_STATES } from '@relief/domain/requests/vocabulary';
import { useState } from 'react';

import { useT } from '../../../i18n/useT';
import { Button, ButtonRow } from '../../../ui/Button';
import type { Option } from '../../../ui/choice';
import { ChoiceChips } from '../../../ui/ChoiceChips';
import { Dialog } from '../../../ui/Dialog';
import { Row } from '../../../ui/Stack';
import { FilterChip, optionsOf } from '../../map';
import { AreaList, areaName } from '../overview/AreaList';
import type { Dashboard } from '../useDashboard';
import { FILTER_NAMES, type FilterName } from './useQueueSearch';

const TITLES = {
  category: 'map.filter.category',
  urgency: 'map.filter.urgency',
  area: 'dashboard.filter.area',
  state: 'dashboard.filter.state',
} as const;

export function FilterChips({ dashboard: { queue, counts } }: { dashboard: Dashboard }) {
  const t = useT();
  const [open, setOpen] = useState<FilterName>();
  const areas = counts.data?.byArea ?? [];
  const options: Record<FilterName, Option<string>[]> = {
    category: optionsOf('category', t),
    urgency: optionsOf('urgency', t),
    area: queue.filters.area.map((value) => ({ value, label: areaName(value, areas) })),
    state: LIVE_STATES.map((value) => ({ value, label: t(`requestState.${value}`) })),
  };
  const chosenIn = (name: FilterName): string[] => queue.filters[name];
  const close = () => setOpen(undefined);

  function clear(name: FilterName) {
    queue.filter({ [name]: [] });
    close();
  }

  return (
    <Row wrap gap="none" role="group" aria-label={t('map.filters')} style={{ columnGap: 6 }}>
      {FILTER_NAMES.map((name) => (
        <FilterChip
          key={name}
          title={t(TITLES[name])}
          chosen={options[name]
            .filter(({ value }) => chosenIn(name).includes(value))
            .map(({ label }) => label)}
          onPress={() => setOpen(name)}
        />
      ))}
      {open && (
        <Dialog
          title={t(TITLES[open])}
          onClose={close}
          footer={
            <ButtonRow>
              <Button
                grow
                variant="secondary"
                label={t('map.filter.clear')}
                onPress={() => clear(open)}
              />
              <Button grow label={t('map.filter.done')} onPress={close} />
            </ButtonRow>
          }
        >
          {open === 'area' ? (
            <AreaList areas={areas} queue={queue} />
          ) : (
            <ChoiceChips<string>
              multiple
              hideLabel
              label={t(TITLES[open])}
              hint={open === 'state' ? t('dashboard.filter.stateHint') : undefined}
              options={options[open]}
              value={chosenIn(open)}
              onChange={(values: string[]) => queue.filter({ [open]: values })}
            />
          )}
        </Dialog>
      )}
    </Row>
  );
}
