import { DAY_MS, type Instant } from '@karaoke/domain/time';
import { and, eq, isNotNull, lt } from 'drizzle-orm';
import { CURRENT_VERSION } from '../catalog/catalog';
import type { Queryable, Transaction } from '../db/database';
import { command, query, queryOne, wholeRow } from '../db/statements';
import { members } from '../members/tables';
import { ACCOUNT_COLUMNS } from '../points/member-view';
import { pointAccounts } from '../points/tables';
import { digest, randomToken } from '../secrets';
import { sessions } from './tables';

const UNFINISHED_SIGN_UP_MS = 7 * DAY_MS;

const insertSession = command((orm, $: typeof sessions.$inferSelect) =>
  orm.insert(sessions).values(wholeRow(sessions, $)),
);

export const findSession = queryOne((orm, $: { tokenHash: string }) =>
  orm
    .select({
      pendingEmail: sessions.pendingEmail,
      profile: members,
      account: ACCOUNT_COLUMNS,
      catalogVersion: CURRENT_VERSION,
    })
    .from(sessions)
    .leftJoin(members, eq(members.id, sessions.memberId))
    .leftJoin(pointAccounts, eq(pointAccounts.memberId, sessions.memberId))
    .where(eq(sessions.tokenHash, $.tokenHash)),
);

/** Every device that verified this address becomes the new member's. */
export const adoptPendingSessions = command((orm, $: { email: string; memberId: string }) =>
  orm
    .update(sessions)
    .set({ memberId: $.memberId, pendingEmail: null })
    .where(eq(sessions.pendingEmail, $.email)),
);

export const endSession = query((orm, $: { tokenHash: string }) =>
  orm.delete(sessions).where(eq(sessions.tokenHash, $.tokenHash)),
);

export const endMemberSessions = command((orm, $: { memberId: string }) =>
  orm.delete(sessions).where(eq(sessions.memberId, $.memberId)),
);

/** Answers with the token, which is stored only as a hash. */
export function startSession(
  tx: Transaction,
  email: string,
  memberId: string | undefined,
  now: Instant,
): string {
  const token = randomToken();
  insertSession(tx, {
    tokenHash: digest(token),
    memberId: memberId ?? null,
    pendingEmail: memberId ? null : email,
    createdAt: now,
  });
  return token;
}

export async function clearUnfinishedSignUps(db: Queryable, now: Instant): Promise<void> {
  await db.orm
    .delete(sessions)
    .where(and(isNotNull(sessions.pendingEmail), lt(sessions.createdAt, now - UNFINISHED_SIGN_UP_MS)));
}
