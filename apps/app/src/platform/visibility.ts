import { AppState } from 'react-native';

/** iOS is `inactive` under a permission prompt or the app switcher, and still on screen. */
export function isAppVisible(): boolean {
  return AppState.currentState !== 'background';
}

export function onVisibilityChange(listener: (visible: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    listener(state !== 'background');
  });
  return () => subscription.remove();
}
