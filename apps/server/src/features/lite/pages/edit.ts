import { randomUUID } from 'node:crypto';

import { editRequestRoute } from '@relief/domain/requests/routes';

import type { RequestRow } from '../../../db/rows/requests';
import {
  editRequest,
  needsOf,
  readRequest,
  requireAction,
  requireVisible,
} from '../../requests/index';
import { hidden, postForm, textInput } from '../controls';
import { html, type Content } from '../html';
import type { Page } from '../layout';
import { editPath, requestPath, withQuery } from '../paths';
import { sendingId } from '../sending-id';
import type { Screen } from '../site';
import { pathId, requireUser, type Values, type Visit } from '../visit';
import { withAccount } from './accounts';
import { readRequestForm, requestFields, someoneElseFields } from './request-form';

async function readEditable(visit: Visit): Promise<RequestRow> {
  const user = requireUser(visit);
  const row = await readRequest(visit.services.database.read, pathId(visit));
  requireVisible(row, user);
  requireAction('edit', row, user);
  return row;
}

function asTyped(row: RequestRow): Values {
  return {
    category: row.category,
    urgency: row.urgency,
    headcount: String(row.headcount),
    description: row.description,
    privateDetails: row.private_details ?? '',
    theirName: row.behalf_name ?? undefined,
    ...Object.fromEntries(needsOf(row).map((need) => [need, need])),
  };
}

/** It shows only what is in `typed`, so a refused edit comes back even if the request has closed. */
function editPage(visit: Visit, questions?: Content): Page {
  const { t, typed } = visit;
  const id = pathId(visit);
  const where = { name: 'address', label: t('lite.newPlace'), hint: t('lite.keepIfEmpty') };
  const fields = [
    hidden('operationId', typed.operationId ?? randomUUID()),
    questions,
    typed.theirName !== undefined && someoneElseFields(visit, t('lite.keepIfEmpty')),
    requestFields(visit, textInput(visit, where, html`autocomplete="off"`)),
    html`<button>${t('requests.saveChanges')}</button>`,
  ];
  const back = html`<a class="link" href="${requestPath(id)}">${t('requests.open')}</a>`;
  return { title: t('requests.editTitle'), body: [back, postForm(visit, editPath(id), fields)] };
}

export const editScreen: Screen = {
  path: editPath(':id'),
  show: withAccount(async (visit) => {
    if (visit.request.method === 'POST') return editPage(visit);
    return editPage({ ...visit, typed: asTyped(await readEditable(visit)) });
  }),
  async submit(visit) {
    const { t, typed, services } = visit;
    const user = requireUser(visit);
    const { id, lat, lng, address, urgency } = await readEditable(visit);
    const form = await readRequestForm(visit, {
      keptPlace: { lat, lng, address },
      sendLabel: t('requests.saveChanges'),
      wasCritical: urgency === 'life_threatening',
    });
    if ('questions' in form) return editPage(visit, form.questions);

    const operationId = typed.operationId && sendingId(typed.operationId, form.fields);
    const edit = editRequestRoute.body.parse({ ...form.fields, operationId });
    await services.database.write((tx) => editRequest(tx, user, id, edit));
    return withQuery(requestPath(id), { done: 'step' });
  },
};
