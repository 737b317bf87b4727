import { randomUUID } from 'node:crypto';

import { postStatusRoute } from '@relief/domain/statuses/routes';
import { PRESETS } from '@relief/domain/statuses/status';

import { postStatus } from '../../statuses/index';
import { hidden, postForm, radios, textArea } from '../controls';
import { html, type Content } from '../html';
import type { Page } from '../layout';
import { PATHS, withQuery } from '../paths';
import { placeField, placeText } from '../place';
import { review } from '../review';
import type { Screen } from '../site';
import { requireUser, type Visit } from '../visit';
import { withAccount } from './accounts';

const contentSchema = postStatusRoute.body
  .pick({ id: true, preset: true, note: true })
  .extend({ address: placeText });

function statusPage(visit: Visit, questions?: Content): Page {
  const { t, typed } = visit;
  const fields = [
    hidden('id', typed.id ?? randomUUID()),
    questions,
    radios(
      visit,
      { name: 'preset', label: t('statuses.preset') },
      PRESETS.map((value) => ({ value, label: t(`preset.${value}`) })),
    ),
    placeField(visit),
    textArea(visit, { name: 'note', label: t('statuses.note') }),
    html`<p class="muted">${t('statuses.publicHint')}</p>
      <button>${t('statuses.post')}</button>`,
  ];
  return { title: t('statuses.post'), body: postForm(visit, PATHS.status, fields) };
}

export const statusScreen: Screen = {
  path: PATHS.status,
  show: withAccount(statusPage),
  async submit(visit) {
    const { t, typed, services } = visit;
    const user = requireUser(visit);
    const content = contentSchema.parse(typed);
    const result = await review(visit, {
      address: content.address,
      publicText: content.note ?? '',
      phoneRemedy: t('statuses.removePhone'),
      sendLabel: t('statuses.send', { preset: t(`preset.${content.preset}`) }),
    });
    if ('questions' in result) return statusPage(visit, result.questions);

    const { place, publicText: note } = result;
    const input = postStatusRoute.body.parse({ ...content, ...place, note });
    const { created } = await services.database.write((tx) => postStatus(tx, user, input));
    return withQuery(PATHS.mine, { done: created ? 'status' : 'repeat' });
  },
};
