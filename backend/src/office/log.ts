import type { Change, LogLine, RouteRequest } from '@karaoke/domain/contract';
import { toIso } from '@karaoke/domain/time';
import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import type { Context } from '../http/call';
import { members } from '../members/tables';
import { staff, staffLog, subjectIn } from '../staff/tables';

type LogRow = typeof staffLog.$inferSelect;

function subjectOf({ action }: LogRow): string | undefined {
  return action.split('.')[0];
}

/** Names are looked up when the log is read, so that it holds nothing of a member but the id. */
async function namer({ db, catalog }: Context, rows: LogRow[]): Promise<(row: LogRow) => string | undefined> {
  const idsOf = (subject: string): string[] =>
    rows.filter((row) => subjectOf(row) === subject).map(({ subjectId }) => subjectId);
  const people = await Promise.all([
    db.orm
      .select({ id: staff.id, name: staff.login })
      .from(staff)
      .where(inArray(staff.id, idsOf('staff'))),
    db.orm
      .select({ id: members.id, name: members.memberNo })
      .from(members)
      .where(inArray(members.id, idsOf('member'))),
  ]);
  const names = new Map(people.flat().map(({ id, name }) => [id, name]));
  return (row) => {
    if (subjectOf(row) === 'branch') return catalog.branches.get(row.subjectId)?.name;
    return subjectOf(row) === 'coupon' ? catalog.coupons.get(row.subjectId)?.title : names.get(row.subjectId);
  };
}

export async function listLog(
  context: Context,
  { cursor, limit, subject, subjectId, login }: RouteRequest<'GET /office/log'>['query'],
): Promise<{ items: LogLine[]; next: string | null }> {
  const rows = await context.db.orm
    .select()
    .from(staffLog)
    .where(
      and(
        cursor === undefined ? undefined : lt(staffLog.id, cursor),
        subject ? eq(subjectIn(staffLog.action), subject) : undefined,
        subjectId ? eq(staffLog.subjectId, subjectId) : undefined,
        login ? eq(staffLog.login, login) : undefined,
      ),
    )
    .orderBy(desc(staffLog.id))
    .limit(limit + 1);
  const nameOf = await namer(context, rows);
  const items = rows.slice(0, limit).map((row): LogLine => {
    const { changes = [], ...details } = row.details;
    return {
      ...row,
      at: toIso(row.at),
      subjectName: nameOf(row) ?? null,
      changes: changes as Change[],
      details,
    };
  });
  return { items, next: rows.length > limit ? String(items.at(-1)?.id) : null };
}
