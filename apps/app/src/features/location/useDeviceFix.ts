import { SECOND } from '@relief/domain/limits';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Fix } from '../../platform/locationTypes';
import { doubtAbout, type ChosenLocation } from './choice';
import { useLocate } from './useDevicePosition';

const AGE_CHECK_MILLISECONDS = 5 * SECOND;

export type FixState =
  | { step: 'locating' }
  | { step: 'current'; fix: Fix }
  | { step: 'old' | 'rough'; fix: Fix }
  | { step: 'denied' | 'timeout' | 'unavailable' }
  /** The form came with a location, from a draft or a record. */
  | { step: 'given' }
  | { step: 'editing'; askedFor: boolean };

/** One fix for one post. It stands as the form's location only while it is current. */
export function useDeviceFix(first: FixState, onChange: (value: ChosenLocation | null) => void) {
  const locate = useLocate();
  const [state, setState] = useState(first);
  const report = useEffectEvent(onChange);

  const takeFix = useEffectEvent(locate);
  const locating = state.step === 'locating';
  useEffect(() => {
    if (!locating) return undefined;
    let current = true;
    void takeFix().then((result) => {
      if (!current) return;
      if (!result.ok) return setState({ step: result.reason });
      const { fix } = result;
      const doubt = doubtAbout(fix, Date.now());
      setState({ step: doubt ?? 'current', fix });
      if (!doubt) report({ lat: fix.lat, lng: fix.lng, address: null });
    });
    return () => {
      current = false;
    };
  }, [locating]);

  // A form can lie open for longer than a fix is good for.
  useEffect(() => {
    if (state.step !== 'current') return undefined;
    const timer = setInterval(() => {
      if (doubtAbout(state.fix, Date.now()) !== 'old') return;
      setState({ step: 'old', fix: state.fix });
      report(null);
    }, AGE_CHECK_MILLISECONDS);
    return () => clearInterval(timer);
  }, [state]);

  return [state, setState] as const;
}
