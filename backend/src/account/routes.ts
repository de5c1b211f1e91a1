import { Refusal } from '@karaoke/domain/refusal';
import type { Handlers } from '../http/call';
import { editMember } from '../members/members';
import { memberView } from '../points/member-view';
import { deleteAccount, signUp } from './lifecycle';
import { cardActivity, notices } from './notices';

export const accountHandlers = {
  'POST /me': (call) => {
    if (call.pendingEmail === null) throw new Refusal('already_member');
    return signUp(call, call.pendingEmail, call.body);
  },
  'GET /me': (call) => memberView(call, call.profile, call.account),
  'PATCH /me': async (call) =>
    memberView(call, await editMember(call.db, call.profile.id, call.body, call.now), call.account),
  'DELETE /me': (call) => deleteAccount(call, call.profile),
  'GET /me/card': cardActivity,
  'GET /me/notices': notices,
} satisfies Partial<Handlers>;
