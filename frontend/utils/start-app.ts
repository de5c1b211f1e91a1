import { refreshCached, restoreCache } from '@/store/cache';
import { savedStoresHydrated } from '@/store/saved-store';
import { endSession, readSavedSession, useSession } from '@/store/session';
import { startCrashReports } from './crash-reports';

/** Loads what the device has saved. Nothing here waits for the network. */
export async function startApp(): Promise<void> {
  void startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
  const [session] = await Promise.all([
    readSavedSession(),
    savedStoresHydrated(),
    restoreCache().catch(() => undefined),
  ]);
  if (!session) await endSession();
  useSession.setState({ session, isRestored: true });
  // Sent before the first render, so that the answer and the screen are prepared side by side.
  if (session?.hasProfile) void refreshCached('POST /me/card-token');
}
