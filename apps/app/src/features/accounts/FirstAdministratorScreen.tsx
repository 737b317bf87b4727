import { becomeFirstAdministratorRoute } from '@relief/domain/accounts/routes';
import Shield from 'lucide-react-native/icons/shield';

import { useRouteAction } from '../../data/useRouteAction';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { LINK_FRAGMENT } from '../../platform/linkFragment';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';

/** Opened by the link that a new server prints. Its code follows `#`, so that no log holds it. */
export default function FirstAdministratorScreen() {
  const t = useT();
  const { user, updateUser } = useSession();
  const { open, restart } = useNavigator();
  const become = useRouteAction(becomeFirstAdministratorRoute);
  const problem = LINK_FRAGMENT ? become.failure?.message : t('setup.noCode');

  async function accept() {
    const result = await become.run({ body: { code: LINK_FRAGMENT } });
    if (!result.ok) return;
    updateUser(result.value);
    showToast(t('setup.done'));
    restart('Admin');
  }

  const footer = user ? (
    <Button
      label={t('setup.accept')}
      busy={become.isRunning}
      disabled={!LINK_FRAGMENT}
      onPress={accept}
    />
  ) : (
    <>
      <Button label={t('accounts.signUp')} onPress={() => open('SignUp')} />
      <Button label={t('accounts.signIn')} variant="secondary" onPress={() => open('SignIn')} />
    </>
  );
  return (
    <Screen title={t('setup.title')} footer={footer}>
      <IconTile icon={Shield} round size={64} />
      <Heading variant="display">{t('setup.heading')}</Heading>
      <Text>{t('setup.about')}</Text>
      <Text>{user ? t('setup.as', { name: user.name }) : t('setup.needsAccount')}</Text>
      {problem && <Notice tone="danger" message={problem} />}
    </Screen>
  );
}
