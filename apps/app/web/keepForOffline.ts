/** The worker downloads the whole app, which must not compete with the first screen. */
const QUIET_PERIOD_MS = 3000;

/** Installs the service worker. A page on plain HTTP has none, and works online all the same. */
export function keepForOffline(): void {
  if (!('serviceWorker' in navigator) || import.meta.env.DEV) return;
  const { serviceWorker } = navigator;

  // A language that was fetched before the worker began has to pass through it to be kept.
  serviceWorker.addEventListener('controllerchange', () => {
    for (const { name } of performance.getEntriesByType('resource'))
      if (name.includes('/assets/languages/')) fetch(name).catch(() => undefined);
  });

  // Each script that finishes loading restarts the wait.
  const downloads = new PerformanceObserver((list) => {
    if (list.getEntries().some(({ name }) => name.includes('/assets/'))) wait();
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  function wait(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      downloads.disconnect();
      serviceWorker.register('/sw.js').catch(() => undefined);
    }, QUIET_PERIOD_MS);
  }
  downloads.observe({ type: 'resource' });
  wait();
}
