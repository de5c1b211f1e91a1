import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/store/toast';
import { i18n } from './i18n';

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(i18n.t(isCopied ? 'common.copied' : 'common.copyFailed'), isCopied ? 'success' : 'error');
}
