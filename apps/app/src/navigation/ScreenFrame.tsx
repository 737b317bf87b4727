import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, lazy, type ReactNode, Suspense, useDeferredValue } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useT } from '../i18n/useT';
import { BackActionContext } from '../platform/backAction';
import { Page, reloadPage } from '../platform/Page';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';
import { Gate } from './Gate';
import type { NamedScreen } from './screens';
import { useLinks } from './useLinks';
import { useNavigator } from './useNavigator';

/** The component that React Navigation mounts for a screen. Route params become its props. */
export function frameScreen(screen: NamedScreen) {
  const Content = lazy(screen.load as () => Promise<{ default: ComponentType<object> }>);
  return function FramedScreen({ route }: { route: { params?: object } }) {
    return (
      <ScreenFrame screen={screen}>
        <Content {...route.params} />
      </ScreenFrame>
    );
  };
}

function ScreenFrame({ screen, children }: { screen: NamedScreen; children: ReactNode }) {
  const t = useT();
  const { back } = useNavigator();
  const isInBar = useLinks().bar.some(({ name }) => name === screen.name);
  // A navigator takes orders only after its own effects, which run after those of its first screen.
  const isMounted = useDeferredValue(true, false);
  return (
    <Page isFocused={useIsFocused()} appName={t('app.name')}>
      <BackActionContext value={isInBar ? undefined : back}>
        <ErrorBoundary FallbackComponent={FailedScreen} onReset={reloadPage}>
          <Gate screen={screen}>
            <Suspense fallback={<LoadingState />}>{isMounted && children}</Suspense>
          </Gate>
        </ErrorBoundary>
      </BackActionContext>
    </Page>
  );
}

/** Its code could not be fetched, or it crashed. The other screens carry on. */
function FailedScreen({ resetErrorBoundary }: FallbackProps) {
  const t = useT();
  return (
    <Screen title={t('app.name')}>
      <ErrorState message={t('gate.failedMessage')} onRetry={resetErrorBoundary} />
    </Screen>
  );
}
