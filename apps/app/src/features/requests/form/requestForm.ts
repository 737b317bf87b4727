import { PERIODS } from '@relief/domain/limits';
import type { HelpRequest } from '@relief/domain/requests/request';
import { newRequestSchema, requestContent, type RequestEdit } from '@relief/domain/requests/routes';
import type { DefaultValues, UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { locationField } from '../../../ui/form/locationField';

const PLACE = { lat: true, lng: true, address: true } as const;

/** The server's own rules, with the place gathered into one field. */
export const requestFormSchema = newRequestSchema
  .omit({ ...PLACE, id: true, writtenAt: true })
  .extend({ location: locationField });

export type RequestFormInput = z.input<typeof requestFormSchema>;
export type RequestFormOutput = z.output<typeof requestFormSchema>;
export type RequestFormValues = DefaultValues<RequestFormInput>;
export type RequestForm = UseFormReturn<RequestFormInput, unknown, RequestFormOutput>;

export const EMPTY_REQUEST: RequestFormValues = {
  urgency: 'medium',
  headcount: 1,
  description: '',
  privateDetails: '',
  needs: [],
  onBehalfOf: null,
  location: null,
};

export function toRequestBody({ location, ...fields }: RequestFormOutput) {
  return { ...fields, ...location };
}

/** What a request says, whether it came from the server or waits in the outbox. */
export type RequestContent = Pick<HelpRequest, keyof typeof requestContent.shape> &
  Pick<RequestFormOutput, 'onBehalfOf'>;

export function toFormValues(request: RequestContent): RequestFormValues {
  const { category, urgency, headcount, description, lat, lng } = request;
  return {
    category,
    urgency,
    headcount,
    description,
    privateDetails: request.privateDetails ?? '',
    needs: request.needs ?? [],
    // The server does not give the number back, so that of a sent request stays undefined.
    onBehalfOf: request.onBehalfOf ?? null,
    location: { lat, lng, address: request.address ?? null },
  };
}

function differs(one: unknown, other: unknown): boolean {
  return JSON.stringify(one ?? null) !== JSON.stringify(other ?? null);
}

/** A number that the form never knew is kept when the field is left empty. */
function correctionOf(before: RequestContent['onBehalfOf'], after: RequestContent['onBehalfOf']) {
  if (!before || !after) return undefined;
  const { name, phone } = after;
  if (name === before.name && !differs(before.phone, phone)) return undefined;
  return { onBehalfOf: phone || before.phone ? { name, phone } : { name } };
}

/** Only what the user changed, so that an edit never moves the pin or undoes another's edit. */
export function toEdit(
  before: RequestContent,
  { location, ...after }: RequestFormOutput,
): RequestEdit {
  const saved = { ...before, needs: before.needs ?? [] };
  const moved = location.lat !== before.lat || location.lng !== before.lng;
  const fields = [
    'category',
    'urgency',
    'headcount',
    'description',
    'privateDetails',
    'needs',
  ] as const;
  const changed = fields.filter((field) => differs(saved[field], after[field]));
  return {
    ...Object.fromEntries(changed.map((field) => [field, after[field]])),
    ...correctionOf(before.onBehalfOf, after.onBehalfOf),
    ...(moved && { lat: location.lat, lng: location.lng }),
    ...(differs(before.address, location.address) && { address: location.address ?? null }),
  };
}

export interface RequestDraft {
  values: RequestFormValues;
  /** When the place was chosen, in milliseconds on the device's clock. */
  locatedAt: number;
}

/** The writer may have moved since, so their own bare position is asked for again. */
export function restoreDraft({ values, locatedAt }: RequestDraft, now: number): RequestFormValues {
  const stillHolds =
    Boolean(values.onBehalfOf || values.location?.address) ||
    now - locatedAt <= PERIODS.positionFixCurrent;
  return { ...EMPTY_REQUEST, ...values, location: stillHolds ? values.location : null };
}
