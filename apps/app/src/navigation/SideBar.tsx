import { actingType } from '@relief/domain/accounts/roles';
import CircleUser from 'lucide-react-native/icons/circle-user';
import LogIn from 'lucide-react-native/icons/log-in';
import { ScrollView, View } from 'react-native';

import { useSession } from '../data/useSession';
import { useT } from '../i18n/useT';
import { Icon } from '../ui/Icon';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { space, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useIsRoomy } from '../ui/useIsWide';
import { BarItems } from './BarItems';
import { useNavigator } from './useNavigator';

export function SideBar({ section }: { section: string | undefined }) {
  const t = useT();
  const styles = useStyles();
  const isRail = !useIsRoomy();
  return (
    <View role="navigation" style={[styles.bar, isRail && styles.rail]}>
      <Text
        variant={isRail ? 'label' : 'title'}
        color="onSidebar"
        center={isRail}
        style={[styles.name, isRail && styles.tight]}
      >
        {t('app.name')}
      </Text>
      <ScrollView>
        <BarItems
          section={section}
          bar={isRail ? 'rail' : 'side'}
          style={[styles.items, isRail && styles.tight]}
        />
      </ScrollView>
      <Account isRail={isRail} />
    </View>
  );
}

/** On a shared laptop it matters whose name the next action will carry. */
function Account({ isRail }: { isRail: boolean }) {
  const t = useT();
  const styles = useStyles();
  const { user } = useSession();
  const { open } = useNavigator();
  return (
    <Touchable
      label={user ? t('menu.profileOf', { name: user.displayName }) : t('accounts.signIn')}
      onPress={() => (user ? open('Profile') : open('SignIn'))}
      style={[styles.account, isRail && styles.stacked]}
    >
      <Icon icon={user ? CircleUser : LogIn} color="onSidebarMuted" />
      <Stack grow={!isRail} gap="none" style={styles.who}>
        <Text variant="label" color="onSidebar" numberOfLines={1}>
          {user?.displayName ?? t('accounts.signIn')}
        </Text>
        {user && !isRail && (
          <Text variant="small" color="onSidebarMuted" numberOfLines={1}>
            {user.admin ? t('accounts.administrator') : t(`userType.${actingType(user)}`)}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { width: 208, backgroundColor: colors.sidebar },
  name: { flexShrink: 0, paddingHorizontal: space.lg + space.xs, paddingVertical: space.lg },
  items: { paddingHorizontal: space.sm, paddingVertical: 2 },
  rail: { width: 96 },
  tight: { paddingHorizontal: space.xs },
  stacked: {
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
  },
  who: { maxWidth: '100%' },
  account: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg + space.xs,
    borderTopWidth: 1,
    borderColor: colors.sidebarSelected,
    outlineOffset: -2,
  },
}));
