import { parseCoordinates } from '@relief/domain/geo/coordinates';
import { publicPoint, type Point } from '@relief/domain/geo/point';
import { listNearbyRequestsRoute } from '@relief/domain/map/routes';
import type { Place } from '@relief/domain/places/place';
import { getPlaceRoute } from '@relief/domain/places/routes';
import { logShipmentRoute } from '@relief/domain/supplies/routes';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useRouteAction } from '../../data/useRouteAction';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useNavigator } from '../../navigation/useNavigator';
import { newId } from '../../platform/ids';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { FormChoice, FormDateTime, FormStepper, FormText } from '../../ui/form/fields';
import { locationField } from '../../ui/form/locationField';
import { useZodForm } from '../../ui/form/useZodForm';
import { joinFacts } from '../../ui/joinFacts';
import { CATEGORY_ICONS, PLACE_ICONS } from '../../ui/meanings';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { requestTitle } from '../../ui/RequestRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Stack';
import { FormLocation } from '../location';

/** Reaches the corners of an area from its middle. */
const SERVED_RADIUS_KM = 4;

const shipmentFormSchema = logShipmentRoute.body
  .omit({ id: true, destLat: true, destLng: true, placeId: true })
  .extend({ location: locationField });

/** The open requests around the destination, as choices. */
function useServedRequests(destination: Point | null) {
  const t = useT();
  const format = useFormat();
  const { data } = useRouteQuery(
    listNearbyRequestsRoute,
    { query: { ...publicPoint(destination ?? { lat: 0, lng: 0 }), radiusKm: SERVED_RADIUS_KM } },
    { enabled: destination !== null, once: true },
  );
  return (data?.requests ?? []).map((request) => ({
    value: request.id,
    icon: CATEGORY_ICONS[request.category ?? 'other'],
    label: joinFacts(requestTitle(request, t), format.km(request.distanceKm)),
  }));
}

function ShipmentForm({ to, place }: { to: Point | null; place?: Place }) {
  const t = useT();
  const { back } = useNavigator();
  const [id] = useState(newId);
  const logging = useRouteAction(logShipmentRoute);
  const form = useZodForm(shipmentFormSchema, {
    location: to && { lat: to.lat, lng: to.lng },
    items: '',
    quantity: 1,
    requestIds: [],
  });
  const { control, handleSubmit } = form;
  const markSaved = useLeaveGuard(form);
  const served = useServedRequests(useWatch({ control, name: 'location' }));

  const submit = handleSubmit(async ({ location, requestIds, ...fields }) => {
    const body = {
      ...fields,
      id,
      destLat: location.lat,
      destLng: location.lng,
      placeId: place?.id,
      // A change of destination leaves earlier choices out of sight.
      requestIds: requestIds.filter((chosen) => served.some(({ value }) => value === chosen)),
    };
    if (!(await logging.run({ body })).ok) return;
    markSaved();
    showToast(t('shipments.logged'));
    back();
  });

  const footer = (
    <>
      {logging.failure && <Notice tone="danger" message={logging.failure.message} />}
      <Button label={t('shipments.log')} busy={logging.isRunning} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('shipments.log')} footer={footer}>
      {place ? (
        <Section title={t('shipments.destination')}>
          <Fact icon={PLACE_ICONS[place.kind]} text={place.name} />
        </Section>
      ) : (
        <FormLocation
          control={control}
          name="location"
          forSomeoneElse
          label={t('shipments.destination')}
        />
      )}
      <FormText
        control={control}
        name="items"
        label={t('shipments.items')}
        hint={t('shipments.itemsHint')}
      />
      <FormStepper control={control} name="quantity" label={t('shipments.quantity')} minimum={1} />
      <FormDateTime control={control} name="eta" label={t('shipments.eta')} />
      {served.length > 0 && (
        <FormChoice
          multiple
          control={control}
          name="requestIds"
          label={t('shipments.forRequests')}
          hint={t('shipments.forRequestsHint')}
          options={served}
        />
      )}
    </Screen>
  );
}

/** To a place, to a point, or to wherever the user says. */
export default function LogShipmentScreen({
  place,
  lat,
  lng,
}: {
  place?: string;
  lat?: string;
  lng?: string;
}) {
  const t = useT();
  const query = useRouteQuery(
    getPlaceRoute,
    { params: { id: place ?? '' } },
    { enabled: Boolean(place) },
  );
  if (!place) return <ShipmentForm to={parseCoordinates(`${lat}, ${lng}`) ?? null} />;
  if (query.data) return <ShipmentForm to={query.data} place={query.data} />;
  return (
    <Screen title={t('shipments.log')}>
      <QueryState query={query} />
    </Screen>
  );
}
