import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { openInMemory } from '../db/in-memory';
import { openPostgres } from '../db/postgres';

/** The address of a new, empty database on the server that `npm run test:postgres` started. */
export async function createTestDatabase(serverUrl = process.env.TEST_DATABASE_URL!) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

/** Real PostgreSQL under `npm run test:postgres`, otherwise the embedded one in memory. */
export async function openTestDatabase() {
  return process.env.TEST_DATABASE_URL ? openPostgres(await createTestDatabase()) : openInMemory();
}
