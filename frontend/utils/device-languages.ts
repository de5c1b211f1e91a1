import { getLocales } from 'expo-localization';

/** Most wanted first, without regions: `ja`, `en`. */
export function deviceLanguages(): (string | null)[] {
  return getLocales().map((locale) => locale.languageCode);
}
