import { startPostgres } from './postgres';

/** Vitest's global set-up for `npm run test:postgres`: its workers inherit the server's address. */
export default async function setup(): Promise<() => Promise<void>> {
  const postgres = await startPostgres({ fsync: false });
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.stop;
}
