import type { Member } from '@karaoke/domain/contract';
import { EMPTY_ACCOUNT } from '@karaoke/domain/ledger';
import { Refusal } from '@karaoke/domain/refusal';
import { findMemberByEmail, forgetAddress, lockAddress } from '../auth/codes';
import { adoptPendingSessions } from '../auth/sessions';
import { unlistEverywhere } from '../bills/member-bills';
import { awaitedBookings, markCancelled } from '../bookings/records';
import type { Context, Profile } from '../http/call';
import { createMember, eraseMember, type ProfileFields } from '../members/members';
import { lockOwnAccount, openAccount } from '../points/locked-account';
import { memberView } from '../points/member-view';
import { eraseReasonsAbout } from '../staff/log';

export function signUp(context: Context, email: string, fields: ProfileFields): Promise<Member> {
  const { db, now } = context;
  return db.transaction(async (tx) => {
    const [, existing] = await Promise.all([lockAddress(tx, email, now), findMemberByEmail(tx, { email })]);
    if (existing) throw new Refusal('already_member');
    const profile = createMember(tx, email, fields, now);
    openAccount(tx, profile.id);
    adoptPendingSessions(tx, { email, memberId: profile.id });
    return memberView(context, profile, EMPTY_ACCOUNT);
  });
}

export function deleteAccount({ db, now }: Context, { id, email }: Profile): Promise<void> {
  return db.transaction(async (tx) => {
    const [ledger, bookings] = await Promise.all([lockOwnAccount(tx, id, now), awaitedBookings(tx, id, now)]);
    ledger.close();
    for (const booking of bookings) markCancelled(tx, booking.id, now);
    unlistEverywhere(tx, { memberId: id });
    eraseReasonsAbout(tx, { subjectId: id });
    forgetAddress(tx, email);
    eraseMember(tx, { id });
  });
}
