import { View } from 'react-native';

import { useUnreadCount } from '../features/inbox';
import { useT } from '../i18n/useT';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radius, space, TARGET, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { NamedLink } from './screenEntry';
import type { Destination } from './screenParams';
import { useNavigator } from './useNavigator';

const INKS = {
  tab: { current: 'text', other: 'textMuted' },
  side: { current: 'onSidebar', other: 'onSidebarMuted' },
  rail: { current: 'onSidebar', other: 'onSidebarMuted' },
} as const;

export type Bar = keyof typeof INKS;

interface BarItemProps {
  link: NamedLink;
  isCurrent: boolean;
  bar: Bar;
}

export function BarItem({ link, isCurrent, bar }: BarItemProps) {
  const t = useT();
  const styles = useStyles();
  const { open } = useNavigator();
  const unreadInInbox = useUnreadCount();
  const unread = link.name === 'Inbox' ? unreadInInbox : 0;
  const label = t(link.label);
  const ink = INKS[bar][isCurrent ? 'current' : 'other'];
  return (
    <Touchable
      role="tab"
      label={unread ? t('nav.unread', { label, count: unread }) : label}
      aria-selected={isCurrent}
      onPress={() => open(...([link.name] as Destination))}
      style={[styles[bar], isCurrent && styles[`${bar}Current`]]}
    >
      <Icon icon={link.icon} size={bar === 'tab' ? 22 : 20} color={ink} />
      <Text
        color={ink}
        variant={bar === 'side' ? 'body' : 'caption'}
        center={bar === 'rail'}
        grow={bar === 'side'}
        numberOfLines={bar === 'tab' ? 1 : undefined}
        maxFontSizeMultiplier={bar === 'tab' ? 1.15 : 2}
        style={{ fontWeight: isCurrent ? '700' : '400' }}
      >
        {label}
      </Text>
      {unread > 0 && (
        <View style={[styles.count, bar !== 'side' && styles.countOnIcon]}>
          <Text variant="caption" color="onFill" maxFontSizeMultiplier={1.3}>
            {unread > 99 ? '99+' : unread}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tab: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginTop: -1,
    borderTopWidth: 3,
    borderColor: 'transparent',
    outlineOffset: -2,
  },
  tabCurrent: { borderColor: colors.primary },
  side: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  sideCurrent: { backgroundColor: colors.sidebarSelected },
  rail: {
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radius.md,
  },
  railCurrent: { backgroundColor: colors.sidebarSelected },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.dangerFill,
  },
  countOnIcon: { position: 'absolute', top: 2, start: '55%' },
}));
