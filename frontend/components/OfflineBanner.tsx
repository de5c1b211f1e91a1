import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '@/store/connection';
import { colors, spacing } from '@/styles/theme';
import { Announced } from './Announced';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  const message = t('common.offline');
  return (
    <Announced role="alert" words={[message]} style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color={colors.onDark} />
      <Text variant="caption" color={colors.onDark} style={styles.words}>
        {message}
      </Text>
    </Announced>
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
