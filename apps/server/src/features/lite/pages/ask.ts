import { randomUUID } from 'node:crypto';

import type { Precision } from '@relief/domain/geocoding/routes';
import { TEXT_LENGTHS } from '@relief/domain/limits';
import { toAsciiDigits } from '@relief/domain/phone';
import { newRequestSchema } from '@relief/domain/requests/routes';
import { CATEGORIES, NEEDS, URGENCIES } from '@relief/domain/requests/vocabulary';
import { countCodePoints } from '@relief/domain/text';

import { createRequest } from '../../requests/index';
import { checkboxes, hidden, postForm, radios, textArea, textInput } from '../controls';
import { html, type Content } from '../html';
import { emergencyCall, type Page } from '../layout';
import { notice } from '../parts';
import { PATHS, requestPath, withQuery } from '../paths';
import { placeField, placeText } from '../place';
import { review } from '../review';
import type { Screen } from '../site';
import { requireUser, type Visit } from '../visit';
import { withAccount } from './accounts';

const contentSchema = newRequestSchema
  .pick({ id: true, category: true, urgency: true, headcount: true, description: true })
  .extend({ address: placeText, privateDetails: newRequestSchema.shape.privateDetails });

function askPage(visit: Visit, questions?: Content): Page {
  const { t, typed } = visit;
  const [everyone, few] = [t('requests.publicHint'), t('requests.privateHint')];
  const fields = [
    hidden('id', typed.id ?? randomUUID()),
    questions,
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
    placeField(visit),
    textArea(visit, { name: 'privateDetails', label: t('requests.privateDetails'), hint: few }),
    checkboxes(
      visit,
      { name: 'needs', label: t('requests.needs'), hint: few },
      NEEDS.map((value) => ({ value, label: t(`need.${value}`) })),
    ),
    html`<p class="muted">${t('requests.publicSummary')}</p>
      <button class="urgent">${t('requests.send')}</button>`,
  ];
  return { title: t('statuses.askForHelp'), body: postForm(visit, PATHS.ask, fields) };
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

export const askScreen: Screen = {
  path: PATHS.ask,
  show: withAccount(askPage),
  async submit(visit) {
    const { t, typed, services } = visit;
    const author = requireUser(visit);
    const headcount = Number(toAsciiDigits(typed.headcount ?? ''));
    const content = contentSchema.parse({ ...typed, headcount });
    const isCritical = content.urgency === 'life_threatening';
    const result = await review(visit, {
      address: content.address,
      publicText: content.description,
      phoneRemedy: t('requests.movePhone'),
      sendLabel: t(isCritical ? 'requests.emergencyContinue' : 'requests.send'),
      warning: isCritical && emergencyWarning(visit),
    });
    if ('questions' in result) return askPage(visit, result.questions);

    const { place, publicText, removedPhones } = result;
    const details = [content.privateDetails, ...removedPhones].filter(Boolean).join('\n');
    const input = newRequestSchema.parse({
      ...content,
      ...place,
      description: publicText,
      privateDetails: withPinWarning(visit, details, place.precision),
      needs: NEEDS.filter((need) => need in typed),
    });
    const { created } = await services.database.write((tx) => createRequest(tx, { author, input }));
    return withQuery(requestPath(input.id), { done: created ? 'request' : 'repeat' });
  },
};
