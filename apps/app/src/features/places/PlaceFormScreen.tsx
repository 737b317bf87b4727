import { mayKeepPlace, PLACE_KINDS, PLACE_STATES, type Place } from '@relief/domain/places/place';
import {
  createPlaceRoute,
  editPlaceRoute,
  getPlaceRoute,
  placeContent,
  removePlaceRoute,
} from '@relief/domain/places/routes';
import { useState } from 'react';

import { useRouteAction } from '../../data/useRouteAction';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useNavigator } from '../../navigation/useNavigator';
import { newId } from '../../platform/ids';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { FormChoice, FormStepper, FormText } from '../../ui/form/fields';
import { locationField } from '../../ui/form/locationField';
import { useZodForm } from '../../ui/form/useZodForm';
import { PLACE_ICONS } from '../../ui/meanings';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { FormLocation } from '../location';

const placeFormSchema = placeContent
  .omit({ lat: true, lng: true, address: true })
  .extend({ location: locationField });

function RemoveButton({ place, onRemoved }: { place: Place; onRemoved: () => void }) {
  const t = useT();
  const confirm = useConfirm();
  const { restart } = useNavigator();
  const removal = useRouteAction(removePlaceRoute);
  async function remove() {
    const title = t('places.removeQuestion', { name: place.name });
    if (!(await confirm({ title, confirmLabel: t('places.remove'), danger: true }))) return;
    if (!(await removal.run({ params: { id: place.id } })).ok) return;
    onRemoved();
    restart('Places');
  }
  return (
    <>
      {removal.failure && <Notice tone="danger" message={removal.failure.message} />}
      <Button variant="link" label={t('places.remove')} busy={removal.isRunning} onPress={remove} />
    </>
  );
}

function PlaceForm({ place }: { place?: Place }) {
  const t = useT();
  const { back } = useNavigator();
  const { user } = useSession();
  const [id] = useState(() => place?.id ?? newId());
  const creating = useRouteAction(createPlaceRoute);
  const editing = useRouteAction(editPlaceRoute);
  const { failure, isRunning } = place ? editing : creating;
  const kinds = PLACE_KINDS.filter((kind) => mayKeepPlace(user, kind, true));
  const form = useZodForm(
    placeFormSchema,
    place
      ? { ...place, location: { lat: place.lat, lng: place.lng, address: place.address } }
      : { kind: kinds[0], name: '', state: 'open', pets: null, stepFree: null, location: null },
  );
  const { control, handleSubmit } = form;
  const markSaved = useLeaveGuard(form);

  const submit = handleSubmit(async ({ location, ...fields }) => {
    const body = { ...fields, address: null, ...location };
    const saving = place
      ? editing.run({ params: { id }, body })
      : creating.run({ body: { id, ...body } });
    if (!(await saving).ok) return;
    markSaved();
    showToast(t('places.saved'));
    back();
  });

  const answers = [
    { value: true, label: t('places.yes') },
    { value: false, label: t('places.no') },
    { value: null, label: t('places.unknown') },
  ];
  return (
    <Screen
      title={t(place ? 'places.editTitle' : 'places.add')}
      footer={
        <>
          {failure && <Notice tone="danger" message={failure.message} />}
          <Button label={t('ui.save')} busy={isRunning} onPress={submit} />
        </>
      }
    >
      <FormText
        control={control}
        name="name"
        label={t('places.name')}
        hint={t('places.allPublic')}
      />
      {kinds.length > 1 && (
        <FormChoice
          control={control}
          name="kind"
          label={t('places.kind')}
          options={kinds.map((value) => ({
            value,
            label: t(`placeKind.${value}`),
            icon: PLACE_ICONS[value],
          }))}
        />
      )}
      <FormChoice
        control={control}
        name="state"
        label={t('places.state')}
        options={PLACE_STATES.map((value) => ({ value, label: t(`places.state.${value}`) }))}
      />
      <FormLocation control={control} name="location" forSomeoneElse label={t('places.where')} />
      <FormStepper control={control} name="capacity" label={t('places.capacity')} minimum={0} />
      <FormChoice control={control} name="pets" label={t('places.pets')} options={answers} />
      <FormChoice
        control={control}
        name="stepFree"
        label={t('places.stepFree')}
        options={answers}
      />
      <FormText control={control} name="needed" label={t('places.needed')} multiline />
      <FormText control={control} name="surplus" label={t('places.surplus')} multiline />
      {place && <RemoveButton place={place} onRemoved={markSaved} />}
    </Screen>
  );
}

/** Adds a place, or with an `id` edits one. */
export default function PlaceFormScreen({ id }: { id?: string }) {
  const t = useT();
  const query = useRouteQuery(
    getPlaceRoute,
    { params: { id: id ?? '' } },
    { enabled: Boolean(id) },
  );
  if (!id || query.data) return <PlaceForm place={query.data} />;
  return (
    <Screen title={t('places.editTitle')}>
      <QueryState query={query} />
    </Screen>
  );
}
