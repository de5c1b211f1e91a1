import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/store/connection';
import { Button, type ButtonProps } from './Button';

export function ScanBillButton({ kind }: Pick<ButtonProps, 'kind'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind={kind}
      icon="scan"
      label={t('common.scanBill')}
      disabled={useIsOffline()}
      onPress={() => navigation.navigate('ScanBill')}
    />
  );
}
