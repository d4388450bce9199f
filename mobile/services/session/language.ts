import { getLocales } from 'expo-localization';
import { i18n } from '@/locales';
import { preferences } from './preferences';

function applyLanguage(): void {
  const ofPhone = getLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
  const language = preferences.getState().language ?? ofPhone;
  if (language !== i18n.language) void i18n.changeLanguage(language);
  // Browsers choose Japanese glyph shapes and screen reader voices by this.
  if (typeof document !== 'undefined') document.documentElement.lang = language;
}

/** Follows the phone's language unless the user has chosen one. */
export function followLanguage(): void {
  applyLanguage();
  preferences.subscribe(applyLanguage);
}
