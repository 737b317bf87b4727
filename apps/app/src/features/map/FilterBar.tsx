import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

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
  /** Wraps onto further lines. Without it the chips stay on one line, which scrolls. */
  wrap?: boolean;
  children?: ReactNode;
}

export function FilterBar({ wrap, children }: FilterBarProps) {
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
    <Row
      wrap={wrap}
      gap="none"
      role="group"
      aria-label={t('map.filters')}
      style={[styles.chips, { columnGap: 6 }]}
    >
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
        chip(
          'event',
          disasters.filter(({ id }) => id === filter.eventId).map(({ name }) => name),
        )}
      {children}
    </Row>
  );
  return (
    <>
      {wrap ? (
        chips
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.line}>
          {chips}
        </ScrollView>
      )}
      {open && (
        <FilterDialog name={open} disasters={disasters} onClose={() => setOpen(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0 },
  chips: { flexShrink: 0, paddingHorizontal: space.md, paddingVertical: space.xs },
});
