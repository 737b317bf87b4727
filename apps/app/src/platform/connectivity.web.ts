// netinfo's web build misses going offline in Chromium, where it listens to `navigator.connection`.
export function onConnectivityChange(
  _server: string,
  listener: (connected: boolean) => void,
): () => void {
  const report = () => listener(navigator.onLine);
  addEventListener('online', report);
  addEventListener('offline', report);
  report();
  return () => {
    removeEventListener('online', report);
    removeEventListener('offline', report);
  };
}
