import { boxAround, boxOfPoints, boxWidth, normalizeBox, type Box } from '@relief/domain/geo/box';
import { roundTo, type Point } from '@relief/domain/geo/point';
import Scan from 'lucide-react-native/icons/scan';
import { useMemo, useState } from 'react';

import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import type { MapFocus, MapPin, MapViewport } from '../../ui/map/mapItem';
import { MapView } from '../../ui/map/MapView';
import { Stack } from '../../ui/Stack';
import { useIsWide } from '../../ui/useIsWide';
import { PlaceSearch, useStartingFocus } from '../location';
import { describeAreaSize } from './areaSize';

const TOWN_RADIUS_KM = 25;
/** The share of the view left free on each side, so that both corners can be seen and dragged. */
const VIEW_MARGIN = 0.18;

function middleOf(view: Box): Box {
  const [west, south, , north] = view;
  const width = boxWidth(view);
  const height = north - south;
  const across = width * VIEW_MARGIN;
  const down = height * VIEW_MARGIN;
  return normalizeBox([west + across, south + down, west + width - across, north - down]);
}

interface AreaFieldProps {
  value: Box | undefined;
  onChange: (box: Box) => void;
  error?: string;
}

/** A box, taken from a town or from the view, with two corners to drag. */
export function AreaField({ value, onChange, error }: AreaFieldProps) {
  const t = useT();
  const wide = useIsWide();
  const startingFocus = useStartingFocus();
  const [focus, setFocus] = useState<MapFocus>();
  const [view, setView] = useState<MapViewport>();
  const areas = useMemo(() => (value ? [{ id: 'area', box: value }] : []), [value]);
  const choose = (box: Box) => onChange(box.map((degrees) => roundTo(degrees, 4)) as Box);

  function cornersOf([west, south, east, north]: Box): MapPin[] {
    const northWest = { lat: north, lng: west };
    const southEast = { lat: south, lng: east };
    const against = (opposite: Point) => (moved: Point) => choose(boxOfPoints([moved, opposite]));
    return [
      {
        ...northWest,
        id: 'north-west',
        label: t('disasters.northWest'),
        onMove: against(southEast),
      },
      {
        ...southEast,
        id: 'south-east',
        label: t('disasters.southEast'),
        onMove: against(northWest),
      },
    ];
  }

  function surround(town: Point) {
    const box = boxAround(town, TOWN_RADIUS_KM);
    choose(box);
    setFocus({ box });
  }

  const hint = value
    ? t('disasters.areaChosen', { size: describeAreaSize(value, t) })
    : t('disasters.areaHint');
  return (
    <Field label={t('disasters.area')} hint={hint} error={error}>
      <Stack gap="sm">
        <PlaceSearch label={t('disasters.findTown')} onChoose={surround} />
        <MapView
          label={t('disasters.areaMap')}
          height={wide ? 340 : 280}
          focus={focus ?? startingFocus}
          areas={areas}
          pins={value && cornersOf(value)}
          onViewChange={setView}
        />
        <Button
          variant="secondary"
          icon={Scan}
          label={t('disasters.useView')}
          onPress={() => view && choose(middleOf(view.box))}
        />
      </Stack>
    </Field>
  );
}
