import type { Handlers } from '../http/call';
import { whole } from '../http/records';
import { listEntries } from '../points/history';
import { pointsOutstanding } from '../points/outstanding';
import { branchSummary, deleteBranch, editableBranch } from './branches';
import { HOLIDAYS, RANKS, SETTINGS } from './chain';
import { deleteCoupon, editableCoupon } from './coupons';
import { exportSheet } from './csv/export';
import { importSheet } from './csv/import';
import { create, save, show, versioned } from './editing';
import { listLog } from './log';
import { addLogin, editLogin, listLogins } from './logins';
import { adjustPoints, changeEmail, readMember, searchMembers, showMember } from './members';

export const officeHandlers = {
  'GET /office/branches': ({ catalog }) => whole([...catalog.branches.values()].map(branchSummary)),
  'POST /office/branches': (call) => create(call, editableBranch(call.body.id, call.now), call.body),
  'GET /office/branches/:id': ({ db, params, now }) => show(db, editableBranch(params.id, now)),
  'PUT /office/branches/:id': (call) =>
    save(call, editableBranch(call.params.id, call.now), { ...call.body, ...call.params }),
  'DELETE /office/branches/:id': (call) => deleteBranch(call, call.params.id),

  'GET /office/csv/:sheet': (call) => exportSheet(call, call.params.sheet, call.query.language),
  'POST /office/csv/:sheet': (call) => importSheet(call, call.params.sheet, call.body),

  'GET /office/coupons': ({ catalog }) => whole([...catalog.coupons.values()].reverse().map(versioned)),
  'POST /office/coupons': (call) => create(call, editableCoupon(call.body.id), call.body),
  'PUT /office/coupons/:id': (call) =>
    save(call, editableCoupon(call.params.id), { ...call.body, ...call.params }),
  'DELETE /office/coupons/:id': (call) => deleteCoupon(call, call.params.id),

  'GET /office/ranks': ({ db }) => show(db, RANKS),
  'PUT /office/ranks': (call) => save(call, RANKS, call.body),
  'GET /office/holidays': ({ db }) => show(db, HOLIDAYS),
  'PUT /office/holidays': (call) => save(call, HOLIDAYS, call.body),
  'GET /office/settings': ({ db }) => show(db, SETTINGS),
  'PUT /office/settings': (call) => save(call, SETTINGS, call.body),

  'GET /office/staff': async ({ db }) => whole(await listLogins(db)),
  'POST /office/staff': (call) => addLogin(call, call.body),
  'PUT /office/staff/:id': (call) => editLogin(call, call.params.id, call.body),

  'POST /office/member-search': async (call) => whole(await searchMembers(call, call.body.query)),
  'GET /office/members/:id': (call) => showMember(call, call.params.id),
  'GET /office/members/:id/points': async (call) => {
    const { profile, account } = await readMember(call.db, call.params.id);
    return listEntries(call, { memberId: profile.id, account }, call.query);
  },
  'POST /office/members/:id/adjustments': (call) =>
    call.once({
      run: (tx) => adjustPoints(tx, call, call.params.id, call.body),
      remember: ({ id }) => ({ id }),
      recall: ({ id }) => showMember(call, id),
    }),
  'PUT /office/members/:id/email': (call) => changeEmail(call, call.params.id, call.body),

  'GET /office/log': (call) => listLog(call, call.query),
  'GET /office/points-outstanding': ({ db, now }) => pointsOutstanding(db, now),
} satisfies Partial<Handlers>;
