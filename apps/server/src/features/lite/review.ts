import { findPhoneNumbers, withoutPhoneNumbers } from '@relief/domain/phone';

import { checkbox, hidden } from './controls';
import { html, type Content } from './html';
import { findPlace, placeChoice, type Placing } from './place';
import type { Visit } from './visit';

export interface Draft {
  address: string;
  /** Stands when no address is given, as in an edit. */
  keptPlace?: Placing['place'];
  publicText: string;
  /** The words for taking a phone number out of the public text. */
  phoneRemedy: string;
  sendLabel: string;
  /** To be read before the post is sent. */
  warning?: Content;
}

type Review =
  | { place: NonNullable<Placing['place']>; publicText: string; removedPhones: string[] }
  | { questions: Content };

/**
 * Asks everything that a post still needs at once, since each page can take a minute on 2G. The
 * answers come back as fields of the same form.
 */
export async function review(visit: Visit, draft: Draft): Promise<Review> {
  const { t, typed, problems, reply } = visit;
  const { place, matches } = draft.address
    ? await findPlace(visit, draft.address)
    : { place: draft.keptPlace, matches: [] };
  const phones = findPhoneNumbers(draft.publicText);
  const isPhoneNew = phones.length > 0 && typed.phoneSeen !== phones.join();
  const removesPhone = isPhoneNew || 'removePhone' in typed;
  if (place && !isPhoneNew && (!draft.warning || typed.warned)) {
    return removesPhone
      ? { place, publicText: withoutPhoneNumbers(draft.publicText), removedPhones: phones }
      : { place, publicText: draft.publicText, removedPhones: [] };
  }

  if (!place && typed.reviewed === draft.address) problems.set('match', t('invalid.required'));
  const isUnknown = !place && matches.length === 0;
  if (isUnknown) {
    problems.set('address', t('lite.placeNotFound'));
    reply.code(400);
  }
  return {
    questions: html`<div class="card">
      <h2>${t('lite.review')}</h2>
      ${isUnknown && html`<p class="error"><a href="#address">${t('lite.placeNotFound')}</a></p>`}
      ${placeChoice(visit, matches)} ${hidden('reviewed', draft.address)}
      ${
        phones.length > 0 && [
          phones.map((phone) => html`<p>${t('requests.phoneFound', { phone })}</p>`),
          hidden('phoneSeen', phones.join()),
          checkbox({ value: 'removePhone', label: draft.phoneRemedy }, removesPhone),
        ]
      }
      ${draft.warning && [draft.warning, hidden('warned', 'yes')]}
      ${!isUnknown && html`<button>${draft.sendLabel}</button>`}
    </div>`,
  };
}
