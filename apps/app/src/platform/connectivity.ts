import NetInfo from '@react-native-community/netinfo';

/**
 * Reports whether the device has a network. It is a hint to try sending, never a reason not to:
 * a shelter's Wi-Fi reaches the server without reaching the internet.
 */
export function onConnectivityChange(
  server: string,
  listener: (connected: boolean) => void,
): () => void {
  // Left alone, netinfo probes Google. The app's own calls show whether the server is reachable.
  NetInfo.configure({ reachabilityUrl: `${server}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
