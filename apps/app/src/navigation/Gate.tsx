import { actingType } from '@relief/domain/accounts/roles';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useSession } from '../data/useSession';
import { useT } from '../i18n/useT';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { admit } from './access';
import type { ScreenEntry } from './screenEntry';
import { useNavigator } from './useNavigator';

/** Shows a screen to those it is for, and tells anyone else why it is closed. */
export function Gate({ screen, children }: { screen: ScreenEntry; children: ReactNode }) {
  const t = useT();
  const { user } = useSession();
  const { open } = useNavigator();
  const admission = admit(user, screen.access);
  if (admission === 'admitted') return children;

  const title = t(screen.link?.label ?? 'app.name');
  if (!user) {
    const footer = (
      <>
        <Button label={t('accounts.signIn')} onPress={() => open('SignIn')} />
        <Button label={t('accounts.signUp')} variant="secondary" onPress={() => open('SignUp')} />
      </>
    );
    return (
      <Screen title={title} footer={footer}>
        <EmptyState icon={Lock} title={t('gate.signInTitle')} message={t('gate.signInMessage')} />
      </Screen>
    );
  }

  const reason =
    admission === 'pending'
      ? { icon: Hourglass, title: t('gate.pendingTitle'), message: t('gate.pendingMessage') }
      : {
          icon: Lock,
          title: t('gate.otherRoleTitle'),
          message: t('gate.otherRoleMessage', { userType: t(`userType.${actingType(user)}`) }),
        };
  return (
    <Screen title={title}>
      <EmptyState {...reason} action={{ label: t('gate.toMap'), onPress: () => open('Map') }} />
    </Screen>
  );
}
