import { hash, randomBytes, randomInt } from 'node:crypto';

export function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** Never starts with 0, which spreadsheets and some tills drop. */
export function randomDigits(length: number): string {
  return randomText('123456789', 1) + randomText('0123456789', length - 1);
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function digest(text: string): string {
  return hash('sha256', text, 'base64url');
}
