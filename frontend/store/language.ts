import { type Language, LANGUAGES } from '@karaoke/domain/vocabulary';
import { getLocales } from 'expo-localization';
import { createSavedStore } from './saved-store';

const deviceLanguage = getLocales()
  .map((locale) => LANGUAGES.find((language) => language === locale.languageCode))
  .find(Boolean);

export const useLanguageChoice = createSavedStore<{ chosen: Language | null }>('language', { chosen: null });

export function currentLanguage(): Language {
  return useLanguageChoice.getState().chosen ?? deviceLanguage ?? 'en';
}

export function useLanguage(): Language {
  return useLanguageChoice(currentLanguage);
}

export function setLanguage(chosen: Language): void {
  useLanguageChoice.setState({ chosen });
}
