import { actingType } from '@relief/domain/accounts/roles';
import type { User } from '@relief/domain/accounts/user';
import Ban from 'lucide-react-native/icons/ban';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import UserIcon from 'lucide-react-native/icons/user';

import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import type { Destination } from '../../navigation/screenParams';
import { useLinks } from '../../navigation/useLinks';
import { useNavigator } from '../../navigation/useNavigator';
import { CAN_CHOOSE_SERVER } from '../../platform/defaultServer';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { joinFacts } from '../../ui/joinFacts';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DemoRoles, PendingNotice, useSignOut, SignInButtons } from '../accounts';
import { LanguageRow } from '../languages';

export default function MenuScreen() {
  const t = useT();
  const { user, server } = useSession();
  const { open } = useNavigator();
  const signOut = useSignOut();
  return (
    <Screen title={t('nav.menu')} padded={false}>
      {user ? <ProfileRow user={user} /> : <ViewerCard />}
      {useLinks().menu.map(({ name, icon, label }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(label)}
          chevron
          onPress={() => open(...([name] as Destination))}
        />
      ))}
      <LanguageRow />
      <ListRow
        icon={Lightbulb}
        title={t('feedback.title')}
        chevron
        onPress={() => open('Feedback')}
      />
      {CAN_CHOOSE_SERVER && (
        <ListRow
          icon={Server}
          title={t('server.title')}
          subtitle={server}
          chevron
          onPress={() => open('ChooseServer')}
        />
      )}
      {user && (
        <Section title={t('menu.account')} inset>
          <ListRow icon={Ban} title={t('blocks.title')} chevron onPress={() => open('Blocked')} />
          <ListRow icon={LogOut} title={t('accounts.signOut')} onPress={signOut} />
          <ListRow
            icon={Trash}
            title={t('deletion.title')}
            danger
            chevron
            onPress={() => open('DeleteAccount')}
          />
        </Section>
      )}
      <Stack padded gap="lg">
        <DemoRoles />
        <Notice tone="warning" message={t('notice.notMonitored')} />
      </Stack>
    </Screen>
  );
}

function ProfileRow({ user }: { user: User }) {
  const t = useT();
  const { open } = useNavigator();
  return (
    <>
      {!user.approved && (
        <Stack padded>
          <PendingNotice user={user} />
        </Stack>
      )}
      <ListRow
        leading={<IconTile icon={UserIcon} round />}
        title={t('profile.title')}
        subtitle={joinFacts(user.displayName, t(`userType.${actingType(user)}`))}
        chevron
        onPress={() => open('Profile')}
      />
    </>
  );
}

function ViewerCard() {
  const t = useT();
  return (
    <Stack padded>
      <Card gap="md">
        <Text>{t('menu.viewer')}</Text>
        <SignInButtons />
      </Card>
    </Stack>
  );
}
