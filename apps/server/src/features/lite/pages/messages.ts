import { randomUUID } from 'node:crypto';

import { personName } from '@relief/domain/messages/person-name';
import { countCodePoints, excerpt } from '@relief/domain/text';
import { sendMessageRoute, type Message } from '@relief/domain/threads/routes';

import { readThread, sendMessage } from '../../threads/index';
import { hidden, postForm, textArea } from '../controls';
import { html, type Content } from '../html';
import { facts, pager, rows, ROWS_PER_PAGE, words } from '../parts';
import { messagesPath, requestPath } from '../paths';
import { sendingId } from '../sending-id';
import type { Screen } from '../site';
import { pageNumber, pathId, requireUser, type Visit } from '../visit';
import { withAccount } from './accounts';

/** Messages are never cut, so a page holds fewer of the long ones. */
const CHARACTERS_PER_PAGE = 1500;
const NAME_LENGTH = 20;

/** Newest first. */
function splitIntoPages(messages: Message[]): Message[][] {
  const pages: Message[][] = [];
  let characters = 0;
  for (const message of messages.toReversed()) {
    const page = pages.at(-1);
    const length = countCodePoints(message.body);
    const fits = page && page.length < ROWS_PER_PAGE && characters + length <= CHARACTERS_PER_PAGE;
    if (fits) page.push(message);
    else pages.push([message]);
    characters = fits ? characters + length : length;
  }
  return pages;
}

async function conversation(visit: Visit, id: string): Promise<Content> {
  const { t, format, services } = visit;
  const { messages, joined } = await readThread(services.database.read, requireUser(visit), id);
  const shortName = (person: Message['sender']) =>
    excerpt(personName(person, visit.t), NAME_LENGTH);
  const pages = splitIntoPages(messages);
  const page = pageNumber(visit);
  const items = (pages[page] ?? []).map(({ sender, sentAt, body }) => [
    facts(html`<b>${shortName(sender)}</b>`, format.ago(sentAt)),
    words(body),
  ]);
  return [
    rows(items, t('threads.emptyTitle')),
    pager(visit, messagesPath(id), page + 1 < pages.length),
    joined.slice(-ROWS_PER_PAGE).map(({ person, at }) => {
      const type = t(`userType.${person.userType}`);
      return facts(t('threads.joined', { name: shortName(person), type, time: format.ago(at) }));
    }),
  ];
}

export const messagesScreen: Screen = {
  path: messagesPath(':id'),
  show: withAccount(async (visit) => {
    const { t, typed, request } = visit;
    const id = pathId(visit);
    const thread = conversation(visit, id);
    return {
      title: t('threads.title'),
      body: [
        html`<a class="link" href="${requestPath(id)}">${t('requests.open')}</a>`,
        postForm(visit, messagesPath(id), [
          hidden('id', typed.id ?? randomUUID()),
          textArea(visit, { name: 'body', label: t('threads.write'), hint: t('threads.audience') }),
          html`<button>${t('threads.send')}</button>`,
        ]),
        html`<a class="link" href="${messagesPath(id)}">${t('lite.refresh')}</a>`,
        // A message that was not sent comes back even when the thread can no longer be read.
        await (request.method === 'POST' ? thread.catch(() => null) : thread),
      ],
    };
  }),
  async submit(visit) {
    const user = requireUser(visit);
    const id = pathId(visit);
    const form = sendMessageRoute.body.parse(visit.typed);
    const message = { ...form, id: sendingId(form.id, form.body) };
    await visit.services.database.write((tx) => sendMessage(tx, user, id, message));
    return messagesPath(id);
  },
};
