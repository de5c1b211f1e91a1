import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '@/styles/theme';

/** Our codes fit the smallest symbol, 21 modules wide, and a reader needs 4 clear ones around it. */
const QUIET_ZONE_SHARE = 4 / 21;

interface QrCodeProps {
  value: string;
  label: string;
  size: number;
  testID: string;
}

export const QrCode = memo(function QrCode({ value, label, size, testID }: QrCodeProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} testID={testID}>
      <QRCode
        value={value}
        size={size}
        quietZone={size * QUIET_ZONE_SHARE}
        color={colors.qrInk}
        backgroundColor={colors.card}
      />
    </View>
  );
});
