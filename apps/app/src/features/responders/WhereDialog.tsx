import type { Point } from '@relief/domain/geo/point';
import { useState } from 'react';

import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { type ChosenLocation, LocationField } from '../location';

/** For a device that gives no position: an address, or a pin placed by hand. */
export function WhereDialog({
  onChoose,
  onClose,
}: {
  onChoose: (point: Point) => void;
  onClose: () => void;
}) {
  const t = useT();
  const [place, setPlace] = useState<ChosenLocation | null>(null);
  const [tried, setTried] = useState(false);

  function choose() {
    if (!place) return setTried(true);
    onClose();
    onChoose({ lat: place.lat, lng: place.lng });
  }

  return (
    <Dialog
      title={t('responders.whereTitle')}
      onClose={onClose}
      footer={<Button label={t('responders.whereConfirm')} onPress={choose} />}
    >
      <LocationField
        value={place}
        onChange={setPlace}
        error={tried ? t('requests.locationMissing') : undefined}
      />
    </Dialog>
  );
}
