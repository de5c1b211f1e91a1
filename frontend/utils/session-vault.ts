import * as SecureStore from 'expo-secure-store';
import { SESSION_KEY } from '@/store/storage-keys';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(SESSION_KEY, OPTIONS),
  write: (value: string): Promise<void> => SecureStore.setItemAsync(SESSION_KEY, value, OPTIONS),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
