import { useLocales } from 'expo-localization';

/** BCP 47 tags, best first. */
export function useDeviceLanguages(): readonly string[] {
  return useLocales().map(({ languageTag }) => languageTag);
}
