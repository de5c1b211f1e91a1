import type { Language } from '@karaoke/domain/vocabulary';
import { card } from './card';
import { common } from './common';
import { failures } from './failures';
import type { screenSubjects } from './screen-subjects';

/** What the card needs. The rest of the text is downloaded with the other screens. */
export const cardSubjects = { card, common, failures };

type AllSubjects = typeof cardSubjects & typeof screenSubjects;

export type Messages = { [Subject in keyof AllSubjects]: AllSubjects[Subject]['ja'] };

export type Subjects = Record<string, Record<Language, object>>;

export function messagesIn(language: Language, subjects: Subjects): Record<string, object> {
  return Object.fromEntries(Object.entries(subjects).map(([name, subject]) => [name, subject[language]]));
}
