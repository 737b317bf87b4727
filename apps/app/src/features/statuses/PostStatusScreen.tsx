import { DISTRESS_PRESETS, PRESETS } from '@relief/domain/statuses/status';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useConnection } from '../../data/useConnection';
import { useDraft } from '../../data/useDraft';
import { useQueue } from '../../data/useQueue';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { FormChoice, FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { PRESET_ICONS } from '../../ui/meanings';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useTrack } from '../analytics';
import { DisasterField } from '../disasters';
import { useSuggestTellingFamily } from '../family';
import { FormLocation } from '../location';
import { RallyPointChoice } from '../places';
import { PhoneNumberNotice, useEmergencyCall } from '../requests';
import { RequestOffer } from './RequestOffer';
import { type StatusFormOutput, statusFormSchema } from './statusForm';

/** "Safe" is chosen from the start, so saying it takes one tap here and no typing. */
export default function PostStatusScreen() {
  const t = useT();
  const navigator = useNavigator();
  const queue = useQueue();
  const track = useTrack();
  const { online } = useConnection();
  const emergencyCall = useEmergencyCall();
  const suggestTellingFamily = useSuggestTellingFamily();
  const noteDraft = useDraft<string>('status-note');
  const form = useZodForm(statusFormSchema, { preset: 'safe', note: '', location: null });
  const { control, formState, setValue, getValues } = form;
  const [preset, note, location, placeId, eventId] = useWatch({
    control,
    name: ['preset', 'note', 'location', 'placeId', 'eventId'],
  });
  const [distress, setDistress] = useState<StatusFormOutput>();

  useEffect(() => {
    if (noteDraft.draft && !getValues('note')) setValue('note', noteDraft.draft);
  }, [noteDraft.draft, getValues, setValue]);

  const saveNote = useEffectEvent((text: string) => noteDraft.save(text));
  useEffect(() => {
    const watching = form.watch(
      (values, { name }) => name === 'note' && saveNote(values.note ?? ''),
    );
    return () => watching.unsubscribe();
  }, [form]);

  async function post(values: StatusFormOutput) {
    const { location, ...fields } = values;
    const result = await queue('status', { body: { ...fields, ...location } });
    if (!result.ok) return form.setError('root', { message: result.failure.message });
    track('post_created', { kind: 'status' });
    noteDraft.clear();
    suggestTellingFamily(values.preset === 'safe');
    if (DISTRESS_PRESETS.includes(values.preset)) return setDistress(values);
    showToast(t(online ? 'statuses.saved' : 'statuses.savedOffline'));
    navigator.back();
  }

  if (distress) return <RequestOffer status={distress} />;
  const options = PRESETS.map((value) => ({
    value,
    label: t(`preset.${value}`),
    icon: PRESET_ICONS[value],
  }));
  return (
    <Screen
      title={t('statuses.post')}
      footer={
        <>
          <FieldError error={formState.errors.root?.message} />
          <Button
            icon={PRESET_ICONS[preset]}
            label={t(online ? 'statuses.send' : 'statuses.saveOffline', {
              preset: t(`preset.${preset}`),
            })}
            busy={formState.isSubmitting}
            onPress={form.handleSubmit(post)}
          />
        </>
      }
    >
      <FormChoice
        control={control}
        name="preset"
        label={t('statuses.preset')}
        options={options}
        columns={2}
      />
      {DISTRESS_PRESETS.includes(preset) && (
        <Notice tone="warning" message={t('notice.notMonitored')} action={emergencyCall} />
      )}
      <FormLocation control={control} name="location" />
      {preset === 'going_to_rally_point' && location && (
        <RallyPointChoice
          around={location}
          value={placeId}
          onChange={(id) => setValue('placeId', id)}
        />
      )}
      <FormText
        control={control}
        name="note"
        label={t('statuses.note')}
        hint={t('statuses.publicHint')}
        multiline
      />
      <PhoneNumberNotice
        publicText={note ?? ''}
        actionLabel={t('statuses.removePhone')}
        onTakeOut={(_phone, remainingText) => setValue('note', remainingText)}
      />
      <DisasterField point={location} value={eventId} onChange={(id) => setValue('eventId', id)} />
    </Screen>
  );
}
