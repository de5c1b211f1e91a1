import { getRandomBytes } from 'expo-crypto';

// Not randomUUID, which browsers withhold from a page that is served over plain HTTP.
export function newIdempotencyKey(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
