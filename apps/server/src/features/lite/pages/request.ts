import { formatCoordinates } from '@relief/domain/geo/coordinates';
import { personName } from '@relief/domain/messages/person-name';
import { requestHeadline } from '@relief/domain/messages/request-headline';
import { phoneDigits } from '@relief/domain/phone';
import { seesPrivateDetails } from '@relief/domain/requests/actions';
import type { HelpRequest } from '@relief/domain/requests/request';
import { isLive } from '@relief/domain/requests/vocabulary';

import { readContact, readRequest, requireVisible, viewRequest } from '../../requests/index';
import { hidden, postForm } from '../controls';
import { html, type Content } from '../html';
import type { Page } from '../layout';
import { definition, facts, notice, requestTitle, urgencyBadge, words } from '../parts';
import { messagesPath, PATHS, requestPath, withQuery } from '../paths';
import type { Screen } from '../site';
import { pathId, requireUser, type Visit } from '../visit';
import { stepForms, takeStep } from './request-steps';

function progress(visit: Visit, request: HelpRequest): Content {
  const { t, format, services } = visit;
  const { responder, expiresAt, standing, repostedAs, duplicateOf, cancelReason } = request;
  const remaining = expiresAt && format.duration(Date.parse(expiresAt) - services.clock());
  const successor = repostedAs ?? duplicateOf;
  return html`<div class="card">
    <h2>${requestHeadline(request, visit.t)}</h2>
    ${
      responder &&
      facts(t(responder.verified ? 'requests.volunteerVerified' : 'requests.volunteerUnverified'))
    }
    ${cancelReason && facts(t(`cancelReason.${cancelReason}`))}
    ${standing.keeper && remaining && facts(t('requests.expiresSoon', { duration: remaining }))}
    ${
      successor &&
      html`<a class="link" href="${requestPath(successor)}">${t('requests.openRepost')}</a>`
    }
    ${
      isLive(request.state) &&
      html`<p class="muted">${t('lite.notLive')}</p>
        <a class="link" href="${requestPath(request.id)}">${t('lite.refresh')}</a>`
    }
  </div>`;
}

/** Shows whatever the request's view holds, which is what decides who sees what. */
function details(visit: Visit, request: HelpRequest): Content {
  const { t } = visit;
  const { author, onBehalfOf, needs = [], standing } = request;
  const isInsider = seesPrivateDetails(standing);
  return html`<div class="card">
    <dl>
      ${definition(t('lite.askedBy'), personName(author, t))}
      ${definition(t('requests.theirName'), onBehalfOf?.name)}
      ${definition(t('location.address'), request.address)}
      ${definition(t('lite.position'), formatCoordinates(request))}
      ${definition(t('intake.details'), request.privateDetails)}
    </dl>
    ${needs.length > 0 && facts(...needs.map((need) => html`<b>${t(`need.${need}`)}</b>`))}
    ${facts(t(isInsider ? 'requests.privateFacts' : 'requests.approximate'))}
  </div>`;
}

/** `phone` is undefined until the responder asks for it, since each reading is logged. */
function contact(visit: Visit, id: string, phone: string | null | undefined): Content {
  const { t } = visit;
  if (phone === null) return notice('info', html`<p>${t('requests.noPhone')}</p>`);
  if (phone) {
    const dialled = (phone.startsWith('+') ? '+' : '') + phoneDigits(phone);
    return html`<a class="button plain" href="tel:${dialled}">${t('intake.call', { phone })}</a>`;
  }
  return postForm(visit, requestPath(id), [
    hidden('step', 'contact'),
    html`<button class="plain">${t('requests.showPhone')}</button>`,
    facts(t('requests.showPhoneHint')),
  ]);
}

async function requestPage(visit: Visit, phone?: string | null): Promise<Page> {
  const { t, format, user, services } = visit;
  const row = await readRequest(services.database.read, pathId(visit));
  requireVisible(row, user);
  const request = await viewRequest(services.database.read, row, user);
  const { id, reference, standing } = request;
  const steps = stepForms(visit, request);
  const signInPath = withQuery(PATHS.signIn, { next: requestPath(id) });
  return {
    title: requestTitle(visit, request),
    body: [
      facts(
        urgencyBadge(visit, request),
        t('requests.reference', { reference }),
        format.ago(request.waitingSince),
      ),
      words(request.description || t('requests.noText')),
      request.hidden && notice('warning', html`<p>${t('requests.hidden')}</p>`),
      progress(visit, request),
      steps.next,
      !user &&
        request.state === 'open' &&
        html`<a class="button" href="${signInPath}">${t('requests.action.sign_in')}</a>`,
      (standing.owner || standing.activeResponder) &&
        html`<a class="button plain" href="${messagesPath(id)}">${t('threads.title')}</a>`,
      standing.activeResponder && contact(visit, id, phone),
      details(visit, request),
      steps.other,
    ],
  };
}

export const requestScreen: Screen = {
  path: requestPath(':id'),
  show: (visit) => requestPage(visit),
  async submit(visit) {
    const user = requireUser(visit);
    const id = pathId(visit);
    if (visit.typed.step === 'contact') {
      const { phone } = await visit.services.database.write((tx) => readContact(tx, user, id));
      return requestPage(visit, phone);
    }
    return withQuery(requestPath((await takeStep(visit, user, id)).id), { done: 'step' });
  },
};
