import { createInstance } from 'i18next';

import { asRightToLeft, isolate, type Direction } from './direction';
import { english } from './en/index';

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export type MessageKey = WithoutPlural<keyof typeof english>;
export type MessageValues = Record<string, string | number>;
export type Catalogue = Record<string, string>;

/** A `count` value picks the plural form, and its digits are grouped. The result is plain text, never markup. */
export type Translate = (key: MessageKey, values?: MessageValues) => string;

export function createTranslator(
  language: string,
  catalogue: Catalogue,
  direction: Direction = 'ltr',
): Translate {
  const isRightToLeft = direction === 'rtl';
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: english }, [language]: { translation: catalogue } },
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    interpolation: { escapeValue: isRightToLeft, escape: isolate },
  });
  const numbers = new Intl.NumberFormat(`${language}-u-nu-latn`);
  // Most texts take no values, and a list asks for the same few in every row.
  const plainTexts = new Map<MessageKey, string>();
  const translate: Translate = (key, values) => {
    if (!values) {
      if (!plainTexts.has(key)) plainTexts.set(key, instance.t(key));
      return plainTexts.get(key) as string;
    }
    const count = values.count as number | undefined;
    // Values go under `replace`, so that one named like an i18next option stays a value.
    const replace = count === undefined ? values : { ...values, count: numbers.format(count) };
    return instance.t(key, { replace, count });
  };
  return isRightToLeft ? (key, values) => asRightToLeft(translate(key, values)) : translate;
}

export const translateEnglish = createTranslator('en', english);

export function isMessageKey(text: string): text is MessageKey {
  return Object.hasOwn(english, text);
}
