import type { Translate } from '@relief/domain/messages/translator';
import { postStatusRoute } from '@relief/domain/statuses/routes';
import type * as z from 'zod';

import { locationField } from '../../ui/form/locationField';
import type { RequestFormValues } from '../requests';

export const statusFormSchema = postStatusRoute.body
  .pick({ preset: true, note: true, placeId: true, eventId: true })
  .extend({ location: locationField });

export type StatusFormOutput = z.output<typeof statusFormSchema>;

/** The request that "Injured" or "Need evacuation" stands for, ready to send as it is. */
export function requestFor(
  { preset, note, location, eventId }: StatusFormOutput,
  t: Translate,
): RequestFormValues {
  const isInjured = preset === 'injured';
  const phrase = t(isInjured ? 'requests.phrase.injured' : 'requests.phrase.evacuate');
  return {
    category: isInjured ? 'medical' : 'transport',
    urgency: 'high',
    description: note ? `${phrase} ${note}` : phrase,
    location,
    eventId,
  };
}
