import { addressField, optionalTextField, phoneField } from '@relief/domain/fields';
import type { Precision } from '@relief/domain/geocoding/routes';
import { TEXT_LENGTHS } from '@relief/domain/limits';
import { toAsciiDigits } from '@relief/domain/phone';
import { requestContent } from '@relief/domain/requests/routes';
import { CATEGORIES, NEEDS, URGENCIES } from '@relief/domain/requests/vocabulary';
import { countCodePoints } from '@relief/domain/text';

import { checkboxes, radios, textArea, textInput } from '../controls';
import { html, type Content } from '../html';
import { emergencyCall } from '../layout';
import { notice } from '../parts';
import { placeText } from '../place';
import { review, type Draft } from '../review';
import type { Visit } from '../visit';

const formSchema = requestContent
  .pick({ category: true, urgency: true, headcount: true, description: true, privateDetails: true })
  .extend({ theirName: optionalTextField(TEXT_LENGTHS.name), theirPhone: phoneField })
  .refine(({ theirName, theirPhone }) => theirName || !theirPhone, {
    path: ['theirName'],
    error: 'invalid.required',
  });

/** What asking and editing share. `where` is the field for the place. */
export function requestFields(visit: Visit, where: Content): Content {
  const { t } = visit;
  const everyone = t('requests.publicHint');
  const few = t('requests.privateHint');
  return [
    radios(
      visit,
      { name: 'category', label: t('requests.category') },
      CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) })),
    ),
    radios(
      visit,
      { name: 'urgency', label: t('requests.urgency'), initial: 'medium' },
      URGENCIES.map((value) => ({ value, label: t(`urgency.${value}`) })),
    ),
    textInput(
      visit,
      { name: 'headcount', label: t('requests.headcount'), initial: '1' },
      html`inputmode="numeric" required`,
    ),
    textArea(visit, { name: 'description', label: t('requests.description'), hint: everyone }),
    where,
    textArea(visit, { name: 'privateDetails', label: t('requests.privateDetails'), hint: few }),
    checkboxes(
      visit,
      { name: 'needs', label: t('requests.needs'), hint: few },
      NEEDS.map((value) => ({ value, label: t(`need.${value}`) })),
    ),
  ];
}

export function someoneElseFields(visit: Visit, phoneHint: string): Content {
  const { t } = visit;
  return [
    textInput(visit, {
      name: 'theirName',
      label: t('requests.theirName'),
      hint: t('requests.privateHint'),
    }),
    textInput(
      visit,
      { name: 'theirPhone', label: t('requests.theirPhone'), hint: phoneHint },
      html`type="tel" autocomplete="off"`,
    ),
  ];
}

function emergencyWarning(visit: Visit): Content {
  return notice('warning', [
    html`<p><b>${visit.t('requests.emergencyTitle')}</b></p>`,
    html`<p>${visit.t('requests.emergencyMessage')}</p>`,
    emergencyCall(visit),
  ]);
}

/** Otherwise a responder would take directions to the middle of a town. It never costs their words. */
function withPinWarning({ t }: Visit, details: string, precision: Precision = 'address'): string {
  if (precision === 'address') return details;
  const warned = `${details}\n${t('lite.roughPin', { precision: t(`location.precision.${precision}`) })}`;
  return countCodePoints(warned) <= TEXT_LENGTHS.privateDetails ? warned : details;
}

/** The request that the form holds, or the questions that come first. */
export async function readRequestForm(
  visit: Visit,
  options: Pick<Draft, 'keptPlace' | 'sendLabel'> & { wasCritical?: boolean },
) {
  const { t, typed } = visit;
  const headcount = Number(toAsciiDigits(typed.headcount ?? ''));
  const schema = formSchema.safeExtend({ address: options.keptPlace ? addressField : placeText });
  const { theirName, theirPhone, address, ...content } = schema.parse({ ...typed, headcount });
  const warns = content.urgency === 'life_threatening' && !options.wasCritical;
  const result = await review(visit, {
    address: address ?? '',
    keptPlace: options.keptPlace,
    publicText: content.description,
    phoneRemedy: t('requests.movePhone'),
    sendLabel: warns ? t('requests.emergencyContinue') : options.sendLabel,
    warning: warns && emergencyWarning(visit),
  });
  if ('questions' in result) return result;

  const { place, publicText, removedPhones } = result;
  const details = [content.privateDetails, ...removedPhones].filter(Boolean).join('\n');
  const fields = {
    ...content,
    ...place,
    description: publicText,
    privateDetails: withPinWarning(visit, details, place.precision),
    needs: NEEDS.filter((need) => need in typed),
    onBehalfOf: theirName ? { name: theirName, phone: theirPhone ?? undefined } : undefined,
  };
  return { fields };
}
