import { cardSubjects, messagesIn } from '.';
import { screenSubjects } from './screen-subjects';

function flatten(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const subjects = { ...cardSubjects, ...screenSubjects };
const ja = new Map(flatten(messagesIn('ja', subjects)));
const en = new Map(flatten(messagesIn('en', subjects)));

test('both languages fill in the same values', () => {
  const valuesIn = (text = '') => [...new Set(text.match(/\{\{\w+\}\}/g))].sort().join();
  expect([...ja].filter(([key, text]) => valuesIn(text) !== valuesIn(en.get(key)))).toEqual([]);
});

test('no English text holds Japanese', () => {
  expect([...en].filter(([, text]) => /[ぁ-んァ-ン一-龠]/.test(text))).toEqual([]);
});
