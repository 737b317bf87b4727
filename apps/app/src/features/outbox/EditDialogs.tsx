import type { OutboxItem } from '@relief/client/outbox/item';
import { postStatusRoute } from '@relief/domain/statuses/routes';
import { PRESETS } from '@relief/domain/statuses/status';
import { sendMessageRoute } from '@relief/domain/threads/routes';
import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';

import { useOutbox } from '../../data/useOutbox';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { FormChoice, FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { PRESET_ICONS } from '../../ui/meanings';
import { Notice } from '../../ui/Notice';

const statusContent = postStatusRoute.body.pick({ preset: true, note: true });
const messageContent = sendMessageRoute.body.pick({ body: true });

interface EditProps<Kind extends 'status' | 'message'> {
  item: OutboxItem<Kind>;
  onClose: () => void;
}

export function EditStatusDialog({ item, onClose }: EditProps<'status'>) {
  const t = useT();
  const { control, handleSubmit } = useZodForm(statusContent, item.input.body);
  const options = PRESETS.map((value) => ({
    value,
    label: t(`preset.${value}`),
    icon: PRESET_ICONS[value],
  }));
  return (
    <EditDialog title={t('outbox.editStatus')} id={item.id} {...{ handleSubmit, onClose }}>
      <FormChoice control={control} name="preset" label={t('outbox.status')} options={options} />
      <FormText control={control} name="note" label={t('outbox.note')} multiline />
    </EditDialog>
  );
}

export function EditMessageDialog({ item, onClose }: EditProps<'message'>) {
  const t = useT();
  const { control, handleSubmit } = useZodForm(messageContent, item.input.body);
  return (
    <EditDialog title={t('outbox.editMessage')} id={item.id} {...{ handleSubmit, onClose }}>
      <FormText control={control} name="body" label={t('outbox.kind.message')} multiline />
    </EditDialog>
  );
}

function EditDialog<Values extends FieldValues>(props: {
  title: string;
  id: string;
  handleSubmit: UseFormHandleSubmit<Values, object>;
  onClose: () => void;
  children: ReactNode;
}) {
  const t = useT();
  const { edit } = useOutbox();
  const [problem, setProblem] = useState<string>();
  const save = props.handleSubmit(async (changes) => {
    const result = await edit(props.id, changes);
    if (result.ok) props.onClose();
    else setProblem(result.failure.message);
  });
  return (
    <Dialog
      title={props.title}
      onClose={props.onClose}
      footer={<Button label={t('outbox.save')} onPress={() => void save()} />}
    >
      {props.children}
      {problem ? <Notice tone="danger" message={problem} /> : null}
    </Dialog>
  );
}
