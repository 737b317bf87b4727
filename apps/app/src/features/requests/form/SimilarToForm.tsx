import { hasRole } from '@relief/domain/accounts/roles';
import { useWatch } from 'react-hook-form';

import { useSession } from '../../../data/useSession';
import { SameCallback, SimilarNearby } from '../../duplicates';
import type { RequestForm } from './requestForm';

/** Live requests that may be the same as the one being written. */
export function SimilarToForm({ form: { control } }: { form: RequestForm }) {
  const { user } = useSession();
  const [category, location, onBehalfOf] = useWatch({
    control,
    name: ['category', 'location', 'onBehalfOf'],
  });
  return (
    <>
      {hasRole(user, 'coordinator') && <SameCallback phone={onBehalfOf?.phone} />}
      {category && location && <SimilarNearby category={category} point={location} />}
    </>
  );
}
