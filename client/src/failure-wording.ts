import type { Language } from '@karaoke/domain/vocabulary';
import type { FailureCode } from './api';

/** Failures that read the same to a member and to staff. Each app words its own refusals. */
export const COMMON_FAILURES = {
  ja: {
    network: '通信できませんでした。接続を確認して、もう一度お試しください。',
    timeout: '応答がありません。接続を確認して、もう一度お試しください。',
    invalid: '入力内容を確認してください。',
    unauthorized: 'もう一度ログインしてください。',
    forbidden: 'このアカウントではこの操作はできません。',
    not_found: '見つかりませんでした。削除された可能性があります。',
    too_large: 'データが大きすぎます。',
    too_many_requests: '試行回数が上限に達しました。しばらく待ってからお試しください。',
    idempotency_mismatch: '前回と内容が異なるため処理しませんでした。もう一度お試しください。',
    server_error: '問題が発生しました。しばらくしてからもう一度お試しください。',
    unavailable: 'ただいま接続しにくくなっています。しばらくしてからもう一度お試しください。',
  },
  en: {
    network: 'Could not reach the server. Check the connection and try again.',
    timeout: 'The server did not answer in time. Check the connection and try again.',
    invalid: 'Please check what you entered.',
    unauthorized: 'Please sign in again.',
    forbidden: 'This account may not do that.',
    not_found: 'That could not be found. It may have been removed.',
    too_large: 'That is too large to send.',
    too_many_requests: 'Too many tries. Please wait a while and try again.',
    idempotency_mismatch: 'The request differed from the first try, so nothing was done. Please try again.',
    server_error: 'Something went wrong on our side. Please try again shortly.',
    unavailable: 'The service is busy. Please try again shortly.',
  },
} as const satisfies Record<Language, Partial<Record<FailureCode, string>>>;
