import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '@/styles/theme';

/** Our codes fit the smallest symbol, and a reader needs this many clear modules around it. */
const SYMBOL_MODULES = 21;
const QUIET_MODULES = 4;
const ALL_MODULES = SYMBOL_MODULES + 2 * QUIET_MODULES;

interface QrCodeProps {
  value: string;
  label: string;
  /** Rounded down to whole points a module, which keeps the edges sharp. */
  maxSize: number;
  testID: string;
}

export const QrCode = memo(function QrCode({ value, label, maxSize, testID }: QrCodeProps): ReactElement {
  const size = Math.floor(maxSize / ALL_MODULES) * ALL_MODULES;
  return (
    <View accessible role="img" aria-label={label} testID={testID}>
      <QRCode
        value={value}
        size={size}
        quietZone={(size * QUIET_MODULES) / SYMBOL_MODULES}
        color={colors.qrInk}
        backgroundColor={colors.card}
      />
    </View>
  );
});
