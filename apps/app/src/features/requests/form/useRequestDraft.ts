import { useEffect, useEffectEvent, useRef } from 'react';

import { useDraft } from '../../../data/useDraft';
import type { RequestDraft, RequestForm, RequestFormValues } from './requestForm';

/** A request begun from a status or a call has a draft of its own, and so overwrites nothing. */
export function useRequestDraft(origin?: 'status' | 'call') {
  return useDraft<RequestDraft>(origin ? `request-from-${origin}` : 'request');
}

/** Saves the form as it is written. A position that arrived by itself is not worth keeping. */
export function useKeepDraft(form: RequestForm, drafts: ReturnType<typeof useRequestDraft>) {
  const locatedAt = useRef(drafts.draft?.locatedAt ?? 0);
  const keep = useEffectEvent((values: RequestFormValues, changedField?: string) => {
    if (changedField === 'location') locatedAt.current = Date.now();
    const { category, description, privateDetails, onBehalfOf } = values;
    if (category || description || privateDetails || onBehalfOf?.name) {
      drafts.save({ values, locatedAt: locatedAt.current });
    } else drafts.clear();
  });
  useEffect(() => {
    const watching = form.watch((values, { name }) => keep(values as RequestFormValues, name));
    return () => watching.unsubscribe();
  }, [form]);
}
