import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabName } from '@/app/navigation/routes';
import { colors, fontSizes, MAX_CONTENT_WIDTH, radii, spacing } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Record<TabName, [idle: IconName, active: IconName]> = {
  Home: ['home-outline', 'home'],
  Branches: ['location-outline', 'location'],
  Card: ['qr-code-outline', 'qr-code'],
  Coupons: ['ticket-outline', 'ticket'],
  Account: ['person-outline', 'person'],
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="navigation"
      aria-label={t('common.tabs.label')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isActive = index === state.index;
          const isCard = name === 'Card';
          const iconColor = isActive ? colors.brand : colors.textSecondary;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, isCard && styles.cardIcon]}>
                <Icon
                  name={ICONS[name][isActive ? 1 : 0]}
                  size={isCard ? 20 : 24}
                  color={isCard ? colors.onBrand : iconColor}
                />
              </View>
              <Text
                variant="caption"
                color={isActive ? colors.brandText : colors.textSecondary}
                allowFontScaling={false}
                style={[styles.label, isActive && styles.activeLabel]}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, height: 56 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  icon: { height: 30, justifyContent: 'center', paddingHorizontal: spacing.lg, borderRadius: radii.pill },
  cardIcon: { backgroundColor: colors.brand },
  // Five labels share the width, so they keep their size, as in the system's tab bars.
  label: { fontSize: fontSizes.caption, lineHeight: 18 },
  activeLabel: { fontWeight: '700' },
});
