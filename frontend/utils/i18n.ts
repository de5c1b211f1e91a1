import './plural-rules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { messagesIn, type Messages } from '@/locales';
import { currentLanguage, useLanguageChoice } from '@/store/language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: currentLanguage(),
  resources: { ja: { translation: messagesIn('ja') }, en: { translation: messagesIn('en') } },
  initAsync: false,
  // React escapes.
  interpolation: { escapeValue: false },
});

useLanguageChoice.subscribe(() => void i18n.changeLanguage(currentLanguage()));
