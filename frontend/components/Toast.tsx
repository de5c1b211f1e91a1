import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '@/store/toast';
import { MAX_CONTENT_WIDTH, shadows, spacing } from '@/styles/theme';
import { Notice } from './Notice';

const SHOWN_MS = 3500;

/** Shows what `showToast` was given. */
export function Toast(): ReactElement | null {
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  return (
    <View style={[styles.layer, { top: insets.top + spacing.sm }]}>
      <Notice isSpoken tone={toast.tone} message={toast.message} style={styles.toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, boxShadow: shadows.tile },
});
