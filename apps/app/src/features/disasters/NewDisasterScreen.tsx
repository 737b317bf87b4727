import { DISASTER_KINDS } from '@relief/domain/disasters/disaster';
import { createDisasterRoute } from '@relief/domain/disasters/routes';
import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { useRouteAction } from '../../data/useRouteAction';
import { useT } from '../../i18n/useT';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useNavigator } from '../../navigation/useNavigator';
import { newId } from '../../platform/ids';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { FormChoice, FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { AreaField } from './AreaField';
import { KIND_ICONS } from './kindIcons';

export default function NewDisasterScreen() {
  const t = useT();
  const navigator = useNavigator();
  const [id] = useState(newId);
  const form = useZodForm(createDisasterRoute.body, { id, name: '' });
  const { control, handleSubmit } = form;
  const markSaved = useLeaveGuard(form);
  const creating = useRouteAction(createDisasterRoute);

  const submit = handleSubmit(async (body) => {
    if (!(await creating.run({ body })).ok) return;
    markSaved();
    showToast(t('disasters.created'));
    navigator.back();
  });

  const kinds = DISASTER_KINDS.map((value) => ({
    value,
    label: t(`disasterKind.${value}`),
    icon: KIND_ICONS[value],
  }));
  return (
    <Screen
      title={t('disasters.new')}
      footer={
        <>
          {creating.failure && <Notice tone="danger" message={creating.failure.message} />}
          <Button label={t('disasters.create')} busy={creating.isRunning} onPress={submit} />
        </>
      }
    >
      <FormText
        control={control}
        name="name"
        label={t('disasters.name')}
        hint={t('disasters.nameHint')}
      />
      <FormChoice control={control} name="kind" label={t('disasters.kind')} options={kinds} />
      <Controller
        control={control}
        name="bbox"
        render={({ field, fieldState }) => (
          <AreaField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && t('disasters.areaMissing')}
          />
        )}
      />
    </Screen>
  );
}
