import type { Alert } from '@relief/domain/alerts/alert';
import { Refusal } from '@relief/domain/errors';
import type { Point } from '@relief/domain/geo/point';
import { excerpt } from '@relief/domain/text';

import { slicePage } from '../../../db/page';
import { languageFor } from '../../../http/language';
import { presentAlerts, presentParts } from '../../alerts/index';
import { html, type Content } from '../html';
import {
  definition,
  EXCERPT_LENGTH,
  facts,
  notice,
  pager,
  rows,
  ROWS_PER_PAGE,
  words,
} from '../parts';
import { alertPath, PATHS } from '../paths';
import type { Screen } from '../site';
import { pageNumber, pathId, type Visit } from '../visit';

/** These keep a page within its size. */
const SHOWN_FOR_A_PLACE = 3;
const LONGEST_TEXT = 1800;
const LONGEST_AREA = 300;

async function alertsAt({ services, request }: Visit, point?: Point): Promise<Alert[]> {
  return presentAlerts(await services.readAlerts(), languageFor(request).code, point);
}

/** Times are counted from now, since a page with no script cannot know its reader's time zone. */
function summary(
  { t, format, services }: Visit,
  { allClear, severity, onset, expires }: Alert,
): Content {
  const wait = (time: string) => Date.parse(time) - services.clock();
  return facts(
    html`<b>${t(allClear ? 'alerts.allClear' : `alerts.severity.${severity}`)}</b>`,
    onset && wait(onset) > 0 && t('lite.alertStarts', { duration: format.duration(wait(onset)) }),
    expires ? t('lite.alertEnds', { duration: format.duration(wait(expires)) }) : t('alerts.noEnd'),
  );
}

function alertLink({ id, event }: Alert): Content {
  return html`<a class="link" href="${alertPath(id)}"
    ><bdi>${excerpt(event, EXCERPT_LENGTH)}</bdi></a
  >`;
}

/** The gravest alerts that cover a place, and a way to the others if there are any. */
export async function alertsFor(visit: Visit, place?: Point): Promise<Content> {
  const all = await alertsAt(visit);
  const covering = place ? await alertsAt(visit, place) : [];
  const shown = covering.filter(({ allClear }) => !allClear).slice(0, SHOWN_FOR_A_PLACE);
  return [
    shown.map((alert) =>
      notice('warning', [facts(visit.t('alerts.one')), alertLink(alert), summary(visit, alert)]),
    ),
    all.length > shown.length &&
      html`<a class="link" href="${PATHS.alerts}">${visit.t('alerts.title')}</a>`,
  ];
}

export const alertsScreen: Screen = {
  path: PATHS.alerts,
  async show(visit) {
    const { t } = visit;
    const page = slicePage(await alertsAt(visit), pageNumber(visit), ROWS_PER_PAGE);
    const items = page.rows.map((alert) => [
      alertLink(alert),
      words(alert.area),
      summary(visit, alert),
    ]);
    return {
      title: t('alerts.title'),
      body: [rows(items, t('alerts.emptyMessage')), pager(visit, PATHS.alerts, page.more)],
    };
  },
};

/** One page for each of its parts, the most pressing first. */
export const alertScreen: Screen = {
  path: alertPath(':id'),
  async show(visit) {
    const { t, services, request } = visit;
    const id = pathId(visit);
    const page = pageNumber(visit);
    const alert = (await services.readAlerts()).find((one) => one.id === id);
    const parts = alert ? presentParts(alert, languageFor(request).code) : [];
    const part = parts[page];
    if (!part) throw new Refusal('not_found');
    const section = (title: string, text: string) =>
      text && [html`<h2>${title}</h2>`, words(excerpt(text, LONGEST_TEXT))];
    return {
      title: excerpt(part.event, EXCERPT_LENGTH),
      body: [
        summary(visit, part),
        section(t('alerts.instruction'), part.instruction),
        section(t('alerts.description'), part.description || part.headline),
        html`<div class="card">
          <dl>
            ${definition(t('alerts.issuer'), excerpt(part.issuer, EXCERPT_LENGTH))}
            ${definition(t('alerts.area'), excerpt(part.area, LONGEST_AREA))}
          </dl>
        </div>`,
        part.web && html`<a class="link" href="${part.web}">${t('alerts.web')}</a>`,
        pager(visit, alertPath(id), page + 1 < parts.length),
      ],
    };
  },
};
