import { useIsFocused } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { useConnection } from '../data/useConnection';
import { useT } from '../i18n/useT';
import { BackActionContext } from '../platform/backAction';
import { Page, reloadPage } from '../platform/Page';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';
import { useLingering } from '../ui/useLingering';
import { Gate } from './Gate';
import type { NamedScreen } from './screens';
import { useLinks } from './useLinks';
import { useNavigator } from './useNavigator';
import { useScreenCode } from './useScreenCode';

/** Code that is on the device arrives sooner than this, and then shows no spinner. */
const UNNOTICED_MILLISECONDS = 200;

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
              <ScreenContent screen={screen} title={title} params={route.params} />
            </Gate>
          </ErrorBoundary>
        </BackActionContext>
      </Page>
    );
  };
}

interface ScreenContentProps {
  screen: NamedScreen;
  /** For as long as the screen cannot name itself. */
  title: string;
  params: object | undefined;
}

function ScreenContent({ screen, title, params }: ScreenContentProps) {
  const t = useT();
  const { online } = useConnection();
  const { Content, hasFailed } = useScreenCode(screen);
  const isSlow = useLingering(!Content, UNNOTICED_MILLISECONDS);
  if (Content) return <Content {...params} />;
  if (!hasFailed && !isSlow) return <View aria-busy style={{ flex: 1 }} />;
  return (
    <Screen title={title}>
      {hasFailed ? (
        <ErrorState
          offline={!online}
          message={t(online ? 'gate.notFetchedMessage' : 'gate.offlineMessage')}
          onRetry={() => void reloadPage()}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
