import type { Translate } from '@relief/domain/messages/translator';
import { use } from 'react';

import { LanguageContext } from './language';

export function useT(): Translate {
  return use(LanguageContext).t;
}
