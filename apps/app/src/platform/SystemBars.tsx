import { StatusBar } from 'react-native';

import { useIsDark } from './colorScheme';

/** Keeps the clock and battery readable on the app's ground. In a browser it draws nothing. */
export function SystemBars() {
  return <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />;
}
