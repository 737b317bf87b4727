import { toNestErrors } from '@hookform/resolvers';
import { describeIssue } from '@relief/domain/messages/describe-issue';
import { type DefaultValues, type FieldErrors, type FieldValues, useForm } from 'react-hook-form';
import type * as z from 'zod';

import { useT } from '../../i18n/useT';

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
        // The stock words list the wire values, which suits programs and not people.
        const isUnchosen = issue.code === 'invalid_value' && issue.message.startsWith('Invalid');
        const message = isUnchosen ? t('ui.chooseOne') : describeIssue(issue, t);
        errors[issue.path.join('.') || 'root'] ??= { type: issue.code, message };
      }
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
}
