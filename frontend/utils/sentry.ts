import type { ApiError } from '@karaoke/client/api';
import * as Sentry from '@sentry/react-native';

const FAILED_CALL = 'api';

/** What an error's text could quote: addresses, links to a claim, tokens, codes, phone numbers and dates. */
const PRIVATE_TEXT = [
  /\S+@\S+/g,
  /(?<=\/claim\/)[^\s/?#]+/gi,
  /\b[0-9A-Z]{4}(-?[0-9A-Z]{4}){2}\b/g,
  /\+?\d[\d -]{4,}\d/g,
  /[\w-]{32,}/g,
];

function scrub(text: string): string {
  return PRIVATE_TEXT.reduce((rest, pattern) => rest.replace(pattern, '[removed]'), text);
}

function withoutPrivateData({ request, user, extra, ...event }: Sentry.ErrorEvent): Sentry.ErrorEvent {
  for (const exception of event.exception?.values ?? []) {
    exception.value &&= scrub(exception.value);
    // A browser names the page as the file of an error that has no stack.
    for (const frame of exception.stacktrace?.frames ?? []) {
      if (frame.filename?.includes('/claim/')) frame.filename = scrub(frame.filename);
    }
  }
  return {
    ...event,
    message: event.message && scrub(event.message),
    breadcrumbs: event.breadcrumbs?.filter(isFailedCall),
  };
}

/** Sentry's own breadcrumbs hold addresses, console output and the text of what was tapped. */
function isFailedCall(breadcrumb: Sentry.Breadcrumb): boolean {
  return breadcrumb.category === FAILED_CALL;
}

export function start(dsn: string): void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeBreadcrumb: (breadcrumb) => (isFailedCall(breadcrumb) ? breadcrumb : null),
    beforeSend: withoutPrivateData,
  });
}

/** The route is the pattern, such as `GET /bookings/:id`, never the address that was called. */
export function noteFailedCall({ route, code, status }: ApiError): void {
  Sentry.addBreadcrumb({ category: FAILED_CALL, level: 'warning', message: route, data: { code, status } });
}

export function reportCrash(error: unknown): void {
  Sentry.captureException(error);
}
