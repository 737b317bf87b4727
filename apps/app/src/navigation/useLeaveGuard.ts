import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { type FieldValues, type UseFormReturn, useWatch } from 'react-hook-form';

import { useT } from '../i18n/useT';
import { useConfirm } from '../ui/confirm';

/**
 * Asks before a changed form closes, whether by its arrow, a gesture or the system's Back. Returns
 * a function to call once it is saved, after which it closes with no question.
 */
export function useLeaveGuard<Values extends FieldValues, Output>({
  control,
  formState,
}: UseFormReturn<Values, unknown, Output>): () => void {
  const t = useT();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);
  // As text, so that a field with no first value does not count as a change.
  const isChanged =
    JSON.stringify(useWatch({ control })) !== JSON.stringify(formState.defaultValues);

  async function mayLeave(): Promise<boolean> {
    const question = { title: t('ui.dropChangesTitle'), confirmLabel: t('ui.dropChanges') };
    return isSaved.current || confirm({ ...question, danger: true });
  }
  usePreventRemove(isChanged, ({ data }) => {
    void mayLeave().then((yes) => yes && navigation.dispatch(data.action));
  });
  return () => {
    isSaved.current = true;
  };
}
