import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEEDED } from '../testing/branch';
import { CLAIM_ALPHABET, claimLink, groupCode, parseClaimCode, parseScan } from './codes';
import { parseDate } from './date';
import { mailboxOf, parseEmail } from './email';
import { parseWholeNumber } from './number';
import { parsePhone } from './phone';

const fullWidth = (text: string) =>
  text.replace(/[!-~]/g, (char) => String.fromCharCode(char.charCodeAt(0) + 0xfee0));

test.each([
  ['０９０ー１２３４ー５６７８', '+819012345678'],
  ['+81 (0)90 1234 5678', '+819012345678'],
  ['090 1234 5678', '+819012345678'],
  ['060-1234-5678', '+816012345678'],
  ['03-1234-5678', '+81312345678'],
  ['０３（１２３４）５６７８', '+81312345678'],
  ['+1 202 555 0100', null],
  ['090-1234', null],
  ['call 090-1234-5678', null],
])('the phone number %s is %s', (typed, e164) => {
  expect(parsePhone(typed)).toBe(e164);
});

test.each([
  ['1990/4/1', '1990-04-01'],
  ['１９９０年４月１日', '1990-04-01'],
  ['19900401', '1990-04-01'],
  [' 1990.04.01 ', '1990-04-01'],
  ['１９９０ー４ー１', '1990-04-01'],
  ['平成2年4月1日', '1990-04-01'],
  ['S64.1.7', '1989-01-07'],
  ['令和元年5月1日', '2019-05-01'],
  ['1990/2/30', null],
  ['1990/13/1', null],
  ['4/1/1990', null],
  ['1990111', null],
])('the date %s is %s', (typed, date) => {
  expect(parseDate(typed)).toBe(date);
});

test.each([
  [' Ｈａｎａ＠Example.JP ', 'hana@example.jp'],
  ['a..b.@docomo.example', 'a..b.@docomo.example'],
  ['a@b', null],
  ['a@example.jp, b@example.jp', null],
  ['a@example.jp\r\nBcc: b@example.jp', null],
])('the address %j is %s', (typed, email) => {
  expect(parseEmail(typed)).toBe(email);
});

test('only an old carrier address is quoted for SMTP', () => {
  expect(mailboxOf('a..b.@docomo.example')).toBe('"a..b."@docomo.example');
  expect(mailboxOf('a.b@docomo.example')).toBe('a.b@docomo.example');
});

test.each([
  ['1,200', 1200],
  ['¥1,200', 1200],
  ['￥１，２００', 1200],
  ['1200円', 1200],
  ['1.200', null],
  ['1.000', null],
  ['1,20', null],
  ['-5', null],
  ['', null],
])('the amount %j is %s', (typed, amount) => {
  expect(parseWholeNumber(typed)).toBe(amount);
});

test('a claim code is read through look-alike letters, and nothing else is taken for one', () => {
  expect(parseClaimCode('ab1c－2d3e 4fgo')).toBe('AB1C2D3E4FG0');
  expect(parseClaimCode('iLlI-0000-OOoo')).toBe('111100000000');
  expect(parseClaimCode('https://shop.example/menu/AB1C2D3E4FG0')).toBeNull();
  expect(parseClaimCode('AB1C2D3E4FG')).toBeNull();
});

test('any claim code survives its link, grouping, case and width', () => {
  const anyCode = fc.string({ unit: fc.constantFrom(...CLAIM_ALPHABET), minLength: 12, maxLength: 12 });
  fc.assert(
    fc.property(anyCode, fc.constantFrom('-', ' ', 'ー', '−', '　', '–'), (code, separator) => {
      expect(parseClaimCode(claimLink('https://karaoke.example/', code))).toBe(code);
      expect(parseClaimCode(fullWidth(groupCode(code, separator).toLowerCase()))).toBe(code);
    }),
    SEEDED,
  );
});

test('one scan box tells the codes apart by length', () => {
  const kinds = [8, 10, 14, 20, 12].map((length) => parseScan(fullWidth('7'.repeat(length)))?.kind);
  expect(kinds).toEqual(['booking', 'member', 'coupon', 'card', undefined]);
  expect(parseScan('ABCDEFGHIJ')).toBeNull();
});
