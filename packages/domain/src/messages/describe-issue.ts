import type * as z from 'zod';

import { isMessageKey, type Translate } from './translator';

/**
 * What to do about one validation problem, in plain words, for forms and error replies alike.
 * A schema chooses its own words by giving a message key as its error.
 */
export function describeIssue(issue: z.core.$ZodIssue, t: Translate): string {
  if (isMessageKey(issue.message)) return t(issue.message);
  switch (issue.code) {
    case 'invalid_type':
      if (issue.expected === 'int') return t('invalid.wholeNumber');
      if (issue.expected === 'number') return t('invalid.number');
      return t(
        /received (undefined|null)/.test(issue.message) ? 'invalid.required' : 'invalid.value',
      );
    case 'invalid_value':
      return t('invalid.choice', { choices: issue.values.join(', ') });
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'number' || issue.origin === 'int')
        return t('invalid.atLeast', { limit });
      return limit > 1 ? t('invalid.tooShort', { limit }) : t('invalid.required');
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return t('invalid.tooLong', { limit });
      return t(issue.origin === 'array' ? 'invalid.tooMany' : 'invalid.atMost', { limit });
    }
    default:
      return t('invalid.value');
  }
}
