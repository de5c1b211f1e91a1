import { withoutPersonalData } from '@karaoke/domain/office/reasons';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { query } from '../db/statements';
import { recordId } from '../http/records';
import { members } from '../members/tables';
import { billMembers } from './tables';

const selectProfiles = query((orm, $: { id: string }) =>
  orm
    .select({ displayName: members.displayName, phone: members.phone, birthDate: members.birthDate })
    .from(billMembers)
    .innerJoin(members, eq(members.id, billMembers.memberId))
    .where(eq(billMembers.billId, $.id)),
);

/** A bill outlives its members, so a reason is kept without what would identify them. */
export async function reasonToKeep(db: Queryable, billId: string, typed: string): Promise<string> {
  return withoutPersonalData(typed, ...(await selectProfiles(db, { id: recordId(billId) })));
}
