import type { Staff } from '@karaoke/domain/contract';
import type { Instant } from '@karaoke/domain/time';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { command } from '../db/statements';
import { staffLog } from './tables';

export interface StaffAction {
  action: string;
  subjectId: string;
  reason?: string;
  details?: Record<string, unknown>;
}

const insertLine = command((orm, $: Omit<typeof staffLog.$inferSelect, 'id'>) =>
  orm.insert(staffLog).values({
    at: $.at,
    login: $.login,
    action: $.action,
    subjectId: $.subjectId,
    reason: $.reason,
    details: $.details,
  }),
);

export function logAction(
  tx: Transaction,
  by: { staff: Pick<Staff, 'login'>; now: Instant },
  line: StaffAction,
): void {
  insertLine(tx, {
    ...line,
    at: by.now,
    login: by.staff.login,
    reason: line.reason ?? null,
    details: line.details ?? {},
  });
}

/** Reasons are free text and may name the member, so they go when the member does. */
export const eraseReasonsAbout = command((orm, $: { subjectId: string }) =>
  orm.update(staffLog).set({ reason: null }).where(eq(staffLog.subjectId, $.subjectId)),
);
