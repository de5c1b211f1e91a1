import { mkdtempSync, readFileSync, cpSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import { sql } from 'drizzle-orm';
import { drizzle as onPostgres } from 'drizzle-orm/node-postgres';
import { migrate as migratePostgres } from 'drizzle-orm/node-postgres/migrator';
import { drizzle as onPglite } from 'drizzle-orm/pglite';
import { migrate as migratePglite } from 'drizzle-orm/pglite/migrator';
import { onTestFinished } from 'vitest';
import { createTestDatabase } from '../../testing/database';
import { MIGRATIONS, type Orm } from '../database';
import { openPglite } from '../pglite';
import { openPostgres } from '../postgres';

/** Every row of a small chain that a release wrote, and what that release answered about them. */
export interface Release {
  migrations: number;
  now: string;
  tables: Record<string, object[]>;
  reads: { token: string; path: string; answer: object }[];
}

export function readRelease(version: string): Release {
  return JSON.parse(readFileSync(new URL(`release-${version}.json`, import.meta.url), 'utf8'));
}

function migrationsOf({ migrations }: Release) {
  const migrationsFolder = mkdtempSync(join(tmpdir(), 'karaoke-migrations-'));
  onTestFinished(() => rmSync(migrationsFolder, { recursive: true }));
  cpSync(MIGRATIONS.migrationsFolder, migrationsFolder, { recursive: true });
  const file = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(file, 'utf8'));
  writeFileSync(file, JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrations) }));
  return { migrationsFolder };
}

function restore(orm: Orm, { tables }: Release) {
  return orm.transaction(async (tx) => {
    // Without triggers, tables can load in any order.
    await tx.execute(sql`set local session_replication_role = replica`);
    for (const [name, rows] of Object.entries(tables)) {
      const table = sql.identifier(name);
      await tx.execute(sql`delete from ${table}`);
      await tx.execute(sql`insert into ${table} overriding system value
        select * from jsonb_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::jsonb)`);
    }
    await tx.execute(sql`select setval('staff_log_id_seq', max(id)) from staff_log`);
  });
}

/** Gives the address of a PostgreSQL database as the release left it. */
export async function releasedPostgres(release: Release) {
  const url = await createTestDatabase();
  const orm = onPostgres(url);
  await migratePostgres(orm, migrationsOf(release));
  await restore(orm, release);
  await orm.$client.end();
  return url;
}

/** Opens with today's code a database as the release left it. */
export async function upgradeFrom(release: Release) {
  if (process.env.TEST_DATABASE_URL) return openPostgres(await releasedPostgres(release));
  const client = await PGlite.create({ extensions: { btree_gist } });
  await migratePglite(onPglite(client), migrationsOf(release));
  await restore(onPglite(client), release);
  return openPglite(client);
}
