import { useWatch } from 'react-hook-form';

import { DisasterField } from '../../disasters';
import type { RequestForm } from './requestForm';

export function DisasterOfForm({ form }: { form: RequestForm }) {
  const [location, eventId] = useWatch({ control: form.control, name: ['location', 'eventId'] });
  return (
    <DisasterField
      point={location}
      value={eventId}
      onChange={(chosen) => form.setValue('eventId', chosen)}
    />
  );
}
