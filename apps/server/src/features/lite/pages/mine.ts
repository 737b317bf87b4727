import { DISTRESS_PRESETS } from '@relief/domain/statuses/status';

import type { Actor } from '../../../auth/actor';
import { readPage } from '../../../db/page';
import type { RequestRow } from '../../../db/rows/requests';
import { selectHeldRequests, selectOwnRequests, viewRequests } from '../../requests/index';
import { readCurrentStatus } from '../../statuses/index';
import { html, type Content } from '../html';
import { facts, notice, pager, requestRow, rows, ROWS_PER_PAGE, words } from '../parts';
import { PATHS } from '../paths';
import type { Screen } from '../site';
import { pageNumber, requireUser, type Visit } from '../visit';
import { withAccount } from './accounts';

async function currentStatus({ t, format, services }: Visit, user: Actor): Promise<Content> {
  const status = await readCurrentStatus(services.database.read, user.id);
  return [
    status &&
      html`<div class="card">
        <h2>${t(`preset.${status.preset}`)}</h2>
        ${status.note && words(status.note)}
        ${facts(t('statuses.one'), format.ago(status.written_at))}
      </div>`,
    status &&
      DISTRESS_PRESETS.includes(status.preset) &&
      notice(
        'warning',
        html`<p><b>${t('statuses.nobodyClaims')}</b></p>
          <a class="button urgent" href="${PATHS.ask}">${t('statuses.askForHelp')}</a>`,
      ),
    html`<a class="button plain" href="${PATHS.status}">${t('statuses.update')}</a>`,
  ];
}

async function section(visit: Visit, title: string, found: RequestRow[]): Promise<Content> {
  const { t, user, services } = visit;
  const items = (await viewRequests(services.database.read, found, user)).map((request) =>
    requestRow(visit, request, t(`requestState.${request.state}`)),
  );
  return items.length > 0 && [html`<h2>${title}</h2>`, rows(items, '')];
}

export const mineScreen: Screen = {
  path: PATHS.mine,
  show: withAccount(async (visit) => {
    const { t, services } = visit;
    const user = requireUser(visit);
    const db = services.database.read;
    const page = pageNumber(visit);
    const claims = selectHeldRequests(db, user.id).orderBy('claimed_at').orderBy('id');
    const held = await readPage(claims, page, ROWS_PER_PAGE);
    const own = await readPage(selectOwnRequests(db, user.id), page, ROWS_PER_PAGE);
    return {
      title: t('lite.mine'),
      body: [
        await currentStatus(visit, user),
        await section(visit, t('lite.claims'), held.rows),
        await section(visit, t('posts.requests'), own.rows),
        own.rows.length === 0 && html`<p class="muted">${t('posts.emptyMessage')}</p>`,
        pager(visit, PATHS.mine, held.more || own.more),
      ],
    };
  }),
};
