import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { SESSION_KEY, UNREVOKED_KEY } from '@/store/storage-keys';

export interface Vault {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  erase: () => Promise<void>;
}

/** The iOS keychain outlives the app. This mark is deleted with the app, and no session counts without it. */
const INSTALL_MARK = 'signed-in-since-install';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function vault(key: string): Vault {
  return {
    read: () => SecureStore.getItemAsync(key, OPTIONS),
    write: (value) => SecureStore.setItemAsync(key, value, OPTIONS),
    erase: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}

const session = vault(SESSION_KEY);

export const sessionVault: Vault = {
  async read() {
    const [value, mark] = await Promise.all([session.read(), AsyncStorage.getItem(INSTALL_MARK)]);
    return mark ? value : null;
  },
  async write(value) {
    await Promise.all([session.write(value), AsyncStorage.setItem(INSTALL_MARK, 'yes')]);
  },
  erase: session.erase,
};

export const unrevokedVault = vault(UNREVOKED_KEY);
