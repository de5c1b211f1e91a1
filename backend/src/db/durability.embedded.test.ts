import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { type EmbeddedDatabase, openEmbedded } from './embedded';

const folder = fs.mkdtempSync(join(tmpdir(), 'karaoke-embedded-'));
const WAL = join(folder, 'postgres/pg_wal');
let db: EmbeddedDatabase;

const run = async (statement: string) =>
  ((await db.orm.execute(sql.raw(statement))) as { rows: any[] }).rows[0];

beforeAll(async () => {
  // What a kill during the very first start leaves behind.
  fs.mkdirSync(join(folder, 'postgres.new'));
  fs.writeFileSync(join(folder, 'postgres.new/PG_VERSION'), '18');
  db = await openEmbedded(folder);
  await run('create table notes (id int primary key, body text)');
});
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  await db.close();
  fs.rmSync(folder, { recursive: true });
});

test('a commit returns only after the write-ahead log is synced to the disk', async () => {
  const fsync = fs.fsyncSync;
  const synced: number[] = [];
  vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    fsync(descriptor);
    synced.push(fs.fstatSync(descriptor).ino);
  });
  await db.transaction(({ orm }) => orm.execute(sql`insert into notes values (0, 'kept')`));
  const { segment } = await run('select pg_walfile_name(pg_current_wal_lsn()) as segment');
  expect(synced).toContain(fs.statSync(join(WAL, segment)).ino);
});

test('a second opening is refused while the first is open, and finds its writes afterwards', async () => {
  await run(`insert into notes values (-1, 'before')`);
  await expect(openEmbedded(folder)).rejects.toThrow('in use by another process');
  await db.close();
  db = await openEmbedded(folder);
  expect(await run('select body from notes where id = -1')).toEqual({ body: 'before' });
});

test('tidying keeps a table that is rewritten again and again from growing, and checkpoints', async () => {
  await run(`insert into notes select n, repeat('x', 200) from generate_series(1, 2000) n`);
  const size = async () => Number((await run(`select pg_table_size('notes') as bytes`)).bytes);
  const sizeAtFirst = await size();
  for (let round = 0; round < 8; round++) {
    await run('update notes set body = body');
    const { written } = await run('select pg_current_wal_lsn() as written');
    await db.tidy();
    expect(await run(`select redo_lsn >= '${written}' as done from pg_control_checkpoint()`)).toEqual({
      done: true,
    });
  }
  expect(await size()).toBeLessThan(3 * sizeAtFirst);
});
