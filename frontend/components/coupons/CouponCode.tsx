import { groupCode } from '@karaoke/domain/input/codes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles/theme';
import { copyText } from '@/utils/copy-text';
import { useInFront } from '@/utils/use-in-front';
import { useScannableScreen } from '@/utils/use-scannable-screen';
import { Button } from '../Button';
import { QrCode } from '../QrCode';
import { Text } from '../Text';

export function CouponCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  useScannableScreen(useInFront());
  return (
    <View style={styles.code}>
      <QrCode value={code} label={t('coupons.qrLabel')} maxSize={240} testID="coupon-qr" />
      <Text variant="code" centered selectable>
        {groupCode(code, ' ')}
      </Text>
      <Button
        kind="secondary"
        compact
        icon="copy-outline"
        label={t('coupons.copy')}
        onPress={() => void copyText(code)}
      />
      <Text variant="caption" muted centered>
        {t('coupons.showToStaff')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', gap: spacing.md },
});
