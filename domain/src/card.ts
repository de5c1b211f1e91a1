import { CARD } from './limits';
import { Refusal } from './refusal';
import { HOUR_MS, type Instant, MINUTE_MS, SECOND_MS } from './time';

const ACCEPTED_TOKENS = 2;

export interface IssuedToken {
  issuedAt: Instant;
  /** The bill on which it may spend. */
  billId: string | null;
  /** That bill has been paid. */
  used: boolean;
}

export type CardScan = 'may_spend' | 'stale_card' | 'card_on_other_bill';

export function tokenExpiresAt(issuedAt: Instant): Instant {
  return issuedAt + CARD.rotateSeconds * SECOND_MS;
}

/** Whether the card keeps showing this token. One from the future means that the clock was set back. */
export function isCurrent(token: IssuedToken, now: Instant): boolean {
  return !token.used && Math.abs(now - token.issuedAt) < CARD.rotateSeconds * SECOND_MS;
}

/** What a scanned token allows on a bill. Every answer gives member pricing; any other token is refused. */
export function judgeCardScan(
  token: IssuedToken & { newerTokens: number },
  billId: string,
  now: Instant,
): CardScan {
  const ageMs = now - token.issuedAt;
  if (token.newerTokens >= ACCEPTED_TOKENS) {
    throw new Refusal('token_expired', {
      reason: 'replaced',
      detail: 'The card has shown newer codes since',
    });
  }
  if (ageMs > CARD.listHours * HOUR_MS) {
    throw new Refusal('token_expired', {
      reason: 'too_old',
      detail: `The code is over ${CARD.listHours} hours old`,
    });
  }
  if (ageMs > CARD.spendSeconds * SECOND_MS) return 'stale_card';
  return token.billId === null || token.billId === billId ? 'may_spend' : 'card_on_other_bill';
}

export function spendGrantEnd(scannedAt: Instant): Instant {
  return scannedAt + CARD.spendGrantMinutes * MINUTE_MS;
}
