import { offerHelpRoute } from '@relief/domain/threads/routes';
import { useState } from 'react';

import { useRouteAction } from '../../data/useRouteAction';
import { useT } from '../../i18n/useT';
import { newId } from '../../platform/ids';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { FieldError } from '../../ui/Field';
import { FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';

interface OfferDialogProps {
  requestId: string;
  /** It stays mounted while hidden, so a note is not lost to a stray tap outside. */
  visible: boolean;
  onClose: () => void;
}

export function OfferDialog({ requestId, visible, onClose }: OfferDialogProps) {
  const t = useT();
  const offer = useRouteAction(offerHelpRoute);
  const [id] = useState(newId);
  const form = useZodForm(offerHelpRoute.body, { id, note: '' });
  const send = form.handleSubmit(async (body) => {
    if ((await offer.run({ params: { id: requestId }, body })).ok) onClose();
  });
  return (
    <Dialog
      title={t('offers.dialogTitle')}
      visible={visible}
      onClose={onClose}
      footer={<Button label={t('offers.send')} busy={offer.isRunning} onPress={send} />}
    >
      <FormText
        control={form.control}
        name="note"
        label={t('offers.note')}
        hint={t('offers.noteHint')}
        multiline
      />
      <FieldError error={offer.failure?.message} />
    </Dialog>
  );
}
