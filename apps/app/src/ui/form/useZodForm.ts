import { toNestErrors } from '@hookform/resolvers';
import { describeIssue } from '@relief/domain/messages/describe-issue';
import type { Translate } from '@relief/domain/messages/translator';
import { type DefaultValues, type FieldErrors, type FieldValues, useForm } from 'react-hook-form';
import type * as z from 'zod';

import { useT } from '../../i18n/useT';

/** The stock words for a choice and a time show wire values, which suits programs and not people. */
function describeForPeople(issue: z.core.$ZodIssue, t: Translate): string {
  if (issue.message === 'invalid.time') return t('ui.chooseDate');
  const isUnchosen = issue.code === 'invalid_value' && issue.message.startsWith('Invalid');
  return isUnchosen ? t('ui.chooseOne') : describeIssue(issue, t);
}

/** A form that is judged by the same schema as the server's, and says so in the same words. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const t = useT();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver(values, _context, options) {
      const result = schema.safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors: FieldErrors = {};
      for (const issue of result.error.issues) {
        const message = describeForPeople(issue, t);
        errors[issue.path.join('.') || 'root'] ??= { type: issue.code, message };
      }
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
}
