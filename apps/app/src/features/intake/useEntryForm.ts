import {
  dismissIntakeRoute,
  placeIntakeRoute,
  placementSchema,
  detailsFrom,
  type IntakeEntry,
} from '@relief/domain/intake/routes';
import { useState } from 'react';
import * as z from 'zod';

import { useRouteAction } from '../../data/useRouteAction';
import { useT } from '../../i18n/useT';
import { showToast } from '../../platform/toast';
import { useConfirm } from '../../ui/confirm';
import { useZodForm } from '../../ui/form/useZodForm';

const location = placementSchema.pick({ lat: true, lng: true, address: true });
const formSchema = placementSchema
  .omit({ lat: true, lng: true, address: true })
  .extend({ location: z.object(location.shape, 'intake.locationMissing') });

export function useEntryForm(entry: IntakeEntry, onDone: () => void) {
  const t = useT();
  const confirm = useConfirm();
  const placing = useRouteAction(placeIntakeRoute);
  const dismissing = useRouteAction(dismissIntakeRoute);
  const { category, urgency, headcount } = entry;
  const [privateDetails] = useState(() => detailsFrom(entry));
  const form = useZodForm(formSchema, { category, urgency, headcount, privateDetails });
  const params = { id: entry.id };
  const textsSeen = entry.texts.length;

  const place = form.handleSubmit(async ({ location: point, ...content }) => {
    // Left as it was, the server fills it in, with any text that came while the form was open.
    const edited = content.privateDetails === privateDetails ? undefined : content.privateDetails;
    const body = { ...content, ...point, privateDetails: edited, textsSeen };
    const result = await placing.run({ params, body });
    if (!result.ok) return;
    showToast(t('intake.placed', { reference: result.value.reference }));
    onDone();
  });

  async function dismiss() {
    const isSure = await confirm({
      title: t('intake.dismissQuestion'),
      message: t('intake.dismissWarning'),
      confirmLabel: t('intake.dismiss'),
      danger: true,
    });
    if (!isSure || !(await dismissing.run({ params, body: { textsSeen } })).ok) return;
    showToast(t('intake.dismissed'));
    onDone();
  }

  return {
    control: form.control,
    place,
    dismiss,
    isPlacing: placing.isRunning,
    isDismissing: dismissing.isRunning,
    failure: placing.failure ?? dismissing.failure,
  };
}
