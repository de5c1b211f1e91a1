import { formatPhone } from '@karaoke/domain/input/phone';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/store/toast';
import { MenuRow } from '../Rows';

export function CallRow({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const call = (): void =>
    void openURL(`tel:${phone}`).catch(() => showToast(t('branches.cannotCall'), 'error'));
  return (
    <MenuRow icon="call-outline" title={formatPhone(phone)} subtitle={t('branches.phone')} onPress={call} />
  );
}
