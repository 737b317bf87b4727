import { CATEGORIES } from '@relief/domain/requests/vocabulary';
import { useState } from 'react';

import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { Dialog } from '../../ui/Dialog';
import { CATEGORY_ICONS } from '../../ui/meanings';
import { Row } from '../../ui/Stack';
import { PlaceSearch, useNearestTown } from '../location';
import { FilterChip } from '../map';
import type { Scope } from './scope';

const RADII_KM = [5, 10, 25, 50, 100, 250];

interface ScopeControlsProps {
  scope: Scope;
  onChange: (change: Partial<Scope>) => void;
}

export function ScopeControls({ scope, onChange }: ScopeControlsProps) {
  const t = useT();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const town = useNearestTown(scope.center);
  const choose = () => setChoosing(true);
  const close = () => setChoosing(false);
  const wholeKm = (km: number) => t('format.km', { distance: format.number(km) });
  const distance = wholeKm(scope.radiusKm);
  return (
    <>
      <Row wrap>
        <FilterChip
          title={t('supplies.radius')}
          chosen={[town ? t('supplies.aroundTown', { distance, town: town.name }) : distance]}
          onPress={choose}
        />
        <FilterChip
          title={t('supplies.category')}
          chosen={scope.categories.map((category) => t(`category.${category}`))}
          onPress={choose}
        />
      </Row>
      <Dialog
        visible={choosing}
        title={t('supplies.filters')}
        onClose={close}
        footer={<Button label={t('supplies.showResults')} onPress={close} />}
      >
        <PlaceSearch
          label={t('supplies.around')}
          onChoose={({ lat, lng }) => onChange({ center: { lat, lng } })}
        />
        <ChoiceChips
          label={town ? t('supplies.radiusAround', { town: town.name }) : t('supplies.radius')}
          value={scope.radiusKm}
          onChange={(radiusKm) => onChange({ radiusKm })}
          options={RADII_KM.map((value) => ({ value, label: wholeKm(value) }))}
        />
        <ChoiceChips
          multiple
          label={t('supplies.category')}
          value={scope.categories}
          onChange={(categories) => onChange({ categories })}
          options={CATEGORIES.map((value) => ({
            value,
            label: t(`category.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
        />
      </Dialog>
    </>
  );
}
