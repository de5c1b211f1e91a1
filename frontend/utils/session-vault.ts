import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { SESSION_KEY } from '@/store/storage-keys';

/** The iOS keychain outlives the app. This mark is deleted with the app, and no session counts without it. */
const INSTALL_MARK = 'signed-in-since-install';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionVault = {
  async read(): Promise<string | null> {
    const [value, mark] = await Promise.all([
      SecureStore.getItemAsync(SESSION_KEY, OPTIONS),
      AsyncStorage.getItem(INSTALL_MARK),
    ]);
    return mark ? value : null;
  },
  async write(value: string): Promise<void> {
    await Promise.all([
      SecureStore.setItemAsync(SESSION_KEY, value, OPTIONS),
      AsyncStorage.setItem(INSTALL_MARK, 'yes'),
    ]);
  },
  erase: (): Promise<void> => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
