import { getSetupRoute } from '@relief/domain/admin/routes';
import { setEmergencyNumberRoute } from '@relief/domain/config/routes';
import { getTilesRoute } from '@relief/domain/tiles/routes';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { useConfig } from '../../data/useConfig';
import { useRouteAction } from '../../data/useRouteAction';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';

function EmergencyNumberDialog({ current, onClose }: { current: string; onClose: () => void }) {
  const t = useT();
  const save = useRouteAction(setEmergencyNumberRoute);
  const form = useZodForm(setEmergencyNumberRoute.body, { emergencyNumber: current });
  const submit = form.handleSubmit(async (body) => {
    if ((await save.run({ body })).ok) onClose();
  });
  return (
    <Dialog
      title={t('admin.setup.number')}
      onClose={onClose}
      footer={<Button label={t('admin.setup.numberSave')} busy={save.isRunning} onPress={submit} />}
    >
      <FormText
        control={form.control}
        name="emergencyNumber"
        inputMode="tel"
        label={t('admin.setup.number')}
        hint={t('admin.setup.numberAbout')}
        onSubmitEditing={submit}
      />
      {save.failure && <Notice tone="danger" message={save.failure.message} />}
    </Dialog>
  );
}

export function SetupList() {
  const t = useT();
  const { open } = useNavigator();
  const [editing, setEditing] = useState(false);
  const number = useConfig()?.emergencyNumber ?? '';
  const setup = useRouteQuery(getSetupRoute, {});
  const streets = useRouteQuery(getTilesRoute, {}).data?.streets.source ?? 'none';
  if (!setup.data) return <QueryState query={setup} />;

  const { event, addresses } = setup.data;
  const steps = [
    { name: 'number', done: number !== '', start: () => setEditing(true) },
    { name: 'event', done: event, start: () => open(event ? 'Events' : 'NewEvent') },
    { name: 'streets', done: streets !== 'none', start: () => open('StreetMap') },
    { name: 'addresses', done: addresses, start: () => open('Import', { kind: 'addresses' }) },
  ] as const;
  return (
    <>
      {steps.map(({ name, done, start }) => (
        <ListRow
          key={name}
          icon={done ? CircleCheck : Circle}
          title={t(`admin.setup.${name}`)}
          subtitle={(name === 'number' && number) || t(`admin.setup.${name}About`)}
          detail={t(done ? 'admin.setup.done' : 'admin.setup.toDo')}
          chevron
          onPress={start}
        />
      ))}
      {editing && <EmergencyNumberDialog current={number} onClose={() => setEditing(false)} />}
    </>
  );
}
