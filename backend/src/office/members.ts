import type { Member, RouteRequest } from '@karaoke/domain/contract';
import { parseScan } from '@karaoke/domain/input/codes';
import { parseEmail } from '@karaoke/domain/input/email';
import { parsePhone } from '@karaoke/domain/input/phone';
import type { Account } from '@karaoke/domain/ledger';
import { withoutPersonalData } from '@karaoke/domain/office/reasons';
import { OFFICE } from '@karaoke/domain/office/vocabulary';
import { invalid, Refusal } from '@karaoke/domain/refusal';
import { eq, or, type SQL } from 'drizzle-orm';
import { findMemberByEmail, forgetAddress, lockAddress } from '../auth/codes';
import { adoptPendingSessions, endMemberSessions } from '../auth/sessions';
import type { Queryable, Transaction } from '../db/database';
import type { Profile } from '../http/call';
import { found, recordId } from '../http/records';
import { members } from '../members/tables';
import { lockAccount } from '../points/locked-account';
import { ACCOUNT_COLUMNS, memberView } from '../points/member-view';
import { pointAccounts } from '../points/tables';
import { logAction } from '../staff/log';
import type { Desk } from './editing';

interface Holder {
  profile: Profile;
  account: Account;
}

function selectMembers({ orm }: Queryable, condition: SQL): Promise<Holder[]> {
  return orm
    .select({ profile: members, account: ACCOUNT_COLUMNS })
    .from(members)
    .innerJoin(pointAccounts, eq(pointAccounts.memberId, members.id))
    .where(condition)
    .limit(OFFICE.maxMembersFound);
}

export async function readMember(db: Queryable, id: string): Promise<Holder> {
  return found((await selectMembers(db, eq(members.id, recordId(id))))[0]);
}

export async function showMember(desk: Desk, id: string): Promise<Member> {
  const { profile, account } = await readMember(desk.db, id);
  return memberView(desk, profile, account);
}

/** Whole values only, each of which has an index. Ten digits can be a member number and a phone number too. */
export async function searchMembers(desk: Desk, typed: string): Promise<Member[]> {
  const [email, phone, scan] = [parseEmail(typed), parsePhone(typed), parseScan(typed)];
  const condition = or(
    email ? eq(members.email, email) : undefined,
    phone ? eq(members.phone, phone) : undefined,
    scan?.kind === 'member' ? eq(members.memberNo, scan.digits) : undefined,
  );
  if (!condition) throw invalid('query', 'must be a member number, an email address or a phone number');
  return (await selectMembers(desk.db, condition)).map(({ profile, account }) =>
    memberView(desk, profile, account),
  );
}

export async function adjustPoints(
  tx: Transaction,
  desk: Desk,
  id: string,
  { points, reason }: RouteRequest<'POST /office/members/:id/adjustments'>['body'],
): Promise<Member> {
  const ledger = found(await lockAccount(tx, recordId(id), desk.now));
  const { profile } = await readMember(tx, id);
  ledger.adjust(points);
  logAction(tx, desk, {
    action: 'member.adjust',
    subjectId: profile.id,
    reason: withoutPersonalData(reason, profile),
    details: { points, balance: ledger.account.balance },
  });
  return memberView(desk, profile, ledger.account);
}

export function changeEmail(
  desk: Desk,
  id: string,
  { email, reason }: RouteRequest<'PUT /office/members/:id/email'>['body'],
): Promise<Member> {
  return desk.db.transaction(async (tx) => {
    const { account, memberId } = found(await lockAccount(tx, recordId(id), desk.now));
    const { profile } = await readMember(tx, id);
    if (profile.email === email) return memberView(desk, profile, account);
    for (const address of [profile.email, email].sort()) await lockAddress(tx, address, desk.now);
    if (await findMemberByEmail(tx, { email }))
      throw new Refusal('already_exists', { field: 'email', detail: 'Another member has that address' });
    await tx.orm.update(members).set({ email }).where(eq(members.id, memberId));
    forgetAddress(tx, profile.email);
    endMemberSessions(tx, { memberId });
    // The member may already have verified the new address, and be waiting at the profile form.
    adoptPendingSessions(tx, { email, memberId });
    logAction(tx, desk, {
      action: 'member.email',
      subjectId: memberId,
      reason: withoutPersonalData(reason, profile),
    });
    return memberView(desk, { ...profile, email }, account);
  });
}
