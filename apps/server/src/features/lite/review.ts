import { findPhoneNumber } from '@relief/domain/phone';

import { checkbox, hidden } from './controls';
import { html, type Content } from './html';
import { findPlace, placeChoice, type Placing } from './place';
import type { Visit } from './visit';

interface Draft {
  address: string;
  publicText: string;
  /** The words for taking a phone number out of the public text. */
  phoneRemedy: string;
  sendLabel: string;
  /** To be read before the post is sent. */
  warning?: Content;
}

export type Review =
  | { place: NonNullable<Placing['place']>; removedPhone?: string }
  | { questions: Content };

/**
 * Asks everything that a post still needs at once, since each page can take a minute on 2G. The
 * answers come back as fields of the same form.
 */
export async function review(visit: Visit, draft: Draft): Promise<Review> {
  const { t, typed, problems, reply } = visit;
  const { place, matches } = await findPlace(visit, draft.address);
  const phone = findPhoneNumber(draft.publicText);
  const isPhoneNew = phone !== undefined && typed.phoneSeen !== phone;
  const removesPhone = isPhoneNew || 'removePhone' in typed;
  if (place && !isPhoneNew && (!draft.warning || typed.warned)) {
    return { place, removedPhone: removesPhone ? phone : undefined };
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
        phone && [
          html`<p>${t('requests.phoneFound', { phone })}</p>`,
          hidden('phoneSeen', phone),
          checkbox({ value: 'removePhone', label: draft.phoneRemedy }, removesPhone),
        ]
      }
      ${draft.warning && [draft.warning, hidden('warned', 'yes')]}
      ${!isUnknown && html`<button>${draft.sendLabel}</button>`}
    </div>`,
  };
}
