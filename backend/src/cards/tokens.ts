import { isCurrent, tokenExpiresAt } from '@karaoke/domain/card';
import type { CardToken } from '@karaoke/domain/contract';
import { CODE_DIGITS } from '@karaoke/domain/limits';
import { DAY_MS, type Instant, toIso } from '@karaoke/domain/time';
import { and, count, desc, eq, gt, lt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database';
import { command, queryOne, wholeRow } from '../db/statements';
import { randomDigits } from '../secrets';
import { cardTokens } from './tables';

const KEEP_MS = 30 * DAY_MS;

type TokenRow = typeof cardTokens.$inferSelect;

const latestToken = queryOne((orm, $: { memberId: string }) =>
  orm
    .select()
    .from(cardTokens)
    .where(eq(cardTokens.memberId, $.memberId))
    .orderBy(desc(cardTokens.serial))
    .limit(1),
);

const insertToken = queryOne((orm, $: TokenRow) =>
  orm
    .insert(cardTokens)
    .values(wholeRow(cardTokens, $))
    .onConflictDoNothing()
    .returning({ serial: cardTokens.serial }),
);

export const findToken = queryOne((orm, $: { token: string }) => {
  const newer = alias(cardTokens, 'newer');
  const { memberId, serial, issuedAt, billId, used } = cardTokens;
  return orm
    .select({ memberId, issuedAt, billId, used, newerTokens: count(newer.serial) })
    .from(cardTokens)
    .leftJoin(newer, and(eq(newer.memberId, memberId), gt(newer.serial, serial)))
    .where(eq(cardTokens.token, $.token))
    .groupBy(memberId, serial);
});

/** Lets a token spend on this bill and no other. Needs the member's account locked. */
export const tieTokenToBill = command((orm, $: { token: string; billId: string }) =>
  orm.update(cardTokens).set({ billId: $.billId }).where(eq(cardTokens.token, $.token)),
);

/** Needs the member's account locked, or it could deadlock with their deletion. */
export const freeTokens = command((orm, $: { billId: string; memberId: string }) =>
  orm
    .update(cardTokens)
    .set({ billId: null })
    .where(and(eq(cardTokens.billId, $.billId), eq(cardTokens.memberId, $.memberId))),
);

export const useUpTokens = command((orm, $: { billId: string }) =>
  orm.update(cardTokens).set({ used: true }).where(eq(cardTokens.billId, $.billId)),
);

function tokenView({ token, issuedAt }: TokenRow): CardToken {
  return { token, issuedAt: toIso(issuedAt), expiresAt: toIso(tokenExpiresAt(issuedAt)) };
}

export async function currentToken(db: Queryable, memberId: string, now: Instant): Promise<CardToken> {
  const latest = await latestToken(db, { memberId });
  if (latest && isCurrent(latest, now)) return tokenView(latest);
  const serial = (latest?.serial ?? 0) + 1;
  const next = {
    memberId,
    serial,
    token: randomDigits(CODE_DIGITS.card),
    issuedAt: now,
    billId: null,
    used: false,
  };
  // Losing the race for the next serial means that another request has just issued the current token.
  return (await insertToken(db, next)) ? tokenView(next) : currentToken(db, memberId, now);
}

export async function clearOldTokens(db: Queryable, now: Instant): Promise<void> {
  await db.orm.delete(cardTokens).where(lt(cardTokens.issuedAt, now - KEEP_MS));
}
