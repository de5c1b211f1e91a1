/** The double-spend race of `points.postgres.test.ts` with its guards taken away, to show that it can fail. */
import { afterAll, beforeAll, expect, test } from 'vitest';
import { auditDatabase } from '../audit/audit';
import { twoTillsOneBalance } from './testing/double-spend';
import { Racetrack, tally } from './testing/racetrack';

const track = new Racetrack();
beforeAll(() => track.start('unlocked'));
afterAll(() => track.stop());

async function race() {
  const { guest, runners } = await twoTillsOneBalance(track.chain);
  const outcomes = tally((await track.pausingAfter(1, runners))!);
  return { guest, outcomes, findings: await auditDatabase(track.chain.db) };
}

test("without row locks the ledger's key still stops a double spend; without both it happens", async () => {
  expect(await race()).toMatchObject({ outcomes: { ok: 1, server_error: 1 }, findings: [] });

  await track.database.query('alter table point_entries drop constraint point_entries_member_id_serial_pk');
  const { guest, outcomes, findings } = await race();
  expect(outcomes).toEqual({ ok: 2 });
  expect(findings).toContain(`Member ${guest.id}: the balance is 0 but the entries come to -500`);
});
