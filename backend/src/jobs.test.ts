import { DAY_MS } from '@karaoke/domain/time';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { runScheduledWork } from './jobs';
import { pointAccounts } from './points/tables';
import { useChain } from './testing/chain';

const chain = useChain();

test('a job that fails is reported, and the later ones still run', async () => {
  const { orm } = chain.db;
  const guest = await chain.signUp();
  await chain.earn(guest, 10_000);
  await chain.advance(400 * DAY_MS);
  await orm.execute(sql`alter table room_holds rename to out_of_reach`);

  const failure = await runScheduledWork(chain.standIn.services).catch((error) => error);
  expect(await orm.select().from(pointAccounts).where(eq(pointAccounts.memberId, guest.id))).toMatchObject([
    { balance: 0 },
  ]);
  expect(failure.errors).toMatchObject([{ cause: { code: '42P01' } }]);
});
