import { ENGLISH, loadLanguage, type LoadedLanguage } from '@relief/domain/messages/languages';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { LanguageContext, localeFor } from '../../i18n/language';
import { LayoutDirection } from '../../platform/LayoutDirection';
import { LoadingState } from '../../ui/LoadingState';
import { useLingering } from '../../ui/useLingering';
import { useLanguageChoice } from './useLanguageChoice';

/** Renders once the language is there. If it cannot be fetched, the app starts in English. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const { chosen, ofDevice, deviceTags, isLoaded } = useLanguageChoice();
  const wanted = chosen ?? ofDevice;
  const [language, setLanguage] = useState<LoadedLanguage>();

  useEffect(() => {
    if (!isLoaded) return undefined;
    let isCurrent = true;
    loadLanguage(wanted).then(
      (loaded) => isCurrent && setLanguage(loaded),
      () => setLanguage((last) => last ?? ENGLISH),
    );
    return () => {
      isCurrent = false;
    };
  }, [wanted, isLoaded]);

  const locale = localeFor((language ?? ENGLISH).code, deviceTags);
  const shown = useMemo(() => language && { ...language, locale }, [language, locale]);
  const isSlow = useLingering(!shown);
  // The product's name is the one word that is the same in the language that is on its way.
  if (!shown) return isSlow ? <LoadingState label={ENGLISH.t('app.name')} /> : null;
  return (
    <LanguageContext value={shown}>
      <LayoutDirection code={shown.code} direction={shown.direction}>
        {children}
      </LayoutDirection>
    </LanguageContext>
  );
}
