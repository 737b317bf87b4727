import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DataProvider } from './data/DataProvider';
import { useNow } from './data/useNow';
import { LanguageProvider } from './features/languages';
import { MapProvider } from './features/map/MapProvider';
import { KeepPlacesOffline } from './features/places/useNearestPlaces';
import { DutyReporter } from './features/responders/DutyReporter';
import { NowContext } from './i18n/useFormat';
import { useLanguage } from './i18n/useLanguage';
import { AppNavigator } from './navigation/AppNavigator';
import { SystemBars } from './platform/SystemBars';
import { ToastHost } from './platform/ToastHost';
import { ConfirmProvider } from './ui/confirm';

export function App() {
  return (
    <SafeAreaProvider>
      <SystemBars />
      <LanguageProvider>
        <Content />
        <ToastHost />
      </LanguageProvider>
    </SafeAreaProvider>
  );
}

function Content() {
  return (
    <DataProvider language={useLanguage().code}>
      <DutyReporter />
      <KeepPlacesOffline />
      <NowProvider>
        <ConfirmProvider>
          <MapProvider>
            <AppNavigator />
          </MapProvider>
        </ConfirmProvider>
      </NowProvider>
    </DataProvider>
  );
}

function NowProvider({ children }: { children: ReactNode }) {
  return <NowContext value={useNow()}>{children}</NowContext>;
}
