import { ENGLISH, formatLocale, type LoadedLanguage } from '@relief/domain/messages/languages';
import { createContext } from 'react';

export interface ShownLanguage extends LoadedLanguage {
  /** A BCP 47 tag, for dates and numbers. */
  locale: string;
}

/** The device's region decides the order of a date, but only within the language on screen. */
export function localeFor(code: string, deviceTags: readonly string[]): string {
  const [, ...subtags] = deviceTags.find((tag) => tag.split('-')[0] === code)?.split('-') ?? [];
  return formatLocale(
    code,
    subtags.find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag)),
  );
}

export const LanguageContext = createContext<ShownLanguage>({ ...ENGLISH, locale: 'en' });
