import {
  ENGLISH,
  loadedLanguage,
  loadLanguage,
  pickLanguage,
  type LoadedLanguage,
} from '@relief/domain/messages/languages';
import type { Translate } from '@relief/domain/messages/translator';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** Far more than a browser sends. The rest of a longer header is not read. */
const LONGEST_HEADER = 200;

const spoken = new WeakMap<FastifyRequest, LoadedLanguage>();

function acceptedLanguage({ headers }: FastifyRequest) {
  const header = headers['accept-language']?.slice(0, LONGEST_HEADER);
  if (!header) return ENGLISH;
  return pickLanguage(new Negotiator({ headers: { 'accept-language': header } }).languages());
}

/** Loads a language at the first call that asks for it. It must come before hooks that refuse. */
export function followAcceptLanguage(app: FastifyInstance): void {
  app.addHook('onRequest', async (request) => {
    const language = acceptedLanguage(request);
    if (!loadedLanguage(language)) await loadLanguage(language);
  });
}

/** Overrides `Accept-Language` for one call. */
export function answerIn(request: FastifyRequest, language: LoadedLanguage): void {
  spoken.set(request, language);
}

export function languageFor(request: FastifyRequest): LoadedLanguage {
  return spoken.get(request) ?? loadedLanguage(acceptedLanguage(request)) ?? ENGLISH;
}

export function translatorFor(request: FastifyRequest): Translate {
  return languageFor(request).t;
}
