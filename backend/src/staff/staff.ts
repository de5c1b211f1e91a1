import { randomUUID } from 'node:crypto';
import type { Staff } from '@karaoke/domain/contract';
import { Refusal } from '@karaoke/domain/refusal';
import type { Queryable } from '../db/database';
import { staff } from './tables';

export const STAFF_COLUMNS = { id: staff.id, login: staff.login, role: staff.role, branchId: staff.branchId };

/** Takes the result of `hashPassword`, which is too slow to call inside a transaction. */
export async function createStaff(
  db: Queryable,
  fields: Omit<Staff, 'id'> & { passwordHash: string },
): Promise<Staff> {
  const [created] = await db.orm
    .insert(staff)
    .values({ id: randomUUID(), ...fields, active: true })
    .onConflictDoNothing()
    .returning(STAFF_COLUMNS);
  if (!created) throw new Refusal('already_exists', { field: 'login', detail: 'That login is taken' });
  return created;
}
