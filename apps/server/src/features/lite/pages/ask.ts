import { randomUUID } from 'node:crypto';

import { newRequestSchema } from '@relief/domain/requests/routes';

import { createRequest } from '../../requests/index';
import { hidden, postForm } from '../controls';
import { html, type Content } from '../html';
import type { Page } from '../layout';
import { PATHS, requestPath, withQuery } from '../paths';
import { placeField } from '../place';
import type { Screen } from '../site';
import { requireUser, type Visit } from '../visit';
import { withAccount } from './accounts';
import { readRequestForm, requestFields, someoneElseFields } from './request-form';

function askPage(visit: Visit, questions?: Content): Page {
  const { t, typed } = visit;
  const fields = [
    hidden('id', typed.id ?? randomUUID()),
    questions,
    html`<details ${(typed.theirName || typed.theirPhone) && html`open`}>
      <summary>${t('requests.forSomeoneElse')}</summary>
      <p>${t('lite.theirPlace')}</p>
      ${someoneElseFields(visit, t('requests.callbackSeenBy'))}
    </details>`,
    requestFields(visit, placeField(visit)),
    html`<p class="muted">${t('requests.publicSummary')}</p>
      <button class="urgent">${t('requests.send')}</button>`,
  ];
  return { title: t('statuses.askForHelp'), body: postForm(visit, PATHS.ask, fields) };
}

export const askScreen: Screen = {
  path: PATHS.ask,
  show: withAccount(askPage),
  async submit(visit) {
    const { t, typed, services } = visit;
    const author = requireUser(visit);
    const form = await readRequestForm(visit, { sendLabel: t('requests.send') });
    if ('questions' in form) return askPage(visit, form.questions);

    const input = newRequestSchema.parse({ ...form.fields, id: typed.id });
    const { created } = await services.database.write((tx) => createRequest(tx, { author, input }));
    return withQuery(requestPath(input.id), { done: created ? 'request' : 'repeat' });
  },
};
