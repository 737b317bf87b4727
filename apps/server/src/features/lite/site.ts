import { Refusal } from '@relief/domain/errors';
import { describeIssue } from '@relief/domain/messages/describe-issue';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { explainError, markFailure } from '../../http/error-replies';
import type { Services } from '../../services';
import { isFormProof, sessionToken } from './cookies';
import { html, type Content } from './html';
import { renderPage, type Page } from './layout';
import { PATHS } from './paths';
import { startVisit, type Visit } from './visit';

/** Gives a page, or the path to go on to. */
export type Handler = (visit: Visit) => Page | string | Promise<Page | string>;

export interface Screen {
  path: string;
  /** Also shows a post that failed, with what was typed. */
  show?: Handler;
  submit?: Handler;
}

function send(visit: Visit, result: Page | string, problem?: Content): FastifyReply {
  // After a post this is what makes reloading harmless.
  if (typeof result === 'string') return visit.reply.redirect(result, 303);
  return visit.reply.type('text/html; charset=utf-8').send(renderPage(visit, result, problem));
}

/** Puts each problem beside its field, and returns what to say above the form. */
function describeFailure(visit: Visit, error: unknown): Content {
  const { t, problems } = visit;
  const { code, message, field } = explainError(error, t);
  markFailure(error, code, visit.request, visit.reply);
  if (error instanceof z.ZodError) {
    for (const issue of error.issues) {
      const isUnchosen = issue.code === 'invalid_value';
      const problem = isUnchosen ? t('invalid.required') : describeIssue(issue, t);
      problems.set(String(issue.path[0]), problem);
    }
    const [first] = problems.keys();
    return html`<p><a href="#${first}">${t('requests.checkFields')}</a></p>`;
  }
  if (field) problems.set(field, message);
  return [
    html`<p>${code === 'already_claimed' ? t('requests.claimLost') : message}</p>`,
    code === 'unauthorized' &&
      html`<a class="link" href="${PATHS.signIn}" target="_blank">${t('lite.signInElsewhere')}</a>`,
  ];
}

function deadEnd({ t }: Visit): Page {
  const body = html`<a class="button plain" href="${PATHS.home}">${t('lite.home')}</a>`;
  return { title: t('lite.problem'), body };
}

async function showAgain(visit: Visit, show?: Handler): Promise<Page> {
  try {
    const page = await show?.(visit);
    if (typeof page === 'object') return page;
  } catch {
    // The first failure is the one to report.
  }
  return deadEnd(visit);
}

export function serveScreens(app: FastifyInstance, services: Services, screens: Screen[]): void {
  // After the body is read, so that a failure keeps it, and before calls are counted by account.
  app.addHook('preValidation', async (request) => {
    const token = sessionToken(request);
    request.user = token ? await services.authenticate(token) : null;
  });

  const explainWith =
    (show?: Handler) => async (error: unknown, request: FastifyRequest, reply: FastifyReply) => {
      const visit = await startVisit(request, reply, services);
      const problem = describeFailure(visit, error);
      return send(visit, await showAgain(visit, show), problem);
    };
  app.setErrorHandler(explainWith());

  for (const { path, show, submit } of screens) {
    if (show) {
      app.get(path, async (request, reply) => {
        const visit = await startVisit(request, reply, services);
        return send(visit, await show(visit));
      });
    }
    if (submit) {
      app.post(path, { errorHandler: explainWith(show) }, async (request, reply) => {
        const visit = await startVisit(request, reply, services);
        if (!isFormProof(request, visit.typed.proof)) throw new Refusal('form_expired');
        return send(visit, await submit(visit));
      });
    }
  }
}
