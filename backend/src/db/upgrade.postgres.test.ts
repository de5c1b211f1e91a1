import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { auditDatabase } from '../audit/audit';
import { openPostgres } from './postgres';
import { readRelease, releasedPostgres } from './testing/releases';

/** A released database, with a transaction of an older server under way in it. */
async function busyDatabase(statement: string) {
  const url = await releasedPostgres(readRelease('1.0.0'));
  const older = new pg.Client(url);
  await older.connect();
  onTestFinished(() => older.end());
  await older.query(`begin; ${statement}`);
  return { url, older };
}

async function expectSound(opening: ReturnType<typeof openPostgres>) {
  const db = await opening;
  expect(await auditDatabase(db).finally(() => db.close())).toEqual([]);
}

test('an upgrade that deadlocks with an older server is run again', async () => {
  // The longer timeout makes the upgrade the one that PostgreSQL ends.
  const { url, older } = await busyDatabase(`set deadlock_timeout = '1min'; table card_tokens`);
  const opening = openPostgres(url);
  await older.query(`do $$ begin
    while not exists (select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))) loop
      perform pg_sleep(0.01);
    end loop;
  end $$; table point_accounts; commit`);
  await expectSound(opening);
});

test('an upgrade gives up behind a long reader, so that it does not stop the service', async () => {
  const { url, older } = await busyDatabase('table point_accounts');
  await expect(openPostgres(url)).rejects.toMatchObject({ cause: { code: '55P03' } });
  await older.query('commit');
  await expectSound(openPostgres(url));
});
