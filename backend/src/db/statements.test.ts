import { eq, sql } from 'drizzle-orm';
import { date, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { openTestDatabase } from '../testing/database';
import { instant, json } from './columns';
import type { Database, Orm } from './database';
import { violatedConstraint } from './errors';
import { command, query, queryOne, wholeRow } from './statements';

const songs = pgTable('songs', {
  id: integer().primaryKey(),
  title: text(),
  sungAt: instant(),
  tags: json<string[]>(),
});
const hits = pgTable('hits', { since: date(), songId: integer().notNull() });
const SONG = { id: 1, title: '上を向いて "歩こう"', sungAt: 1_799_228_596_187, tags: ['昭和'] };

const addSong = command((orm, $: typeof songs.$inferSelect) => orm.insert(songs).values(wholeRow(songs, $)));
const findSong = queryOne((orm, $: { id: number }) => orm.select().from(songs).where(eq(songs.id, $.id)));

let db: Database;
beforeAll(async () => {
  db = await openTestDatabase();
  await db.orm.execute(
    sql`create table songs (id int primary key, title text, sung_at timestamptz, tags jsonb)`,
  );
  await db.orm.execute(sql`create table hits (since date, song_id int not null)`);
});
beforeEach(() => db.orm.execute(sql`truncate songs, hits`));
afterAll(() => db.close());

test('rows come out as drizzle itself would give them, outer joins included', async () => {
  await db.orm.insert(songs).values([SONG, { id: 2 }]);
  await db.orm.insert(hits).values({ songId: 1, since: '2027-01-06' });
  const select = (orm: Orm) =>
    orm
      .select({ song: songs, hit: hits, twice: sql`${songs.id} * 2`.mapWith(String).as('twice') })
      .from(songs)
      .leftJoin(hits, eq(hits.songId, songs.id))
      .orderBy(songs.id);
  const rows = await query(select)(db, {});
  expect(rows).toEqual(await select(db.orm));
  expect(rows.map(({ hit }) => hit)).toEqual([{ songId: 1, since: '2027-01-06' }, null]);
});

test("a read that fails takes no other request's read with it, and works the next time", async () => {
  await db.orm.insert(songs).values(SONG);
  const divide = queryOne((orm, $: { by: number }) =>
    orm.select({ share: sql`12 / ${$.by}::int` }).from(songs),
  );
  const outcomes = await Promise.allSettled([findSong(db, SONG), divide(db, { by: 0 }), findSong(db, SONG)]);
  expect(outcomes).toMatchObject([{ value: SONG }, { reason: { code: '22012' } }, { value: SONG }]);
  expect(await divide(db, { by: 4 })).toEqual({ share: 3 });
});

test('of inserts that arrive together, each is stored once or fails by itself', async () => {
  const offer = queryOne((orm, $: { id: number }) =>
    orm.insert(songs).values({ id: $.id }).onConflictDoNothing().returning({ id: songs.id }),
  );
  const offerAll = (ids: number[]) => Promise.allSettled(ids.map((id) => offer(db, { id })));
  expect(await offerAll([1, 1])).toMatchObject([{ value: { id: 1 } }, { value: undefined }]);
  expect(await offerAll([2, 2 ** 40, 3])).toMatchObject([
    { value: { id: 2 } },
    { reason: { code: '22003' } },
    { value: { id: 3 } },
  ]);
  expect(await db.orm.$count(songs)).toBe(3);
});

test('whatever a transaction asks next sees the writes that it has queued', async () => {
  const seen = await db.transaction(async (tx) => {
    addSong(tx, SONG);
    const counted = await tx.orm.$count(songs);
    addSong(tx, { ...SONG, id: 2 });
    return [counted, (await findSong(tx, { id: 2 }))?.id];
  });
  expect(seen).toEqual([1, 2]);
});

test('a queued write that fails undoes those around it, and leaves the connection fit for use', async () => {
  const failure = await db
    .transaction(async (tx) => [1, 1, 2].forEach((id) => addSong(tx, { ...SONG, id })))
    .catch((error) => error);
  expect(violatedConstraint(failure)).toBe('songs_pkey');
  await db.transaction(async (tx) => addSong(tx, { ...SONG, id: 3 }));
  expect(await db.orm.select({ id: songs.id }).from(songs)).toEqual([{ id: 3 }]);
});

test('a statement that is sent again after a failure, before either is answered, works afterwards', async () => {
  const addFirstTime = command((orm, $: { id: number }) => orm.insert(songs).values({ id: $.id }));
  const failing = db.transaction(async (tx) => {
    for (const id of [1, 1]) addFirstTime(tx, { id });
    await new Promise((resolve) => process.nextTick(resolve));
    addFirstTime(tx, { id: 2 });
  });
  expect(violatedConstraint(await failing.catch((error) => error))).toBe('songs_pkey');
  await db.transaction(async (tx) => addFirstTime(tx, { id: 3 }));
  expect(await db.orm.select({ id: songs.id }).from(songs)).toEqual([{ id: 3 }]);
});
