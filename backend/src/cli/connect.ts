import { isOutage } from '../db/errors';
import { SetupError } from '../setup-error';

/** A wrong password, a database that does not exist, and a role without the right to create tables. */
const WRONG_ADDRESS = /^(28|3D000|42501)/;

/** Says plainly when the first use of DATABASE_URL fails for a reason outside this program. */
export async function connecting<T>(attempt: Promise<T>): Promise<T> {
  try {
    return await attempt;
  } catch (error) {
    const { code = '', message } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    if (!isOutage(error) && !WRONG_ADDRESS.test(code)) throw error;
    throw new SetupError(`The database at DATABASE_URL cannot be used: ${message || code}`);
  }
}
