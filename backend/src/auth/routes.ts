import { SIGN_IN } from '@karaoke/domain/limits';
import type { Handlers } from '../http/call';
import { mailCode, verifyCode } from './codes';
import { endSession } from './sessions';

export const authHandlers = {
  'POST /auth/code': async (call) => {
    await mailCode(call, call.body.email, call.body.language);
    return { resendAfterSeconds: SIGN_IN.resendSeconds };
  },

  'POST /auth/verify': (call) => verifyCode(call, call.body.email, call.body.code),

  'POST /auth/sign-out': async ({ db, sessionHash }) => {
    await endSession(db, { tokenHash: sessionHash });
  },
} satisfies Partial<Handlers>;
