import type { Member } from '../contract/members';
import { parseDate } from '../input/date';

type Person = Pick<Member, 'displayName' | 'phone' | 'birthDate'>;

const MASK = '***';
const ADDRESS = /[!-~！-～]+[@＠][!-~！-～]+/g;
const DATE = /[0-9０-９][0-9０-９\-－ー−‐/／.年月]{5,}[0-9０-９]日?/g;
const GAP = '[\\s\\-－ー−‐-―─()（）.．/／・]{0,3}';

function anyWidth(digits: string): string {
  return [...digits].map((digit) => `[${digit}${'０１２３４５６７８９'[Number(digit)]}]`).join(GAP);
}

/** Finds a Japanese number however it is grouped, with or without the country code. */
function phonePattern(e164: string): RegExp {
  const prefix = `(?:[+＋]?${anyWidth('81')}${GAP})?(?:${anyWidth('0')}${GAP})?`;
  return new RegExp(prefix + anyWidth(e164.replace('+81', '')), 'g');
}

/** A reason as the log keeps it: without addresses, or these members' names, phones or birth dates. */
export function withoutPersonalData(reason: string, ...people: readonly Person[]): string {
  const phones = people.map(({ phone }) => phonePattern(phone));
  // A name of one letter is found inside too many words. One name may be part of another, so the longest goes first.
  const names = people
    .map(({ displayName }) => displayName)
    .filter((name) => name.length > 1)
    .sort((one, other) => other.length - one.length);
  const mask = (text: string, found: RegExp | string): string => text.replaceAll(found, MASK);
  const withoutDates = [ADDRESS, ...phones]
    .reduce(mask, reason)
    .replace(DATE, (date) => (people.some(({ birthDate }) => birthDate === parseDate(date)) ? MASK : date));
  return names.reduce(mask, withoutDates);
}
