import type { Disaster } from '@relief/domain/disasters/disaster';
import type { MapFilter } from '@relief/domain/map/filter';

import { useT } from '../../i18n/useT';
import { Button, ButtonRow } from '../../ui/Button';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { Dialog } from '../../ui/Dialog';
import { Toggle } from '../../ui/Toggle';
import { ageLabel, AGES_IN_HOURS, optionsOf, type ListFilter } from './filterChoices';
import { useMapState } from './MapProvider';

export type FilterName = ListFilter | 'age' | 'event';

interface FilterDialogProps {
  name: FilterName;
  disasters: Disaster[];
  onClose: () => void;
}

function Choices({ name, disasters }: Omit<FilterDialogProps, 'onClose'>) {
  const t = useT();
  const { filter, setFilter } = useMapState();
  const change = (part: MapFilter) => setFilter({ ...filter, ...part });
  const field = { label: t(`map.filter.${name}`), hideLabel: true };

  if (name === 'event') {
    const options = [
      { value: undefined, label: t('map.filter.allEvents') },
      ...disasters.map(({ id, name: label }) => ({ value: id, label })),
    ];
    return (
      <ChoiceChips
        {...field}
        options={options}
        value={filter.eventId}
        onChange={(eventId?: string) => change({ eventId })}
      />
    );
  }
  if (name === 'age') {
    const options = [
      { value: undefined, label: t('map.filter.defaultAgeChoice') },
      ...AGES_IN_HOURS.map((value) => ({ value, label: ageLabel(value, t) })),
    ];
    return (
      <>
        <ChoiceChips
          {...field}
          hint={t('map.filter.ageHint')}
          options={options}
          value={filter.age}
          onChange={(age?: number) => change({ age })}
        />
        <Toggle
          label={t('map.filter.closed')}
          value={Boolean(filter.closed)}
          onChange={(closed) => change({ closed })}
        />
      </>
    );
  }
  return (
    <ChoiceChips<string>
      {...field}
      multiple
      hint={name === 'type' ? undefined : t('map.filter.requestsOnly')}
      options={optionsOf(name, t)}
      value={filter[name] ?? []}
      onChange={(values: string[]) => change({ [name]: values })}
    />
  );
}

const CLEARED: Record<FilterName, MapFilter> = {
  type: { type: undefined },
  category: { category: undefined },
  urgency: { urgency: undefined },
  age: { age: undefined, closed: undefined },
  event: { eventId: undefined },
};

/** Each choice applies at once. */
export function FilterDialog({ name, disasters, onClose }: FilterDialogProps) {
  const t = useT();
  const { filter, setFilter } = useMapState();
  function clear() {
    setFilter({ ...filter, ...CLEARED[name] });
    onClose();
  }
  return (
    <Dialog
      title={t(`map.filter.${name}`)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button grow variant="secondary" label={t('map.filter.clear')} onPress={clear} />
          <Button grow label={t('map.filter.done')} onPress={onClose} />
        </ButtonRow>
      }
    >
      <Choices name={name} disasters={disasters} />
    </Dialog>
  );
}
