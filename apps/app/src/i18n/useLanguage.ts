import { use } from 'react';

import { LanguageContext, type ShownLanguage } from './language';

export function useLanguage(): ShownLanguage {
  return use(LanguageContext);
}
