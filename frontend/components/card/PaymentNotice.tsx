import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/styles/theme';
import type { CardPayment } from '@/utils/use-live-card';
import { pointsText } from '@/utils/wording';
import { IconButton } from '../Button';
import { Notice } from '../Notice';

interface PaymentNoticeProps {
  payment: CardPayment;
  balance: number;
  onDismiss: () => void;
}

export function PaymentNotice({ payment, balance, onDismiss }: PaymentNoticeProps): ReactElement {
  const { t } = useTranslation();
  const values = {
    branch: payment.branchName,
    points: pointsText(payment.points),
    balance: pointsText(balance),
  };
  return (
    <View>
      <Notice
        tone="success"
        title={t(payment.points > 0 ? 'card.spent' : 'card.paid', values)}
        message={t(payment.points > 0 ? 'card.spentNext' : 'card.paidNext', values)}
        style={styles.notice}
      />
      <IconButton
        icon="close"
        label={t('common.close')}
        color={colors.success}
        onPress={onDismiss}
        style={styles.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingRight: spacing.xxl + spacing.sm },
  close: { position: 'absolute', top: 0, right: 0 },
});
