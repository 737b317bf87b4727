import { findLanguage, pickLanguage } from '@relief/domain/messages/languages';

import { usePreference } from '../../data/usePreference';
import { useDeviceLanguages } from '../../platform/deviceLanguages';

/** With nothing chosen, the app follows the device. */
export function useLanguageChoice() {
  const [code, choose, isLoaded] = usePreference<string | undefined>('language', undefined);
  const deviceTags = useDeviceLanguages();
  return {
    chosen: findLanguage(code),
    ofDevice: pickLanguage(deviceTags),
    deviceTags,
    choose,
    isLoaded,
  };
}
