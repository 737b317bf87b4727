import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { notifier } from '../../platform/notifier';
import type { NotifierPermission } from '../../platform/notifierTypes';

const known = createStore<{ permission?: NotifierPermission }>(() => ({}));
const remember = (permission: NotifierPermission) => known.setState({ permission });

export function useAlertPermission(): NotifierPermission | undefined {
  useEffect(() => void notifier.getPermission().then(remember), []);
  return useStore(known, ({ permission }) => permission);
}

/** For the moment when the user starts to wait for news. It asks only those who have not decided. */
export function offerAlerts(): void {
  if (known.getState().permission !== 'undetermined') return;
  void notifier.requestPermission().then(remember);
}
