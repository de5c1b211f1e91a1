import { randomUUID } from 'node:crypto';
import { isBirthDate } from '@karaoke/domain/input/date';
import { CODE_DIGITS } from '@karaoke/domain/limits';
import { invalid } from '@karaoke/domain/refusal';
import { dateOf, type Instant } from '@karaoke/domain/time';
import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { command, queryOne, wholeRow } from '../db/statements';
import type { Profile } from '../http/call';
import { found } from '../http/records';
import { randomDigits } from '../secrets';
import { members } from './tables';

export type ProfileFields = Pick<Profile, 'displayName' | 'phone' | 'birthDate'>;

const insertMember = command((orm, $: Profile) => orm.insert(members).values(wholeRow(members, $)));

export const findMemberByNo = queryOne((orm, $: { memberNo: string }) =>
  orm.select().from(members).where(eq(members.memberNo, $.memberNo)),
);

/** Also removes, by cascade, the member's sessions, tokens, coupons, favourites and settings. */
export const eraseMember = command((orm, $: { id: string }) =>
  orm.delete(members).where(eq(members.id, $.id)),
);

function checkBirthDate({ birthDate }: Partial<ProfileFields>, now: Instant): void {
  if (birthDate && !isBirthDate(birthDate, dateOf(now)))
    throw invalid('birthDate', 'must lie between 1900 and today');
}

export function createMember(tx: Transaction, email: string, fields: ProfileFields, now: Instant): Profile {
  checkBirthDate(fields, now);
  const profile = {
    id: randomUUID(),
    email,
    ...fields,
    memberNo: randomDigits(CODE_DIGITS.member),
    createdAt: now,
  };
  insertMember(tx, profile);
  return profile;
}

export async function editMember(
  db: Queryable,
  id: string,
  fields: Partial<ProfileFields>,
  now: Instant,
): Promise<Profile> {
  checkBirthDate(fields, now);
  const [profile] = await db.orm
    .update(members)
    .set({ ...fields, id })
    .where(eq(members.id, id))
    .returning();
  return found(profile);
}
