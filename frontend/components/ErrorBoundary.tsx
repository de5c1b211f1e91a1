import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/styles/theme';
import { reportCrash } from '@/utils/crash-reports';
import { i18n } from '@/utils/i18n';
import { EmptyState } from './States';

interface ErrorBoundaryProps {
  /** For work without a face, which fails unseen. */
  silent?: boolean;
  children: ReactNode;
}

/** Wraps each screen, so that a fault in one leaves the card and the others usable. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    if (this.props.silent) return null;
    return (
      <View style={styles.page}>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={i18n.t('common.crashed')}
          message={i18n.t('common.crashedHint')}
          action={{ label: i18n.t('common.retry'), onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
