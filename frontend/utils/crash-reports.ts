import type { ApiError } from '@karaoke/client/api';

type Reporter = typeof import('./sentry');

let reporter: Promise<Reporter | null> = Promise.resolve(null);

/** Without a DSN, Sentry is never loaded. With one, the app neither waits for it nor minds if it fails. */
export async function startCrashReports(dsn: string | undefined): Promise<void> {
  if (!dsn) return;
  reporter = import('./sentry')
    .then((sentry) => {
      sentry.start(dsn);
      return sentry;
    })
    .catch(() => null);
  await reporter;
}

export function noteFailedCall(error: ApiError): void {
  void reporter.then((sentry) => sentry?.noteFailedCall(error));
}

export function reportCrash(error: unknown): void {
  void reporter.then((sentry) => sentry?.reportCrash(error));
}
