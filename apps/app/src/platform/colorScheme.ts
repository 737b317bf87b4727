import { Appearance } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

// Not `useColorScheme`, which reads the browser's media query on every render. A read that falls
// between a change and its event can swallow the event, and leave the screen half dark.
const system = createStore(() => ({ isDark: Appearance.getColorScheme() === 'dark' }));
Appearance.addChangeListener(({ colorScheme }) =>
  system.setState({ isDark: colorScheme === 'dark' }),
);

export function useIsDark(): boolean {
  return useStore(system, ({ isDark }) => isDark);
}
