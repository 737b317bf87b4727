import type { ReactNode } from 'react';

import { useQueue } from '../../data/useQueue';
import { useT } from '../../i18n/useT';
import { useKeys } from '../../platform/useKeys';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { useZodForm } from '../../ui/form/useZodForm';
import { Screen } from '../../ui/Screen';
import { useIsWide } from '../../ui/useIsWide';
import { useTrack } from '../analytics';
import {
  DescriptionField,
  DisasterOfForm,
  EMPTY_REQUEST,
  NeedFields,
  PersonFields,
  PlaceField,
  PrivateFields,
  requestFormSchema,
  SimilarToForm,
  SubmitProblem,
  toRequestBody,
  useEmergencyNotice,
  useKeepDraft,
  type RequestFormOutput,
  type useRequestDraft,
} from '../requests';
import type { TakenCall } from './CallLog';

const EMPTY_CALL = { ...EMPTY_REQUEST, onBehalfOf: { name: '', phone: '' } };

type Drafts = ReturnType<typeof useRequestDraft>;

interface CallFormProps {
  drafts: Drafts;
  draft: Drafts['draft'];
  /** With no call when the form was cleared. */
  onFinish: (call?: TakenCall) => void;
  /** Above the fields. */
  children: ReactNode;
}

/** Name, number and place come first: if the line drops, those are what help needs. */
export function CallForm({ drafts, draft, onFinish, children }: CallFormProps) {
  const t = useT();
  const isWide = useIsWide();
  const queue = useQueue();
  const track = useTrack();
  const confirm = useConfirm();
  const acceptsNotice = useEmergencyNotice();
  const form = useZodForm(requestFormSchema, { ...EMPTY_CALL, ...draft?.values });
  const { isSubmitting } = form.formState;
  useKeepDraft(form, drafts);

  const save = form.handleSubmit(async (values: RequestFormOutput) => {
    if (values.urgency === 'life_threatening' && !(await acceptsNotice())) return;
    const result = await queue('request', { body: toRequestBody(values) });
    if (!result.ok) return form.setError('root', { message: result.failure.message });
    track('post_created', { kind: 'request' });
    onFinish({ id: result.value.id, name: values.onBehalfOf?.name ?? '' });
  });
  useKeys({ 'Mod+Enter': () => isSubmitting || void save() });

  async function clear() {
    const question = { title: t('requests.startOverTitle'), confirmLabel: t('calls.clear') };
    if (await confirm(question)) onFinish();
  }

  return (
    <Screen
      title={t('nav.takeCall')}
      subtitle={isWide ? t('calls.shortcut') : undefined}
      actions={<Button variant="link" label={t('calls.clear')} onPress={clear} />}
      footer={
        <>
          <SubmitProblem form={form} />
          <Button label={t('calls.save')} busy={isSubmitting} onPress={save} />
        </>
      }
    >
      {children}
      <PersonFields form={form} autoFocus={isWide} />
      <PlaceField form={form} forSomeoneElse />
      <NeedFields form={form} />
      <SimilarToForm form={form} />
      <DescriptionField form={form} />
      <PrivateFields form={form} />
      <DisasterOfForm form={form} />
    </Screen>
  );
}
