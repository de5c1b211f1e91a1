import type { PointsOutstanding } from '@karaoke/domain/contract';
import { sumOf } from '@karaoke/domain/sum';
import { dateOf } from '@karaoke/domain/time';
import { sql } from 'drizzle-orm';
import type { Context } from '../http/call';
import { pointAccounts } from '../points/tables';

/** Lots past their last day are left out whether or not their expiry is written. One statement, so one moment. */
export async function pointsOutstanding({ db, now }: Context): Promise<PointsOutstanding> {
  const { lots, balance } = pointAccounts;
  const rows = await db.orm
    .select({
      month: sql<string | null>`month`,
      points: sql`sum(points)`.mapWith(Number),
      members: sql`count(*)`.mapWith(Number),
    })
    .from(
      sql`(
        select held.* from ${pointAccounts}, lateral (
          select left("lastDay", 7) as month, sum(unspent) as points
          from jsonb_to_recordset(${lots}) as lot("lastDay" text, unspent bigint)
          where unspent > 0 and "lastDay" >= ${dateOf(now)} group by 1
        ) held where ${balance} > 0
        union all select null, ${balance} from ${pointAccounts} where ${balance} < 0
      ) per_member`,
    )
    .groupBy(sql`month`)
    .orderBy(sql`month`);
  return {
    months: rows.flatMap(({ month, ...figures }) => (month === null ? [] : { month, ...figures })),
    owedPoints: rows.find(({ month }) => month === null)?.points ?? 0,
    totalPoints: sumOf(rows, ({ points }) => points),
  };
}
