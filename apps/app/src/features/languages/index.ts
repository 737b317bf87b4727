export { LanguageButton, LanguageRow } from './LanguageControls';
export { LanguageProvider } from './LanguageProvider';
