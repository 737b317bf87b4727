import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useT } from '../../i18n/useT';
import { joinFacts } from '../../ui/joinFacts';
import { Row } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { useDisasters } from '../disasters';
import { FilterChip } from './FilterChip';
import { ageLabel, LIST_FILTERS, optionsOf } from './filterChoices';
import { FilterDialog, type FilterName } from './FilterDialog';
import { useMapState } from './MapProvider';

interface FilterBarProps {
  /** Floats on a phone's map, where it has one line. The list has every filter. */
  brief?: boolean;
  children?: ReactNode;
}

export function FilterBar({ brief, children }: FilterBarProps) {
  const t = useT();
  const { filter } = useMapState();
  const disasters = useDisasters().data?.events ?? [];
  const [open, setOpen] = useState<FilterName>();

  function chip(name: FilterName, chosen: string[]) {
    const title = t(`map.filter.${name}`);
    return <FilterChip key={name} title={title} chosen={chosen} onPress={() => setOpen(name)} />;
  }

  const age = filter.age ? ageLabel(filter.age, t) : t('map.filter.defaultAge');
  const chips = (
    <Row wrap gap="none" role="group" aria-label={t('map.filters')} style={styles.chips}>
      {LIST_FILTERS.map((name) => {
        const values: string[] = filter[name] ?? [];
        const chosen = optionsOf(name, t).filter(({ value }) => values.includes(value));
        return chip(
          name,
          chosen.map(({ label }) => label),
        );
      })}
      {chip('age', [joinFacts(age, filter.closed && t('map.filter.withClosed'))])}
      {disasters.length > 0 &&
        (!brief || Boolean(filter.eventId)) &&
        chip(
          'event',
          disasters.filter(({ id }) => id === filter.eventId).map(({ name }) => name),
        )}
      {children}
    </Row>
  );
  return (
    <>
      {chips}
      {open && (
        <FilterDialog name={open} disasters={disasters} onClose={() => setOpen(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    columnGap: 6,
    pointerEvents: 'box-none',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
