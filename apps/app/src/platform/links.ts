import type { Point } from '@relief/domain/geo/point';
import { Linking, Platform } from 'react-native';

/** False when nothing on the device can open it, as with a call on a tablet. */
export function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

/** Takes digits and an optional leading plus. */
export function callNumber(dialable: string): Promise<boolean> {
  return openUrl(`tel:${dialable}`);
}

/** Hands a destination to the device's own navigation app. */
export function openDirections({ lat, lng }: Point): Promise<boolean> {
  const point = `${lat},${lng}`;
  return openUrl(
    Platform.select({
      ios: `maps:?daddr=${point}`,
      android: `geo:${point}?q=${point}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${point}`,
    }),
  );
}
