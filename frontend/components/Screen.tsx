import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_CONTENT_WIDTH, spacing } from '@/styles/theme';
import { useAction } from '@/utils/use-action';
import { usePageTitle } from '@/utils/use-page-title';
import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps extends HeaderProps {
  /** Replaces the standard header, holds the level 1 heading, and scrolls away with the content. */
  header?: ReactNode;
  /** False for a screen that brings its own list. It then gets no padding either. */
  scroll?: boolean;
  /** Pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, offline banner, scrolling and the keyboard. */
export function Screen({
  header,
  scroll = true,
  onRefresh,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  // On the web, a tab that is behind another would still take the keyboard's focus.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  usePageTitle(headerProps.title);
  const refresh = useAction(async () => onRefresh?.());
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.screen, isCovered && styles.hidden]}>
      <View style={[header ? styles.white : styles.top, { paddingTop: insets.top }]}>
        <View style={styles.column}>{header ? null : <Header {...headerProps} />}</View>
      </View>
      <OfflineBanner />
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
          refreshControl={
            onRefresh && (
              <RefreshControl refreshing={refresh.isBusy} onRefresh={refresh.run} colors={[colors.brand]} />
            )
          }
        >
          {header ? (
            <View style={styles.top}>
              <View style={styles.column}>{header}</View>
            </View>
          ) : null}
          <View style={[styles.column, styles.grow, styles.content]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={styles.bottom}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      ) : null}
      {!isAboveTabBar && <View style={[{ height: insets.bottom }, footer ? styles.white : null]} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  hidden: { display: 'none' },
  top: { borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  grow: { flexGrow: 1 },
  content: { gap: spacing.lg, padding: spacing.lg },
  fill: { flex: 1 },
  bottom: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  white: { backgroundColor: colors.card },
});
