import type { Access } from '@karaoke/domain/contract';
import { Refusal } from '@karaoke/domain/refusal';
import type { StaffRole } from '@karaoke/domain/vocabulary';
import { catalogAt, currentCatalog } from '../catalog/catalog';
import type { Database } from '../db/database';
import type { Admission, Admit } from '../http/call';
import { digest } from '../secrets';
import { findStaffSession } from '../staff/sessions';
import { findSession } from './sessions';

type StaffAccess = Exclude<Access, 'public' | 'verified' | 'member'>;

const ROLES: Record<StaffAccess, readonly StaffRole[]> = {
  staff: ['counter', 'manager', 'operator'],
  counter: ['counter', 'manager'],
  manager: ['manager'],
  operator: ['operator'],
};

async function admitMember(
  db: Database,
  access: 'verified' | 'member',
  tokenHash: string,
): Promise<Admission> {
  const session = await findSession(db, { tokenHash });
  if (!session) throw new Refusal((await findStaffSession(db, { tokenHash })) ? 'forbidden' : 'unauthorized');
  const { pendingEmail, profile, account } = session;
  const caller =
    access === 'member'
      ? profile && account && { profile, account }
      : { sessionHash: tokenHash, pendingEmail };
  if (!caller) throw new Refusal('profile_required');
  return { caller, callerId: profile?.id ?? tokenHash, catalog: await catalogAt(db, session.catalogVersion) };
}

async function admitStaff(db: Database, access: StaffAccess, tokenHash: string): Promise<Admission> {
  const session = await findStaffSession(db, { tokenHash });
  if (!session) throw new Refusal((await findSession(db, { tokenHash })) ? 'forbidden' : 'unauthorized');
  const { staff } = session;
  if (!ROLES[access].includes(staff.role)) throw new Refusal('forbidden');
  return {
    caller: { sessionHash: tokenHash, staff, branchId: staff.branchId },
    callerId: staff.id,
    catalog: await catalogAt(db, session.catalogVersion),
  };
}

/** Decides who is calling, and whether they may. */
export function admitter(db: Database): Admit {
  return async (access, token) => {
    if (access === 'public') return { caller: {}, callerId: 'public', catalog: await currentCatalog(db) };
    if (!token) throw new Refusal('unauthorized');
    return access === 'verified' || access === 'member'
      ? admitMember(db, access, digest(token))
      : admitStaff(db, access, digest(token));
  };
}
