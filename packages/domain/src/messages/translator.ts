import { createInstance } from 'i18next';

import { asRightToLeft, isolate, type Direction } from './direction';
import { english } from './en/index';

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export type MessageKey = WithoutPlural<keyof typeof english>;
export type MessageValues = Record<string, string | number>;
export type Catalogue = Record<string, string>;

/** A `count` value picks the plural form, and its digits are grouped. The result is plain text, never markup. */
export type Translate = (key: MessageKey, values?: MessageValues) => string;

/** Counts make the set of texts open-ended. */
const MOST_KEPT_TEXTS = 5000;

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
  let numbers: Intl.NumberFormat | undefined;
  const compose: Translate = (key, values = {}) => {
    const count = values.count as number | undefined;
    // Values go under `replace`, so that one named like an i18next option stays a value.
    if (count === undefined) return instance.t(key, { replace: values });
    // Not before it is needed: a page's first Intl object is slow to make.
    numbers ??= new Intl.NumberFormat(`${language}-u-nu-latn`);
    return instance.t(key, { replace: { ...values, count: numbers.format(count) }, count });
  };

  // Most texts take a count or nothing, and a list or a map asks for the same few again and again.
  const kept = new Map<string, string>();
  const translate: Translate = (key, values) => {
    if (values && Object.keys(values).some((name) => name !== 'count')) return compose(key, values);
    if (kept.size >= MOST_KEPT_TEXTS) kept.clear();
    const name = values ? `${key} ${values.count}` : key;
    const text = kept.get(name) ?? compose(key, values);
    kept.set(name, text);
    return text;
  };
  return isRightToLeft ? (key, values) => asRightToLeft(translate(key, values)) : translate;
}

export const translateEnglish = createTranslator('en', english);

export function isMessageKey(text: string): text is MessageKey {
  return Object.hasOwn(english, text);
}
