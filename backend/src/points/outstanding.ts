import type { PointsOutstanding } from '@karaoke/domain/contract';
import { sumOf } from '@karaoke/domain/sum';
import { dateOf, type Instant } from '@karaoke/domain/time';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { pointAccounts, pointTotals } from './tables';

const OWED = 'owed';

/** Lots past their last day are left out whether or not their expiry is written. One statement, so one moment. */
export async function pointsOutstanding({ orm }: Queryable, now: Instant): Promise<PointsOutstanding> {
  const today = dateOf(now);
  const due = sql`${pointAccounts.dueAfter} < ${today}`;
  const rows = await orm
    .select({
      month: sql<string>`month`,
      points: sql`sum(points)`.mapWith(Number),
      members: sql`sum(members)`.mapWith(Number),
    })
    .from(
      // An account that is due for expiry is taken out as it is stored, and put back as it stands today.
      sql`(
        select month, points, members from ${pointTotals}
        union all select month, -points, -1 from ${pointAccounts}, holdings_of(balance, lots) where ${due}
        union all select month, points, 1 from ${pointAccounts}, holdings_of(balance, lots, ${today}) where ${due}
      ) parts`,
    )
    .groupBy(sql`month`)
    .having(sql`sum(members) > 0`)
    .orderBy(sql`month`);
  return {
    months: rows.filter(({ month }) => month !== OWED),
    owedPoints: rows.find(({ month }) => month === OWED)?.points ?? 0,
    totalPoints: sumOf(rows, ({ points }) => points),
  };
}

/** Takes over the totals of connections that have ended, so that the table stays small. */
export async function mergePointTotals({ orm }: Queryable): Promise<void> {
  await orm.execute(sql`
    with ended as (delete from ${pointTotals} where writer not in (select pid from pg_stat_activity) returning *)
    insert into ${pointTotals} as total
    select pg_backend_pid(), month, sum(points), sum(members) from ended group by month
    having sum(points) <> 0 or sum(members) <> 0
    on conflict (writer, month) do update
      set points = total.points + excluded.points, members = total.members + excluded.members`);
}
