import { useFormState } from 'react-hook-form';

import { useT } from '../../../i18n/useT';
import { FieldError } from '../../../ui/Field';
import type { RequestForm } from './requestForm';

/** Beside the pinned button, since the field that needs mending may have scrolled out of sight. */
export function SubmitProblem({ form }: { form: RequestForm }) {
  const t = useT();
  const { root, ...fieldErrors } = useFormState({ control: form.control }).errors;
  const hasFieldError = Object.keys(fieldErrors).length > 0;
  return <FieldError error={hasFieldError ? t('requests.checkFields') : root?.message} />;
}
