import { halfWidth } from './text';

// Dots may stand anywhere in the local part: Japanese carriers once handed such addresses out.
const ADDRESS = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]{1,64}@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]+$/;
const MAX_LENGTH = 254;

export function parseEmail(typed: string): string | null {
  const email = halfWidth(typed)
    .toLowerCase()
    .replace(/[ー−‐]/g, '-')
    .replace(/。/g, '.');
  return email.length <= MAX_LENGTH && ADDRESS.test(email) ? email : null;
}

/** The address as SMTP needs it: a local part with a leading, trailing or doubled dot is quoted. */
export function mailboxOf(email: string): string {
  return /^\.|\.\.|\.@/.test(email) ? email.replace(/^[^@]+/, '"$&"') : email;
}
