import { decisionSchema } from '@relief/domain/moderation/routes';
import { useState } from 'react';

import type { Result } from '../../data/result';
import { useT } from '../../i18n/useT';
import { showToast } from '../../platform/toast';
import { Button, type ButtonProps } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

interface DecisionProps {
  decision: 'hide' | 'unhide' | 'dismiss' | 'suspend';
  decide: (reason: string) => Promise<Result<unknown>>;
}

type DecisionLook = Pick<ButtonProps, 'variant' | 'icon' | 'style'>;

/** A moderator's action: it says what will happen, and asks for the reason that is logged. */
export function DecisionButton({ decision, decide, ...look }: DecisionProps & DecisionLook) {
  const t = useT();
  const [isAsking, setAsking] = useState(false);
  const label = t(`reports.action.${decision}`);
  return (
    <>
      <Button variant="secondary" {...look} label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <DecisionDialog decision={decision} decide={decide} onClose={() => setAsking(false)} />
      )}
    </>
  );
}

function DecisionDialog({ decision, decide, onClose }: DecisionProps & { onClose: () => void }) {
  const t = useT();
  const [problem, setProblem] = useState<string>();
  const { control, handleSubmit, formState } = useZodForm(decisionSchema, { reason: '' });
  const submit = handleSubmit(async ({ reason }) => {
    const result = await decide(reason);
    if (!result.ok) return setProblem(result.failure.message);
    showToast(t('admin.done'));
    onClose();
  });
  const title = t(`reports.action.${decision}`);
  const variant = decision === 'hide' || decision === 'suspend' ? 'danger' : 'primary';
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <Button variant={variant} label={title} busy={formState.isSubmitting} onPress={submit} />
      }
    >
      <Text>{t(decision === 'suspend' ? 'admin.about.suspend' : `reports.about.${decision}`)}</Text>
      <FormText
        control={control}
        name="reason"
        label={t('reports.why')}
        hint={t('admin.reasonHint')}
      />
      {problem && <Notice tone="danger" message={problem} />}
    </Dialog>
  );
}
