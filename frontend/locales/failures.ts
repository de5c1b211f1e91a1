import { COMMON_FAILURES } from '@karaoke/client/failure-wording';
import { defineMessages } from './define';

export const failures = defineMessages({
  ja: {
    ...COMMON_FAILURES.ja,
    wrong_code: 'コードが正しくないか、有効期限が切れています。',
    mail_unavailable: 'メールを送信できませんでした。しばらくしてからもう一度お試しください。',
    waitMinutes_other: '試行回数が上限に達しました。約{{count}}分後にもう一度お試しください。',
    waitHours_other: '試行回数が上限に達しました。約{{count}}時間後にもう一度お試しください。',
  },
  en: {
    ...COMMON_FAILURES.en,
    wrong_code: 'That code is wrong or has expired.',
    mail_unavailable: 'We could not send the email. Please try again shortly.',
    waitMinutes_one: 'Too many tries. Please try again in a minute.',
    waitMinutes_other: 'Too many tries. Please try again in {{count}} minutes.',
    waitHours_one: 'Too many tries. Please try again in an hour.',
    waitHours_other: 'Too many tries. Please try again in {{count}} hours.',
  },
});
