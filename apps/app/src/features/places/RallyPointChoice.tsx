import type { Point } from '@relief/domain/geo/point';

import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { joinFacts } from '../../ui/joinFacts';
import { useNearestPlaces } from './useNearestPlaces';

const CHOICES = 5;

interface RallyPointChoiceProps {
  around: Point;
  value: string | null | undefined;
  onChange: (placeId: string | null) => void;
}

/** The nearest open places that people gather at. */
export function RallyPointChoice({ around, value, onChange }: RallyPointChoiceProps) {
  const t = useT();
  const format = useFormat();
  const options = useNearestPlaces(around)
    .places.filter(
      ({ kind, state }) => state === 'open' && (kind === 'rally_point' || kind === 'shelter'),
    )
    .slice(0, CHOICES)
    .map(({ id, name, distanceKm }) => ({
      value: id,
      label: joinFacts(name, format.km(distanceKm)),
    }));
  if (options.length === 0) return null;
  return (
    <ChoiceChips<string | null>
      label={t('places.rallyPoint')}
      hint={t('places.rallyPointHint')}
      value={value ?? null}
      onChange={onChange}
      options={[...options, { value: null, label: t('places.notListed') }]}
    />
  );
}
