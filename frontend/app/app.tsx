import { MINUTE_MS } from '@karaoke/domain/time';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Toast } from '@/components/Toast';
import { refreshCached } from '@/store/cache';
import { useConnection } from '@/store/connection';
import { useIsSignedIn, useSession } from '@/store/session';
import { colors, paperTheme } from '@/styles/theme';
import { finishSignOuts } from '@/utils/sign-out';
import { hideSplash } from '@/utils/splash';
import { usePolling } from '@/utils/use-polling';
import { watchConnection } from '@/utils/watch-connection';
import { keepWebAppCurrent } from '@/utils/web-app';
import { deferredScreens } from './navigation/deferred-screen';
import { linking } from './navigation/linking';
import { navigationRef } from './navigation/navigation-ref';
import { RootNavigator } from './navigation/navigators';

/** On a weak signal the card gets the line to itself for this long. */
const BACKGROUND_WORK_DELAY_MS = 2000;

const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brandText, background: colors.page },
};

function BackgroundWork(): ReactElement | null {
  const { module } = deferredScreens.useModule(false);
  const isSignedIn = useIsSignedIn();
  const isReachable = useConnection(({ isOffline, isForeground }) => isForeground && !isOffline);
  useEffect(() => watchConnection(), []);
  usePolling(finishSignOuts, MINUTE_MS, isReachable);
  useEffect(() => {
    // Keeps the saved code recent, so that the card works in a basement even if it was never opened.
    if (isSignedIn && isReachable) void refreshCached('POST /me/card-token');
  }, [isSignedIn, isReachable]);
  useEffect(() => {
    const timer = setTimeout(
      () => void deferredScreens.load().then(keepWebAppCurrent),
      BACKGROUND_WORK_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return module && isSignedIn ? (
    <ErrorBoundary silent>
      <module.MemberServices />
    </ErrorBoundary>
  ) : null;
}

export function App(): ReactElement | null {
  const { t } = useTranslation();
  if (!useSession((state) => state.isRestored)) return null;
  return (
    <SafeAreaProvider>
      <PaperProvider theme={paperTheme}>
        <StatusBar style="dark" />
        <NavigationContainer
          ref={navigationRef}
          theme={navigationTheme}
          linking={linking}
          documentTitle={{
            formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' | '),
          }}
          onReady={hideSplash}
        >
          <RootNavigator />
          <BackgroundWork />
        </NavigationContainer>
        <Toast />
      </PaperProvider>
    </SafeAreaProvider>
  );
}
