import { downloadsEnded } from '../src/platform/downloads';

/** The worker downloads the whole app, so it comes last. By now the page has asked for its own. */
const START_UP_MS = 3000;

/** Installs the service worker. A page on plain HTTP has none, and works online all the same. */
export function keepForOffline(): void {
  if (!('serviceWorker' in navigator) || import.meta.env.DEV) return;
  const { serviceWorker } = navigator;

  // A language that was fetched before the worker began has to pass through it to be kept.
  serviceWorker.addEventListener('controllerchange', () => {
    for (const { name } of performance.getEntriesByType('resource'))
      if (name.includes('/assets/languages/')) fetch(name).catch(() => undefined);
  });

  setTimeout(() => {
    downloadsEnded()
      .then(() => serviceWorker.register('/sw.js'))
      .catch(() => undefined);
  }, START_UP_MS);
}
