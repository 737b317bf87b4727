import { hasRole } from '@relief/domain/accounts/roles';
import { useWatch } from 'react-hook-form';

import { useSession } from '../../../data/useSession';
import { SameCallback, SimilarNearby } from '../../duplicates';
import type { RequestForm } from './requestForm';

/** Live requests of the form's category, near its place. */
export function SimilarToForm({ form: { control } }: { form: RequestForm }) {
  const [category, location] = useWatch({ control, name: ['category', 'location'] });
  return category && location ? <SimilarNearby category={category} point={location} /> : null;
}

/** Live requests with the form's callback number, which only coordinators may learn of. */
export function SameCallbackAsForm({ form: { control } }: { form: RequestForm }) {
  const { user } = useSession();
  const phone = useWatch({ control, name: 'onBehalfOf.phone' });
  return hasRole(user, 'coordinator') ? <SameCallback phone={phone} /> : null;
}
