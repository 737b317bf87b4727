import { Share } from 'react-native';

type ShareOutcome = 'offered' | 'copied' | 'unavailable';

/** Opens the device's share sheet. */
export function shareLink(url: string): Promise<ShareOutcome> {
  return Share.share({ message: url }).then(
    () => 'offered',
    () => 'unavailable',
  );
}
