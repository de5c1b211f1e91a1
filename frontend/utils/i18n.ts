import './plural-rules';
import { LANGUAGES } from '@karaoke/domain/vocabulary';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { cardSubjects, type Messages, messagesIn, type Subjects } from '@/locales';
import { currentLanguage, useLanguageChoice } from '@/store/language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: currentLanguage(),
  resources: {},
  initAsync: false,
  // React escapes.
  interpolation: { escapeValue: false },
});

export function addSubjects(subjects: Subjects): void {
  for (const language of LANGUAGES)
    i18n.addResourceBundle(language, 'translation', messagesIn(language, subjects));
}

addSubjects(cardSubjects);
useLanguageChoice.subscribe(() => void i18n.changeLanguage(currentLanguage()));
