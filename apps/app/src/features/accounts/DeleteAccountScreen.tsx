import { deleteAccountRoute } from '@relief/domain/accounts/routes';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eraser from 'lucide-react-native/icons/eraser';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Undo from 'lucide-react-native/icons/undo-2';

import { useOutbox } from '../../data/useOutbox';
import { useRouteAction } from '../../data/useRouteAction';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { useZodForm } from '../../ui/form/useZodForm';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Heading } from '../../ui/Text';
import { PasswordField } from './PasswordField';

export default function DeleteAccountScreen() {
  const t = useT();
  const { user, forgetAccount } = useSession();
  const { restart } = useNavigator();
  const count = useOutbox().items.length;
  const remove = useRouteAction(deleteAccountRoute);
  const { control, handleSubmit } = useZodForm(deleteAccountRoute.body, { password: '' });

  const submit = handleSubmit(async (body) => {
    if (!(await remove.run({ body })).ok) return;
    await forgetAccount();
    showToast(t('deletion.done'));
    restart('Welcome');
  });

  const footer = (
    <>
      {remove.failure && <Notice tone="danger" message={remove.failure.message} />}
      <Button
        label={t('deletion.submit')}
        variant="danger"
        busy={remove.isRunning}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen title={t('deletion.title')} footer={footer}>
      <Heading>{t('deletion.heading')}</Heading>
      <Fact icon={CircleX} text={t('deletion.requests')} />
      {user?.userType === 'responder' && <Fact icon={Undo} text={t('deletion.claims')} />}
      {user?.userType === 'coordinator' && <Fact icon={Phone} text={t('deletion.calls')} />}
      <Fact icon={Eraser} text={t('deletion.erased')} />
      <Fact icon={MapPin} text={t('deletion.posts')} />
      {count > 0 && <Notice tone="warning" message={t('deletion.unsent', { count })} />}
      <PasswordField control={control} name="password" label={t('deletion.password')} />
    </Screen>
  );
}
