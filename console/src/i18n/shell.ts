import { COMMON_FAILURES } from '@karaoke/client/failure-wording';
import type { Wording } from './wording';

export const ja = {
  title: 'スタッフコンソール',
  languageName: '日本語',
  loading: '読み込み中…',
  required: '入力してください。',
  retry: '再試行',
  cancel: 'キャンセル',
  close: '閉じる',
  save: '保存',
  saving: '保存中…',
  signOut: 'ログアウト',
  signIn: { login: 'ログインID', password: 'パスワード', submit: 'ログイン', busy: 'ログイン中…' },
  roles: { counter: 'フロント', manager: '店長', operator: '本部' },
  ranks: { regular: 'レギュラー', silver: 'シルバー', gold: 'ゴールド', platinum: 'プラチナ' },
  dayTypes: { weekday: '平日', weekend: '週末', holiday: '祝日' },
  failures: { ...COMMON_FAILURES.ja, wrong_login: 'ログインIDまたはパスワードが違います。' },
};

export const en: Wording<typeof ja> = {
  title: 'Staff console',
  languageName: 'English',
  loading: 'Loading…',
  required: 'Please fill this in.',
  retry: 'Try again',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  saving: 'Saving…',
  signOut: 'Sign out',
  signIn: { login: 'Login', password: 'Password', submit: 'Sign in', busy: 'Signing in…' },
  roles: { counter: 'Counter', manager: 'Manager', operator: 'Back office' },
  ranks: { regular: 'Regular', silver: 'Silver', gold: 'Gold', platinum: 'Platinum' },
  dayTypes: { weekday: 'Weekday', weekend: 'Weekend', holiday: 'Holiday' },
  failures: { ...COMMON_FAILURES.en, wrong_login: 'The login or password is wrong.' },
};
