import { mailboxOf } from '@karaoke/domain/input/email';
import { SIGN_IN } from '@karaoke/domain/limits';
import type { Language } from '@karaoke/domain/vocabulary';
import type { Mail } from '../mail/mailer';

const WORDING: Record<Language, (code: string, chainName: string) => Pick<Mail, 'subject' | 'text'>> = {
  ja: (code, chainName) => ({
    subject: `【${chainName}】認証コード`,
    text: [
      `認証コード: ${code}`,
      `アプリにこのコードを入力してください。有効期限は${SIGN_IN.codeMinutes}分です。`,
      'コードは誰にも教えないでください。お心当たりがない場合は、このメールを破棄してください。',
      chainName,
    ].join('\n\n'),
  }),
  en: (code, chainName) => ({
    subject: `Your ${chainName} sign-in code`,
    text: [
      `Your code: ${code}`,
      `Enter it in the app within ${SIGN_IN.codeMinutes} minutes.`,
      'Never tell it to anyone. If you did not ask for it, you can ignore this mail.',
      chainName,
    ].join('\n\n'),
  }),
};

export function codeMail(email: string, code: string, language: Language, chainName: string): Mail {
  return { to: mailboxOf(email), senderName: chainName, ...WORDING[language](code, chainName) };
}
