import type { HelpRequest } from '@relief/domain/requests/request';
import { excerpt } from '@relief/domain/text';

import { html, type Content, type Html } from './html';
import { requestPath, withQuery } from './paths';
import { pageNumber, type Values, type Visit } from './visit';

/** These two keep a list within the size of a page, in any script. */
export const ROWS_PER_PAGE = 10;
export const EXCERPT_LENGTH = 90;

export function notice(tone: 'info' | 'warning', content: Content): Html {
  return html`<div class="notice ${tone}">${content}</div>`;
}

/** What someone wrote, in the direction of its own script. */
export function words(text: string): Html {
  return html`<p class="words" dir="auto">${text}</p>`;
}

/** A quiet line such as "12 min ago · 1.4 km". */
export function facts(...items: Content[]): Html {
  const known = items.filter(Boolean).map((item) => html`<bdi>${item}</bdi>`);
  return html`<p class="muted">${known.map((item, at) => [at > 0 && ' · ', item])}</p>`;
}

export function definition(term: string, text: Content): Content {
  return (
    text &&
    html`<dt>${term}</dt>
      <dd><bdi>${text}</bdi></dd>`
  );
}

export function rows(items: Content[], whenEmpty: string): Html {
  if (items.length === 0) return html`<p>${whenEmpty}</p>`;
  return html`<ul class="rows">
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}

export function requestTitle({ t }: Visit, { category, headcount }: HelpRequest): string {
  return `${t(`category.${category}`)} · ${t('people', { count: headcount })}`;
}

export function urgencyBadge({ t }: Visit, { urgency }: HelpRequest): Html {
  return html`<span class="badge ${urgency}">${t(`urgency.${urgency}`)}</span>`;
}

export function requestRow(visit: Visit, request: HelpRequest, detail: string): Content {
  return [
    html`<a href="${requestPath(request.id)}">${requestTitle(visit, request)}</a>`,
    words(excerpt(request.description, EXCERPT_LENGTH)),
    facts(urgencyBadge(visit, request), detail, visit.format.ago(request.waitingSince)),
  ];
}

export function pager(visit: Visit, path: string, more: boolean, query: Values = {}): Content {
  const page = pageNumber(visit);
  const link = (to: number, label: string) =>
    html`<a class="button plain" href="${withQuery(path, { ...query, page: `${to}` })}"
      >${label}</a
    >`;
  return [
    more && link(page + 1, visit.t('lite.next')),
    page > 0 && link(page - 1, visit.t('lite.previous')),
  ];
}
