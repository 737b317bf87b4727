import { type Translate, translateEnglish } from '@relief/domain/messages/translator';
import { createContext } from 'react';

export interface Language {
  /** A BCP 47 tag, for dates and numbers. */
  locale: string;
  t: Translate;
}

const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;

/** The device's region decides the order of a date, but only within the language on screen. */
export function localeFor(language: string): string {
  return deviceLocale.split('-')[0] === language ? deviceLocale : language;
}

export const LanguageContext = createContext<Language>({
  locale: localeFor('en'),
  t: translateEnglish,
});
