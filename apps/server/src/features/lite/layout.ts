import { phoneDigits } from '@relief/domain/phone';

import { languageFor } from '../../http/language';
import { postForm } from './controls';
import { html, type Content, type Html } from './html';
import { languageLinks } from './language-choice';
import { notice } from './parts';
import { PATHS } from './paths';
import { STYLES } from './styles';
import type { Visit } from './visit';

export interface Page {
  title: string;
  body: Content;
}

/** Said once on the page that a post leads to, which its `done` parameter names. */
const OUTCOMES = ['request', 'status', 'repeat', 'step'] as const;

function header({ t, user, request }: Visit): Html {
  const link = (path: string, label: string) =>
    request.routeOptions.url === path
      ? html`<a href="${path}" aria-current="page">${label}</a> `
      : html`<a href="${path}">${label}</a> `;
  return html`<header>
    <a class="skip link" href="#content">${t('lite.skip')}</a>
    <p class="brand"><b>${t('app.name')}</b> <span class="muted">${t('lite.name')}</span></p>
    <nav aria-label="${t('lite.menu')}">
      ${link(PATHS.home, t('lite.nearby'))} ${link(PATHS.ask, t('statuses.askForHelp'))}
      ${user ? link(PATHS.mine, t('lite.mine')) : link(PATHS.signIn, t('accounts.signIn'))}
    </nav>
  </header>`;
}

export function emergencyCall({ t, emergencyNumber: number }: Visit): Content {
  if (!number) return null;
  const label = t('requests.emergencyCall', { number });
  return html`<a class="link" href="tel:${phoneDigits(number)}">${label}</a>`;
}

function footer(visit: Visit): Html {
  const { t, user } = visit;
  const signOut = html`<button class="plain">${t('accounts.signOut')}</button>`;
  return html`<footer>
    ${languageLinks(visit)}
    <a class="link" href="/">${t('lite.fullApp')}</a>
    ${
      user && [
        html`<p class="muted">${t('lite.signedInAs', { name: user.displayName })}</p>`,
        postForm(visit, PATHS.signOut, signOut),
      ]
    }
  </footer>`;
}

/** A whole document. The empty icon keeps browsers from making a second request. */
export function renderPage(visit: Visit, { title, body }: Page, problem?: Content): string {
  const { t, request, query, services } = visit;
  const { code, direction } = languageFor(request);
  const isPost = request.method === 'POST';
  const outcome = OUTCOMES.find((one) => one === query.done);
  const emergency = html`<p>${t('notice.notMonitored')}</p>
    ${emergencyCall(visit)}`;
  return html`<!doctype html>
    <html lang="${code}" dir="${direction}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>
          ${t(problem && isPost ? 'lite.titleWithProblem' : 'lite.title', { page: title })}
        </title>
        <link rel="icon" href="data:," />
        ${STYLES}
      </head>
      <body>
        ${header(visit)}
        <main id="content">
          ${services.settings.demo && notice('info', html`<p>${t('lite.demo')}</p>`)}
          ${notice('warning', emergency)}
          <h1>${title}</h1>
          ${problem && html`<div class="notice danger" role="alert">${problem}</div>`}
          ${
            outcome &&
            html`<div class="notice success" role="status">
              <p>${t(`lite.done.${outcome}`)}</p>
            </div>`
          }
          ${body}
        </main>
        ${footer(visit)}
      </body>
    </html>`.markup;
}
