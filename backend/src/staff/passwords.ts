import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

/** One of OWASP's equivalent scrypt settings; this one needs only 16 MB per hash. */
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

function derive(password: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    // NFKC, so that a password typed with the Japanese input method left on still works.
    scrypt(password.normalize('NFKC'), salt, KEY_BYTES, COST, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  return `scrypt1:${salt}:${(await derive(password, salt)).toString('base64url')}`;
}

/** Takes as long without a hash as with one, so that timing does not tell which logins exist. */
export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  const [, salt = '', key] = passwordHash?.split(':') ?? [];
  const derived = await derive(password, salt);
  return key !== undefined && timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
