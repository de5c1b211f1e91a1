/** What Excel does to the text in a CSV file, and how to keep it from doing so. */
import { halfWidth } from '@karaoke/domain/input/text';

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const FORMULA = /^[=+\-@−]/;
const ERROR_VALUE = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!)$/;
const WRITTEN_BACK_AS_IT_IS = /^(0|[1-9]\d{0,10})$/;
const NUMBER_OR_DATE = new RegExp(
  `^(true|false|(?=.*\\d)([\\d\\s.,:/%e+()¥$年月日時分秒-]|${MONTH}(?![a-z])|[ap]m)+|[mtshr]\\d+[./-]\\d+[./-]\\d+)$`,
  'i',
);
/** `1-2` once Excel has taken it for a date, or a long number once it has rounded it. */
const REWRITTEN = /^(\d+月\d+日|\d+-[A-Z][a-z]{2}|\d{4}\/\d+\/\d+|\d(\.\d+)?E\+\d+)$/;

/** What a failed formula leaves in its cell. */
export function isErrorValue(cell: string): boolean {
  return ERROR_VALUE.test(cell);
}

function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  const plain = halfWidth(bare);
  return (
    FORMULA.test(plain) ||
    isErrorValue(plain) ||
    (NUMBER_OR_DATE.test(plain) && !WRITTEN_BACK_AS_IT_IS.test(bare))
  );
}

/** An apostrophe keeps text from being run as a formula, or read as a number or a date. */
export function guard(text: string): string {
  return needsGuard(text) ? `'${text}` : text;
}

export function unguard(cell: string): string {
  return cell.startsWith("'") && (needsGuard(cell) || /^'\d+$/.test(cell)) ? cell.slice(1) : cell;
}

export function wasRewritten(cell: string): boolean {
  return REWRITTEN.test(cell);
}

/** The same for a code and for what is left of it once it has been taken for a number. */
export function codeKey(code: string): string {
  return halfWidth(code).replace(/^0*(0|[1-9]\d*)(\.0+)?$/, '$1');
}

/** Whether `cell` is `text` saved as Shift_JIS, which puts `?` for a character that it lacks, or `??` for an emoji. */
export function isLossyCopy(cell: string, text: string): boolean {
  const copy = [...cell];
  return [[...text], text.split('')].some(
    (parts) =>
      parts.length === copy.length &&
      parts.every((part, index) => copy[index] === part || (copy[index] === '?' && part > '~')),
  );
}
