import { StatusBar, useColorScheme } from 'react-native';

/** Keeps the clock and battery readable on the app's ground. In a browser it draws nothing. */
export function SystemBars() {
  return <StatusBar barStyle={useColorScheme() === 'dark' ? 'light-content' : 'dark-content'} />;
}
