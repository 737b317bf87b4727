import { refusalOf } from '@relief/domain/requests/actions';
import { useState } from 'react';

import type { Result } from '../../data/result';
import { useOutbox } from '../../data/useOutbox';
import { useQueue } from '../../data/useQueue';
import { useRequest } from '../../data/useRequest';
import { useT } from '../../i18n/useT';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useZodForm } from '../../ui/form/useZodForm';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import {
  DescriptionField,
  NeedFields,
  PersonFields,
  PlaceField,
  PrivateFields,
} from './form/RequestFields';
import {
  type RequestContent,
  type RequestFormOutput,
  requestFormSchema,
  toEdit,
  toFormValues,
} from './form/requestForm';
import { SubmitProblem } from './form/SubmitProblem';
import { useEmergencyNotice } from './useEmergencyNotice';
import { withWaitingSteps } from './waitingSteps';

export default function EditRequestScreen({ id }: { id: string }) {
  const t = useT();
  const navigator = useNavigator();
  const queue = useQueue();
  const outbox = useOutbox();
  const query = useRequest(id);
  const { unsent } = query;
  const request = query.data && withWaitingSteps(query.data, query.steps);

  // Both go to the same form, so that what is typed survives the request being sent meanwhile.
  if (unsent) {
    const { body } = unsent.input;
    return (
      <EditForm
        request={body}
        forSomeoneElse={Boolean(body.onBehalfOf)}
        save={(edit) => outbox.edit(unsent.id, edit)}
      />
    );
  }
  if (request && !refusalOf('edit', request.state, request.standing)) {
    return (
      <EditForm
        request={request}
        forSomeoneElse={request.forSomeoneElse}
        save={(body) => queue('edit', { params: { id }, body })}
      />
    );
  }
  return (
    <Screen title={t('requests.editTitle')}>
      {request ? (
        <EmptyState
          title={t('requests.cannotEdit')}
          message={t('requests.cannotEditWhy')}
          action={{
            label: t('requests.open'),
            onPress: () => navigator.replace('Request', { id }),
          }}
        />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}

interface EditFormProps {
  request: RequestContent;
  forSomeoneElse: boolean;
  save: (edit: ReturnType<typeof toEdit>) => Promise<Result<unknown>>;
}

function EditForm({ request, forSomeoneElse, save }: EditFormProps) {
  const t = useT();
  const navigator = useNavigator();
  const acceptsNotice = useEmergencyNotice();
  const [original] = useState(request);
  const form = useZodForm(requestFormSchema, toFormValues(original));
  const markSaved = useLeaveGuard(form);

  async function submit(values: RequestFormOutput) {
    const edit = toEdit(original, values);
    if (edit.urgency === 'life_threatening' && !(await acceptsNotice())) return;
    const result = await save(edit);
    if (!result.ok) return form.setError('root', { message: result.failure.message });
    markSaved();
    navigator.back();
  }

  return (
    <Screen
      title={t('requests.editTitle')}
      footer={
        <>
          <SubmitProblem form={form} />
          <Button
            label={t('requests.saveChanges')}
            busy={form.formState.isSubmitting}
            onPress={form.handleSubmit(submit)}
          />
        </>
      }
    >
      {original.onBehalfOf && (
        <PersonFields form={form} keepsNumber={original.onBehalfOf.phone === undefined} />
      )}
      <NeedFields form={form} />
      <PlaceField form={form} forSomeoneElse={forSomeoneElse} />
      <DescriptionField form={form} />
      <PrivateFields form={form} />
    </Screen>
  );
}
