import { randomBytes } from 'node:crypto';
import { LoginInput } from '@karaoke/domain/contract';
import { Refusal } from '@karaoke/domain/refusal';
import { openPostgres } from '../db/postgres';
import { changesBetween } from '../office/changes';
import { DatabaseSettings, readSettings } from '../server/settings';
import { SetupError } from '../setup-error';
import { logAction } from '../staff/log';
import { hashPassword } from '../staff/passwords';
import { createStaff } from '../staff/staff';
import { connecting } from './connect';

const PASSWORD_BYTES = 15;

/** Draws the password itself, so that none ends up in a shell's history or the list of processes. */
export async function createOperator(typedLogin: string): Promise<void> {
  const { data: login, error } = LoginInput.safeParse(typedLogin);
  if (error) throw new SetupError(`The login cannot be used: ${error.issues[0]?.message}`);
  const password = randomBytes(PASSWORD_BYTES).toString('base64url');
  const passwordHash = await hashPassword(password);

  const db = await connecting(openPostgres(readSettings(DatabaseSettings).DATABASE_URL));
  try {
    await db.transaction(async (tx) => {
      const fields = { login, role: 'operator', branchId: null } as const;
      const staff = await createStaff(tx, { ...fields, passwordHash });
      const details = { changes: changesBetween({}, fields) };
      logAction(tx, { staff, now: Date.now() }, { action: 'staff.create', subjectId: staff.id, details });
    });
  } catch (failure) {
    throw failure instanceof Refusal ? new SetupError(`The login "${login}" exists already.`) : failure;
  } finally {
    await db.close();
  }
  console.log(
    `Login:    ${login}\nPassword: ${password}\n\nThe password is not shown again. Sign in at /console.`,
  );
}
