import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useNavigator } from '../../../navigation/useNavigator';
import type { RequestFormValues } from './requestForm';

/** Handed over in memory: a position and a note belong in neither a URL nor a shared device. */
const queryKey = ['requestPrefill'];

/** Replaces this screen with the request form, already filled in from a status. */
export function useOpenPrefilledRequest(): (values: RequestFormValues) => void {
  const queries = useQueryClient();
  const navigator = useNavigator();
  return (values) => {
    queries.setQueryData(queryKey, values);
    navigator.replace('NewRequest', { from: 'status' });
  };
}

/** What was handed to this form. It is given out once. */
export function usePrefill(): RequestFormValues | undefined {
  const queries = useQueryClient();
  const [values] = useState(() => queries.getQueryData<RequestFormValues>(queryKey));
  useEffect(() => queries.removeQueries({ queryKey }), [queries]);
  return values;
}
