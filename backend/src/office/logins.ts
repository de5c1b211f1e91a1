import type { OfficeStaff, RouteRequest } from '@karaoke/domain/contract';
import { postFaults, refusalOf, refuseFaults } from '@karaoke/domain/office/faults';
import { and, eq } from 'drizzle-orm';
import { branches } from '../catalog/tables';
import type { Queryable } from '../db/database';
import { found, recordId } from '../http/records';
import { logAction } from '../staff/log';
import { hashPassword } from '../staff/passwords';
import { createStaff } from '../staff/staff';
import { staff, staffSessions } from '../staff/tables';
import { changesBetween } from './changes';
import { checkVersion, type Desk, idsIn, inTurn, versionOf } from './editing';

type StaffRow = typeof staff.$inferSelect;

function staffView(row: StaffRow): OfficeStaff {
  const { passwordHash, ...shown } = row;
  return { ...shown, version: versionOf(row) };
}

async function readStaff({ orm }: Queryable, id: string): Promise<StaffRow> {
  return found(
    (
      await orm
        .select()
        .from(staff)
        .where(eq(staff.id, recordId(id)))
    )[0],
  );
}

export async function listLogins({ orm }: Queryable): Promise<OfficeStaff[]> {
  return (await orm.select().from(staff).orderBy(staff.login)).map(staffView);
}

export async function addLogin(
  desk: Desk,
  { password, ...fields }: RouteRequest<'POST /office/staff'>['body'],
): Promise<OfficeStaff> {
  const passwordHash = await hashPassword(password);
  return inTurn(desk, async (tx) => {
    refuseFaults(postFaults(fields, await idsIn(tx, branches)));
    const { id } = await createStaff(tx, { ...fields, passwordHash });
    logAction(tx, desk, {
      action: 'staff.create',
      subjectId: id,
      details: { changes: changesBetween({}, fields) },
    });
    return staffView(await readStaff(tx, id));
  });
}

export async function editLogin(
  desk: Desk,
  id: string,
  { password, version, ...fields }: RouteRequest<'PUT /office/staff/:id'>['body'],
): Promise<OfficeStaff> {
  const newPassword = password ? { passwordHash: await hashPassword(password) } : undefined;
  return inTurn(desk, async (tx) => {
    const { orm } = tx;
    const before = await readStaff(tx, id);
    const changes = changesBetween(before, { ...before, ...fields });
    if (newPassword) changes.push({ field: 'password', from: null, to: null });
    if (changes.length === 0) return staffView(before);
    checkVersion(before, version);
    refuseFaults(postFaults(fields, await idsIn(tx, branches)));
    await orm
      .update(staff)
      .set({ ...fields, ...newPassword })
      .where(eq(staff.id, before.id));
    if ((await orm.$count(staff, and(eq(staff.role, 'operator'), staff.active))) === 0)
      throw refusalOf([{ kind: 'last_operator' }]);
    await orm.delete(staffSessions).where(eq(staffSessions.staffId, before.id));
    logAction(tx, desk, { action: 'staff.edit', subjectId: before.id, details: { changes } });
    return staffView(await readStaff(tx, id));
  });
}
