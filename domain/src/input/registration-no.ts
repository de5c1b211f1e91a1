import { compact } from './text';

/** A qualified invoice issuer's number, as `T` and 13 digits, or null. */
export function parseRegistrationNo(typed: string): string | null {
  const digits = /^T?(\d{13})$/i.exec(compact(typed))?.[1];
  return digits ? `T${digits}` : null;
}
