import type { Language } from '@karaoke/domain/vocabulary';
import { card } from './card';
import { claim } from './claim';
import { common } from './common';
import { coupons } from './coupons';
import { failures } from './failures';
import { home } from './home';
import { points } from './points';
import { profile } from './profile';
import { rank } from './rank';
import { signIn } from './sign-in';
import { visitSubjects } from './visit-subjects';

const subjects = {
  card,
  claim,
  common,
  coupons,
  failures,
  home,
  points,
  profile,
  rank,
  signIn,
  ...visitSubjects,
};

export type Messages = { [Subject in keyof typeof subjects]: (typeof subjects)[Subject]['ja'] };

export function messagesIn(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(subjects).map(([name, subject]) => [name, subject[language]]));
}
