import { CAPS } from '@relief/domain/limits';
import { CATEGORIES, NEEDS, URGENCIES } from '@relief/domain/requests/vocabulary';
import { useWatch } from 'react-hook-form';

import { useT } from '../../../i18n/useT';
import { ChoiceChips } from '../../../ui/ChoiceChips';
import { FormChoice, FormStepper, FormText } from '../../../ui/form/fields';
import { CATEGORY_ICONS } from '../../../ui/meanings';
import { Stack } from '../../../ui/Stack';
import { FormLocation } from '../../location';
import { PhoneNumberNotice } from './PhoneNumberNotice';
import { PhraseChips } from './PhraseChips';
import type { RequestForm } from './requestForm';
import { SameCallbackAsForm } from './SimilarToForm';

interface Part {
  form: RequestForm;
}

export function WhoFields({ form }: Part) {
  const t = useT();
  const forSomeoneElse = Boolean(useWatch({ control: form.control, name: 'onBehalfOf' }));
  return (
    <Stack>
      <ChoiceChips
        label={t('requests.who')}
        hideLabel
        options={[
          { value: false, label: t('requests.forMe') },
          { value: true, label: t('requests.forSomeoneElse') },
        ]}
        value={forSomeoneElse}
        onChange={(chosen) => {
          if (chosen === forSomeoneElse) return;
          form.setValue('onBehalfOf', chosen ? { name: '', phone: '' } : null);
          form.setValue('location', null);
        }}
      />
      {forSomeoneElse && <PersonFields form={form} />}
    </Stack>
  );
}

interface PersonFieldsProps extends Part {
  autoFocus?: boolean;
  /** The server holds a number that the form is not shown. */
  keepsNumber?: boolean;
}

/** The name and callback number of the person that a request is for. */
export function PersonFields({ form, autoFocus, keepsNumber }: PersonFieldsProps) {
  const t = useT();
  return (
    <>
      <FormText
        control={form.control}
        name="onBehalfOf.name"
        label={t('requests.theirName')}
        lock
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormText
        control={form.control}
        name="onBehalfOf.phone"
        label={t('requests.theirPhone')}
        placeholder={keepsNumber ? t('requests.keepsNumber') : undefined}
        hint={t('requests.privateHint')}
        lock
        inputMode="tel"
        autoComplete="off"
      />
      <SameCallbackAsForm form={form} />
    </>
  );
}

export function NeedFields({ form: { control } }: Part) {
  const t = useT();
  const categories = CATEGORIES.map((value) => ({
    value,
    label: t(`category.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
  const urgencies = URGENCIES.map((value) => ({ value, label: t(`urgency.${value}`) }));
  return (
    <Stack>
      <FormChoice
        control={control}
        name="category"
        label={t('requests.category')}
        options={categories}
        columns={4}
      />
      <FormChoice
        control={control}
        name="urgency"
        label={t('requests.urgency')}
        options={urgencies}
      />
      <FormStepper
        control={control}
        name="headcount"
        label={t('requests.headcount')}
        minimum={1}
        maximum={CAPS.headcount}
      />
    </Stack>
  );
}

export function DescriptionField({ form }: Part) {
  const t = useT();
  const description = useWatch({ control: form.control, name: 'description' });

  function movePhone(phone: string, remainingText: string) {
    const { onBehalfOf, privateDetails } = form.getValues();
    if (onBehalfOf?.phone === '') form.setValue('onBehalfOf.phone', phone);
    else form.setValue('privateDetails', [privateDetails, phone].filter(Boolean).join('\n'));
    form.setValue('description', remainingText);
  }

  return (
    <Stack gap="xs">
      <FormText
        control={form.control}
        name="description"
        label={t('requests.description')}
        placeholder={t('requests.descriptionExample')}
        hint={t('requests.publicHint')}
        multiline
      />
      <PhoneNumberNotice
        publicText={description}
        actionLabel={t('requests.movePhone')}
        onTakeOut={movePhone}
      />
      <PhraseChips form={form} />
    </Stack>
  );
}

export function PrivateFields({ form: { control } }: Part) {
  const t = useT();
  const needs = NEEDS.map((value) => ({ value, label: t(`need.${value}`) }));
  return (
    <Stack>
      <FormText
        control={control}
        name="privateDetails"
        label={t('requests.privateDetails')}
        placeholder={t('requests.privateDetailsExample')}
        hint={t('requests.privateHint')}
        lock
        multiline
      />
      <FormChoice
        control={control}
        name="needs"
        label={t('requests.needs')}
        options={needs}
        multiple
      />
    </Stack>
  );
}

export function PlaceField({
  form: { control },
  forSomeoneElse,
}: Part & { forSomeoneElse?: boolean }) {
  const onBehalfOf = useWatch({ control, name: 'onBehalfOf' });
  return (
    <FormLocation
      control={control}
      name="location"
      forSomeoneElse={forSomeoneElse ?? Boolean(onBehalfOf)}
    />
  );
}
