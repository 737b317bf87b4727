import { FEEDBACK_KINDS, sendFeedbackRoute } from '@relief/domain/feedback/routes';
import { useState } from 'react';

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

export default function FeedbackScreen() {
  const t = useT();
  const { back } = useNavigator();
  const send = useRouteAction(sendFeedbackRoute);
  // One id for the life of the form, so that trying again cannot send it twice.
  const [id] = useState(newId);
  const form = useZodForm(sendFeedbackRoute.body, {
    id,
    kind: 'idea',
    body: '',
  });
  const { control, handleSubmit } = form;
  const markSaved = useLeaveGuard(form);

  const submit = handleSubmit(async (body) => {
    if (!(await send.run({ body })).ok) return;
    markSaved();
    showToast(t('feedback.sent'));
    back();
  });

  const footer = (
    <>
      {send.failure && <Notice tone="danger" message={send.failure.message} />}
      <Button label={t('feedback.send')} busy={send.isRunning} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('feedback.title')} footer={footer}>
      <Notice tone="warning" message={t('feedback.notForHelp')} />
      <FormChoice
        control={control}
        name="kind"
        label={t('feedback.kind')}
        options={FEEDBACK_KINDS.map((value) => ({ value, label: t(`feedback.kind.${value}`) }))}
      />
      <FormText
        control={control}
        name="body"
        label={t('feedback.body')}
        hint={t('feedback.bodyHint')}
        multiline
        numberOfLines={6}
      />
    </Screen>
  );
}
