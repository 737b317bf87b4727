import type { Point } from '@relief/domain/geo/point';
import { useEffect, useEffectEvent, useState, type Ref } from 'react';
import { View } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import type { Fix } from '../../platform/locationTypes';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { joinFacts } from '../../ui/joinFacts';
import { Stack } from '../../ui/Stack';
import type { ChosenLocation } from './choice';
import { LocationEditor } from './LocationEditor';
import { LocationSummary } from './LocationSummary';
import { useDeviceFix, type FixState } from './useDeviceFix';

export interface LocationFieldProps {
  /** What it is the location of, where that is not a person. */
  label?: string;
  /** Null until there is a location that may be sent. */
  value: ChosenLocation | null;
  onChange: (value: ChosenLocation | null) => void;
  error?: string;
  /** The location is not the user's own, so the device's position is never used. */
  forSomeoneElse?: boolean;
  /** What someone reported: the address to start with, and a guess at it to confirm. */
  reported?: { address: string; guess: Point | null };
  /** For the form to move the focus to when the location is missing. */
  ref?: Ref<View>;
}

function firstState({ value, forSomeoneElse }: LocationFieldProps): FixState {
  if (value) return { step: 'given' };
  return forSomeoneElse ? { step: 'editing', askedFor: false } : { step: 'locating' };
}

function Chooser(props: LocationFieldProps) {
  const { value, onChange, forSomeoneElse } = props;
  const t = useT();
  const format = useFormat();
  const [state, setState] = useDeviceFix(firstState(props), onChange);
  const edit = () => setState({ step: 'editing', askedFor: true });
  const describe = ({ accuracyMetres, takenAt }: Fix) => ({
    metres: format.number(Math.round(accuracyMetres ?? 0)),
    ago: format.ago(new Date(takenAt).toISOString()),
  });

  if (state.step === 'locating') {
    const action = <Button variant="link" label={t('location.typeAddress')} onPress={edit} />;
    return <LocationSummary title={t('location.finding')} action={action} />;
  }

  if (value && (state.step === 'current' || state.step === 'given')) {
    const fix = 'fix' in state ? describe(state.fix) : undefined;
    return (
      <LocationSummary
        title={t(fix ? 'location.yours' : 'location.chosen')}
        detail={
          fix ? joinFacts(fix.metres !== '0' && t('location.within', fix), fix.ago) : value.address
        }
        point={value}
        action={
          <Button
            variant="link"
            label={t('location.change')}
            accessibilityLabel={t('location.changeLabel')}
            onPress={edit}
          />
        }
      />
    );
  }

  const { step } = state;
  const failed = step === 'denied' || step === 'timeout' || step === 'unavailable';
  const doubted = state.step === 'old' || state.step === 'rough' ? state : undefined;
  const guess = props.reported?.guess ?? undefined;
  function locateAgain() {
    onChange(null);
    setState({ step: 'locating' });
  }
  return (
    <LocationEditor
      value={value}
      onChange={onChange}
      reason={failed ? t(`location.${step}`) : undefined}
      proposal={
        doubted
          ? {
              point: doubted.fix,
              reason: t(`location.${doubted.step}`, describe(doubted.fix)),
            }
          : guess && { point: guess, reason: t('location.coarse') }
      }
      hideLabel={props.label !== undefined}
      reportedAddress={props.reported?.address}
      autoFocus={state.step === 'editing' && state.askedFor && !value}
      onUseDevice={forSomeoneElse ? undefined : locateAgain}
    />
  );
}

/** Shows where a post will be placed, and lets the user change it, with or without a network. */
export function LocationField({ ref, ...props }: LocationFieldProps) {
  const t = useT();
  const { forSomeoneElse = false } = props;

  // One person's location must not outlive a switch to the other: it is cleared first.
  const [mode, setMode] = useState(forSomeoneElse);
  if (mode !== forSomeoneElse && !props.value) setMode(forSomeoneElse);
  const switching = mode !== forSomeoneElse;
  const clear = useEffectEvent(() => props.onChange(null));
  useEffect(() => {
    if (switching) clear();
  }, [switching]);

  const label = props.label ?? t(forSomeoneElse ? 'location.theirLabel' : 'location.label');
  return (
    <View
      ref={ref}
      role="group"
      aria-label={label}
      tabIndex={-1}
      style={{ outlineWidth: 0, outlineStyle: 'solid' }}
    >
      <Stack gap="xs">
        {!switching && <Chooser key={String(mode)} {...props} />}
        <FieldError error={props.value ? undefined : props.error} />
      </Stack>
    </View>
  );
}
