import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useSession } from '../data/useSession';
import { ScreenViews } from '../features/analytics';
import { Notifications } from '../features/inbox';
import { useTheme } from '../ui/theme';
import { useIsWide } from '../ui/useIsWide';
import { AppFrame } from './AppFrame';
import { arrangeLinks } from './arrangeLinks';
import { createNavigator } from './createNavigator';
import { linking } from './linking';
import { RootStack } from './Navigators';
import { isEntrance, isSection, screens } from './screens';
import { SideBar } from './SideBar';
import { LinksContext } from './useLinks';
import { NavigatorContext } from './useNavigator';
import { usePreloadedScreens } from './usePreloadedScreens';

export function AppNavigator() {
  const { user, status } = useSession();
  const isWide = useIsWide();
  const [{ container, navigator }] = useState(createNavigator);
  const links = useMemo(() => arrangeLinks(screens, user, isWide), [user, isWide]);
  const [{ screen, section }, setPlace] = useState<{ screen?: string; section?: string }>({});
  const isReady = screen !== undefined;
  usePreloadedScreens(screen);

  function notePlace() {
    const name = container.getCurrentRoute()?.name ?? '';
    setPlace((last) => ({ screen: name, section: isSection(name) ? name : last.section }));
  }

  useEffect(() => {
    if (isReady && status === 'expired') navigator.restart('SignIn');
  }, [isReady, status, navigator]);

  return (
    <NavigatorContext value={navigator}>
      <LinksContext value={links}>
        <AppFrame
          sideBar={isWide && isReady && !isEntrance(screen) && <SideBar section={section} />}
        >
          <NavigationContainer
            ref={container}
            linking={linking}
            theme={useNavigationTheme()}
            documentTitle={{ enabled: false }}
            onReady={notePlace}
            onStateChange={notePlace}
          >
            <RootStack startsAtWelcome={status === 'viewer'} />
          </NavigationContainer>
        </AppFrame>
        {isReady && <ScreenViews screen={screen} />}
        {isReady && user && <Notifications key={user.id} user={user} />}
      </LinksContext>
    </NavigatorContext>
  );
}

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );
}
