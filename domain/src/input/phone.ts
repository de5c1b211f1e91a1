import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { compact } from './text';

/** A Japanese number in E.164, or null. */
export function parsePhone(typed: string): string | null {
  const phone = parsePhoneNumberFromString(compact(typed), { defaultCountry: 'JP', extract: false });
  return phone?.country === 'JP' && phone.isValid() && !phone.ext ? phone.number : null;
}

/** As written in Japan: `090-1234-5678`. */
export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatNational() ?? e164;
}
