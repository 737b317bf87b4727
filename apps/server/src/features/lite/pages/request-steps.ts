import { randomUUID } from 'node:crypto';

import { idField } from '@relief/domain/fields';
import { allowedActions } from '@relief/domain/requests/actions';
import type { HelpRequest } from '@relief/domain/requests/request';
import { cancelRequestRoute, type Cancellation } from '@relief/domain/requests/routes';
import { CANCEL_REASONS, isLive, OUTCOMES } from '@relief/domain/requests/vocabulary';
import * as z from 'zod';

import type { Actor } from '../../../auth/actor';
import type { RequestRow } from '../../../db/rows/requests';
import type { Transaction } from '../../../db/transaction';
import {
  cancelRequest,
  checkIn,
  claimRequest,
  confirmRequest,
  fulfilRequest,
  markEnRoute,
  releaseRequest,
  reportOutcome,
  repostRequest,
} from '../../requests/index';
import { hidden, postForm, radios } from '../controls';
import { html, type Content } from '../html';
import { editPath, requestPath } from '../paths';
import type { Visit } from '../visit';

type Options = Cancellation & { operationId: string };
type Command = (tx: Transaction, user: Actor, id: string, options: Options) => Promise<RequestRow>;

const COMMANDS = {
  claim: (tx, user, id) => claimRequest(tx, user, id),
  en_route: markEnRoute,
  fulfil: fulfilRequest,
  check_in: checkIn,
  release: releaseRequest,
  confirm: confirmRequest,
  cancel: cancelRequest,
  repost: async (tx, user, id, { operationId }) =>
    (await repostRequest(tx, user, id, operationId)).record,
  helped: (tx, user, id) => reportOutcome(tx, user, id, 'helped'),
  not_arrived: (tx, user, id) => reportOutcome(tx, user, id, 'not_arrived'),
} satisfies Record<string, Command>;
type Step = keyof typeof COMMANDS;

const stepSchema = cancelRequestRoute.body
  .omit({ duplicateOf: true })
  .extend({ step: z.enum(Object.keys(COMMANDS) as Step[]), operationId: idField });

/** Returns the request that the step leads to. */
export function takeStep({ services, typed }: Visit, user: Actor, id: string): Promise<RequestRow> {
  const { step, ...options } = stepSchema.parse(typed);
  return services.database.write((tx) => COMMANDS[step](tx, user, id, options));
}

/** The forms for what this visitor may do: the next step, and those that need a second press. */
export function stepForms(visit: Visit, request: HelpRequest): { next: Content; other: Content } {
  const { t } = visit;
  const allowed = allowedActions(request.state, request.standing);
  const form = (step: Step, label: string, look: string, fields?: Content) =>
    postForm(visit, requestPath(request.id), [
      hidden('step', step),
      hidden('operationId', randomUUID()),
      hidden('claimId', request.claimId),
      fields,
      html`<button class="${look}">${label}</button>`,
    ]);
  const direct = (step: 'claim' | 'en_route' | 'check_in' | 'confirm' | 'repost', look = '') =>
    allowed.includes(step) && form(step, t(`requests.action.${step}`), look);
  const folded = (step: 'fulfil' | 'release' | 'cancel', warning: string, fields?: Content) =>
    allowed.includes(step) &&
    html`<details>
      <summary>${t(`requests.action.${step}`)}</summary>
      <p>${warning}</p>
      ${form(step, t(`requests.${step}Confirm`), step === 'fulfil' ? '' : 'urgent', fields)}
    </details>`;
  const reasons = radios(
    visit,
    { name: 'reason', label: t('requests.cancelReason') },
    CANCEL_REASONS.map((value) => ({ value, label: t(`cancelReason.${value}`) })),
  );
  const asksOutcome = allowed.includes('report_outcome') && !request.outcome;

  return {
    next: [
      direct('claim'),
      direct('en_route'),
      direct('confirm', 'plain'),
      asksOutcome && [
        html`<h2>${t('requests.outcomeTitle')}</h2>
          <p>${t('requests.outcomeHint')}</p>`,
        OUTCOMES.map((outcome) => form(outcome, t(`requests.outcome.${outcome}`), 'plain')),
      ],
      !asksOutcome && !request.repostedAs && direct('repost', 'plain'),
    ],
    other: [
      direct('check_in', 'plain'),
      allowed.includes('edit') &&
        html`<a class="button plain" href="${editPath(request.id)}">${t('requests.editTitle')}</a>`,
      folded('fulfil', t('requests.fulfilMessage')),
      folded('release', t('requests.releaseMessage')),
      isLive(request.state) && folded('cancel', t('requests.cancelHint'), reasons),
    ],
  };
}
