import { type Language, LANGUAGES } from '@karaoke/domain/vocabulary';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import * as shell from './shell';
import type { Namespaces, Wording } from './wording';

const STORAGE_KEY = 'console.language';

export const i18n = createInstance();

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
  document.title = i18n.t('title');
});

void i18n.use(initReactI18next).init({
  lng: localStorage.getItem(STORAGE_KEY) ?? (navigator.language.startsWith('ja') ? 'ja' : 'en'),
  resources: { ja: { shell: shell.ja }, en: { shell: shell.en } },
  defaultNS: 'shell',
  fallbackLng: 'ja',
  // React escapes what it renders, and a name that looks like a placeholder stays as it is.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** Lets an area's texts load with its code. */
export function addWording<Name extends keyof Namespaces>(
  namespace: Name,
  texts: Record<Language, Wording<Namespaces[Name]>>,
): void {
  for (const language of LANGUAGES) i18n.addResourceBundle(language, namespace, texts[language]);
}

export function chooseLanguage(language: Language): void {
  localStorage.setItem(STORAGE_KEY, language);
  void i18n.changeLanguage(language);
}

export function currentLanguage(): Language {
  return i18n.resolvedLanguage as Language;
}

export function useLanguage(): Language {
  return useTranslation().i18n.resolvedLanguage as Language;
}
