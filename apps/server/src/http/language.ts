import { translateEnglish, type Translate } from '@relief/domain/messages/translator';
import type { FastifyRequest } from 'fastify';

export function translatorFor(_request: FastifyRequest): Translate {
  return translateEnglish;
}
