import type { Member } from '@karaoke/domain/contract';
import { SIGN_IN } from '@karaoke/domain/limits';
import { Refusal } from '@karaoke/domain/refusal';
import { addCode, dropCode, type SignInState, tryCode } from '@karaoke/domain/sign-in';
import { DAY_MS, type Instant } from '@karaoke/domain/time';
import type { Language } from '@karaoke/domain/vocabulary';
import { eq, lt } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { command, queryOne } from '../db/statements';
import type { Context } from '../http/call';
import { members } from '../members/tables';
import { ACCOUNT_COLUMNS, memberView } from '../points/member-view';
import { pointAccounts } from '../points/tables';
import { digest, randomDigits } from '../secrets';
import { codeMail } from './code-mail';
import { startSession } from './sessions';
import { signInStates } from './tables';

const NO_TRIES: SignInState = { codes: [], wrongTries: [] };

// An upsert, because `for update` would lock nothing for an address that has no row yet.
const upsertState = queryOne((orm, $: { emailHash: string; now: Instant }) =>
  orm
    .insert(signInStates)
    .values({ emailHash: $.emailHash, state: NO_TRIES, updatedAt: $.now })
    .onConflictDoUpdate({ target: signInStates.emailHash, set: { updatedAt: $.now } })
    .returning({ state: signInStates.state }),
);

const saveState = command((orm, $: { emailHash: string; state: SignInState }) =>
  orm.update(signInStates).set({ state: $.state }).where(eq(signInStates.emailHash, $.emailHash)),
);

const deleteState = command((orm, $: { emailHash: string }) =>
  orm.delete(signInStates).where(eq(signInStates.emailHash, $.emailHash)),
);

export const findMemberByEmail = queryOne((orm, $: { email: string }) =>
  orm
    .select({ profile: members, account: ACCOUNT_COLUMNS })
    .from(members)
    .innerJoin(pointAccounts, eq(pointAccounts.memberId, members.id))
    .where(eq(members.email, $.email)),
);

/** Makes whatever else concerns this address wait: codes, tries and the making of its profile. */
export async function lockAddress(tx: Transaction, email: string, now: Instant): Promise<SignInState> {
  return (await upsertState(tx, { emailHash: digest(email), now }))?.state ?? NO_TRIES;
}

export function forgetAddress(tx: Transaction, email: string): void {
  deleteState(tx, { emailHash: digest(email) });
}

function codeHash(email: string, code: string): string {
  return digest(`${email} ${code}`);
}

/** Does the same for a member's address as for a stranger's. */
export async function mailCode(
  { db, mailer, catalog, now }: Context,
  email: string,
  language: Language,
): Promise<void> {
  const code = randomDigits(SIGN_IN.codeDigits);
  const hash = codeHash(email, code);
  const changeState = (change: (state: SignInState) => SignInState): Promise<void> =>
    db.transaction(async (tx) =>
      saveState(tx, { emailHash: digest(email), state: change(await lockAddress(tx, email, now)) }),
    );

  await changeState((state) => addCode(state, hash, now));
  try {
    await mailer.send(codeMail(email, code, language, catalog.settings.name));
  } catch (cause) {
    await changeState((state) => dropCode(state, hash));
    throw Object.assign(new Refusal('mail_unavailable'), { cause });
  }
}

export async function verifyCode(
  context: Context,
  email: string,
  code: string,
): Promise<{ token: string; member: Member | null }> {
  const { db, now } = context;
  const session = await db.transaction(async (tx) => {
    const [before, member] = await Promise.all([
      lockAddress(tx, email, now),
      findMemberByEmail(tx, { email }),
    ]);
    const { state, accepted } = tryCode(before, codeHash(email, code), now);
    saveState(tx, { emailHash: digest(email), state });
    if (!accepted) return undefined;
    return {
      token: startSession(tx, email, member?.profile.id, now),
      member: member ? memberView(context, member.profile, member.account) : null,
    };
  });
  if (!session) throw new Refusal('wrong_code');
  return session;
}

export async function clearOldSignInStates(db: Queryable, now: Instant): Promise<void> {
  await db.orm.delete(signInStates).where(lt(signInStates.updatedAt, now - DAY_MS));
}
