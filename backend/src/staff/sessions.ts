import { checkAttempts, within } from '@karaoke/domain/attempts';
import type { Staff } from '@karaoke/domain/contract';
import { Refusal } from '@karaoke/domain/refusal';
import { type Instant, MINUTE_MS } from '@karaoke/domain/time';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { CURRENT_VERSION } from '../catalog/catalog';
import type { Database, Queryable } from '../db/database';
import { queryOne } from '../db/statements';
import type { Context } from '../http/call';
import { digest, randomToken } from '../secrets';
import { verifyPassword } from './passwords';
import { STAFF_COLUMNS } from './staff';
import { staff, staffSessions, staffSignInTries } from './tables';

/** Outlasts the longest business day. Measured on the database's clock, which a test's clock does not move. */
const SESSION_END = sql`now() + interval '26 hours'`;
/** Per login and address, so that a stranger's guesses cannot lock a branch's till out. */
const TRIES = { count: 10, withinMs: 10 * MINUTE_MS };

export const findStaffSession = queryOne((orm, $: { tokenHash: string }) =>
  orm
    .select({ staff: STAFF_COLUMNS, catalogVersion: CURRENT_VERSION })
    .from(staffSessions)
    .innerJoin(staff, eq(staff.id, staffSessions.staffId))
    .where(
      and(eq(staffSessions.tokenHash, $.tokenHash), gt(staffSessions.expiresAt, sql`now()`), staff.active),
    ),
);

/** Counted before the password is checked, so that parallel guesses count too. */
async function countTry(db: Database, sourceHash: string, now: Instant): Promise<void> {
  await db.transaction(async ({ orm }) => {
    const [row] = await orm
      .insert(staffSignInTries)
      .values({ sourceHash, tries: [], updatedAt: now })
      .onConflictDoUpdate({ target: staffSignInTries.sourceHash, set: { updatedAt: now } })
      .returning();
    const tries = within(row?.tries ?? [], TRIES.withinMs, now);
    checkAttempts(tries, [TRIES], now);
    await orm
      .update(staffSignInTries)
      .set({ tries: [...tries, now] })
      .where(eq(staffSignInTries.sourceHash, sourceHash));
  });
}

export async function startStaffSession(db: Queryable, staffId: string): Promise<string> {
  const token = randomToken();
  await db.orm.insert(staffSessions).values({ tokenHash: digest(token), staffId, expiresAt: SESSION_END });
  return token;
}

export async function signInStaff(
  { db, now }: Context,
  { login, password, ip }: { login: string; password: string; ip: string },
): Promise<{ token: string; staff: Staff }> {
  const sourceHash = digest(`${login} ${ip}`);
  await countTry(db, sourceHash, now);
  const [row] = await db.orm
    .select({ id: staff.id, passwordHash: staff.passwordHash })
    .from(staff)
    .where(and(eq(staff.login, login), staff.active));
  if (!(await verifyPassword(password, row?.passwordHash)) || !row) throw new Refusal('wrong_login');
  return db.transaction(async (tx) => {
    // Hashing takes a while. A password changed meanwhile ends all sessions, and must not miss this one.
    const [unchanged] = await tx.orm
      .select(STAFF_COLUMNS)
      .from(staff)
      .where(and(eq(staff.id, row.id), eq(staff.passwordHash, row.passwordHash), staff.active))
      .for('share');
    if (!unchanged) throw new Refusal('wrong_login');
    await tx.orm.delete(staffSignInTries).where(eq(staffSignInTries.sourceHash, sourceHash));
    return { token: await startStaffSession(tx, unchanged.id), staff: unchanged };
  });
}

export async function signOutStaff(db: Queryable, tokenHash: string): Promise<void> {
  await db.orm.delete(staffSessions).where(eq(staffSessions.tokenHash, tokenHash));
}

export async function clearOldStaffSessions(db: Queryable, now: Instant): Promise<void> {
  await db.orm.delete(staffSessions).where(lt(staffSessions.expiresAt, sql`now()`));
  await db.orm.delete(staffSignInTries).where(lt(staffSignInTries.updatedAt, now - TRIES.withinMs));
}
