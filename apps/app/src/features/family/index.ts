export { TellFamilyButton, TellFamilyNotice, useSuggestTellingFamily } from './TellFamily';
