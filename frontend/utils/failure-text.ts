import { ApiError, type FailureCode } from '@karaoke/client/api';
import { failures } from '@/locales/failures';
import { i18n } from './i18n';

export function failureCode(error: unknown): FailureCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

function isWorded(code: string | undefined): code is keyof typeof failures.ja {
  return code !== undefined && code in failures.ja;
}

/** Any failure as a sentence. A screen words the refusals that are its own, and leaves the rest to this. */
export function failureText(error: unknown): string {
  const code = failureCode(error);
  const retryAfterSeconds = error instanceof ApiError ? error.problem.retryAfterSeconds : undefined;
  if (retryAfterSeconds) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    return minutes > 90
      ? i18n.t('failures.waitHours', { count: Math.ceil(minutes / 60) })
      : i18n.t('failures.waitMinutes', { count: minutes });
  }
  return i18n.t(`failures.${isWorded(code) ? code : 'server_error'}`);
}
