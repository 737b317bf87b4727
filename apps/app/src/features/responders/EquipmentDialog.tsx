import { CAPS } from '@relief/domain/limits';
import { EQUIPMENT, type Responder } from '@relief/domain/responders/responder';
import { setResponderRoute } from '@relief/domain/responders/routes';

import { useRouteAction } from '../../data/useRouteAction';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { FieldError } from '../../ui/Field';
import { FormChoice, FormStepper } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { dutyPosition } from './useOwnResponder';

export function EquipmentDialog({
  responder,
  onClose,
}: {
  responder: Responder;
  onClose: () => void;
}) {
  const t = useT();
  const update = useRouteAction(setResponderRoute);
  const { status, equipment, seats } = responder;
  const duty = { status, ...dutyPosition(responder) };
  const { control, handleSubmit } = useZodForm(setResponderRoute.body, {
    ...duty,
    equipment,
    seats,
  });
  const save = handleSubmit(async (body) => {
    if ((await update.run({ body: { ...body, ...duty } })).ok) onClose();
  });
  return (
    <Dialog
      title={t('responders.equipment')}
      onClose={onClose}
      footer={<Button label={t('ui.save')} busy={update.isRunning} onPress={save} />}
    >
      <FormChoice
        control={control}
        name="equipment"
        label={t('responders.equipment')}
        hideLabel
        hint={t('responders.equipmentHint')}
        options={EQUIPMENT.map((value) => ({ value, label: t(`equipment.${value}`) }))}
        multiple
      />
      <FormStepper
        control={control}
        name="seats"
        label={t('responders.seats')}
        maximum={CAPS.headcount}
      />
      <FieldError error={update.failure?.message} />
    </Dialog>
  );
}
