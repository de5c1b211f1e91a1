import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsSignedIn } from '@/store/session';
import { colors, MIN_TOUCH_SIZE, spacing } from '@/styles/theme';
import { IconButton } from './Button';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** For a screen above the tabs: adds the back arrow, and keeps the card one tap away. */
  back?: boolean;
}

export function Header({ title, back }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const showCard = (): void => navigation.navigate('Tabs', { screen: 'Card' }, { pop: true });
  const cardShortcut = back && isSignedIn && (
    <IconButton
      icon="qr-code-outline"
      label={t('common.showCard')}
      color={colors.brandText}
      onPress={showCard}
    />
  );
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {back && <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />}
      </View>
      <Text variant="header" heading={1} centered maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>{cardShortcut}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: spacing.xs },
  side: { flexGrow: 1, flexBasis: MIN_TOUCH_SIZE, alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
});
