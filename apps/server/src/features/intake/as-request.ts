import type { Point } from '@relief/domain/geo/point';
import { translateEnglish as t } from '@relief/domain/messages/translator';
import type { NewRequest } from '@relief/domain/requests/routes';

import type { Call } from './entries';

/** What the caller said goes to the private field. The public description is generated. */
export function asRequest(call: Call, { lat, lng }: Point): NewRequest {
  const { id, category, urgency, headcount, address, writtenAt } = call;
  return {
    id,
    category,
    urgency,
    headcount,
    description: t(`intake.description.${call.source}`, { category: t(`category.${category}`) }),
    privateDetails: call.text,
    lat,
    lng,
    address,
    writtenAt,
    onBehalfOf: { name: call.name ?? t('intake.unnamed'), phone: call.phone },
  };
}
