/** The chain's debt in points, kept as running totals so that its report need not read every account. */
import type { PointsOutstanding } from '@karaoke/domain/contract';
import { sumOf } from '@karaoke/domain/sum';
import { dateOf, type Instant } from '@karaoke/domain/time';
import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { accountChanges, pointAccounts, pointTotals } from './tables';

const OWED = 'owed';

function effectOf(changes: SQL): SQL {
  return sql`
    select month, sum(sign * points), sum(sign) from ${changes}, holdings_of(balance, lots) group by month`;
}

/** Rows of `month`, `points` and `members`, which sum to what the stored accounts hold. */
export const KEPT_TOTALS = sql`
  select month, points, members from ${pointTotals} union all ${effectOf(sql`${accountChanges}`)}`;

export async function addUpAccountChanges(db: Database): Promise<void> {
  await db.transaction(({ orm }) =>
    orm.execute(sql`
      with taken as (delete from ${accountChanges} returning *)
      insert into ${pointTotals} as total ${effectOf(sql`taken`)} order by month
      on conflict (month) do update
        set points = total.points + excluded.points, members = total.members + excluded.members`),
  );
}

/** Lots past their last day are left out whether or not their expiry is written. One statement, so one moment. */
export async function pointsOutstanding(db: Database, now: Instant): Promise<PointsOutstanding> {
  // The figures are the same without this, but each look would work through the same changes again.
  await addUpAccountChanges(db);
  const today = dateOf(now);
  const due = sql`${pointAccounts.dueAfter} < ${today}`;
  const rows = await db.orm
    .select({
      month: sql<string>`month`,
      points: sql`sum(points)`.mapWith(Number),
      members: sql`sum(members)`.mapWith(Number),
    })
    .from(
      // An account that is due for expiry is taken out as it is stored, and put back as it stands today.
      sql`(
        ${KEPT_TOTALS}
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
