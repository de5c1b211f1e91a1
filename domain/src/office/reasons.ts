import type { Member } from '../contract/members';
import { parseDate } from '../input/date';
import { parsePhone } from '../input/phone';

const MASK = '***';
const ADDRESS = /[!-~！-～]+[@＠][!-~！-～]+/g;
const NUMBER = /[+＋]?[0-9０-９][0-9０-９\-－ー−‐()（）/／.年月]{5,}[0-9０-９]日?/g;

/** A reason as the log keeps it: without addresses, or the member's own name, phone or birth date. */
export function withoutPersonalData(
  reason: string,
  { displayName, phone, birthDate }: Pick<Member, 'displayName' | 'phone' | 'birthDate'>,
): string {
  const masked = reason
    .replace(ADDRESS, MASK)
    .replace(NUMBER, (number) =>
      parsePhone(number) === phone || parseDate(number) === birthDate ? MASK : number,
    );
  // A name of one letter is found inside too many words.
  return displayName.length > 1 ? masked.replaceAll(displayName, MASK) : masked;
}
