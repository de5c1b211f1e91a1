import { CLAIM, CODE_DIGITS } from '../limits';
import { compact, halfWidth } from './text';

/** Crockford's base 32. */
export const CLAIM_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CLAIM_CODE = new RegExp(`^[${CLAIM_ALPHABET}]{${CLAIM.codeLength}}$`);
const CLAIM_LINK = /^https?:\/\/[^/]+\/claim\/([^/?#]+)\/?(?:[?#].*)?$/i;

/** Tidies a claim code, whole or still being typed. */
export function normaliseClaimCode(typed: string): string {
  return compact(typed).toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
}

/** The claim code in a receipt's link or in a typed code, or null. */
export function parseClaimCode(linkOrCode: string): string | null {
  const code = normaliseClaimCode(CLAIM_LINK.exec(halfWidth(linkOrCode))?.[1] ?? linkOrCode);
  return CLAIM_CODE.test(code) ? code : null;
}

export function claimLink(publicUrl: string, code: string): string {
  return `${publicUrl.replace(/\/$/, '')}/claim/${code}`;
}

/** Groups of four, as a receipt prints them. */
export function groupCode(code: string, separator = '-'): string {
  return code.replace(/(.{4})(?=.)/g, `$1${separator}`);
}

export type ScanKind = keyof typeof CODE_DIGITS;

/** What a reader, a camera or a clerk entered at the counter, or null if it is none of our codes. */
export function parseScan(typed: string): { kind: ScanKind; digits: string } | null {
  const digits = compact(typed);
  const kind = (Object.keys(CODE_DIGITS) as ScanKind[]).find((each) => CODE_DIGITS[each] === digits.length);
  return kind && /^\d+$/.test(digits) ? { kind, digits } : null;
}
