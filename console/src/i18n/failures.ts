import { ApiError } from '@karaoke/client/api';
import { i18n } from '.';
import { ja } from './shell';

/** Words for the failures that any call can meet. An area words its own refusals first. */
export function describeFailure(error: unknown): string {
  const known = error instanceof ApiError && error.code in ja.failures;
  return i18n.t(`failures.${known ? (error.code as keyof typeof ja.failures) : 'server_error'}`);
}
