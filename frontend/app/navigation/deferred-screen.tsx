import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { EmptyState, LoadingState } from '@/components/States';
import { defer } from '@/utils/deferred';

export const deferredScreens = defer(() => import('./screens'));

/** Stands in for the route's screen until that is downloaded. */
export function DeferredScreen(props: { route: { name: string } }): ReactElement {
  const { t } = useTranslation();
  const { module, hasFailed } = deferredScreens.useModule();
  const screens = module?.screens as Record<string, ComponentType<object>> | undefined;
  const Loaded = screens?.[props.route.name];
  if (Loaded) return <Loaded {...props} />;
  return (
    <Screen title={t('common.appName')}>
      {hasFailed ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="error"
          title={t('common.loadFailed')}
          message={t('failures.network')}
          action={{ label: t('common.retry'), onPress: deferredScreens.load }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
