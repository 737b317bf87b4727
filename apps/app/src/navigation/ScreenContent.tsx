import { View } from 'react-native';

import { useConnection } from '../data/useConnection';
import { useT } from '../i18n/useT';
import { reloadPage } from '../platform/Page';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';
import { useLingering } from '../ui/useLingering';
import type { ScreenEntry } from './screenEntry';
import { useScreenCode } from './useScreenCode';

/** Code that is on the device arrives sooner than this, and then shows no spinner. */
const UNNOTICED_MILLISECONDS = 200;

interface ScreenContentProps {
  load: ScreenEntry['load'];
  /** For as long as the screen cannot name itself. */
  title: string;
  params?: object;
}

/** A screen whose code is fetched on demand: progress while that is slow, a way out if it fails. */
export function ScreenContent({ load, title, params }: ScreenContentProps) {
  const t = useT();
  const { online } = useConnection();
  const { Content, hasFailed } = useScreenCode(load);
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
