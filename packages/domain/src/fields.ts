import * as z from 'zod';

import { TEXT_LENGTHS } from './limits';
import { isPhoneNumber } from './phone';
import { countCodePoints } from './text';

/** Any 8-4-4-4-12 hex id, in lower case so that both databases compare it alike. */
export const idField = z.guid('invalid.id').toLowerCase();
export const idParams = z.object({ id: idField });

/** An ISO 8601 time with `Z` or an offset. */
export const timeField = z.iso.datetime({ offset: true, error: 'invalid.time' });

/** A time in a reply. */
export const timestamp = z.string().meta({ format: 'date-time' });

/** NUL and half a surrogate pair: no database stores them unchanged. */
// oxlint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

/** Trimmed text whose length counts code points. */
export function textField(maximum: number, minimum = 1) {
  return z
    .string()
    .trim()
    .check(({ value, issues }) => {
      const length = countCodePoints(value);
      if (length < minimum) {
        issues.push({ code: 'too_small', origin: 'string', minimum, input: value });
      } else if (length > maximum) {
        issues.push({ code: 'too_big', origin: 'string', maximum, input: value });
      } else if (UNSTORABLE.test(value)) {
        issues.push({ code: 'custom', message: 'invalid.characters', input: value });
      }
    })
    .meta({ minLength: minimum, maxLength: maximum });
}

/** Text that may be left out. Blank means null; absent stays absent, so that edits can skip it. */
export function optionalTextField(maximum: number) {
  return textField(maximum, 0)
    .nullable()
    .overwrite((text) => text || null)
    .optional();
}

export const addressField = optionalTextField(TEXT_LENGTHS.address);

/** Kept as it was typed. */
export const phoneField = optionalTextField(40).refine(
  (phone) => !phone || isPhoneNumber(phone),
  'invalid.phone',
);

/** A number in a query string. An empty one is refused, not read as 0. */
export function numberParameter(schema: z.ZodType<number, number>) {
  return z
    .union([z.number(), z.string().trim().min(1).transform(Number)], 'invalid.number')
    .pipe(schema);
}

/** Comma-separated values in a query string. */
export function listParameter<Item extends z.ZodType<unknown, string>>(item: Item) {
  return z
    .string()
    .transform((text) => text.split(',').filter(Boolean) as z.input<Item>[])
    .pipe(z.array(item));
}
