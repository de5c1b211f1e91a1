import type { CardToken } from '@karaoke/domain/contract';
import { CARD } from '@karaoke/domain/limits';
import { HOUR_MS, type Instant, SECOND_MS } from '@karaoke/domain/time';

/** What the counter will still do with a token of this age. */
export type CardStanding = 'maySpend' | 'pricingOnly' | 'mayBeExpired';

export function cardStanding(token: CardToken, now: Instant): CardStanding {
  const ageMs = now - Date.parse(token.issuedAt);
  if (ageMs <= CARD.spendSeconds * SECOND_MS) return 'maySpend';
  return ageMs <= CARD.listHours * HOUR_MS ? 'pricingOnly' : 'mayBeExpired';
}

export function secondsToRotation(token: CardToken, now: Instant): number {
  const seconds = Math.ceil((Date.parse(token.expiresAt) - now) / SECOND_MS);
  return Math.min(Math.max(seconds, 0), CARD.rotateSeconds);
}
