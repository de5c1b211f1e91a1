import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOffline } from '@/store/connection';
import { colors, spacing, type Tone } from '@/styles/theme';
import { failureText } from '@/utils/failure-text';
import { useAction } from '@/utils/use-action';
import type { Query } from '@/utils/use-query';
import { Announced } from './Announced';
import { Button, type ButtonProps } from './Button';
import { IconBadge, type IconName } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <Announced words={tone === 'error' ? [title, message] : []} style={styles.state}>
      <IconBadge name={icon} tone={tone} size={64} round />
      <Text variant="section" centered>
        {title}
      </Text>
      {message ? (
        <Text muted centered>
          {message}
        </Text>
      ) : null}
      {action && <Button kind="secondary" compact {...action} />}
    </Announced>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const retry = useAction(onRetry);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="error"
      title={t('common.loadFailed')}
      message={failureText(error)}
      action={{
        label: t('common.retry'),
        busyLabel: t('common.loading'),
        busy: retry.isBusy,
        onPress: retry.run,
      }}
    />
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.brand} aria-label={t('common.loading')} />
    </View>
  );
}

/** Says that what is shown could not be refreshed. Offline, the screen's banner already does. */
export function StaleNotice({ queries }: { queries: Query<unknown>[] }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const stale = queries.filter((query) => query.error && query.data !== undefined);
  if (isOffline || stale.length === 0) return null;
  const retry = (): void => stale.forEach((query) => void query.refresh());
  return (
    <Notice tone="brand" message={t('common.stale')} action={{ label: t('common.retry'), onPress: retry }} />
  );
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  /** For a screen that shows one `StaleNotice` for several queries. */
  hideStale?: boolean;
  children: (data: Data) => ReactNode;
}

/** Draws the data once there is any, so that a failure never looks like an empty list or a zero. */
export function QueryView<Data>({ query, hideStale, children }: QueryViewProps<Data>): ReactElement {
  if (query.data === undefined) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refresh} /> : <LoadingState />;
  }
  return (
    <>
      {!hideStale && <StaleNotice queries={[query]} />}
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
});
