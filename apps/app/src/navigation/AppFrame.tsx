import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useConfig } from '../data/useConfig';
import { AlertBanner } from '../features/alerts/AlertBanner';
import { OfflineBanner } from '../features/outbox';
import { useT } from '../i18n/useT';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { space, themedStyles } from '../ui/theme';

/** What surrounds every screen: the system's bars, the side bar, and the standing banners. */
export function AppFrame({ sideBar, children }: { sideBar: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.frame}>
      {sideBar}
      <View style={styles.content}>
        <View role="banner">
          {useConfig()?.demo && <DemoLabel />}
          {/* A live region is read out only if it was there before its text. */}
          <View aria-live="polite">
            <OfflineBanner />
            <ErrorBoundary fallback={null}>
              <AlertBanner />
            </ErrorBoundary>
          </View>
        </View>
        {children}
      </View>
    </SafeAreaView>
  );
}

function DemoLabel() {
  const t = useT();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.demo}>
      <Icon icon={FlaskConical} size={14} color="info" />
      <Text variant="caption" color="info" maxFontSizeMultiplier={1.3}>
        {t('nav.demo')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  content: { flex: 1 },
  demo: { justifyContent: 'center', padding: space.xs, backgroundColor: colors.infoSurface },
}));
