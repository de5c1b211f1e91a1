import { randomUUID } from 'node:crypto';
import type { OfficeBranch, RouteInput } from '@karaoke/domain/contract';
import type { SheetName } from '@karaoke/domain/office/vocabulary';
import type { Chain } from '../../testing/chain';

type BranchBody = RouteInput<'POST /office/branches'>['body'];

export function readBranch({ operator }: Chain, id: string) {
  return operator.call('GET /office/branches/:id', { params: { id } });
}

/** A copy of Shibuya that a test has to itself. */
export async function newBranch(chain: Chain, fields: Partial<BranchBody> = {}) {
  const body = { ...(await readBranch(chain, 'shibuya')), id: `b-${randomUUID().slice(0, 8)}`, ...fields };
  return chain.operator.call('POST /office/branches', { body: body as BranchBody });
}

export function branchEdit(branch: OfficeBranch, fields: Partial<BranchBody>) {
  return { params: { id: branch.id }, body: { ...(branch as BranchBody & OfficeBranch), ...fields } };
}

/** Two hours from 23:00 on the Friday after `START`, for six, which takes room 201. */
export async function bookFriday(chain: Chain, branchId: string) {
  const body = { branchId, startAt: '2027-01-15T23:00:00+09:00', minutes: 120, partySize: 6 };
  const guest = await chain.signUp();
  return { guest, booking: await guest.call('POST /bookings', { body }) };
}

export function upload(
  sheet: SheetName,
  file: string | Buffer,
  options: { preview?: boolean; version?: string } = {},
) {
  return { params: { sheet }, body: { file: Buffer.from(file).toString('base64'), ...options } };
}

export async function logOf({ operator }: Chain, subjectId: string) {
  return (await operator.call('GET /office/log', { query: { subjectId } })).items;
}
