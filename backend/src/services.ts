import type { Instant } from '@karaoke/domain/time';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';

/** All that the backend needs from outside, and so all that the stand-in replaces. */
export interface Services {
  db: Database;
  now: () => Instant;
  mailer: Mailer;
  /** Where members reach the web app; receipts link to it. Read at each use. */
  publicUrl: string;
}
