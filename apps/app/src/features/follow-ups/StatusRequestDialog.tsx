import { requestFromStatusRoute } from '@relief/domain/follow-ups/routes';
import type { Status } from '@relief/domain/statuses/status';

import { useRouteAction } from '../../data/useRouteAction';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useZodForm } from '../../ui/form/useZodForm';
import { Text } from '../../ui/Text';
import {
  DescriptionField,
  EMPTY_REQUEST,
  NeedFields,
  requestFormSchema,
  SubmitProblem,
  type RequestFormOutput,
} from '../requests';
import { requestFor } from '../statuses';

interface StatusRequestDialogProps {
  entryId: string;
  requestId: string;
  status: Status;
  onOpened: (requestId: string) => void;
  onClose: () => void;
}

export function StatusRequestDialog(props: StatusRequestDialogProps) {
  const { preset, note, lat, lng } = props.status;
  const t = useT();
  const opening = useRouteAction(requestFromStatusRoute);
  const origin = t('followUps.description', { preset: t(`preset.${preset}`) });
  const form = useZodForm(requestFormSchema, {
    ...EMPTY_REQUEST,
    ...requestFor({ preset, location: { lat, lng } }, t),
    description: note ? `${origin} ${note}` : origin,
  });

  async function open({ category, urgency, headcount, description }: RequestFormOutput) {
    const body = { id: props.requestId, category, urgency, headcount, description };
    const result = await opening.run({ params: { id: props.entryId }, body });
    if (result.ok) props.onOpened(result.value.id);
    else form.setError('root', { message: result.failure.message });
  }

  return (
    <Dialog
      title={t('followUps.openRequest')}
      onClose={props.onClose}
      footer={
        <>
          <SubmitProblem form={form} />
          <Button
            variant="danger"
            label={t('requests.send')}
            busy={opening.isRunning}
            onPress={form.handleSubmit(open)}
          />
        </>
      }
    >
      <Text variant="small" muted>
        {t('followUps.openRequestHint')}
      </Text>
      <NeedFields form={form} />
      <DescriptionField form={form} />
    </Dialog>
  );
}
