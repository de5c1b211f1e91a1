import { expect, test } from 'vitest';
import { withoutPersonalData } from './reasons';

const TARO = { displayName: '太郎', phone: '+819012345678', birthDate: '1990-04-01' };
const YAMADA = { displayName: '山田太郎', phone: '+81312345678', birthDate: '1985-12-24' };

test.each([
  ['090-1234-5678 に連絡', '*** に連絡'],
  ['090 1234 5678 2名', '*** 2名'],
  ['090.1234.5678', '***'],
  ['０９０／１２３４／５６７８', '***'],
  ['090 - 1234 – 5678', '***'],
  ['12 ０９０　１２３４　５６７８', '12 ***'],
  ['+81 (0)90 1234 5678 called', '*** called'],
  ['(03) 1234-5678', '(***'],
  ['１９９０年４月１日生まれ', '***生まれ'],
  ['山田太郎様と太郎様', '***様と***様'],
  ['2027/1/13 080 1234 5678', '2027/1/13 080 1234 5678'],
])('%s is kept as %s', (typed, kept) => {
  expect(withoutPersonalData(typed, TARO, YAMADA)).toBe(kept);
});
