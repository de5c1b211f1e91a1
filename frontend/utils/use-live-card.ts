import type { CardActivity, CardToken } from '@karaoke/domain/contract';
import { type Instant, SECOND_MS } from '@karaoke/domain/time';
import { useEffect, useRef, useState } from 'react';
import { invalidate, setCached } from '@/store/cache';
import { useServerNow } from '@/store/clock';
import { useIsOffline } from '@/store/connection';
import { api } from './api';
import { secondsToRotation } from './card-standing';
import { buzz } from './haptics';
import { useInFront } from './use-in-front';
import { usePolling } from './use-polling';
import { type Query, useQuery } from './use-query';

/** Leaves two slow round trips within the 3 s in which a payment has to show. */
const ACTIVITY_PAUSE_MS = 1500;
const ROTATION_RETRY_MS = 2000;

export type CardPayment = NonNullable<CardActivity['payment']>;

interface LiveCard {
  token: Query<CardToken>;
  now: Instant;
  /** A bill that was just paid with this card, until it is claimed or dismissed. */
  payment: CardPayment | null;
  dismissPayment: () => void;
}

/** Keeps the token current and watches for a payment while the card is in front. The old token stays until a new one has come. */
export function useLiveCard(): LiveCard {
  const isInFront = useInFront();
  const isLive = !useIsOffline() && isInFront;
  const now = useServerNow(SECOND_MS, isInFront);
  const token = useQuery('POST /me/card-token');
  const [payment, setPayment] = useState<CardPayment | null>(null);
  const [dismissedBillId, setDismissedBillId] = useState<string>();

  const announcedBillId = useRef<string>(undefined);
  // The bill may be claimed before the card is next in front.
  useEffect(() => () => setPayment(null), [isInFront]);

  const isDue =
    Boolean(token.error) || (token.data !== undefined && secondsToRotation(token.data, now) === 0);
  usePolling(token.refresh, ROTATION_RETRY_MS, isLive && isDue);

  async function readActivity(signal: AbortSignal): Promise<void> {
    const activity = await api('GET /me/card', { signal });
    setCached('GET /me', activity.member);
    setPayment(activity.payment);
    if (
      activity.payment &&
      !activity.payment.claimed &&
      activity.payment.billId !== announcedBillId.current
    ) {
      announcedBillId.current = activity.payment.billId;
      // Paying uses the token up.
      invalidate('POST /me/card-token');
      buzz('Success');
    }
  }
  usePolling(readActivity, ACTIVITY_PAUSE_MS, isLive);

  return {
    token,
    now,
    payment: payment && !payment.claimed && payment.billId !== dismissedBillId ? payment : null,
    dismissPayment: () => setDismissedBillId(payment?.billId),
  };
}
