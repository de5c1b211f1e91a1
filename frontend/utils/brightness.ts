import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

/** Turns the screen fully up, and returns the way back. */
export async function brighten(): Promise<() => Promise<void>> {
  const before = await getBrightnessAsync();
  await setBrightnessAsync(1);
  // On Android, setting the old level would pin the app to it and switch auto-brightness off.
  return Platform.OS === 'android' ? restoreSystemBrightnessAsync : () => setBrightnessAsync(before);
}
