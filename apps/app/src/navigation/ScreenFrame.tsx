import { useIsFocused } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';

import { useT } from '../i18n/useT';
import { BackActionContext } from '../platform/backAction';
import { Page, reloadPage } from '../platform/Page';
import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';
import { Gate } from './Gate';
import { ScreenContent } from './ScreenContent';
import type { NamedScreen } from './screens';
import { useLinks } from './useLinks';
import { useNavigator } from './useNavigator';

/** The component that React Navigation mounts for a screen. Route params become its props. */
export function frameScreen(screen: NamedScreen) {
  return function FramedScreen({ route }: { route: { params?: object } }) {
    const t = useT();
    const { back } = useNavigator();
    const isInBar = useLinks().bar.some(({ name }) => name === screen.name);
    const title = t(screen.link?.label ?? 'app.name');
    return (
      <Page isFocused={useIsFocused()} appName={t('app.name')}>
        <BackActionContext value={isInBar ? undefined : back}>
          <ErrorBoundary
            onReset={() => void reloadPage()}
            fallbackRender={({ resetErrorBoundary }) => (
              <Screen title={title}>
                <ErrorState message={t('gate.failedMessage')} onRetry={resetErrorBoundary} />
              </Screen>
            )}
          >
            <Gate screen={screen}>
              <ScreenContent load={screen.load} title={title} params={route.params} />
            </Gate>
          </ErrorBoundary>
        </BackActionContext>
      </Page>
    );
  };
}
