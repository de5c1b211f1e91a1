import { type Language, LANGUAGES } from '@karaoke/domain/vocabulary';
import { deviceLanguages } from '@/utils/device-languages';
import { createSavedStore } from './saved-store';

const deviceLanguage = deviceLanguages()
  .map((code) => LANGUAGES.find((language) => language === code))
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
