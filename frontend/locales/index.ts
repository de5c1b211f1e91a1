import type { Language } from '@karaoke/domain/vocabulary';
import { common } from './common';
import { failures } from './failures';
import { profile } from './profile';
import { signIn } from './sign-in';
import { visitSubjects } from './visit-subjects';

const subjects = { common, failures, profile, signIn, ...visitSubjects };

export type Messages = { [Subject in keyof typeof subjects]: (typeof subjects)[Subject]['ja'] };

export function messagesIn(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(subjects).map(([name, subject]) => [name, subject[language]]));
}
