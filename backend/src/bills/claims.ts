import { addGuess, checkGuesses, judgeClaim } from '@karaoke/domain/claim';
import type { ClaimResult } from '@karaoke/domain/contract';
import { normaliseClaimCode, parseClaimCode } from '@karaoke/domain/input/codes';
import { CLAIM } from '@karaoke/domain/limits';
import { rankOf } from '@karaoke/domain/rank';
import { invalid, Refusal } from '@karaoke/domain/refusal';
import type { Instant } from '@karaoke/domain/time';
import { eq, type SQL, sql } from 'drizzle-orm';
import { branchNameIn } from '../catalog/catalog';
import type { Transaction } from '../db/database';
import { command, query, queryOne, wholeRow } from '../db/statements';
import type { Call, Context, Profile } from '../http/call';
import { found } from '../http/records';
import { lockOwnAccount } from '../points/locked-account';
import { memberView, readAccount } from '../points/member-view';
import { earn } from './earning';
import { partOf, savePart } from './records';
import { billMembers, bills, claimCodes, claimGuesses, PAID_TOTAL_YEN } from './tables';

const WELL_FORMED = new RegExp(`^[0-9A-Z]{${CLAIM.codeLength}}$`);

/** The bill that a printed code leads to. */
export function billIdOfCode(code: string): SQL<string> {
  return sql`(select ${claimCodes.billId} from ${claimCodes} where ${claimCodes.code} = ${code})`;
}

// A bill that has a code is paid, so these columns are filled.
const lockBillByCode = queryOne((orm, $: { code: string }) =>
  orm
    .select({
      billId: bills.id,
      branchId: bills.branchId,
      status: bills.status,
      visitedAt: sql`${bills.visitedAt}`.mapWith(bills.visitedAt) as SQL<Instant>,
      places: sql<number>`${bills.places}`,
      totalYen: PAID_TOTAL_YEN,
    })
    .from(bills)
    .where(eq(bills.id, billIdOfCode($.code)))
    .for('no key update'),
);

const selectPartsByCode = query((orm, $: { code: string }) =>
  orm
    .select()
    .from(billMembers)
    .where(eq(billMembers.billId, billIdOfCode($.code))),
);

const setPlaces = command((orm, $: { billId: string; places: number }) =>
  orm.update(bills).set({ places: $.places }).where(eq(bills.id, $.billId)),
);

const findGuesses = queryOne((orm, $: { memberId: string }) =>
  orm.select().from(claimGuesses).where(eq(claimGuesses.memberId, $.memberId)),
);

const saveGuesses = command((orm, $: typeof claimGuesses.$inferSelect) =>
  orm
    .insert(claimGuesses)
    .values(wholeRow(claimGuesses, $))
    .onConflictDoUpdate({ target: claimGuesses.memberId, set: { count: $.count, since: $.since } }),
);

/** Text that could not even be a code is a slip of the hand, and does not count as a guess. */
function codeIn(typed: string): string {
  const code = parseClaimCode(typed) ?? normaliseClaimCode(typed);
  if (!WELL_FORMED.test(code)) throw invalid('code', `must be ${CLAIM.codeLength} letters and digits`);
  return code;
}

async function claim(
  tx: Transaction,
  context: Context,
  profile: Profile,
  code: string,
): Promise<ClaimResult | Refusal> {
  const { catalog, now } = context;
  const memberId = profile.id;
  const [bill, ledger, parts, guesses] = await Promise.all([
    lockBillByCode(tx, { code }),
    lockOwnAccount(tx, memberId, now),
    selectPartsByCode(tx, { code }),
    findGuesses(tx, { memberId }),
  ]);
  checkGuesses(guesses, now);
  if (!bill) {
    saveGuesses(tx, { memberId, ...addGuess(guesses, now) });
    return new Refusal('unknown_code');
  }
  const { billId, branchId, totalYen, visitedAt } = bill;
  const holders = parts.filter(({ listed, earnedPoints }) => listed || earnedPoints !== null);
  const voided = bill.status === 'voided';
  const places = judgeClaim(
    { voided, visitedAt, places: bill.places, holders },
    memberId,
    catalog.settings.limitClaims,
    now,
  );
  const { id: earnedAsRankId, multiplierHundredths } = rankOf(catalog.ranks, ledger.account);

  const { points, rankUp } = await earn(tx, context, ledger, {
    billId,
    branchId,
    claimCode: code,
    totalYen,
    multiplierHundredths,
  });
  const before = partOf(parts, billId, memberId, now);
  savePart(tx, { ...before, earnedPoints: points, multiplierHundredths, paidAt: visitedAt });
  if (places > bill.places) setPlaces(tx, { billId, places });
  return {
    points,
    member: memberView(context, profile, ledger.account),
    branchName: branchNameIn(catalog, branchId),
    totalYen,
    earnMultiplier: multiplierHundredths / 100,
    earnedAsRankId,
    claimedCount: holders.filter(({ earnedPoints }) => earnedPoints !== null).length + 1,
    places,
    rankUp,
  };
}

export function claimOnce(call: Call<'POST /claims'>): Promise<ClaimResult> {
  const { db, profile } = call;
  const code = codeIn(call.body.code);
  return call.once({
    run: (tx) => claim(tx, call, profile, code),
    remember: ({ member, ...outcome }) => outcome,
    recall: async (outcome) => ({
      ...outcome,
      member: memberView(call, profile, found(await readAccount(db, { memberId: profile.id }))),
    }),
  });
}
