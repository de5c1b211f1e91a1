// expo-localization also works out number formats, which holds the card up by 120 ms on a slow phone.
export function deviceLanguages(): string[] {
  return navigator.languages.map((tag) => tag.replace(/-.*/, ''));
}
