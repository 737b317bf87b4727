import { createFormat, type Format } from '@relief/domain/messages/format';
import { createContext, use, useMemo } from 'react';

import { LanguageContext } from './language';

/** The server's time in milliseconds, renewed now and then so that ages on screen keep up. */
export const NowContext = createContext(Date.now());

export function useFormat(): Format {
  const language = use(LanguageContext);
  const now = use(NowContext);
  return useMemo(() => createFormat(language, now), [language, now]);
}
