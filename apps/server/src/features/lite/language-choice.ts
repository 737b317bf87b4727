import { findLanguage, LANGUAGES, loadLanguage } from '@relief/domain/messages/languages';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { answerIn, languageFor } from '../../http/language';
import { keepLanguage, keptLanguage } from './cookies';
import { html, type Html } from './html';
import { PATHS } from './paths';
import type { Visit } from './visit';

const choiceSchema = z.object({ lang: z.string().optional() }).catch({});

/** `?lang=` on any page chooses a language, and a cookie keeps it. Both outrank the browser's. */
export function followLanguageChoice(pages: FastifyInstance): void {
  pages.addHook('onRequest', async (request, reply) => {
    const asked = findLanguage(choiceSchema.parse(request.query).lang);
    if (asked) keepLanguage(reply, asked.code);
    const language = asked ?? findLanguage(keptLanguage(request));
    if (language) answerIn(request, await loadLanguage(language));
  });
}

/** The same page in each language. The answer to a form cannot be linked to, so it leads home. */
export function languageLinks({ t, request }: Visit): Html {
  const current = languageFor(request);
  const isPost = request.method === 'POST';
  const query = new URLSearchParams(isPost ? '' : request.url.split('?')[1]);
  query.delete('done');
  const links = LANGUAGES.map(({ code, name }) => {
    query.set('lang', code);
    return html`<a
      href="${isPost ? PATHS.home : ''}?${query.toString()}"
      lang="${code}"
      aria-current="${String(code === current.code)}"
      >${name}</a
    > `;
  });
  return html`<nav aria-label="${t('language.title')}">${links}</nav>
    ${current.isMachineTranslated && html`<p class="muted">${t('language.machine')}</p>`}`;
}
