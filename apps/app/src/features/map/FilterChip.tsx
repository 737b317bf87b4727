import { useT } from '../../i18n/useT';
import { Chip } from '../../ui/Chip';

interface FilterChipProps {
  title: string;
  /** The words for what is chosen. */
  chosen: string[];
  onPress: () => void;
}

/** Names its filter, or what is chosen in it. */
export function FilterChip({ title, chosen, onPress }: FilterChipProps) {
  const t = useT();
  const several = t('map.filter.several', { filter: title, number: chosen.length });
  const spoken = t('map.filter.chosen', { filter: title, choice: chosen.join(', ') });
  return (
    <Chip
      label={chosen.length > 1 ? several : (chosen[0] ?? title)}
      accessibilityLabel={chosen.length > 0 ? spoken : title}
      selected={chosen.length > 0}
      onPress={onPress}
    />
  );
}
