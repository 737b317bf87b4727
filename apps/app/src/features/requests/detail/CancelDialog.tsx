import { CANCEL_REASONS, type CancelReason } from '@relief/domain/requests/vocabulary';
import { useState } from 'react';

import { useT } from '../../../i18n/useT';
import { Button } from '../../../ui/Button';
import { ChoiceChips } from '../../../ui/ChoiceChips';
import { Dialog } from '../../../ui/Dialog';

/** Findings about someone else, which nobody makes about their own request. */
const FINDINGS: readonly CancelReason[] = ['cannot_be_reached', 'not_genuine'];

interface CancelDialogProps {
  aboutSomeoneElse: boolean;
  onCancel: (reason: CancelReason) => void;
  onClose: () => void;
}

export function CancelDialog({ aboutSomeoneElse, onCancel, onClose }: CancelDialogProps) {
  const t = useT();
  const [reason, setReason] = useState<CancelReason>();
  const [tried, setTried] = useState(false);
  const reasons = CANCEL_REASONS.filter((each) => aboutSomeoneElse || !FINDINGS.includes(each));
  return (
    <Dialog
      title={t('requests.cancelTitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="danger"
            label={t('requests.cancelConfirm')}
            onPress={() => (reason ? onCancel(reason) : setTried(true))}
          />
          <Button variant="secondary" label={t('requests.keep')} onPress={onClose} />
        </>
      }
    >
      <ChoiceChips
        label={t('requests.cancelReason')}
        hint={t('requests.cancelHint')}
        error={tried && !reason ? t('ui.chooseOne') : undefined}
        options={reasons.map((value) => ({ value, label: t(`cancelReason.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
    </Dialog>
  );
}
