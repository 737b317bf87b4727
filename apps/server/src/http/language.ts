import { translateEnglish, type Translate } from '@relief/domain/messages/translator';
import type { FastifyRequest } from 'fastify';

export function translatorFor(_request: FastifyRequest): Translate {
  return translateEnglish;
}

/** The language that `translatorFor` speaks, for a page's `lang` and `dir`. */
export function languageFor(_request: FastifyRequest): { code: string; direction: 'ltr' | 'rtl' } {
  return { code: 'en', direction: 'ltr' };
}
