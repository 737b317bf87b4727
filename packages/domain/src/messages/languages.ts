import type { Direction } from './direction';
import { english } from './en/index';
import { createTranslator, translateEnglish, type Catalogue, type Translate } from './translator';

export interface Language {
  /** A BCP 47 language with no region. */
  code: string;
  /** In the language itself, so that its readers can find it. */
  name: string;
  direction: Direction;
  /** False once a fluent reader has checked all of it. */
  isMachineTranslated: boolean;
  load: () => Promise<{ default: Catalogue }>;
}

export type LoadedLanguage = Language & { t: Translate };

export const ENGLISH: LoadedLanguage = {
  code: 'en',
  name: 'English',
  direction: 'ltr',
  isMachineTranslated: false,
  load: () => Promise.resolve({ default: english }),
  t: translateEnglish,
};

function machineTranslated(
  code: string,
  name: string,
  direction: Direction,
  load: Language['load'],
): Language {
  return { code, name, direction, isMachineTranslated: true, load };
}

export const LANGUAGES: readonly Language[] = [
  ENGLISH,
  machineTranslated('es', 'Español', 'ltr', () => import('./locales/es')),
  machineTranslated('fr', 'Français', 'ltr', () => import('./locales/fr')),
  machineTranslated('ar', 'العربية', 'rtl', () => import('./locales/ar')),
];

/** The language of a tag such as "es-MX", if it is one of ours. */
export function findLanguage(tag: string | undefined): Language | undefined {
  const code = tag?.toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.find((language) => language.code === code);
}

/** The first that is spoken here of someone's languages, given best first. */
export function pickLanguage(tags: readonly string[]): Language {
  return tags.map(findLanguage).find(Boolean) ?? ENGLISH;
}

const loaded = new Map([[ENGLISH.code, ENGLISH]]);

export function loadedLanguage({ code }: Language): LoadedLanguage | undefined {
  return loaded.get(code);
}

/** Rejects in a browser that cannot fetch the file. */
export async function loadLanguage(language: Language): Promise<LoadedLanguage> {
  const known = loadedLanguage(language);
  if (known) return known;
  const { default: catalogue } = await language.load();
  const result = { ...language, t: createTranslator(language.code, catalogue, language.direction) };
  loaded.set(language.code, result);
  return result;
}

/**
 * For dates and numbers. Digits and the calendar are the same in every region, so that a time on
 * one screen can be compared with a reference, a phone number or a colleague's screen.
 */
export function formatLocale(code: string, region?: string): string {
  return `${region ? `${code}-${region}` : code}-u-ca-gregory-nu-latn`;
}
