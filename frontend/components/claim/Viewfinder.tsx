import { CameraView } from 'expo-camera';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/styles/theme';
import { defer } from '@/utils/deferred';
import { loadQrDecoder } from '@/utils/qr-decoder';
import { useCameraAccess } from '@/utils/use-camera-access';
import { useInFront } from '@/utils/use-in-front';
import { Button, type ButtonProps, IconButton } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const deferredDecoder = defer(loadQrDecoder);

const QR_ONLY = { barcodeTypes: ['qr' as const] };

/** The camera, or the reason why there is none and what to do about it. `onRead` fires many times for one code. */
export function Viewfinder({ onRead }: { onRead: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { access, ask } = useCameraAccess();
  const decoder = deferredDecoder.useModule();
  const [hasFailed, setFailed] = useState(false);
  const [isTorchOn, setTorchOn] = useState(false);
  const isInFront = useInFront();
  // On the web, the camera keeps calling the first handler that it was given.
  const latestOnRead = useRef(onRead);
  useEffect(() => {
    latestOnRead.current = onRead;
  });

  if (access === 'asking') return <Backdrop icon="camera-outline" message={t('claim.camera.asking')} />;
  if (access === 'unavailable' || hasFailed || decoder.hasFailed)
    return <Backdrop icon="videocam-off-outline" message={t('claim.camera.unavailable')} />;
  if (access === 'denied') {
    return (
      <Backdrop
        icon="videocam-off-outline"
        message={t('claim.camera.denied')}
        action={{ label: t('claim.camera.allow'), onPress: ask }}
      />
    );
  }
  if (access === 'blocked') {
    return Platform.OS === 'web' ? (
      <Backdrop
        icon="videocam-off-outline"
        message={t('claim.camera.blockedInBrowser')}
        action={{ label: t('common.retry'), onPress: ask }}
      />
    ) : (
      <Backdrop
        icon="videocam-off-outline"
        message={t('claim.camera.blocked')}
        action={{ label: t('claim.camera.settings'), onPress: Linking.openSettings }}
      />
    );
  }

  return (
    <View style={styles.area}>
      {isInFront && decoder.module && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <CameraView
            testID="viewfinder"
            facing="back"
            enableTorch={isTorchOn}
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={({ data }) => latestOnRead.current(data)}
            onMountError={() => setFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View style={styles.frame} />
      <Text variant="label" color={colors.onDark} centered style={styles.hint}>
        {t('claim.camera.aim')}
      </Text>
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label={t(isTorchOn ? 'claim.camera.torchOff' : 'claim.camera.torchOn')}
        color={isTorchOn ? colors.onBrand : colors.onDark}
        onPress={() => setTorchOn(!isTorchOn)}
        style={[styles.torch, isTorchOn && styles.torchOn]}
      />
    </View>
  );
}

/** Takes the camera's place. */
export function Backdrop({
  icon,
  message,
  action,
}: {
  icon: IconName;
  message: string;
  action?: ButtonProps;
}): ReactElement {
  return (
    <View style={styles.area}>
      <Icon name={icon} size={48} color={colors.brand} />
      <Text color={colors.onDark} centered>
        {message}
      </Text>
      {action && <Button kind="secondary" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The sheet's rounded corners overlap the lower edge.
  area: {
    flexGrow: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: spacing.xl + radii.sheet,
    backgroundColor: colors.darkGround,
  },
  frame: {
    flexGrow: 1,
    width: 220,
    minHeight: 96,
    maxHeight: 220,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.brand,
    // Dims all that lies outside the frame.
    boxShadow: `0 0 0 600px ${colors.scrim}`,
  },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.darkGround,
  },
  torch: { position: 'absolute', top: spacing.md, right: spacing.md, backgroundColor: colors.darkGround },
  torchOn: { backgroundColor: colors.brand },
});
