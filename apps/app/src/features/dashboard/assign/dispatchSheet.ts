import type { SheetLine } from '@relief/domain/dashboard/routes';
import { formatCoordinates } from '@relief/domain/geo/coordinates';
import type { Format } from '@relief/domain/messages/format';
import type { Translate } from '@relief/domain/messages/translator';
import escapeHtml from 'escape-html';

import { joinFacts } from '../../../ui/joinFacts';

const STYLE = `
  @page { margin: 12mm }
  body { margin: 0; font: 11pt/1.35 system-ui, sans-serif; color: #000 }
  h1 { margin: 0; font-size: 18pt }
  p { margin: 0 0 3pt; white-space: pre-wrap; overflow-wrap: anywhere }
  table { width: 100%; margin-top: 8pt; border-collapse: collapse; table-layout: fixed }
  tr { break-inside: avoid }
  th, td { padding: 5pt; border: 0.5pt solid #000; text-align: start; vertical-align: top }
  th:last-child { width: 16% }
  td p:first-child { font-weight: 700 }`;

const COLUMNS = ['request', 'where', 'details', 'result'] as const;

type Words = string | false | null | undefined;

/** The only way that words get onto the sheet, so that none of them can become markup. */
function element(tag: string, words: Words): string {
  return words ? `<${tag} dir="auto">${escapeHtml(words)}</${tag}>` : '';
}

const cell = (...lines: Words[]) => `<td>${lines.map((line) => element('p', line)).join('')}</td>`;

function row({ request, phone }: SheetLine, t: Translate, format: Format): string {
  const { state, needs = [] } = request;
  const cells = [
    cell(
      request.reference,
      t(`urgency.${request.urgency}`),
      joinFacts(t(`category.${request.category}`), t('people', { count: request.headcount })),
      t('sheet.asked', { time: format.dateTime(request.waitingSince) }),
      joinFacts(t(`requestState.${state}`), request.responder?.displayName),
    ),
    cell(
      request.address,
      formatCoordinates(request),
      request.onBehalfOf?.name ?? request.author.displayName,
      phone,
    ),
    cell(
      request.description,
      request.privateDetails,
      joinFacts(...needs.map((need) => t(`need.${need}`))),
    ),
    cell(),
  ];
  return `<tr>${cells.join('')}</tr>`;
}

interface Sheet {
  lines: readonly SheetLine[];
  /** Left blank, to fill in by hand, unless the requests have just been assigned. */
  crew?: string;
  now: number;
}

/** A whole HTML document, in black and white, for crews with no phone. */
export function dispatchSheet({ lines, crew, now }: Sheet, t: Translate, format: Format): string {
  const title = t('sheet.title');
  const headings = COLUMNS.map((column) => element('th', t(`sheet.${column}`))).join('');
  return [
    `<!doctype html><html dir="auto"><meta charset="utf-8">`,
    `${element('title', title)}<style>${STYLE}</style>`,
    element('h1', title),
    element('p', t('sheet.printed', { date: format.date(now), time: format.time(now) })),
    element('p', t('sheet.private')),
    element('p', t('sheet.crew', { name: crew ?? '_'.repeat(30) })),
    `<table><thead><tr>${headings}</tr></thead>`,
    `<tbody>${lines.map((line) => row(line, t, format)).join('')}</tbody></table></html>`,
  ].join('\n');
}
