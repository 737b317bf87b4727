import { CAPS } from '@relief/domain/limits';
import { CATEGORIES, URGENCIES } from '@relief/domain/requests/vocabulary';
import { useController } from 'react-hook-form';

import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { Button, ButtonRow } from '../../ui/Button';
import { FormChoice, FormStepper, FormText } from '../../ui/form/fields';
import { joinFacts } from '../../ui/joinFacts';
import { CATEGORY_ICONS } from '../../ui/meanings';
import { Notice } from '../../ui/Notice';
import { Pane } from '../../ui/Pane';
import { requestTitle } from '../../ui/RequestRow';
import { Screen } from '../../ui/Screen';
import { LocationField } from '../location';
import { EntrySummary } from './EntrySummary';
import { useEntryForm } from './useEntryForm';
import { useLatestEntry, type ChosenEntry } from './useIntakeQueue';

interface EntryPaneProps {
  entry: ChosenEntry;
  /** Also called once the entry is placed or dismissed. */
  onClose: () => void;
  /** It takes the list's place, with a back arrow, and does not stand beside it. */
  inPlaceOf?: 'screen' | 'pane';
}

/** One entry, and the form that turns it into a request. */
export function EntryPane({ entry, onClose, inPlaceOf }: EntryPaneProps) {
  const t = useT();
  const format = useFormat();
  const latest = useLatestEntry(entry);
  const { control, failure, ...form } = useEntryForm(latest, onClose);
  const {
    field: { ref: locationRef, value: location, onChange: setLocation },
    fieldState,
  } = useController({ control, name: 'location' });
  // Beside the buttons, since on a phone the map pushes the field's own error out of sight.
  const problem = fieldState.error?.message ?? failure?.message;
  const Frame = inPlaceOf === 'screen' ? Screen : Pane;
  const address = entry.address ?? entry.suggestion?.matchedAddress ?? '';
  return (
    <Frame
      title={requestTitle(entry, t)}
      subtitle={joinFacts(
        t(`intake.source.${entry.source}`),
        entry.reference,
        format.ago(entry.writtenAt),
      )}
      {...(inPlaceOf ? { onBack: onClose } : { onClose })}
      footer={
        <>
          {problem ? <Notice tone="danger" message={problem} /> : null}
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('intake.dismiss')}
              busy={form.isDismissing}
              onPress={() => void form.dismiss()}
            />
            <Button
              grow
              label={t('intake.place')}
              busy={form.isPlacing}
              onPress={() => void form.place()}
            />
          </ButtonRow>
        </>
      }
    >
      <EntrySummary entry={latest} />
      <LocationField
        forSomeoneElse
        ref={locationRef}
        value={location ?? null}
        onChange={setLocation}
        reported={{ address, guess: entry.suggestion }}
      />
      <FormChoice
        control={control}
        name="category"
        label={t('intake.category')}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
      />
      <FormChoice
        control={control}
        name="urgency"
        label={t('intake.urgency')}
        options={URGENCIES.map((value) => ({ value, label: t(`urgency.${value}`) }))}
      />
      <FormStepper
        control={control}
        name="headcount"
        label={t('intake.headcount')}
        minimum={1}
        maximum={CAPS.headcount}
      />
      <FormText
        control={control}
        name="privateDetails"
        label={t('intake.details')}
        hint={t('intake.detailsHint')}
        lock
        multiline
      />
    </Frame>
  );
}
