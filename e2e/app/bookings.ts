import type { Chain, SignedInMember } from '../support/chain';

/** A Wednesday evening in Japan, two hours before `TONIGHT`. */
export const NOW = '2027-01-13T19:00:00+09:00';
export const TONIGHT = '2027-01-13T21:00:00+09:00';

export async function guestOnWednesday(chain: Chain, profile: Parameters<Chain['signUp']>[0] = {}) {
  await chain.setClock(NOW);
  return chain.signUp(profile);
}

export function book(
  guest: SignedInMember,
  startAt = TONIGHT,
  party: { partySize?: number; machine?: string; branchId?: string } = {},
) {
  return guest.api('POST /bookings', {
    body: { branchId: 'shibuya', startAt, minutes: 60, partySize: 2, ...party },
  });
}
