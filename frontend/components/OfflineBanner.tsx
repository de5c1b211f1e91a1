import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '@/store/connection';
import { colors, spacing } from '@/styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color={colors.onDark} />
      <Text variant="caption" color={colors.onDark} style={styles.words}>
        {t('common.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.darkGround,
  },
  words: { flexShrink: 1, fontWeight: '600' },
});
