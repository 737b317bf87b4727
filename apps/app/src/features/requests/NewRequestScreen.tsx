import { useState } from 'react';

import { useConnection } from '../../data/useConnection';
import { useQueue } from '../../data/useQueue';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { useZodForm } from '../../ui/form/useZodForm';
import { LoadingState } from '../../ui/LoadingState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTrack } from '../analytics';
import { offerAlerts } from '../inbox';
import { DisasterOfForm } from './form/DisasterOfForm';
import { usePrefill } from './form/prefill';
import {
  DescriptionField,
  NeedFields,
  PlaceField,
  PrivateFields,
  WhoFields,
} from './form/RequestFields';
import {
  EMPTY_REQUEST,
  type RequestFormOutput,
  requestFormSchema,
  restoreDraft,
  toRequestBody,
} from './form/requestForm';
import { SimilarToForm } from './form/SimilarToForm';
import { SubmitProblem } from './form/SubmitProblem';
import { useKeepDraft, useRequestDraft } from './form/useRequestDraft';
import { useEmergencyNotice } from './useEmergencyNotice';

export default function NewRequestScreen({ from }: { from?: string }) {
  const t = useT();
  const drafts = useRequestDraft(from === 'status' ? from : undefined);
  const [restarts, setRestarts] = useState(0);

  if (!drafts.isLoaded) {
    return (
      <Screen title={t('requests.new')}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <NewRequestForm
      key={restarts}
      drafts={drafts}
      draft={restarts === 0 ? drafts.draft : undefined}
      onRestart={() => setRestarts(restarts + 1)}
    />
  );
}

type Drafts = ReturnType<typeof useRequestDraft>;

interface NewRequestFormProps {
  drafts: Drafts;
  draft: Drafts['draft'];
  onRestart: () => void;
}

function NewRequestForm({ drafts, draft, onRestart }: NewRequestFormProps) {
  const t = useT();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const queue = useQueue();
  const track = useTrack();
  const { user } = useSession();
  const { online } = useConnection();
  const acceptsNotice = useEmergencyNotice();
  const prefill = usePrefill();
  const [restored] = useState(() => !prefill && draft && restoreDraft(draft, Date.now()));
  const form = useZodForm(requestFormSchema, restored || { ...EMPTY_REQUEST, ...prefill });
  useKeepDraft(form, drafts);

  async function send(values: RequestFormOutput) {
    if (values.urgency === 'life_threatening' && !(await acceptsNotice())) return;
    const result = await queue('request', { body: toRequestBody(values) });
    if (!result.ok) return form.setError('root', { message: result.failure.message });
    track('post_created', { kind: 'request' });
    offerAlerts();
    drafts.clear();
    navigator.replace('Request', { id: result.value.id });
  }

  async function startOver() {
    const question = { title: t('requests.startOverTitle'), confirmLabel: t('requests.startOver') };
    if (!(await confirm(question))) return;
    drafts.clear();
    onRestart();
  }

  const signedInLabel = online ? 'requests.send' : 'requests.saveOffline';
  return (
    <Screen
      title={t('requests.new')}
      footer={
        <>
          <SubmitProblem form={form} />
          <Button
            variant="danger"
            label={t(user ? signedInLabel : 'requests.saveWithoutAccount')}
            busy={form.formState.isSubmitting}
            onPress={form.handleSubmit(send)}
          />
        </>
      }
    >
      {!user && <Notice tone="info" message={t('requests.needsAccount')} />}
      {restored && (
        <Notice
          message={t('requests.draftRestored')}
          action={{ label: t('requests.startOver'), onPress: startOver }}
        />
      )}
      <WhoFields form={form} />
      <NeedFields form={form} />
      {/* Above the last required field, so that nobody reaches Send without passing it. */}
      <PlaceField form={form} />
      <DescriptionField form={form} />
      <SimilarToForm form={form} />
      <PrivateFields form={form} />
      <DisasterOfForm form={form} />
      <Text variant="small" muted>
        {t('requests.publicSummary')}
      </Text>
    </Screen>
  );
}
