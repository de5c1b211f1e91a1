import { auditDatabase } from '../audit/audit';
import type { Database } from '../db/database';
import { openPostgres } from '../db/postgres';
import { OptionalDatabaseSettings, readSettings } from '../server/settings';
import { SetupError } from '../setup-error';
import { connecting } from './connect';

async function open(folder: string): Promise<Database> {
  const { DATABASE_URL } = readSettings(OptionalDatabaseSettings);
  if (DATABASE_URL) return connecting(openPostgres(DATABASE_URL));
  const { hasEmbedded, openEmbedded } = await import('../db/embedded');
  if (!hasEmbedded(folder))
    throw new SetupError(`Nothing to audit: DATABASE_URL is not set, and ${folder} holds no database.`);
  return openEmbedded(folder);
}

export async function audit({ data }: { data: string }): Promise<void> {
  const db = await open(data);
  const faults = await auditDatabase(db).finally(() => db.close());
  for (const fault of faults) console.log(fault);
  console.log(
    faults.length === 0 ? 'The audit passed.' : `The audit failed. Faults found: ${faults.length}.`,
  );
  process.exitCode = faults.length === 0 ? 0 : 1;
}
